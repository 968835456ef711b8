import type { Order, OrderEvent } from '@food-delivery/contract';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { type PageQuery, rowsToRead } from '../../infra/http/paging';

export function findOrder(db: Db, id: string): Promise<Order | undefined> {
  return db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findOrders(db: Db, ids: string[]): Promise<Order[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
}

export const newestFirst = (db: Db, page: PageQuery) =>
  db
    .selectFrom('orders')
    .selectAll()
    .$if(page.cursor !== undefined, (query) =>
      query.where(
        sql<boolean>`(placed_at, id) < (select placed_at, id from orders where id = ${page.cursor})`,
      ),
    )
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowsToRead(page));

export function listCustomerOrders(db: Db, customerId: string, page: PageQuery): Promise<Order[]> {
  return newestFirst(db, page).where('customerId', '=', customerId).execute();
}

export async function listBoardOrders(
  db: Db,
  restaurantId: string,
  now: Date,
  page: PageQuery,
): Promise<Order[]> {
  // Fetched first: as a subquery it hides how few orders match, and PostgreSQL reads them all.
  const { startOfDay } = await db
    .selectFrom('restaurants')
    .select(sql<string>`date_trunc('day', ${now}::timestamptz, timezone)`.as('startOfDay'))
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow();
  return newestFirst(db, page)
    .where('restaurantId', '=', restaurantId)
    .where((row) => row.or([row('submittedAt', 'is not', null), row('claim', 'is not', null)]))
    .where((row) => row.or([row('closedAt', 'is', null), row('closedAt', '>=', startOfDay)]))
    .execute();
}

/** Those that are unpaid or unanswered. */
export async function countWaitingOrders(db: Db, customerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('orders')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('customerId', '=', customerId)
    .where('status', '=', sql.lit('placed'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Whether anyone has accepted or rejected an order after this time. */
export async function hasAnsweredSince(
  db: Db,
  restaurantId: string,
  time: string,
): Promise<boolean> {
  const answered = await db
    .selectFrom('orders')
    .select('id')
    .where('restaurantId', '=', restaurantId)
    .where((row) => row.or([row('closedAt', 'is', null), row('closedAt', '>', time)]))
    .where(
      sql<boolean>`coalesce(timeline ->> 'accepted', timeline ->> 'rejected')::timestamptz > ${time}`,
    )
    .limit(1)
    .executeTakeFirst();
  return answered !== undefined;
}

export function listEvents(db: Db, orderId: string): Promise<OrderEvent[]> {
  return db
    .selectFrom('orderEvents')
    .leftJoin('users', 'users.id', 'orderEvents.actorId')
    .select(['type', 'status', 'version', 'at', 'users.name as actorName'])
    .where('orderId', '=', orderId)
    .orderBy('version')
    .execute();
}
