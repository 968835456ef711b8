import type { Membership, User } from '@food-delivery/contract';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';
import { prepare } from '../../../infra/db/prepare';
import type { Caller } from '../../../infra/http/routes';

const memberships = sql<Membership[]>`(
  select coalesce(json_agg(json_build_object(
    'restaurantId', r.id, 'restaurantName', r.name, 'isOwner', s.is_owner,
    'isKitchen', s.is_kitchen, 'isRider', s.is_rider
  ) order by s.created_at), '[]')
  from staff_members s join restaurants r on r.id = s.restaurant_id
  where s.user_id = users.id
)`;

const selectUsers = (db: Db) =>
  db
    .selectFrom('users')
    .select(['users.id', 'email', 'name', 'phone', 'role', 'users.createdAt'])
    .select([
      sql<boolean>`password_hash is not null`.as('hasPassword'),
      sql<boolean>`email_verified_at is not null`.as('isEmailVerified'),
      memberships.as('memberships'),
    ]);

export function findUser(db: Db, id: string): Promise<User | undefined> {
  return selectUsers(db).where('id', '=', id).executeTakeFirst();
}

const callerOfSession = prepare((db, { sessionId }: { sessionId: string }) =>
  selectUsers(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('sessions.id as sessionId')
    .where('sessions.id', '=', sessionId),
);

/** The session, the person and their rights in one query, since every request needs all three. */
export function findCaller(db: Db, sessionId: string): Promise<Caller | undefined> {
  return callerOfSession.first(db, { sessionId });
}

export function findCredentials(db: Db, email: string) {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'emailVerifiedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
}

const lockById = prepare((db, { id }: { id: string }) =>
  db.selectFrom('users').select(['id', 'name', 'phone']).where('id', '=', id).forNoKeyUpdate(),
);

/** Makes a person's own transactions take turns, so that limits per person hold. */
export const lockUser = (db: Db, id: string) => lockById.first(db, { id });

/** Undefined when the email is taken. */
export function insertUser(db: Db, user: Insertable<Tables['users']>) {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateUser(db: Db, id: string, changes: Updateable<Tables['users']>) {
  // Setting the id keeps the statement valid when nothing else changes.
  await db
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}

export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
