import type { Database } from './database.js';

const preparedQueries = new WeakMap<Database, Map<string, unknown>>();

/**
 * Builds a query on first use and reuses it as the prepared statement `name`. Values that differ
 * between calls must be `sql.placeholder`s, or be part of `name` if they come from a small set.
 */
export function prepareOnce<PreparedQuery>(
  database: Database,
  name: string,
  buildQuery: () => { prepare(name: string): PreparedQuery },
): PreparedQuery {
  const queries = preparedQueries.get(database) ?? new Map<string, unknown>();
  if (!queries.has(name)) {
    preparedQueries.set(database, queries.set(name, buildQuery().prepare(name)));
  }
  return queries.get(name) as PreparedQuery;
}
