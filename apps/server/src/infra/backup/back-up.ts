import { randomBytes } from 'node:crypto';
import pg, { type ClientBase } from 'pg';
import { version } from '../../../package.json';
import type { Connection } from '../db/connect';
import type { Db } from '../db/database';
import { schemaVersionOf } from '../db/migrate';
import { StartupError } from '../startup-error';
import { listSequences, listTables, type Table } from './catalog';
import { type Batch, type Entry, FORMAT, type Header } from './format';
import { withClient } from './with-client';
import { writeBackupFile } from './write-file';

const ROWS_PER_BATCH = 200;
const PHOTOS_PER_BATCH = 4;
const AS_TEXT = { getTypeParser: () => (text: string) => text };

const quote = pg.escapeIdentifier;

/**
 * Writes the database as it was at one moment. PostgreSQL keeps that moment in a transaction. The
 * embedded database has one session, which a transaction takes from everyone else, so there the
 * cursors are held: the commit copies them to temporary files, and they are read between requests.
 */
export function backUp({ pool, engine }: Connection, file: string, signal?: AbortSignal) {
  const run = `backup_${randomBytes(4).toString('hex')}`;
  const cursorOf = (index: number) => `${run}_${index}`;
  const summary = { rows: 0, heldMs: 0 };

  async function* entries(client: ClientBase, db: Db): AsyncGenerator<Entry> {
    await client.query('begin isolation level repeatable read read only');
    const startedAt = performance.now();
    const tables = await listTables(client);
    const header = await describe(client, db, tables);
    const hold = engine === 'embedded' ? 'with hold' : '';
    for (const [index, { name, columns }] of header.tables.entries()) {
      await client.query(`declare ${cursorOf(index)} no scroll cursor ${hold} for
        select ${columns.map(quote).join()} from only ${quote(name)}`);
    }
    if (hold) {
      await client.query('commit');
      summary.heldMs = performance.now() - startedAt;
    }

    yield header;
    for (const [index, table] of tables.entries()) {
      for await (const batch of drain(client, cursorOf(index), table)) {
        summary.rows += batch.rows.length;
        yield batch;
      }
    }
    if (!hold) await client.query('commit');
  }

  return withClient(pool, async (client, db) => {
    await writeBackupFile(file, entries(client, db), signal);
    return summary;
  });
}

async function describe(client: ClientBase, db: Db, tables: Table[]): Promise<Header> {
  const schema = await schemaVersionOf(db);
  if (!schema) throw new StartupError('This database is empty, so there is nothing to back up.');
  return {
    format: FORMAT,
    release: version,
    createdAt: new Date().toISOString(),
    schema,
    tables: tables.map(({ name, columns }) => ({ name, columns: columns.map((c) => c.name) })),
    sequences: await listSequences(client),
  };
}

async function* drain(client: ClientBase, cursor: string, table: Table): AsyncGenerator<Batch> {
  const hasPhotos = table.columns.some(({ type }) => type === 'bytea');
  const text = `fetch ${hasPhotos ? PHOTOS_PER_BATCH : ROWS_PER_BATCH} from ${cursor}`;
  for (;;) {
    const { rows } = await client.query<Batch['rows'][number]>({
      text,
      rowMode: 'array',
      types: AS_TEXT,
    });
    if (rows.length === 0) break;
    yield { table: table.name, rows };
  }
  await client.query(`close ${cursor}`);
}
