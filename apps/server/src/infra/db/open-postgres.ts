import type { Pool } from 'pg';
import { StartupError } from '../startup-error';
import { createPool } from './create-pool';
import { describeFailure } from './describe-failure';

const OLDEST_VERSION = 15;

// Compiling a year's report to machine code takes longer than running it.
const SESSION_SETTINGS = "set time zone 'UTC'; set statement_timeout = '60s'; set jit = off";

export async function openPostgres(databaseUrl: string) {
  const pool = createPool({
    connectionString: databaseUrl,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits this hook
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  try {
    await checkVersion(pool);
  } catch (cause) {
    await pool.end();
    // The URL may hold a password, so the message names the setting and never its value.
    throw new StartupError(`Cannot use the database in DATABASE_URL: ${describeFailure(cause)}.`);
  }
  return { pool, close: () => pool.end() };
}

async function checkVersion(pool: Pool) {
  const { rows } = await pool.query<{ major: number }>(
    "select current_setting('server_version_num')::int / 10000 as major",
  );
  const major = rows[0]?.major ?? 0;
  if (major < OLDEST_VERSION) {
    throw new Error(`it runs PostgreSQL ${major}, and ${OLDEST_VERSION} or later is needed`);
  }
}
