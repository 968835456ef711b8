import type { CashHolder, Report } from '@food-delivery/contract';
import type { MoneyOutcome } from '@food-delivery/domain';
import { type Insertable, sql } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';

const ORDERS_LISTED = 100;

export const collected = sql<number>`case when outcome = 'never-taken' then 0 else amount end`;

/** Makes hand-overs and corrections in one restaurant take turns. Deliveries do not wait for it. */
export async function lockCashOf(db: Db, restaurantId: string): Promise<void> {
  await db
    .selectFrom('restaurants')
    .select('id')
    .where('id', '=', restaurantId)
    .forNoKeyUpdate()
    .execute();
}

/** What the owner collects is with the owner already, and needs no hand-over. */
export async function insertCashRecord(
  db: Db,
  record: Omit<Insertable<Tables['cashRecords']>, 'outcome' | 'isHeld'>,
): Promise<void> {
  const isHeld = sql<boolean>`(select owner_id is distinct from ${record.holderId}::uuid from restaurants where id = ${record.restaurantId})`;
  await db
    .insertInto('cashRecords')
    .values({ ...record, outcome: 'kept', isHeld })
    .execute();
}

export function saveOutcome(db: Db, orderId: string, outcome: Exclude<MoneyOutcome, 'kept'>) {
  return db
    .updateTable('cashRecords')
    .set({ outcome, isHeld: false })
    .where('orderId', '=', orderId)
    .returning('handoverId')
    .executeTakeFirstOrThrow();
}

export async function listHolders(
  db: Db,
  restaurantId: string,
  onlyUserId?: string,
): Promise<CashHolder[]> {
  const newestOrders = sql<CashHolder['orders']>`(
    select json_agg(json_build_object(
      'id', orders.id, 'number', orders.number, 'amount', held.amount, 'isStray', orders.has_stray_cash,
      'collectedAt', to_char(held.collected_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) order by held.collected_at desc)
    from (
      select * from cash_records
      where restaurant_id = ${restaurantId} and holder_id = users.id and is_held
      order by collected_at desc limit ${ORDERS_LISTED}
    ) as held join orders on orders.id = held.order_id
  )`;
  return db
    .selectFrom('cashRecords')
    .innerJoin('users', 'users.id', 'cashRecords.holderId')
    .select(({ fn }) => [
      'users.id as userId',
      'name',
      fn.sum<number>('amount').as('amount'),
      fn.countAll<number>().as('orderCount'),
      newestOrders.as('orders'),
    ])
    .where('restaurantId', '=', restaurantId)
    .where(sql<boolean>`is_held`)
    .$if(onlyUserId !== undefined, (query) => query.where('holderId', '=', onlyUserId ?? null))
    .groupBy('users.id')
    .orderBy('name')
    .execute();
}

/** Cash that goes back after a hand-over comes out of what the owner received. */
export function sumCash(
  db: Db,
  { restaurantId, start, end }: { restaurantId: string; start: string; end: string },
): Promise<Report['cash']> {
  return db
    .selectFrom('cashRecords')
    .select([
      sql<number>`coalesce(sum(${collected}), 0)`.as('collected'),
      sql<number>`coalesce(sum(amount) filter (where is_held), 0)`.as('held'),
      sql<number>`coalesce(sum(amount) filter (where outcome = 'kept' and not is_held), 0) - coalesce(sum(shortfall), 0)`.as(
        'handedOver',
      ),
      sql<number>`coalesce(sum(amount) filter (where outcome = 'returned'), 0)`.as('returned'),
      sql<number>`coalesce(sum(shortfall), 0)`.as('shortfall'),
    ])
    .where('restaurantId', '=', restaurantId)
    .where('placedAt', '>=', start)
    .where('placedAt', '<', end)
    .executeTakeFirstOrThrow();
}

/** A restaurant that has closed for good has nobody to hand cash to. */
export async function holdsCash(db: Db, userId: string): Promise<boolean> {
  const held = await db
    .selectFrom('cashRecords')
    .innerJoin('restaurants', 'restaurants.id', 'cashRecords.restaurantId')
    .select('orderId')
    .where((row) => row.and({ holderId: userId, isHeld: true, isListed: true }))
    .limit(1)
    .executeTakeFirst();
  return held !== undefined;
}

export async function forgetHandoverNotes(db: Db, userId: string): Promise<void> {
  await db.updateTable('handovers').set({ note: '' }).where('holderId', '=', userId).execute();
}
