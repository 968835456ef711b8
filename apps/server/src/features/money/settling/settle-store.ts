import type { StoredOrder } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';
import { orderRules } from '../../../infra/db/order-rules';
import { type PageQuery, pastCursor, rowsToRead } from '../../../infra/http/paging';
import { unsettledClaims } from '../transfers/claim-store';

function toSettle(db: Db, restaurantId: string) {
  const ids = db
    .selectFrom('orders')
    .select('id')
    .where('restaurantId', '=', restaurantId)
    .where(orderRules.isUnsettled)
    .union(unsettledClaims(db).select('orderId as id').where('restaurantId', '=', restaurantId));
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', sql<string>`any(array${ids})`);
}

/** Oldest first. A provider can owe a refund on an order that the restaurant never saw. */
export function listOrdersToSettle(
  db: Db,
  restaurantId: string,
  page: PageQuery,
): Promise<StoredOrder[]> {
  return toSettle(db, restaurantId)
    .where(orderRules.isKnownToRestaurant)
    .where(pastCursor(page, 'orders', 'placedAt', 'asc'))
    .orderBy('placedAt')
    .orderBy('id')
    .limit(rowsToRead(page))
    .execute();
}

export const listAllToSettle = (db: Db, restaurantId: string): Promise<StoredOrder[]> =>
  toSettle(db, restaurantId).execute();
