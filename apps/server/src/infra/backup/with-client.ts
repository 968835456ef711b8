import type { ClientBase, Pool } from 'pg';
import { type Db, dbOn } from '../db/database';
import { sessionOf } from '../db/session';

/** Lends one connection, both bare and as a `Db`, and rolls back whatever is left uncommitted. */
export async function withClient<Result>(
  pool: Pool,
  work: (client: ClientBase, db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await work(
      client,
      dbOn(() => sessionOf(client)),
    );
  } catch (error) {
    // If the connection is what failed, the database has rolled back already.
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}
