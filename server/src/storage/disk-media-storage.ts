import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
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

  async function prepareTargetPath(path: string): Promise<string> {
    const absolutePath = resolvePath(path);
    await mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    writeFile: async (path, content) => writeFile(await prepareTargetPath(path), content),
    importFile: async (path, sourcePath) => copyFile(sourcePath, await prepareTargetPath(path)),
    readFile: (path) => readFile(resolvePath(path)),
    sendFile: (path, response) =>
      response.sendFile(path, { root: rootDirectory, cacheControl: false }),
    deleteDirectory: (path) => rm(resolvePath(path), { recursive: true, force: true }),
  };
}
