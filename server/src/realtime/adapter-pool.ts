import type pg from 'pg';

/**
 * Wraps `pool` for the PostgreSQL adapter, which replaces a lost LISTEN connection without releasing
 * it. Unwrapped, every database restart would leak one of the pool's connections.
 */
export function createAdapterPool(pool: pg.Pool): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // The adapter removes every 'end' listener before it releases the client itself.
    client.once('end', () => client.release(true));
    return client;
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}
