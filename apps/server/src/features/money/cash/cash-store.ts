import type { CashHolder } from '@food-delivery/contract';
import type { Share } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';

const ORDERS_LISTED = 100;

/** Oldest first. */
export function listHeldCash(
  db: Db,
  holder: { restaurantId: string; holderId: string },
): Promise<Share[]> {
  return db
    .selectFrom('heldCash')
    .select(['orderId', 'amount'])
    .where((row) => row.and(holder))
    .orderBy('collectedAt')
    .orderBy('orderId')
    .execute();
}

export function listHolders(
  db: Db,
  restaurantId: string,
  onlyUserId?: string,
): Promise<CashHolder[]> {
  const newestOrders = sql<CashHolder['orders']>`(
    select json_agg(json_build_object(
      'id', orders.id, 'number', orders.number, 'amount', held.amount, 'isStray', orders.has_stray_cash,
      'collectedAt', to_char(held.collected_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) order by held.collected_at desc, orders.placed_at desc, length(orders.number) desc, orders.number desc)
    from (
      select * from held_cash
      where restaurant_id = ${restaurantId} and holder_id = users.id
      order by collected_at desc limit ${ORDERS_LISTED}
    ) as held join orders on orders.id = held.order_id
  )`;
  return db
    .selectFrom('heldCash')
    .innerJoin('users', 'users.id', 'heldCash.holderId')
    .select(({ fn }) => [
      'users.id as userId',
      'name',
      fn.sum<number>('amount').as('amount'),
      fn.countAll<number>().as('orderCount'),
      newestOrders.as('orders'),
    ])
    .where('restaurantId', '=', restaurantId)
    .$if(onlyUserId !== undefined, (query) => query.where('holderId', '=', onlyUserId ?? ''))
    .groupBy('users.id')
    .orderBy('name')
    .execute();
}

/** A restaurant that has closed for good has nobody to hand cash to. */
export async function holdsCash(db: Db, userId: string): Promise<boolean> {
  const held = await db
    .selectFrom('heldCash')
    .innerJoin('restaurants', 'restaurants.id', 'heldCash.restaurantId')
    .select('restaurantId')
    .where((row) => row.and({ holderId: userId, isListed: true }))
    .groupBy('restaurantId')
    .having(sql<boolean>`sum(amount) > 0`)
    .executeTakeFirst();
  return held !== undefined;
}
