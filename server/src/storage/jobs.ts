import type { Job } from '../jobs/job.js';

/** Enqueue in the transaction that deletes the rows, so that no file outlives its record. */
export const deleteDirectoriesJob: Job<{ directories: string[] }> = {
  name: 'delete-media-directories',
  async run({ mediaStorage }, { directories }) {
    for (const directory of directories) await mediaStorage.deleteDirectory(directory);
  },
};
