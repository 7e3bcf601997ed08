import { setTimeout } from 'node:timers/promises';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
// TCP keep-alive detects a connection whose server stopped without closing it.
const KEEP_ALIVE_DELAY_MS = 10_000;
const CLOSE_POLL_INTERVAL_MS = 10;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Accepted by functions that run both inside and outside a transaction. */
export type Executor = Database | Transaction;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Given a pool, Drizzle never releases a client whose BEGIN fails, so outages would empty the pool. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const clientDatabases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (action, config) => {
    const client = await pool.connect();
    const database = clientDatabases.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
    clientDatabases.set(client, database);
    try {
      return await database.transaction(action, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without these listeners, a dropped connection raises an unhandled 'error' event.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'PostgreSQL connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const database = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  database.transaction = createTransactionRunner(pool);
  return database;
}

/** `pool.end` alone drops the queries that wait for a connection, such as a job's completion. */
export async function closeDatabase({ $client: pool }: Database): Promise<void> {
  while (pool.waitingCount > 0) await setTimeout(CLOSE_POLL_INTERVAL_MS);
  await pool.end();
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
