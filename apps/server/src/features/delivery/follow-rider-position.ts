import type { OrderChange } from '@food-delivery/domain';
import type { Tx } from '../../infra/transaction';
import { deleteRiderLocation } from './location-store';

/** A position is kept only while its rider is on the road with the order. */
export async function followRiderPosition({ db }: Tx, { before, after }: OrderChange) {
  if (before.status === 'out' && (after.status !== 'out' || after.riderId !== before.riderId))
    await deleteRiderLocation(db, after.id);
}
