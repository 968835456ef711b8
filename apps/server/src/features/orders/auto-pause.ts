import { minutesAfter, rushAt, type StoredOrder } from '@food-delivery/domain';
import { DAY, secondsAfter } from '../../infra/clock';
import { touch, type Tx } from '../../infra/transaction';
import { mailJob, sendNotice } from '../notifications';
import { findUser } from '../people';
import { changeRush, lockRestaurant, updateRestaurant } from '../restaurants';
import { findOrder, hasAnsweredSince } from './order-list-store';

const PAUSE_MINUTES = 30;

/** Two customers missed in a row means that nobody is at the board. One alone could be a prank. */
export async function countMissedOrder(tx: Tx, order: StoredOrder): Promise<void> {
  const restaurant = await lockRestaurant(tx.db, order.restaurantId);
  if (!restaurant || rushAt(restaurant, tx.now).isPaused) return;

  const { id, missedOrderId, ownerId } = restaurant;
  const previous = missedOrderId ? await findOrder(tx.db, missedOrderId) : undefined;
  const isSecond =
    previous &&
    previous.customerId !== order.customerId &&
    !(await hasAnsweredSince(tx.db, id, previous.closedAt ?? previous.placedAt));
  if (!isSecond) {
    await updateRestaurant(tx.db, id, { missedOrderId: order.id });
    return;
  }

  const pausedUntil = minutesAfter(tx.now, PAUSE_MINUTES);
  await changeRush(tx, restaurant, {
    isPaused: true,
    pausedUntil,
    autoPausedAt: tx.now,
    missedOrderId: null,
  });
  touch(tx, id, 'kitchen', 'rush');
  if (ownerId) await tellOwner(tx, ownerId, [previous, order]);
}

async function tellOwner(tx: Tx, userId: string, [first, second]: [StoredOrder, StoredOrder]) {
  sendNotice(tx, { userId }, 'auto-paused', second);
  const owner = await findUser(tx.db, userId);
  if (!owner) return;
  mailJob.enqueue(tx, {
    to: owner.email,
    subject: `${second.restaurantSnapshot.name} was paused after two missed orders`,
    body: [
      `Nobody answered orders ${first.number} and ${second.number} in time, so they were cancelled.`,
      `New orders are paused for ${PAUSE_MINUTES} minutes. To resume sooner, open the board and tap Resume:`,
      `${tx.config.PUBLIC_URL}/app/kitchen/orders`,
    ].join('\n\n'),
    expiresAt: secondsAfter(tx.now, DAY).toISOString(),
  });
}
