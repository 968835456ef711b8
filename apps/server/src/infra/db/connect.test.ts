import { createTestDatabase } from '../../../test/database';
import { connect, connectForTask, type Connection } from './connect';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let connection: Connection;

beforeAll(async () => {
  database = await createTestDatabase();
  connection = await connect(database);
});

afterAll(async () => {
  await connection.close();
  await database.remove();
});

test('big integers and decimals are read as numbers, and dates as plain text', async () => {
  const { rows } = await connection.pool.query(
    "select 5000000000::int8 as big, 12.5::numeric as decimal, date '2026-03-01' as day",
  );

  expect(rows).toEqual([{ big: 5_000_000_000, decimal: 12.5, day: '2026-03-01' }]);
});

test('a failed query leaves the connection in step for the next one', async () => {
  const client = await connection.pool.connect();

  const failed = client.query('select 1 / $1::int', [0]);
  await expect(failed).rejects.toMatchObject({ code: '22012' });
  const { rows } = await client.query('select $1::int as answer', [42]);
  client.release();

  expect(rows).toEqual([{ answer: 42 }]);
});

test('an operator task works beside the running server and leaves it running', async () => {
  await connection.pool.query('create table notes (body text)');

  const task = await connectForTask(database);
  await task.pool.query('insert into notes values ($1)', ['from the task']);
  await task.close();

  expect(task.engine).toBe(connection.engine);
  const { rows } = await connection.pool.query('select body from notes');
  expect(rows).toEqual([{ body: 'from the task' }]);
});
