import { SYSTEM } from '@food-delivery/domain';
import type { Tx } from '../../infra/transaction';
import { lockDeliveries } from './order-store';
import { commandOrder } from './write-order';

/** Takes a rider off their open orders, which the kitchen can then give to someone else. */
export async function freeDeliveries(tx: Tx, restaurantId: string, riderId: string): Promise<void> {
  for (const order of await lockDeliveries(tx.db, restaurantId, riderId)) {
    await commandOrder(tx, order, { type: 'unassign' }, SYSTEM);
  }
}
