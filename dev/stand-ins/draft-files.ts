/// <reference lib="dom.asynciterable" />
import type { DraftFiles } from '@/device/draft-files';
import { readBlob } from './blobs';

/** The origin private file system stands in for the phone's document directory. */
function openDirectory(): Promise<FileSystemDirectoryHandle> {
  return navigator.storage.getDirectory();
}

export const browserDraftFiles: DraftFiles = {
  getSize: async (uri) => (await readBlob(uri)).size,

  async saveFile(fileName, sourceUri) {
    const handle = await (await openDirectory()).getFileHandle(fileName, { create: true });
    await (await readBlob(sourceUri)).stream().pipeTo(await handle.createWritable());
  },

  async findUri(fileName) {
    const handle = await (await openDirectory()).getFileHandle(fileName).catch(() => null);
    return handle && URL.createObjectURL(await handle.getFile());
  },

  async deleteFile(fileName) {
    await (await openDirectory()).removeEntry(fileName).catch(() => undefined);
  },

  listFileNames: async () => Array.fromAsync((await openDirectory()).keys()),
};
