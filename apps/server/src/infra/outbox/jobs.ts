import type { Tx } from '../transaction';

/** A side effect that is stored with a change, and carried out at least once after its commit. */
export interface JobKind<Payload extends object> {
  name: string;
  maxAttempts: number;
  enqueue: (tx: Tx, payload: Payload) => Promise<void>;
}

export function defineJob<Payload extends object>(
  name: string,
  { maxAttempts }: { maxAttempts: number },
): JobKind<Payload> {
  async function enqueue(tx: Tx, payload: Payload) {
    await tx.db
      .insertInto('outbox')
      .values({ kind: name, payload, createdAt: tx.now, dueAt: tx.now })
      .execute();
    tx.afterCommit(() => tx.newJobs.emit(name));
  }
  return { name, maxAttempts, enqueue };
}
