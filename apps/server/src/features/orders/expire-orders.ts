import { SYSTEM } from '@food-delivery/domain';
import type { Routine } from '../../infra/scheduler';
import { transact, type Tx } from '../../infra/transaction';
import { lockOverdueOrders } from './order-store';
import { commandOrder } from './write-order';

const BATCH_SIZE = 20;

async function expireBatch(tx: Tx): Promise<number> {
  const orders = await lockOverdueOrders(tx.db, tx.now, BATCH_SIZE);
  for (const order of orders) await commandOrder(tx, order, { type: 'expire' }, SYSTEM);
  return orders.length;
}

/** Deadlines are in the database and not in timers, so they outlive a restart. */
export const expiryRoutine: Routine = {
  name: 'expire-orders',
  everySeconds: 1,
  async run(services) {
    let expired;
    do expired = await transact(services, expireBatch);
    while (expired === BATCH_SIZE);
  },
};
