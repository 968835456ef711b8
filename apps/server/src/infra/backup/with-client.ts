import { Kysely, PostgresDialect } from 'kysely';
import type { ClientBase, Pool } from 'pg';
import type { Db } from '../db/database';

/** Lends one connection, both bare and as a `Db`, and rolls back whatever is left uncommitted. */
export async function withClient<Result>(
  pool: Pool,
  work: (client: ClientBase, db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const kept = { query: client.query.bind(client), release: () => undefined };
  const onlyClient = { connect: () => Promise.resolve(kept), end: () => Promise.resolve() };
  try {
    return await work(client, new Kysely({ dialect: new PostgresDialect({ pool: onlyClient }) }));
  } catch (error) {
    // If the connection is what failed, the database has rolled back already.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}
