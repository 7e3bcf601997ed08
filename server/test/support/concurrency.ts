import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { vi } from 'vitest';

/** Sends `requestCount` simultaneous requests and returns how many ended with each status. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function countBlockedConnections(client) {
  // A transaction caches its first view of pg_stat_activity.
  await client.query('select pg_stat_clear_snapshot()');
  const { rowCount } = await client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Makes the requests of `sendRequests` overlap, which simultaneous sending does not guarantee: writes
 * to `table` are blocked until two requests wait on a lock. `sendRequests` can await
 * `waitForBlockedCount(count)` to fix their order.
 */
export async function forceRace({ config }, table, sendRequests) {
  const client = new pg.Client(config.databaseUrl);
  await client.connect();
  await client.query(`begin; lock table "${getTableName(table)}" in share mode`);
  const waitForBlockedCount = (count) =>
    vi.waitUntil(async () => (await countBlockedConnections(client)) >= count, { timeout: 30_000 });

  const [result] = await Promise.all([
    sendRequests(waitForBlockedCount),
    waitForBlockedCount(2).finally(() => client.end()),
  ]);
  return result;
}
