import { type OrderChange, stageOf, type StoredOrder } from '@food-delivery/domain';
import type { Tx } from '../../infra/transaction';
import { sendNotice } from '../notifications';

export function notifyOfNewOrder(tx: Tx, order: StoredOrder): void {
  if (order.submittedAt) sendNotice(tx, { restaurantId: order.restaurantId }, 'order-new', order);
}

/** Nobody is told of what they did themselves. */
export function notifyOfChange(tx: Tx, { before, after, actor, moves }: OrderChange): void {
  const { restaurantId, customerId, riderId, status } = after;
  const hasMoved = status !== before.status;

  if (customerId && hasMoved && after.cancelReason !== 'customer') {
    sendNotice(tx, { userId: customerId }, 'order-status', after);
  }
  if (!before.submittedAt && status === 'placed') notifyOfNewOrder(tx, after);
  if (before.submittedAt && hasMoved && status === 'cancelled') {
    sendNotice(tx, { restaurantId, also: riderId, except: actor.id }, 'order-cancelled', after);
  }
  if (after.claim && !before.claim) sendNotice(tx, { restaurantId }, 'payment-claimed', after);
  if (customerId && before.claim && stageOf(after) === 'unpaid') {
    sendNotice(tx, { userId: customerId }, 'payment-refused', after);
  }
  if (after.roadReports.length > before.roadReports.length) {
    sendNotice(tx, { restaurantId, except: actor.id }, 'delivery-reported', after);
  }
  if (
    customerId &&
    actor.id &&
    moves.some(({ kind, from }) => kind === 'refund' && from === 'account')
  ) {
    sendNotice(tx, { userId: customerId }, 'refund-sent', after);
  }
  if (riderId && !after.closedAt && riderId !== before.riderId && riderId !== actor.id) {
    sendNotice(tx, { userId: riderId }, 'delivery-assigned', after);
  }
  if (
    before.riderId &&
    !before.closedAt &&
    before.riderId !== riderId &&
    before.riderId !== actor.id
  ) {
    sendNotice(tx, { userId: before.riderId }, 'delivery-withdrawn', after);
  }
  if (customerId && after.delayMinutes > before.delayMinutes) {
    sendNotice(tx, { userId: customerId }, 'order-delayed', after);
  }
}
