import type { Config } from '../infra/config';
import { connectForTask } from '../infra/db/connect';
import { createDb, type Db } from '../infra/db/database';
import { migrate } from '../infra/db/migrate';

/** Runs an operator's task on the database, whether or not the server is running. */
export async function withDatabase(config: Config, task: (db: Db) => Promise<void>): Promise<void> {
  const connection = await connectForTask({
    databaseUrl: config.DATABASE_URL,
    dataDir: config.DATA_DIR,
  });
  try {
    const db = createDb(connection.pool);
    await migrate(db);
    await task(db);
  } finally {
    await connection.close();
  }
}
