import { sql } from 'kysely';
import { createTestDatabase } from '../../../test/database';
import { connect, type Connection } from './connect';
import { createDb, type Db } from './database';
import { prepare } from './prepare';
import { runTransaction } from './run-transaction';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let connection: Connection;
let db: Db;

beforeAll(async () => {
  database = await createTestDatabase();
  connection = await connect(database);
  db = createDb(connection.pool);
});
beforeEach(() =>
  connection.pool.query(
    'drop table if exists notes; create table notes (note_id int primary key, body json)',
  ),
);
afterAll(() => connection.close().then(database.remove));

const statement = (text: (values: { id?: number; body?: object }) => ReturnType<typeof sql>) =>
  prepare((builder, values: { id?: number; body?: object }) => ({
    compile: () => text(values).compile(builder),
  }));
const insertNote = statement(
  ({ id, body }) => sql`insert into notes values (${id}, ${body ?? null})`,
);
const readNotes = statement(() => sql`select * from notes order by note_id`);

test('statements that nobody waited for are committed with the rest, in order', async () => {
  const seen = await runTransaction(db, async (tx) => {
    tx.include(insertNote.all(tx, { id: 1, body: { dish: 'Adobo' } }));
    const notes = await readNotes.all(tx, {});
    tx.include(insertNote.all(tx, { id: 2 }));
    return notes;
  });

  expect(seen).toEqual([{ noteId: 1, body: { dish: 'Adobo' } }]);
  expect(await readNotes.all(db, {})).toHaveLength(2);
});

const circular = { self: {} };
circular.self = circular;

test.each([
  ['is refused by the database', { id: 1 }, 'duplicate key'],
  ['cannot be sent', { id: 2, body: circular }, 'circular'],
])('nothing is committed when a last statement %s', async (_how, note, reason) => {
  const transaction = runTransaction(db, (tx) => {
    tx.include(insertNote.all(tx, { id: 1 }));
    tx.include(insertNote.all(tx, note));
  });

  await expect(transaction).rejects.toThrow(reason);
  expect(await readNotes.all(db, {})).toEqual([]);
  await insertNote.all(db, { id: 3, body: {} });
  expect(await readNotes.all(db, {})).toEqual([{ noteId: 3, body: {} }]);
});

test('the first failure is reported, not what followed from it', async () => {
  const transaction = runTransaction(db, (tx) => {
    for (const id of [1, 1]) tx.include(insertNote.all(tx, { id }));
    return readNotes.all(tx, {});
  });

  await expect(transaction).rejects.toThrow('duplicate key');
});

test('a failure that the work swallowed is not reported as a commit', async () => {
  const transaction = runTransaction(db, (tx) => sql`select 1 / 0`.execute(tx).catch(String));

  await expect(transaction).rejects.toThrow('rolled back');
});

test('work that outlives its transaction writes nothing', async () => {
  const ended = await runTransaction(db, (tx) => ({ tx }));

  await expect(insertNote.all(ended.tx, { id: 1 })).rejects.toThrow('had ended');
  await expect(sql`insert into notes values (1)`.execute(ended.tx)).rejects.toThrow('had ended');
  expect(await readNotes.all(db, {})).toEqual([]);
});

test('a prepared statement recovers after a migration has added a column', async () => {
  await insertNote.all(db, { id: 1 });
  await readNotes.all(db, {});
  await connection.pool.query("alter table notes add is_read boolean default 'true'");

  await expect(readNotes.all(db, {})).rejects.toThrow('cached plan');

  expect(await readNotes.all(db, {})).toEqual([{ noteId: 1, body: null, isRead: true }]);
});
