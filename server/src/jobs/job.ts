import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';

/** Background work. A job that throws is retried with backoff, so `run` must be repeatable. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron pattern in UTC, for a recurring job. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** An SQL expression that enqueues the job each time it is evaluated, and yields the job's id. */
export function buildEnqueueExpression<Payload>(
  job: Job<Payload>,
  payload: Payload | Placeholder,
  delayMinutes = 0,
): SQL {
  const json = sql.param(payload, { mapToDriverValue: (value) => JSON.stringify(value) });
  const runAt = sql`now() + make_interval(mins => ${delayMinutes})`;
  return sql`(graphile_worker.add_job(${job.name}, ${json}::json, run_at => ${runAt})).id`;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  delayMinutes = 0,
): Promise<void> {
  await executor.execute(sql`select ${buildEnqueueExpression(job, payload, delayMinutes)}`);
}
