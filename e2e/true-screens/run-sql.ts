import { createPool } from '../../apps/server/src/infra/db/create-pool';
import { findRunningDatabase } from '../../apps/server/src/infra/db/embedded/folder-lock';
import type { RunningServer } from '../../scripts/lib/start-server';

/** For a scene that the API will not set. */
export async function runSql({ dataDir }: RunningServer, statement: string, values: unknown[]) {
  const running = await findRunningDatabase(dataDir);
  const pool = createPool({ host: running?.host, user: 'postgres', database: 'postgres' });
  await pool.query(statement, values);
  await pool.end();
  await running?.release();
}
