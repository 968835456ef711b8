import type { MoneyAccount } from '@food-delivery/contract';
import {
  type ClaimEvent,
  claimRule,
  type ClaimStatus,
  isClaimLoose,
  referenceKey,
  UNSETTLED_CLAIMS,
} from '@food-delivery/domain';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';
import { orderRules } from '../../../infra/db/order-rules';

export type ClaimRow = Selectable<Tables['claims']>;

/**
 * Makes work on one restaurant's transfers take turns, so that the second use of a reference always
 * sees the first. It is taken before any order's lock, since such work may go on to a second order.
 */
export async function lockTransfersOf(db: Db, orderId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('transfers ' || restaurant_id, 0))
    from orders where id = ${orderId}`.execute(db);
}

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

export const hasLooseClaim = async (db: Db, orderId: string) =>
  (await listClaims(db, orderId)).some(({ status }) => isClaimLoose(status));

export const unsettledClaims = (db: Db) =>
  db.selectFrom('claims').where('status', 'in', UNSETTLED_CLAIMS);

export async function hasUnsettledClaims(db: Db, restaurantIds: string[]): Promise<boolean> {
  const claim = await unsettledClaims(db)
    .select('id')
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .limit(1)
    .executeTakeFirst();
  return claim !== undefined;
}

export async function listOrdersWaitingOn(db: Db, restaurantId: string, references: string[]) {
  const claims = await db
    .selectFrom('claims')
    .select('orderId')
    .where((row) => row.and({ restaurantId, status: 'waiting' }))
    .where('referenceKey', '=', sql<string>`any(${references.map(referenceKey)})`)
    .orderBy('orderId')
    .execute();
  return claims.map(({ orderId }) => orderId);
}

export async function insertClaim(
  db: Db,
  claim: Omit<Insertable<Tables['claims']>, 'referenceKey'>,
): Promise<void> {
  await db
    .insertInto('claims')
    .values({ ...claim, referenceKey: referenceKey(claim.reference) })
    .execute();
}

export async function correctClaim(
  db: Db,
  id: string,
  changes: Partial<Pick<ClaimRow, 'reference' | 'account' | 'amount' | 'refundReference'>>,
): Promise<void> {
  await db
    .updateTable('claims')
    .set({ ...changes, referenceKey: changes.reference && referenceKey(changes.reference) })
    .where('id', '=', id)
    .execute();
}

/** The one writer of a claim's status. It moves those that the state table allows, and returns them. */
export function moveClaims(
  db: Db,
  which: { id: string } | { orderId: string; status?: ClaimStatus },
  event: ClaimEvent,
): Promise<ClaimRow[]> {
  const { from, to } = claimRule(event);
  return db
    .updateTable('claims')
    .set({ status: to })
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

/** Where a refund goes is kept, even past its customer's deletion, until nothing more can be due. */
export async function forgetSettledRefundAccounts(
  db: Db,
  which: { id: string } | { customerId: string },
): Promise<void> {
  const settled = db
    .selectFrom('orders')
    .select('id')
    .where((row) => row.and(which))
    .where(sql<boolean>`${orderRules.isUnsettled} is not true`)
    .where((row) =>
      row.not(
        row.exists(
          unsettledClaims(db)
            .select('id')
            .where(sql<boolean>`order_id = orders.id`),
        ),
      ),
    );
  await db
    .updateTable('claims')
    .set({ refundAccount: null })
    .where('orderId', 'in', settled)
    .execute();
}

export async function forgetClaimedAccounts(db: Db, restaurantIds: string[]): Promise<void> {
  await db
    .updateTable('claims')
    .set({ account: '' })
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .execute();
}
