import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Config } from '../infra/config';
import { type Connection, connectForTask } from '../infra/db/connect';
import { createDb, type Db } from '../infra/db/database';
import { migrate } from '../infra/db/migrate';
import { StartupError } from '../infra/startup-error';

/** Runs an operator's task on the database as it is, whether or not the server is running. */
export async function withConnection(
  config: Config,
  task: (connection: Connection) => Promise<void>,
): Promise<void> {
  const connection = await connectForTask({
    databaseUrl: config.DATABASE_URL,
    dataDir: config.DATA_DIR,
  });
  try {
    await task(connection);
  } finally {
    await connection.close();
  }
}

/** The same, with the schema brought up to date first. */
export function withDatabase(config: Config, task: (db: Db) => Promise<void>): Promise<void> {
  return withConnection(config, async ({ pool }) => {
    const db = createDb(pool);
    await migrate(db);
    await task(db);
  });
}

/** A task that is run in the wrong folder must not make an empty database and report on that. */
export function assertDatabaseExists({ DATABASE_URL, DATA_DIR }: Config): void {
  if (DATABASE_URL || existsSync(path.join(DATA_DIR, 'database'))) return;
  throw new StartupError(
    `There is no database in ${path.resolve(DATA_DIR)}. Set DATA_DIR or DATABASE_URL as the server has them.`,
  );
}
