import { SYSTEM } from '@food-delivery/domain';
import type { Routine } from '../../infra/scheduler';
import { transact, type Tx } from '../../infra/transaction';
import { countMissedOrder } from './auto-pause';
import { lockOverdueOrder } from './order-store';
import { commandOrder } from './write-order';

/** One order to a transaction, so that two instances never wait on each other's restaurants. */
async function expireNext(tx: Tx): Promise<boolean> {
  const overdue = await lockOverdueOrder(tx.db, tx.now);
  if (!overdue) return false;
  const order = await commandOrder(tx, overdue, { type: 'expire' }, SYSTEM);
  if (order.cancelReason !== 'unpaid') await countMissedOrder(tx, order);
  return true;
}

/** Deadlines are in the database and not in timers, so they outlive a restart. */
export const expiryRoutine: Routine = {
  name: 'expire-orders',
  everySeconds: 1,
  async run(services) {
    while (await transact(services, expireNext));
  },
};
