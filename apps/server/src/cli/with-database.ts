import path from 'node:path';
import { type Config, readConfig } from '../infra/config';
import { connectForTask } from '../infra/db/connect';
import { createDb, type Db } from '../infra/db/database';
import { migrate } from '../infra/db/migrate';

/** The demo keeps to a folder of its own, and never reaches a real database or a real inbox. */
export function readDemoConfig(host = '127.0.0.1'): Config {
  const ignored = { DATABASE_URL: '', SMTP_URL: '', TOMTOM_API_KEY: '', COUNTRY: '', CURRENCY: '' };
  const config = readConfig({ PAYMENTS: 'test', ...process.env, ...ignored, HOST: host });
  return { ...config, DATA_DIR: path.join(config.DATA_DIR, 'demo') };
}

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
