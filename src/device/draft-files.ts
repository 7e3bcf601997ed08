/** Files that survive a restart. Store names, not URIs: iOS moves the app's directory on update. */
export interface DraftFiles {
  /** The size in bytes of any local file. */
  getSize(uri: string): Promise<number>;
  /** Moves a temporary file into the drafts directory. */
  saveFile(fileName: string, sourceUri: string): Promise<void>;
  /** Returns `null` when the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
