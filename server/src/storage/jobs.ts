import type { Job } from '../jobs/job.js';
import { deleteStaleTemporaryDirectories } from './temporary-directory.js';

/** Enqueue in the transaction that deletes the rows, so that no file outlives its record. */
export const deleteDirectoriesJob: Job<{ directories: string[] }> = {
  name: 'delete-media-directories',
  async run({ mediaStorage }, { directories }) {
    for (const directory of directories) await mediaStorage.deleteDirectory(directory);
  },
};

export const deleteAbandonedUploadsJob: Job = {
  name: 'delete-abandoned-uploads',
  schedule: '25 * * * *',
  run: deleteStaleTemporaryDirectories,
};
