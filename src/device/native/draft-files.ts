import { Directory, File, Paths } from 'expo-file-system';
import type { DraftFiles } from '../draft-files';

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'upload-drafts');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeDraftFiles: DraftFiles = {
  getSize: async (uri) => new File(uri).size,

  saveFile: async (fileName, sourceUri) =>
    new File(sourceUri).move(new File(openDirectory(), fileName)),

  async findUri(fileName) {
    const file = new File(openDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  async deleteFile(fileName) {
    const file = new File(openDirectory(), fileName);
    if (file.exists) file.delete();
  },

  listFileNames: async () =>
    openDirectory()
      .list()
      .map((entry) => entry.name),
};
