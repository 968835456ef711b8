import type { Db } from '../../../infra/db/database';

/** A person has one link at a time: a new one replaces the last. */
export async function saveResetLink(
  db: Db,
  link: { userId: string; tokenHash: string; expiresAt: Date },
): Promise<void> {
  await db
    .insertInto('resetLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(link))
    .execute();
}

export function findResetLink(db: Db, tokenHash: string, now: Date) {
  return db
    .selectFrom('resetLinks')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

export async function deleteResetLinkOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('resetLinks').where('userId', '=', userId).execute();
}

export async function deleteExpiredResetLinks(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('resetLinks').where('expiresAt', '<', now.toISOString()).execute();
}
