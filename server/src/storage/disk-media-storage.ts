import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import type { Readable } from 'node:stream';
import type { MediaStorage } from './media-storage.js';

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const rootDirectory = resolve(mediaDirectory);

  function resolvePath(path: string): string {
    const absolutePath = resolve(rootDirectory, path);
    if (!absolutePath.startsWith(rootDirectory + sep)) {
      throw new Error(`Storage path "${path}" is outside the media directory`);
    }
    return absolutePath;
  }

  /** Flushes to disk, so that a power cut cannot empty a file whose row is committed. */
  async function storeFile(path: string, content: Buffer | Readable): Promise<void> {
    const absolutePath = resolvePath(path);
    await mkdir(dirname(absolutePath), { recursive: true });
    await writeFile(absolutePath, content, { flush: true });
  }

  return {
    writeFile: storeFile,
    async importFile(path, sourcePath) {
      const sourceFile = await open(sourcePath);
      try {
        await storeFile(path, sourceFile.createReadStream());
      } finally {
        await sourceFile.close();
      }
    },
    readFile: (path) => readFile(resolvePath(path)),
    sendFile: (path, response) =>
      response.sendFile(path, { root: rootDirectory, cacheControl: false }),
    deleteDirectory: (path) => rm(resolvePath(path), { recursive: true, force: true }),
  };
}
