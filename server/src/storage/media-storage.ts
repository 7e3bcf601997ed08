import type { Response } from 'express';

/** Paths are relative: `{collection}/{recordId}/{fileName}`. */
export interface MediaStorage {
  writeFile(path: string, content: Buffer): Promise<void>;
  /** Copies a local file without loading it into memory. */
  importFile(path: string, sourcePath: string): Promise<void>;
  readFile(path: string): Promise<Buffer>;
  /** Streams the file, honouring range and conditional requests. */
  sendFile(path: string, response: Response): void;
  deleteDirectory(path: string): Promise<void>;
}
