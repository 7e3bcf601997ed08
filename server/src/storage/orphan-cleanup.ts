import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Dependencies } from '../dependencies.js';
import { enqueueJob, type Job } from '../jobs/job.js';

// Far longer than storing an upload and inserting its row can take.
const CLEANUP_DELAY_MINUTES = 60;

export type OrphanCleanupJob = Job<{ recordId: string }>;

/** A commit can succeed while its reply is lost, so the job deletes only once the row is known to be absent. */
export function createOrphanCleanupJob(
  name: string,
  table: PgTable & { id: PgColumn },
  getDirectory: (recordId: string) => string,
): OrphanCleanupJob {
  return {
    name,
    async run({ database, mediaStorage }, { recordId }) {
      const rowCount = await database.$count(table, eq(table.id, recordId));
      if (rowCount === 0) await mediaStorage.deleteDirectory(getDirectory(recordId));
    },
  };
}

/**
 * Calls `storeRecord`, which writes the files of `recordId` and then its row. Files that end up without
 * a row are deleted: at once if it throws, and by the delayed `cleanupJob` after a crash or an outage.
 */
export async function withOrphanCleanup<Result>(
  dependencies: Dependencies,
  cleanupJob: OrphanCleanupJob,
  recordId: string,
  storeRecord: () => Promise<Result>,
): Promise<Result> {
  await enqueueJob(dependencies.database, cleanupJob, { recordId }, CLEANUP_DELAY_MINUTES);
  try {
    return await storeRecord();
  } catch (error) {
    await cleanupJob.run(dependencies, { recordId });
    throw error;
  }
}
