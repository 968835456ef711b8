import { once } from 'node:events';
import pg from 'pg';
import { createTestDatabase } from '../../../test/database';
import { StartupError } from '../startup-error';
import { connect, type Connection } from './connect';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let admin: Connection;
let url: URL;

beforeEach(async () => {
  database = await createTestDatabase();
  admin = await connect(database);
  url = new URL(String(database.databaseUrl));
});

afterEach(async () => {
  await admin.close();
  await database.remove();
});

const setDefault = (setting: string) =>
  admin.pool.query(`alter database ${url.pathname.slice(1)} set ${setting}`);

test.each([
  ['refuses the user', () => (url.username = 'stranger'), 'stranger'],
  ['is not there', () => url.searchParams.set('host', database.dataDir), 'ENOENT'],
])('a server that %s stops the start without showing the password', async (_, spoil, cause) => {
  url.password = 'top-secret';
  spoil();

  const error = await connect({ ...database, databaseUrl: url.href }).catch((e: unknown) => e);

  expect(error).toBeInstanceOf(StartupError);
  expect(String(error)).toContain(cause);
  expect(String(error)).not.toContain('top-secret');
});

test('a malformed URL stops the start without showing the password', async () => {
  const databaseUrl = 'postgres://owner:top-secret@127.0.0.1:port/food';

  await expect(connect({ ...database, databaseUrl })).rejects.toThrow(
    new StartupError('Cannot use the database in DATABASE_URL: Invalid URL.'),
  );
});

test('a server older than PostgreSQL 15 is refused', async () => {
  await admin.pool.query("create function current_setting(text) returns text return '140011'");
  await setDefault('search_path = public, pg_catalog');

  await expect(connect(database)).rejects.toThrow('it runs PostgreSQL 14, and 15 or later');
});

test("sessions use UTC whatever the database's own default", async () => {
  await setDefault("timezone = 'Asia/Manila'");

  const { pool, close } = await connect(database);
  const { rows } = await pool.query('show timezone').finally(close);

  expect(rows).toEqual([{ TimeZone: 'UTC' }]);
});

test.each(['idle', 'checked out'])('a connection lost while %s is replaced', async (state) => {
  const { pool, close } = await connect(database);
  const client = await pool.connect();
  const { rows } = await client.query('select pg_backend_pid() as pid');
  const ended = new Promise((resolve) => client.once('end', resolve));

  if (state === 'idle') client.release();
  await admin.pool.query('select pg_terminate_backend($1)', [rows[0].pid]);
  await ended;
  if (state !== 'idle') client.release();

  expect((await pool.query('select 1 as one').finally(close)).rows).toEqual([{ one: 1 }]);
});

test("the pool's options open a separate client that can listen", async () => {
  const listener = new pg.Client(admin.pool.options);
  await listener.connect();
  await listener.query('listen news');
  const heard = once(listener, 'notification');

  await admin.pool.query("notify news, 'hello'");

  expect(await heard.finally(() => listener.end())).toMatchObject([{ payload: 'hello' }]);
});
