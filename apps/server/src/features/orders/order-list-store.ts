import type { BillChange, StoredOrder } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import { type PageQuery, pastCursor, rowsToRead } from '../../infra/http/paging';

const orderById = prepare((db, { id }: { id: string }) =>
  db.selectFrom('orders').selectAll().where('id', '=', id),
);

export function findOrder(db: Db, id: string): Promise<StoredOrder | undefined> {
  return orderById.first(db, { id });
}

/** Newest first. */
export function findOrders(db: Db, ids: string[]): Promise<StoredOrder[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

export const newestFirst = (db: Db, page: PageQuery) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where(pastCursor(page, 'orders', 'placedAt'))
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowsToRead(page));

export function listCustomerOrders(
  db: Db,
  customerId: string,
  page: PageQuery,
): Promise<StoredOrder[]> {
  return newestFirst(db, page).where('customerId', '=', customerId).execute();
}

const waitingCount = prepare((db, { customerId }: { customerId: string }) =>
  db
    .selectFrom('orders')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('customerId', '=', customerId)
    .where('status', '=', sql.lit('placed')),
);

/** Those that are unpaid or unanswered. */
export async function countWaitingOrders(db: Db, customerId: string): Promise<number> {
  return (await waitingCount.first(db, { customerId }))?.count ?? 0;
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

export function listEvents(db: Db, orderId: string) {
  return db
    .selectFrom('orderEvents')
    .leftJoin('users', 'users.id', 'orderEvents.actorId')
    .select(['type', 'status', 'version', 'at', 'users.name as actorName', 'actorId', 'riderId'])
    .select(sql<BillChange[]>`coalesce(bill_changes, '[]')`.as('billChanges'))
    .where('orderId', '=', orderId)
    .orderBy('version')
    .execute();
}
