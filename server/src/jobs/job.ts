import { sql } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';

/** Background work. A job that throws is retried with backoff, so `run` must be repeatable. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron pattern in UTC, for a recurring job. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.execute(
    sql`select 1 from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}
