import type { OrderState, StoredOrder } from '@food-delivery/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Db, Tables } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import type { TransactionDb } from '../../infra/db/run-transaction';

const lockById = prepare((db, { id }: { id: string }) =>
  db.selectFrom('orders').selectAll().where('id', '=', id).forNoKeyUpdate(),
);

export const lockOrder = (db: Db, id: string): Promise<StoredOrder | undefined> =>
  lockById.first(db, { id });

export function lockOpenOrdersOf(db: Db, customerId: string): Promise<StoredOrder[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Skips an order that someone is answering right now, or that another instance is expiring. */
export function lockOverdueOrder(db: Db, now: Date): Promise<StoredOrder | undefined> {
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

/** Holds the membership, so that removing the rider waits and then frees this order too. */
export function holdMember(db: Db, orderId: string, userId: string) {
  return db
    .selectFrom('staffMembers')
    .innerJoin('users', 'users.id', 'staffMembers.userId')
    .select(['name', 'isOwner', 'isKitchen', 'isRider'])
    .where('userId', '=', userId)
    .where(
      'restaurantId',
      '=',
      db.selectFrom('orders').select('restaurantId').where('id', '=', orderId),
    )
    .forShare('staffMembers')
    .executeTakeFirst();
}

const insertRow = prepare((db, row: Insertable<Tables['orders']>) =>
  db.insertInto('orders').values(row),
);

export function insertOrder(db: TransactionDb, order: StoredOrder): void {
  const lists = {
    lines: JSON.stringify(order.lines),
    roadReports: JSON.stringify(order.roadReports),
  };
  db.include(insertRow.all(db, { ...order, ...lists }));
}

type OrderChanges = Partial<OrderState> & Pick<StoredOrder, 'id' | 'version' | 'updatedAt'>;

const updateRow = prepare((db, { id, ...changes }: Updateable<Tables['orders']> & { id: string }) =>
  db.updateTable('orders').set(changes).where('id', '=', id),
);

export function updateOrder(db: TransactionDb, { roadReports, ...changes }: OrderChanges): void {
  db.include(
    updateRow.all(db, { ...changes, roadReports: roadReports && JSON.stringify(roadReports) }),
  );
}

const insertEvent = prepare((db, event: Insertable<Tables['orderEvents']>) =>
  db.insertInto('orderEvents').values(event),
);

export type Step = Omit<
  Insertable<Tables['orderEvents']>,
  'orderId' | 'restaurantId' | 'actorId' | 'at'
>;

export function insertEvents(
  db: TransactionDb,
  { id: orderId, restaurantId, updatedAt: at }: StoredOrder,
  actorId: string | null,
  steps: Step[],
): void {
  for (const step of steps)
    db.include(insertEvent.all(db, { ...step, orderId, restaurantId, actorId, at }));
}
