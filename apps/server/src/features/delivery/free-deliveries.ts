import { SYSTEM } from '@food-delivery/domain';
import type { Tx } from '../../infra/transaction';
import { commandOrder } from '../orders';
import { lockDeliveries } from './delivery-store';

/** Takes a rider off their open orders, which the kitchen can then give to someone else. */
export async function freeDeliveries(
  tx: Tx,
  rider: { restaurantId: string; riderId: string },
): Promise<void> {
  for (const order of await lockDeliveries(tx.db, rider)) {
    await commandOrder(tx, order, { type: 'unassign' }, SYSTEM);
  }
}
