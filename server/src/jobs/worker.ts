import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { jobs } from './registry.js';

const WORKER_CONCURRENCY = 2;

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    noHandleSignals: true,
    // The library's own messages quote errors, which can name a mail's recipient.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        async (payload: unknown) => {
          try {
            await job.run(dependencies, payload);
          } catch (error) {
            dependencies.logger.error({ error, job: job.name }, 'Job failed');
            throw error;
          }
        },
      ]),
    ),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
