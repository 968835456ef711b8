import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTestDatabase } from '../../../../test/database';
import { startDatabaseProcess } from '../../../../test/database-process/start';
import { connect } from '../connect';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: ReturnType<typeof startDatabaseProcess>;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(async () => {
  await server.kill();
  await database.remove();
});

const inFolder = (...names: string[]) => path.join(database.dataDir, ...names);

async function reopenAndQuery(statement: string) {
  const { pool, close } = await connect(database);
  const { rows } = await pool.query(statement).finally(close);
  return rows;
}

test('a commit flushes the write-ahead log before it is acknowledged', async () => {
  server = startDatabaseProcess(database.dataDir);
  await server.execute('create table notes (id int)');
  await writeFile(inFolder('flushed-inodes'), '');

  await server.execute('insert into notes values (1)');

  const flushed = (await readFile(inFolder('flushed-inodes'), 'utf8')).split('\n');
  const [segment = ''] = (await readdir(inFolder('database', 'pg_wal'))).sort();
  const { ino } = await stat(inFolder('database', 'pg_wal', segment));
  expect(flushed).toContain(String(ino));
});

test('after a kill the folder opens at once and holds every acknowledged row', async () => {
  server = startDatabaseProcess(database.dataDir);
  await server.execute('create table notes (id int)');
  for (let id = 1; id <= 100; id += 1) await server.execute(`insert into notes values (${id})`);
  await server.execute('begin; insert into notes values (-1)');

  await server.kill();

  const rows = await reopenAndQuery('select count(*), min(id) from notes');
  expect(rows).toEqual([{ count: 100, min: 1 }]);
  expect(await readdir(inFolder('run'))).toEqual([]);
});

test('a kill while the database is first being created does not spoil the folder', async () => {
  await rm(inFolder('database'), { recursive: true });
  server = startDatabaseProcess(database.dataDir, 'kill-while-writing');

  expect(await server.execute('select 1')).toBe(false);

  expect(await reopenAndQuery('select 1 as one')).toEqual([{ one: 1 }]);
});

test('a disk that cannot flush stops the process, with the commit unacknowledged', async () => {
  server = startDatabaseProcess(database.dataDir, 'failing-disk');
  await server.execute('create table notes (id int)');
  await writeFile(inFolder('disk-has-failed'), '');

  expect(await server.execute('insert into notes values (1)')).toBe(false);

  expect(await server.ended).toEqual({
    code: 1,
    errors: expect.stringContaining('The embedded database stopped: EIO'),
  });
});

test('a fatal error in the engine stops the process', async () => {
  server = startDatabaseProcess(database.dataDir);

  await server.execute('set exit_on_error = on');
  await server.execute('select 1 / 0');

  expect(await server.ended).toEqual({
    code: 1,
    errors: expect.stringContaining('The embedded database stopped: division by zero'),
  });
});

test('a query that never ends stops the process', async () => {
  server = startDatabaseProcess(database.dataDir, 'fast-intervals');

  await server.execute('do $$ begin loop end loop; end $$');

  expect(await server.ended).toEqual({
    code: 1,
    errors: expect.stringContaining('a query ran for minutes'),
  });
});
