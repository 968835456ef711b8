import type { Order } from '@food-delivery/contract';
import { type Actor, stageOf } from '@food-delivery/domain';
import type { Tx } from '../../infra/transaction';
import { sendNotice } from '../notifications';

export async function notifyOfNewOrder(tx: Tx, order: Order): Promise<void> {
  if (order.submittedAt)
    await sendNotice(tx, { restaurantId: order.restaurantId }, 'order-new', order);
}

/** Nobody is told of what they did themselves. */
export async function notifyOfChange(
  tx: Tx,
  before: Order,
  after: Order,
  actor: Actor,
): Promise<void> {
  const { restaurantId, customerId, riderId, status } = after;
  const hasMoved = status !== before.status;

  if (customerId && hasMoved && after.cancelReason !== 'customer') {
    await sendNotice(tx, { userId: customerId }, 'order-status', after);
  }
  if (!before.submittedAt) await notifyOfNewOrder(tx, after);
  else if (hasMoved && status === 'cancelled') {
    await sendNotice(tx, { restaurantId, except: actor.id }, 'order-cancelled', after);
  }
  if (after.claim && !before.claim)
    await sendNotice(tx, { restaurantId }, 'payment-claimed', after);
  if (customerId && before.claim && stageOf(after) === 'unpaid') {
    await sendNotice(tx, { userId: customerId }, 'payment-refused', after);
  }
  if (riderId && riderId !== before.riderId && riderId !== actor.id) {
    await sendNotice(tx, { userId: riderId }, 'delivery-assigned', after);
  }
  if (customerId && after.delayMinutes > before.delayMinutes) {
    await sendNotice(tx, { userId: customerId }, 'order-delayed', after);
  }
}
