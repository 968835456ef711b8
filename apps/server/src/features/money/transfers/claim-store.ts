import type { MoneyAccount } from '@food-delivery/contract';
import { type ClaimEvent, claimRule, UNSETTLED_CLAIMS } from '@food-delivery/domain';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';
import { type PageQuery, pastCursor, rowsToRead } from '../../../infra/http/paging';

type ClaimRow = Selectable<Tables['claims']>;

/** Oldest first. */
export function listClaims(db: Db, orderId: string): Promise<ClaimRow[]> {
  return db
    .selectFrom('claims')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
}

export function findClaim(
  db: Db,
  key: { restaurantId: string; id: string },
): Promise<ClaimRow | undefined> {
  return db
    .selectFrom('claims')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
}

const unsettled = (db: Db) => db.selectFrom('claims').where('status', 'in', UNSETTLED_CLAIMS);

export function listUnsettledClaims(
  db: Db,
  restaurantId: string,
  page: PageQuery,
): Promise<ClaimRow[]> {
  return unsettled(db)
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .where(pastCursor(page, 'claims', 'createdAt', 'asc'))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(rowsToRead(page))
    .execute();
}

export async function hasUnsettledClaims(db: Db, restaurantIds: string[]): Promise<boolean> {
  const claim = await unsettled(db)
    .select('id')
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .limit(1)
    .executeTakeFirst();
  return claim !== undefined;
}

export async function isReferenceUsed(
  db: Db,
  use: { restaurantId: string; reference: string },
  exceptId: string,
): Promise<boolean> {
  const claim = await db
    .selectFrom('claims')
    .select('id')
    .where((row) => row.and(use))
    .where('id', '<>', exceptId)
    .limit(1)
    .executeTakeFirst();
  return claim !== undefined;
}

export async function insertClaim(db: Db, claim: Insertable<Tables['claims']>): Promise<void> {
  await db.insertInto('claims').values(claim).execute();
}

/** The one writer of a claim's status. It moves those that the state table allows, and returns them. */
export function moveClaims(
  db: Db,
  which: { id: string } | { orderId: string },
  event: ClaimEvent,
  details: Partial<Pick<ClaimRow, 'account' | 'isRepeated' | 'refundReference'>> = {},
): Promise<ClaimRow[]> {
  const { from, to } = claimRule(event);
  return db
    .updateTable('claims')
    .set({ ...details, status: to })
    .where((row) => row.and(which))
    .where('status', 'in', from)
    .returningAll()
    .execute();
}

/** A refund that has been sent keeps the account that it went to. */
export async function saveRefundAccount(
  db: Db,
  orderId: string,
  refundAccount: MoneyAccount,
): Promise<void> {
  await db
    .updateTable('claims')
    .set({ refundAccount })
    .where('orderId', '=', orderId)
    .where('status', '<>', 'refunded')
    .execute();
}

/** Call before the orders lose their customer. */
export async function forgetClaimDetails(
  db: Db,
  customerId: string,
  restaurantIds: string[],
): Promise<void> {
  const ordered = db.selectFrom('orders').select('id').where('customerId', '=', customerId);
  await db
    .updateTable('claims')
    .set({ refundAccount: null })
    .where('orderId', 'in', ordered)
    .execute();
  await db
    .updateTable('claims')
    .set({ account: '' })
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .execute();
}
