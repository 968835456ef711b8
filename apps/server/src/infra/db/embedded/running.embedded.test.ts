import { setTimeout as sleep } from 'node:timers/promises';
import { createTestDatabase } from '../../../../test/database';
import { connect, connectForTask, type Connection } from '../connect';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: Connection;

beforeAll(async () => {
  database = await createTestDatabase();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = await connect(database);
});

afterAll(async () => {
  await server.close();
  jest.useRealTimers();
  await database.remove();
});

const queryOne = async (statement: string) => (await server.pool.query(statement)).rows[0];

/** Goes a minute at a time, so that the database thread can answer the watchdog in between. */
async function passMinutes(minutes: number) {
  for (let minute = 0; minute < minutes; minute += 1) {
    jest.advanceTimersByTime(60_000);
    do await sleep(20);
    while (server.pool.idleCount === 0);
    await queryOne('select 1');
  }
}

test('dead rows are vacuumed and a checkpoint is taken every few minutes', async () => {
  await server.pool.query('create table scraps as select generate_series(1, 20000)');
  await server.pool.query('delete from scraps');
  const measure = () =>
    queryOne("select pg_relation_size('scraps') as size, redo_lsn from pg_control_checkpoint()");
  const before = await measure();

  await passMinutes(5);

  const after = await measure();
  expect(before.size).toBeGreaterThan(0);
  expect(after.size).toBe(0);
  expect(after.redo_lsn).not.toBe(before.redo_lsn);
});

test('using the pool inside a transaction fails instead of waiting for ever', async () => {
  const transaction = await server.pool.connect();

  const nested = server.pool.query('select 1');
  jest.advanceTimersByTime(10_000);

  await expect(nested.finally(() => transaction.release())).rejects.toThrow('timeout');
});

test('a slow query does not hold up the rest of the process', async () => {
  const slow = queryOne('select pg_sleep(1)').then(() => 'the query');

  const first = await Promise.race([slow, sleep(100, 'a timer')]);
  await slow;

  expect(first).toBe('a timer');
});

test("a task's large values are never bound to the server's statement", async () => {
  const task = await connectForTask(database);
  const photo = Buffer.alloc(2_000_000);
  const state = { isUploading: true };
  const upload = task.pool
    .query('select length($1::bytea) as bytes', [photo])
    .finally(() => (state.isUploading = false));

  const chatter = (async () => {
    while (state.isUploading) await server.pool.query('select $1::text is null as other', ['x']);
  })();
  const [{ rows }] = await Promise.all([upload, chatter]).finally(task.close);

  expect(rows).toEqual([{ bytes: photo.length }]);
});

test("a task that dies is rolled back, and the server's waiting query goes on", async () => {
  await server.pool.query('create table notes (id int)');
  const task = await connectForTask(database);
  const client = await task.pool.connect();
  await client.query('begin; insert into notes values (1)');

  const waiting = queryOne('select count(*) from notes');
  client.release(true);
  await task.close();

  expect(await waiting).toEqual({ count: 0 });
});

test('text that looks like a crash report is only text', async () => {
  await expect(server.pool.query('select $1::int', ['\nPANIC:  no rice'])).rejects.toThrow(
    'invalid',
  );

  expect(await queryOne('select 1 as one')).toEqual({ one: 1 });
});

test('the session uses UTC', async () => {
  expect(await queryOne("select now()::text like '%+00' as utc")).toEqual({ utc: true });
});
