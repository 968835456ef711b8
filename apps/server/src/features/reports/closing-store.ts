import type { Closing } from '@food-delivery/contract';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import type { Period } from './period';
import { placedIn } from './report-store';

const LISTED = 20;

export async function listOpenOrders(db: Db, restaurantId: string) {
  const rows = await db
    .selectFrom('orders')
    .select([
      'id',
      'number',
      'total',
      'placedAt',
      'status',
      sql<number>`count(*) over ()`.as('count'),
    ])
    .where('restaurantId', '=', restaurantId)
    .where('closedAt', 'is', null)
    .where(orderRules.isKnownToRestaurant)
    .orderBy('placedAt')
    .limit(LISTED)
    .execute();
  return { openOrderCount: rows[0]?.count ?? 0, openOrders: rows };
}

export async function countMissingReceipts(db: Db, restaurantId: string): Promise<number> {
  const { count } = await db
    .selectFrom('orders')
    .select(sql<number>`count(*)`.as('count'))
    .where('restaurantId', '=', restaurantId)
    .where(orderRules.lacksReceipt)
    .executeTakeFirstOrThrow();
  return count;
}

/** Numbers are compared as the search compares them. A voided order's receipt may be written anew. */
export function listRepeatedReceipts(db: Db, period: Period): Promise<Closing['repeatedReceipts']> {
  const isRepeated = sql<boolean>`receipt_number <> '' and (
    select count(*) from orders as other
    where other.restaurant_id = orders.restaurant_id and other.receipt_number <> ''
      and lower(ltrim(other.receipt_number, '0')) = lower(ltrim(orders.receipt_number, '0'))
      and ${orderRules.isSale}
  ) > 1`;
  return placedIn(db, period)
    .select(['id', 'number', 'total', 'placedAt', 'receiptNumber'])
    .where(orderRules.isSale)
    .where(isRepeated)
    .orderBy('placedAt')
    .limit(LISTED)
    .execute();
}
