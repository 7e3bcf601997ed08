import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

export class InMemoryMediaStorage {
  files = new Map<string, Buffer>();

  async writeFile(path, content) {
    this.files.set(path, content);
  }

  async importFile(path, sourcePath) {
    this.files.set(path, await readFile(sourcePath));
  }

  async readFile(path) {
    const content = this.files.get(path);
    if (!content) throw new Error(`No file is stored at "${path}"`);
    return content;
  }

  sendFile(path, response) {
    if (this.files.has(path)) response.type(extname(path)).send(this.files.get(path));
    else response.sendStatus(404);
  }

  async deleteDirectory(path) {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }
}
