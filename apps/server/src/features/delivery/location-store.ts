import type { RiderLocation } from '@food-delivery/contract';
import type { Db } from '../../infra/db/database';

const selectDelivery = (db: Db, orderId: string) =>
  db
    .selectFrom('orders')
    .select(['restaurantId', 'customerId', 'submittedAt', 'claimedAt', 'status', 'riderId'])
    .where('id', '=', orderId);

export function findDelivery(db: Db, orderId: string) {
  return selectDelivery(db, orderId).executeTakeFirst();
}

/** Holds the order still, so that no position is written after Delivered has deleted the last. */
export function holdDelivery(db: Db, orderId: string) {
  return selectDelivery(db, orderId).forShare().executeTakeFirst();
}

export function findRiderLocation(db: Db, orderId: string): Promise<RiderLocation | undefined> {
  return db
    .selectFrom('riderLocations')
    .selectAll()
    .where('orderId', '=', orderId)
    .executeTakeFirst();
}

export async function saveRiderLocation(
  db: Db,
  location: RiderLocation & { restaurantId: string; riderId: string },
): Promise<void> {
  await db
    .insertInto('riderLocations')
    .values(location)
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet(location))
    .execute();
}

export async function deleteRiderLocation(db: Db, orderId: string): Promise<void> {
  await db.deleteFrom('riderLocations').where('orderId', '=', orderId).execute();
}
