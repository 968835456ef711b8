import { cp, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import manifest from '../../../../../../package.json';
import { createTestDatabase } from '../../../../test/database';
import { StartupError } from '../../startup-error';
import { connect, connectForTask } from '../connect';
import { lockFolder } from './folder-lock';

let database: Awaited<ReturnType<typeof createTestDatabase>>;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.remove());

const inFolder = (...names: string[]) => path.join(database.dataDir, ...names);

test('a folder in use is refused, and is free again once it is closed', async () => {
  const first = await connect(database);

  const refusal = await connect(database).catch((error: unknown) => error);
  await first.close();

  expect(refusal).toBeInstanceOf(StartupError);
  expect(String(refusal)).toContain(`${database.dataDir}: another process is using it`);
  await (await connect(database)).close();
});

test('of several that start together, exactly one gets the folder', async () => {
  const attempts = await Promise.allSettled([1, 2, 3].map(() => lockFolder(database.dataDir)));

  const winners = attempts.filter((attempt) => attempt.status === 'fulfilled');
  await Promise.all(winners.map(({ value }) => value.release()));
  expect(winners).toHaveLength(1);
});

test('only the owner can reach the sockets', async () => {
  const lock = await lockFolder(database.dataDir);
  const { mode } = await stat(inFolder('run'));
  await lock.release();

  expect(mode & 0o777).toBe(0o700);
});

test('a path too long for a socket still opens, locks and admits a task', async () => {
  const dataDir = inFolder('ñ'.repeat(60), 'a long name'.repeat(10));
  await cp(inFolder('database'), path.join(dataDir, 'database'), { recursive: true });

  const server = await connect({ dataDir });
  const task = await connectForTask({ dataDir });
  const { rows } = await task.pool.query('select 1 as one');
  const refusal = await connect({ dataDir }).catch(String);
  await task.close();
  await server.close();

  expect(rows).toEqual([{ one: 1 }]);
  expect(refusal).toContain('another process is using it');
});

test('a task opens the folder itself when no server runs', async () => {
  const task = await connectForTask(database);
  await task.pool.query("create table notes as select 'kept' as body");
  await task.close();

  const server = await connect(database);
  const { rows } = await server.pool.query('select body from notes').finally(server.close);
  expect(rows).toEqual([{ body: 'kept' }]);
});

test('a folder that cannot be written is refused by name', async () => {
  await writeFile(inFolder('a-file'), '');

  const connecting = connect({ dataDir: inFolder('a-file', 'data') });

  await expect(connecting).rejects.toThrow(StartupError);
  await expect(connecting).rejects.toThrow(`the data folder ${inFolder('a-file', 'data')}`);
});

test('a folder records the version of PGlite that the product is pinned to', async () => {
  const recorded = await readFile(inFolder('database', 'PGLITE_VERSION'), 'utf8');

  const [, pinned] = /^(\d+\.\d+)\.\d+$/.exec(manifest.dependencies['@electric-sql/pglite']) ?? [];
  expect(recorded.trim()).toBe(pinned);
});

test('a folder from another version of PGlite is refused', async () => {
  await writeFile(inFolder('database', 'PGLITE_VERSION'), '0.2\n');

  await expect(connect(database)).rejects.toThrow('it was written by PGlite 0.2');
});
