import type { StaffMember } from '@food-delivery/contract';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';

type Row = Tables['staffMembers'];

export interface MemberKey {
  restaurantId: string;
  id: string;
}

const member = [
  'id',
  'restaurantId',
  'userId',
  'invitedEmail',
  'isOwner',
  'isKitchen',
  'isRider',
  'isKitchenUnconfirmed',
  'inviteExpiresAt',
  sql<string>`coalesce((select name from users where users.id = user_id), '')`.as('name'),
  sql<StaffMember['status']>`case when user_id is null then 'invited' else 'active' end`.as(
    'status',
  ),
] as const;

export function listMembers(db: Db, restaurantId: string): Promise<StaffMember[]> {
  return db
    .selectFrom('staffMembers')
    .select(member)
    .where('restaurantId', '=', restaurantId)
    .orderBy('createdAt')
    .execute();
}

/** Replaces an open invite to the same address. Undefined when that person is already a member. */
export function upsertMember(db: Db, row: Insertable<Row>): Promise<StaffMember | undefined> {
  return db
    .insertInto('staffMembers')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['restaurantId', 'invitedEmail'])
        .doUpdateSet(row)
        .where('staffMembers.userId', 'is', null),
    )
    .returning(member)
    .executeTakeFirst();
}

/** Open or not. A used invite has no `inviteExpiresAt`. */
export function findInvite(db: Db, inviteHash: string) {
  return db
    .selectFrom('staffMembers')
    .innerJoin('restaurants', 'restaurants.id', 'restaurantId')
    .select(['restaurantId', 'name as restaurantName', 'isKitchen', 'isRider', 'inviteExpiresAt'])
    .where('inviteHash', '=', inviteHash)
    .executeTakeFirst();
}

export function lockInvite(
  db: Db,
  inviteHash: string,
  now: Date,
): Promise<StaffMember | undefined> {
  return db
    .selectFrom('staffMembers')
    .select(member)
    .where('inviteHash', '=', inviteHash)
    .where('inviteExpiresAt', '>', now.toISOString())
    .forUpdate()
    .executeTakeFirst();
}

const selectMember = (db: Db, key: Partial<MemberKey>) =>
  db
    .selectFrom('staffMembers')
    .select(member)
    .where((row) => row.and(key));

export function findMember(
  db: Db,
  key: MemberKey | { id: string },
): Promise<StaffMember | undefined> {
  return selectMember(db, key).executeTakeFirst();
}

export function lockMember(db: Db, key: MemberKey): Promise<StaffMember | undefined> {
  return selectMember(db, key).forNoKeyUpdate().executeTakeFirst();
}

export function updateMember(db: Db, { restaurantId, id }: MemberKey, changes: Updateable<Row>) {
  return db
    .updateTable('staffMembers')
    .set(changes)
    .where((row) => row.and({ restaurantId, id }))
    .returning(member)
    .executeTakeFirst();
}

export function deleteMember(db: Db, key: MemberKey): Promise<StaffMember | undefined> {
  return db
    .deleteFrom('staffMembers')
    .where((row) => row.and(key))
    .returning(member)
    .executeTakeFirst();
}

/** Open invites to the address too. An account's address never changes, so it finds them all. */
export async function deleteMembershipsOf(db: Db, invitedEmail: string): Promise<void> {
  await db.deleteFrom('staffMembers').where('invitedEmail', '=', invitedEmail).execute();
}
