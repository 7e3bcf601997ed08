import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../test/support/temporary-directory.js';
import { createDiskMediaStorage } from './disk-media-storage.js';

test('refuses a path outside the media directory', async () => {
  const storage = createDiskMediaStorage(`${await createTestDirectory()}/media`);

  await expect(storage.writeFile('../outside.jpg', Buffer.from('x'))).rejects.toThrow('outside');
});

test('deletes only the given directory', async () => {
  const directory = await createTestDirectory();
  const storage = createDiskMediaStorage(directory);
  await storage.writeFile('media/a/full.jpg', Buffer.from('a'));
  await storage.writeFile('media/b/full.jpg', Buffer.from('b'));

  await storage.deleteDirectory('media/a');

  expect(await readdir(`${directory}/media`)).toEqual(['b']);
});
