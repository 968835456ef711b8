import type { Order, OrderEvent } from '@food-delivery/contract';
import type { OrderState } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';

export function lockOrder(db: Db, id: string): Promise<Order | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Skips an order that someone is answering right now, or that another instance is expiring. */
export function lockOverdueOrder(db: Db, now: Date): Promise<Order | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('expiresAt', '<=', now.toISOString())
    .orderBy('expiresAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export function lockDeliveries(db: Db, restaurantId: string, riderId: string): Promise<Order[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((row) => row.and({ restaurantId, riderId }))
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Holds the membership, so that removing the rider waits and then frees this order too. */
export function holdMember(db: Db, orderId: string, userId: string) {
  return db
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .select(['name', 'isOwner', 'isRider'])
    .where('userId', '=', userId)
    .where(
      'restaurantId',
      '=',
      db.selectFrom('orders').select('restaurantId').where('id', '=', orderId),
    )
    .forShare('staffMembers')
    .executeTakeFirst();
}

export async function findCashLimit(db: Db, restaurantId: string): Promise<number | null> {
  const restaurant = await db
    .selectFrom('restaurants')
    .select('maxCashOrder')
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow();
  return restaurant.maxCashOrder;
}

/** Numbers the order in the same statement, which keeps the day's counter locked only briefly. */
export function insertOrder(
  db: Db,
  order: Omit<Order, 'id' | 'number'>,
  day: string,
): Promise<Order> {
  return db
    .with('counter', (query) =>
      query
        .insertInto('orderCounters')
        .values({ restaurantId: order.restaurantId, day, lastNumber: 1 })
        .onConflict((conflict) =>
          conflict
            .columns(['restaurantId', 'day'])
            .doUpdateSet((row) => ({ lastNumber: row('orderCounters.lastNumber', '+', 1) })),
        )
        .returning('lastNumber'),
    )
    .insertInto('orders')
    .values({
      ...order,
      lines: JSON.stringify(order.lines),
      number: sql<string>`(select last_number::text from counter)`,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateOrder(
  db: Db,
  id: string,
  changes: Partial<OrderState> & Pick<Order, 'version' | 'updatedAt'>,
): Promise<void> {
  await db.updateTable('orders').set(changes).where('id', '=', id).execute();
}

export async function insertEvents(
  db: Db,
  { id: orderId, restaurantId, updatedAt: at }: Order,
  actorId: string | null,
  steps: Pick<OrderEvent, 'type' | 'status' | 'version'>[],
): Promise<void> {
  const events = steps.map((step) => ({ ...step, orderId, restaurantId, actorId, at }));
  await db.insertInto('orderEvents').values(events).execute();
}
