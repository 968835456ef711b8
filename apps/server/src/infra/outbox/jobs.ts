import type { Tx } from '../transaction';

/** A side effect that is stored with a change, and carried out at least once after its commit. */
export interface JobKind<Payload extends object> {
  name: string;
  maxAttempts: number;
  enqueue: (tx: Tx, payload: Payload, dueAt?: Date) => Promise<void>;
  /** Removes the waiting jobs whose payloads have these values. */
  withdraw: (tx: Tx, match: Partial<Payload>) => Promise<void>;
}

export function defineJob<Payload extends object>(
  name: string,
  { maxAttempts }: { maxAttempts: number },
): JobKind<Payload> {
  async function enqueue(tx: Tx, payload: Payload, dueAt = tx.now) {
    await tx.db
      .insertInto('outbox')
      .values({ kind: name, payload, createdAt: tx.now, dueAt })
      .execute();
    tx.afterCommit(() => tx.newJobs.emit(name));
  }
  async function withdraw({ db }: Tx, match: object) {
    await db.deleteFrom('outbox').where('kind', '=', name).where('payload', '@>', match).execute();
  }
  return { name, maxAttempts, enqueue, withdraw };
}
