import type { RiderLocation } from '@food-delivery/contract';
import type { Db } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import type { TransactionDb } from '../../infra/db/run-transaction';

const selectDelivery = (db: Db, orderId: string) =>
  db
    .selectFrom('orders')
    .select(['restaurantId', 'customerId', 'submittedAt', 'claimedAt', 'status', 'riderId'])
    .where('id', '=', orderId);

export function findDelivery(db: Db, orderId: string) {
  return selectDelivery(db, orderId).executeTakeFirst();
}

const holdById = prepare((db, { orderId }: { orderId: string }) =>
  selectDelivery(db, orderId).forShare(),
);

/** Holds the order still, so that no position is written after Delivered has deleted the last. */
export const holdDelivery = (db: Db, orderId: string) => holdById.first(db, { orderId });

export function findRiderLocation(db: Db, orderId: string): Promise<RiderLocation | undefined> {
  return db
    .selectFrom('riderLocations')
    .selectAll()
    .where('orderId', '=', orderId)
    .executeTakeFirst();
}

type StoredLocation = RiderLocation & { restaurantId: string; riderId: string };

const upsertLocation = prepare((db, location: StoredLocation) =>
  db
    .insertInto('riderLocations')
    .values(location)
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet(location)),
);

export function saveRiderLocation(db: TransactionDb, location: StoredLocation): void {
  db.include(upsertLocation.all(db, location));
}

export async function deleteRiderLocation(db: Db, orderId: string): Promise<void> {
  await db.deleteFrom('riderLocations').where('orderId', '=', orderId).execute();
}
