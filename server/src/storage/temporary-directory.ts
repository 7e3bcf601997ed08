import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '../time/durations.js';

const DIRECTORY_PREFIX = 'chhavi-upload-';
// Twice the longest time that a request may take.
const MAX_DIRECTORY_AGE_MS = 2 * HOUR_MS;

function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Calls `action` with a new directory, which is removed when `action` settles. */
export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await action(directory);
  } finally {
    await deleteDirectory(directory);
  }
}

/** Deletes the directories that a crash left on this host. */
export async function deleteStaleTemporaryDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(DIRECTORY_PREFIX));
  for (const name of names) {
    const directory = join(tmpdir(), name);
    // An upload that ends meanwhile removes its own directory.
    const stats = await stat(directory).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > MAX_DIRECTORY_AGE_MS) {
      await deleteDirectory(directory);
    }
  }
}
