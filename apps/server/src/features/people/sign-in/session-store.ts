import type { Db } from '../../../infra/db/database';
import type { Services } from '../../../infra/services';

export function insertSession(
  db: Db,
  session: { userId: string; createdAt: Date; expiresAt: Date },
) {
  return db.insertInto('sessions').values(session).returning('id').executeTakeFirstOrThrow();
}

/** Undefined when the session is over, or when a later generation has been used. */
export function advanceSession(
  db: Db,
  { sessionId, generation }: { sessionId: string; generation: number },
  { now, expiresAt }: { now: Date; expiresAt: Date },
) {
  return db
    .updateTable('sessions')
    .set({ generation, expiresAt })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', now.toISOString())
    .returning('userId')
    .executeTakeFirst();
}

export function deleteSession(db: Db, id: string) {
  return db.deleteFrom('sessions').where('id', '=', id).returning('userId').executeTakeFirst();
}

export async function forgetExpiredSessions({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', clock.now().toISOString()).execute();
}

export async function deleteSessionsOf(
  db: Db,
  userId: string,
  exceptId: string | undefined,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptId ?? null)
    .execute();
}

export async function hasBegunSince(db: Db, id: string, time: Date): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', id)
    .where('createdAt', '>', time.toISOString())
    .executeTakeFirst();
  return session !== undefined;
}
