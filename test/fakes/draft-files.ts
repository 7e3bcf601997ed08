export class FakeDraftFiles {
  /** Each file's name and the URI that it was saved from. */
  files = new Map();

  getSize = jest.fn(async () => 500_000);

  async saveFile(fileName, sourceUri) {
    this.files.set(fileName, sourceUri);
  }

  async findUri(fileName) {
    return this.files.get(fileName) ?? null;
  }

  async deleteFile(fileName) {
    this.files.delete(fileName);
  }

  async listFileNames() {
    return [...this.files.keys()];
  }
}
