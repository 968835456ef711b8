import type { StoredOrder } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import type { PageQuery } from '../../infra/http/paging';
import { newestFirst } from '../orders';

/** What a person carries, and what is on offer, at the restaurants where they ride. */
export function listDeliveries(
  db: Db,
  { riderId, restaurantIds }: { riderId: string; restaurantIds: string[] },
  page: PageQuery,
): Promise<StoredOrder[]> {
  return newestFirst(db, page)
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .where('closedAt', 'is', null)
    .where((row) => row.or([row('riderId', '=', riderId), orderRules.isOnOffer]))
    .execute();
}

export function lockDeliveries(
  db: Db,
  key: { restaurantId: string; riderId: string },
): Promise<StoredOrder[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((row) => row.and(key))
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
