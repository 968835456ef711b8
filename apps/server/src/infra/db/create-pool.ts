import pg from 'pg';

const WAIT_FOR_CONNECTION_MS = 10_000;

const types = new pg.TypeOverrides();
// Counts and sums of centavos stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A calendar date has no time zone, so it must not become a Date at local midnight.
types.setTypeParser(pg.types.builtins.DATE, String);
// Times are ISO 8601 text in rows, as they are in the API.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

/** A pool that reads values and handles lost connections the same way on both engines. */
export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    types,
    pipeline: true,
    ...config,
  });
  // An 'error' event with no listener ends the process. The pool replaces a lost client by
  // itself, and whoever was using that client learns of the loss from their query.
  const tolerateLostClient = () => undefined;
  pool.on('error', tolerateLostClient);
  pool.on('connect', (client) => client.on('error', tolerateLostClient));
  return pool;
}
