import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Accepted by functions that run both inside and outside a transaction. */
export type Executor = Database | Transaction;

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a dropped connection raises an unhandled 'error' event.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'PostgreSQL connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Serialises transactions that use the same `lockName`, until commit or rollback. */
export async function acquireLock(transaction: Transaction, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

/** Returns the row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, got 0');
  return row;
}

/** Returns the name of the constraint that `error` violated, if any. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError
    ? error.cause.constraint
    : undefined;
}
