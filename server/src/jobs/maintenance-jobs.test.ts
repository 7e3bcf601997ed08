import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/support/test-server.js';
import { enqueueMail } from '../mail/jobs.js';
import { deleteFailedJobsJob, unlockAbandonedJobsJob } from './maintenance-jobs.js';

const server = useTestServer();

async function insertMailJob(setClause) {
  await enqueueMail(server.database, { to: 'ira@example.com', subject: 'Hi', text: '', html: '' });
  await server.database.$client.query(`update graphile_worker._private_jobs set ${setClause}`);
}

describe('a locked job', () => {
  test.each([
    ['3 minutes', 1],
    ['0 minutes', 0],
  ])('that is %s old sends %i mails after the unlock', async (age, expectedMailCount) => {
    await insertMailJob(`locked_by = 'other-worker', locked_at = now() - interval '${age}'`);

    await unlockAbandonedJobsJob.run(server, undefined);
    await server.runJobs();

    expect(server.mailer.sentMails).toHaveLength(expectedMailCount);
  });
});

describe('the cleanup of failed jobs', () => {
  test.each([
    ['deletes a job that failed permanently 31 days ago', 'max_attempts', 31, 0],
    ['keeps a job that failed permanently 29 days ago', 'max_attempts', 29, 1],
    ['keeps an old job that has attempts left', '1', 31, 1],
  ])('%s', async (_name, attempts, dayCount, expectedJobCount) => {
    await insertMailJob(`attempts = ${attempts}, run_at = now() - interval '${dayCount} days'`);

    await deleteFailedJobsJob.run(server, undefined);

    const { rowCount } = await server.database.$client.query('select from graphile_worker.jobs');
    expect(rowCount).toBe(expectedJobCount);
  });
});
