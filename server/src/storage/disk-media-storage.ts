import { copyFile, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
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

  async function prepareFilePath(path: string): Promise<string> {
    const absolutePath = resolvePath(path);
    await mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  // Both writes flush to disk, so that a power failure cannot truncate a file whose row is committed.
  return {
    async writeFile(path, content) {
      await writeFile(await prepareFilePath(path), content, { flush: true });
    },
    async importFile(path, sourcePath) {
      const absolutePath = await prepareFilePath(path);
      await copyFile(sourcePath, absolutePath);
      const file = await open(absolutePath, 'r+');
      await file.sync().finally(() => file.close());
    },
    readFile: (path) => readFile(resolvePath(path)),
    sendFile: (path, response) =>
      response.sendFile(path, { root: rootDirectory, cacheControl: false }),
    deleteDirectory: (path) => rm(resolvePath(path), { recursive: true, force: true }),
  };
}
