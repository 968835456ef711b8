import { setImmediate } from 'node:timers/promises';

import { type Db, dbOn } from './database';
import { sessionOf } from './session';

export interface TransactionDb extends Db {
  /** Has the commit wait for a prepared statement that the work itself does not wait for. */
  include: (answer: Promise<unknown>) => void;
}

/**
 * One transaction in few round trips. `begin` leaves with the work's first statements, and `commit`
 * with those that it did not wait for: if one of these fails, PostgreSQL rolls back instead.
 */
export async function runTransaction<Result>(
  { pool }: Db,
  work: (db: TransactionDb) => Result | Promise<Result>,
): Promise<Result> {
  if (!pool) throw new Error('A transaction cannot be opened inside another.');
  const client = await pool.connect();
  const session = sessionOf(client);
  const failures: unknown[] = [];
  let isOver = false;

  function include(answer: Promise<unknown>) {
    answer.catch((error: unknown) => failures.push(error));
  }

  /** Work that runs in parallel can outlive a failure, and must not reach the connection's next user. */
  function whileOpen() {
    if (isOver) throw new Error('A statement was sent after its transaction had ended.');
    return session;
  }

  async function commit() {
    const release = session.hold();
    // A statement that could not even be sent is unknown to PostgreSQL, and must have time to say so.
    await setImmediate();
    const answer = failures.length === 0 ? session.send('commit') : undefined;
    release();
    if ((await answer)?.command !== 'COMMIT') throw new Error('The transaction was rolled back.');
  }

  let isBroken = false;
  try {
    include(session.send('begin'));
    const result = await work(Object.assign(dbOn(whileOpen), { include }));
    isOver = true;
    await commit();
    return result;
  } catch (error) {
    isOver = true;
    await session.send('rollback').catch(() => (isBroken = true));
    // Whatever fails after a statement has failed says only that the transaction is aborted.
    throw failures[0] ?? error;
  } finally {
    client.release(isBroken);
  }
}
