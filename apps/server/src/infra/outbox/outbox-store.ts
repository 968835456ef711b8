import { DAY, secondsAfter } from '../clock';
import type { Db } from '../db/database';
import type { Services } from '../services';

const KEEP_FAILED_DAYS = 30;

/** The newest first. A job that has been carried out is no longer here. */
export function listJobs(db: Db, kind: string, limit: number) {
  return db
    .selectFrom('outbox')
    .selectAll()
    .where('kind', '=', kind)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function countJobs(db: Db) {
  return db
    .selectFrom('outbox')
    .select(({ fn }) => [
      'kind',
      fn.count<number>('dueAt').as('waiting'),
      fn.countAll<number>().filterWhere('dueAt', 'is', null).as('failed'),
      fn.min<string | null>('createdAt').filterWhere('dueAt', 'is not', null).as('waitingSince'),
    ])
    .groupBy('kind')
    .execute();
}

/** Gives the jobs that used up their attempts a fresh start, and returns how many there were. */
export async function retryFailedJobs(db: Db, kind: string, now: Date): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('outbox')
    .set({ attempts: 0, dueAt: now })
    .where('kind', '=', kind)
    .where('dueAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** A job that is still being tried is kept, however old: it may be a refund. */
export async function forgetFailedJobs({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('dueAt', 'is', null)
    .where('createdAt', '<', secondsAfter(clock.now(), -KEEP_FAILED_DAYS * DAY).toISOString())
    .execute();
}
