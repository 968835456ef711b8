import pg, { type ClientBase } from 'pg';
import type { Connection } from '../db/connect';
import type { Db } from '../db/database';
import { isKnownMigration, migrate, schemaVersionOf } from '../db/migrate';
import { LISTEN } from '../live/postgres-listener';
import { StartupError } from '../startup-error';
import { listForeignKeys, listTables, type Table } from './catalog';
import type { Header } from './format';
import { fromNewerRelease, readBackupFile, verifyBackupFile } from './read-file';
import { withClient } from './with-client';

const quote = pg.escapeIdentifier;

const refusal = (reason: string) => new StartupError(`${reason} Nothing was changed.`);

/** Checks the file before `open` is called, since opening an embedded database creates it. */
export async function restore(file: string, open: () => Promise<Connection>) {
  const header = await verifyBackupFile(file);
  if (!isKnownMigration(header.schema)) throw fromNewerRelease(header);

  const { pool, close } = await open();
  try {
    return await withClient(pool, async (client, db) => {
      // The schema is made in the same transaction, so a failure leaves not even a table.
      await client.query('begin; set local statement_timeout = 0');
      await assertUnused(client, db, header);
      await migrate(db, { upTo: header.schema, isInTransaction: true });
      const loaded = await load(client, file, header);
      await migrate(db, { isInTransaction: true });
      await client.query('analyze');
      await client.query('commit');
      return { ...loaded, createdAt: header.createdAt };
    });
  } finally {
    await close();
  }
}

/** A server that was only started has written nothing but its secrets, which may be replaced. */
async function assertUnused(client: ClientBase, db: Db, { schema }: Header) {
  const servers = await client.query(
    'select from pg_stat_activity where datname = current_database() and query = $1',
    [LISTEN],
  );
  if (servers.rowCount) throw refusal('A server is using this database. Stop it first.');

  for (const { name } of await listTables(client)) {
    await client.query(`lock table ${quote(name)} in exclusive mode`);
    const { rowCount } = await client.query(`select from ${quote(name)} limit 1`);
    if (rowCount && name !== 'installation')
      throw refusal('This database has data. Restore into a new DATA_DIR or an empty database.');
  }
  if (((await schemaVersionOf(db)) ?? schema) !== schema)
    throw refusal('Another release set this database up. Restore into a new one.');
}

async function load(client: ClientBase, file: string, header: Header) {
  const tables = await listTables(client);
  const inserts = new Map(tables.map((table) => [table.name, insertInto(table, header)]));
  // Checked once at the end, they need no order among tables or rows, and may form a cycle.
  const foreignKeys = await listForeignKeys(client);
  for (const { drop } of foreignKeys) await client.query(drop);
  // That removes the secrets, and any row that a migration puts in.
  await client.query(`truncate ${tables.map(({ name }) => quote(name)).join()}`);

  let rows = 0;
  for await (const entry of readBackupFile(file)) {
    const insert = 'table' in entry && inserts.get(entry.table);
    if (!insert) continue;
    await client.query(insert, [JSON.stringify(entry.rows)]);
    rows += entry.rows.length;
  }

  for (const { add } of foreignKeys) await client.query(add);
  for (const { name, value } of header.sequences)
    await client.query('select setval(to_regclass($1), $2)', [quote(name), value]);
  const leftOut = header.tables.map(({ name }) => name).filter((name) => !inserts.has(name));
  return { rows, leftOut };
}

/** Takes a batch as one JSON parameter. Names and types come from the database, never the file. */
function insertInto({ name, columns }: Table, header: Header): string {
  const saved = header.tables.find((table) => table.name === name)?.columns ?? [];
  if (saved.length !== columns.length || columns.some((column) => !saved.includes(column.name)))
    throw refusal(`The backup's table ${name} does not match this release's.`);
  const values = columns.map((column) => `(saved->>${saved.indexOf(column.name)})::${column.type}`);
  return `insert into ${quote(name)} (${columns.map((column) => quote(column.name)).join()})
    overriding system value select ${values.join()} from jsonb_array_elements($1) saved`;
}
