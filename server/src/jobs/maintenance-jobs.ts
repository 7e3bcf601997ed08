import { sql } from 'drizzle-orm';
import type { Job } from './job.js';

// Must exceed the longest run of any job, which the SMTP timeouts bound.
const LOCK_TIMEOUT_MINUTES = 2;
const FAILED_JOB_RETENTION_DAYS = 30;

/** graphile-worker itself unlocks the jobs of a crashed or disconnected worker only after 4 hours. */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock-abandoned-jobs',
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - make_interval(mins => ${LOCK_TIMEOUT_MINUTES})
      ))`);
  },
};

/** graphile-worker keeps a job that has used all its attempts, and a mail's payload is personal data. */
export const deleteFailedJobsJob: Job = {
  name: 'delete-failed-jobs',
  schedule: '40 21 * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts
          and run_at < now() - make_interval(days => ${FAILED_JOB_RETENTION_DAYS})
      ))`);
  },
};
