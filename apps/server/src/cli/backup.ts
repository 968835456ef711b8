import { statSync } from 'node:fs';
import path from 'node:path';
import { backUp } from '../infra/backup/back-up';
import { restore } from '../infra/backup/restore';
import { readConfig } from '../infra/config';
import { connect } from '../infra/db/connect';
import { describeFailure } from '../infra/db/describe-failure';
import { StartupError } from '../infra/startup-error';
import { assertDatabaseExists, withConnection } from './with-database';

const inOneLine = (task: string) => (error: unknown) => {
  if (error instanceof StartupError) throw error;
  throw new StartupError(`The ${task} failed: ${describeFailure(error)}. Nothing was changed.`);
};

export async function backUpTo(file: string): Promise<void> {
  const config = readConfig(process.env);
  assertDatabaseExists(config);
  const folder = path.dirname(file);
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new StartupError(`There is no folder ${folder}.`);

  await withConnection(config, async (connection) => {
    // Ending at once would leave half a file behind.
    const stop = new AbortController();
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
    const { rows, heldMs } = await backUp(connection, file, stop.signal).catch(inOneLine('backup'));
    const megabytes = (statSync(file).size / 1e6).toFixed(1);
    console.log(`Saved ${rows} rows to ${file} (${megabytes} MB).`);
    if (heldMs) console.log(`It had the database to itself for ${(heldMs / 1000).toFixed(2)} s.`);
  });
}

export async function restoreFrom(file: string): Promise<void> {
  const { DATABASE_URL: databaseUrl, DATA_DIR: dataDir } = readConfig(process.env);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new StartupError(`There is no file ${file}.`);

  const open = () => connect({ databaseUrl, dataDir });
  const { rows, leftOut, createdAt } = await restore(file, open).catch(inOneLine('restore'));
  console.log(`Restored ${rows} rows, as they were at ${createdAt}.`);
  if (leftOut.length > 0)
    console.log(`Left out, as they are not this product's tables: ${leftOut.join(', ')}.`);
}
