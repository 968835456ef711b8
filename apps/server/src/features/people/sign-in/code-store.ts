import type { Db } from '../../../infra/db/database';

/** An address has one code at a time: a new one replaces the last. */
export async function saveCode(
  db: Db,
  code: { email: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  await db
    .insertInto('emailCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
    .execute();
}

/** True at most once for a code. */
export async function takeCode(
  db: Db,
  code: { email: string; codeHash: string },
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('emailCodes')
    .where((row) => row.and(code))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export async function deleteCodeOf(db: Db, email: string): Promise<void> {
  await db.deleteFrom('emailCodes').where('email', '=', email).execute();
}

export async function deleteExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('emailCodes').where('expiresAt', '<', now.toISOString()).execute();
}
