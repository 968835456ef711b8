import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { type RowReader, rowReaderFor } from './row-reader';

/** A statement that PostgreSQL parses and plans once for each connection. */
export interface NamedStatement {
  id: number;
  sql: string;
}

/** "Cached plan must not change result type", after a newer instance has migrated a table. */
const OUTDATED_STATEMENT = '0A000';

export type Session = ReturnType<typeof openSession>;

const sessions = new WeakMap<pg.PoolClient, Session>();

export function sessionOf(client: pg.PoolClient): Session {
  const session = sessions.get(client) ?? openSession(client);
  sessions.set(client, session);
  return session;
}

/** Sends each statement at once, without waiting for the answers to those before it. */
function openSession(client: pg.PoolClient) {
  // The embedded database has one set of names for all of its clients, past and present.
  const newPrefix = () => randomBytes(6).toString('hex');
  let prefix = newPrefix();
  const { stream } = client.connection;
  const rowReaders = new Map<string, RowReader>();

  /** `pg` also closes a statement whose values it could not send, and still takes it to be prepared. */
  function renameIfUnusable(error: unknown): never {
    if (!(error instanceof pg.DatabaseError) || error.code === OUTDATED_STATEMENT) {
      prefix = newPrefix();
    }
    throw error;
  }

  /** What is sent in one turn of the event loop leaves in one packet. */
  function gather() {
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  return {
    send(sql: string, values?: unknown[]) {
      gather();
      return client.query(sql, values);
    },
    /** Keeps back what has not left yet, until the returned function is called. */
    hold() {
      stream.cork();
      return () => stream.uncork();
    },
    async sendNamed({ id, sql }: NamedStatement, values: unknown[]) {
      gather();
      const name = `${prefix}_${id}`;
      const { fields, rows } = await client
        .query({ name, text: sql, values, rowMode: 'array' })
        .catch(renameIfUnusable);
      const readRow = rowReaders.get(name) ?? rowReaderFor(fields);
      rowReaders.set(name, readRow);
      return rows.map(readRow);
    },
  };
}
