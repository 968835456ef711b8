import type { Insertable } from 'kysely';
import type { Db, Tables } from '../db/database';
import { prepare } from '../db/prepare';
import type { Tx } from '../transaction';

/** A side effect that is stored with a change, and carried out at least once after its commit. */
export interface JobKind<Payload extends object> {
  name: string;
  maxAttempts: number;
  enqueue: (tx: Tx, payload: Payload, dueAt?: Date) => void;
  /** For a process that runs no jobs. A server finds this one at its next poll. */
  leave: (db: Db, payload: Payload) => Promise<void>;
  /** Removes the waiting jobs whose payloads have these values. */
  withdraw: (tx: Tx, match: Partial<Payload>) => Promise<void>;
}

const insertJob = prepare((db, job: Insertable<Tables['outbox']>) =>
  db.insertInto('outbox').values(job),
);

export function defineJob<Payload extends object>(
  name: string,
  { maxAttempts }: { maxAttempts: number },
): JobKind<Payload> {
  function enqueue(tx: Tx, payload: Payload, dueAt = tx.now) {
    tx.db.include(insertJob.all(tx.db, { kind: name, payload, createdAt: tx.now, dueAt }));
    tx.afterCommit(() => tx.newJobs.emit(name));
  }
  async function leave(db: Db, payload: Payload) {
    const now = new Date();
    await insertJob.all(db, { kind: name, payload, createdAt: now, dueAt: now });
  }
  async function withdraw({ db }: Tx, match: object) {
    await db.deleteFrom('outbox').where('kind', '=', name).where('payload', '@>', match).execute();
  }
  return { name, maxAttempts, enqueue, leave, withdraw };
}
