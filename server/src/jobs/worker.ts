import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { isDatabaseOutage } from '../db/outages.js';
import type { Dependencies } from '../dependencies.js';
import { UnknownRecipientError } from '../mail/mailer.js';
import type { Job } from './job.js';
import { jobs } from './registry.js';

const WORKER_CONCURRENCY = 2;

export interface RunningWorker {
  /** Finishes the jobs in progress. */
  stop(): Promise<void>;
}

function createTask(dependencies: Dependencies, job: Job): Task {
  return async (payload, { job: { id, attempts, max_attempts: maxAttempts } }) => {
    try {
      await job.run(dependencies, payload);
    } catch (error) {
      const isRetryable = !(error instanceof UnknownRecipientError);
      const willRetry = isRetryable && attempts < maxAttempts;
      dependencies.logger.error(
        { error, job: job.name, jobId: id, attempts, willRetry },
        'Job failed',
      );
      if (isRetryable) throw error;
    }
  };
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    noHandleSignals: true,
    // The library's own messages quote errors, which can hold a query's parameters.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
  };
}

export async function startWorker(dependencies: Dependencies): Promise<RunningWorker> {
  // graphile-worker 0.17 does not await the query that records a job's outcome, so an outage at that
  // moment would end the process. The job stays locked until `unlockAbandonedJobsJob` frees it.
  function handleRejection(error: unknown): void {
    if (!isDatabaseOutage(error)) throw error;
    dependencies.logger.warn({ error }, 'Job outcome not recorded');
  }

  const runner = await run({
    ...createWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  process.on('unhandledRejection', handleRejection);
  return {
    async stop() {
      await runner.stop();
      process.off('unhandledRejection', handleRejection);
    },
  };
}
