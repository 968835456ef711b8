import { type Order, topics } from '@food-delivery/contract';
import { isLostSale } from '@food-delivery/domain';
import { publish, type Tx } from '../../infra/transaction';
import { deleteRiderLocation } from '../delivery';
import { noticeJob } from '../notifications';
import { countPromotionUse } from '../promotions';
import { openRefunds } from '../refunds';

/** All that follows from a change to an order, in its transaction. A new order has no `before`. */
export async function applyEffects(tx: Tx, before: Order | undefined, after: Order): Promise<void> {
  if (before?.status === 'placed' && after.status === 'accepted' && after.promoId) {
    await countPromotionUse(tx.db, after.promoId);
  }
  if (before?.status === 'out' && (after.status !== 'out' || after.riderId !== before.riderId)) {
    await deleteRiderLocation(tx.db, after.id);
  }
  if (before?.status !== after.status && isLostSale(after.status) && after.refundStatus === 'due') {
    await openRefunds(tx, { orderId: after.id });
  }
  await notify(tx, before, after);
  publishChange(tx, after);
}

async function notify(tx: Tx, before: Order | undefined, after: Order) {
  const { id: orderId, status, restaurantId, customerId, restaurantSnapshot } = after;
  const notice = { orderId, status, restaurantName: restaurantSnapshot.name };
  if (after.submittedAt && !before?.submittedAt) {
    await noticeJob.enqueue(tx, { to: { restaurantId }, kind: 'order-new', notice });
  }
  const isNewsToCustomer = before && before.status !== status && after.cancelReason !== 'customer';
  if (isNewsToCustomer && customerId) {
    await noticeJob.enqueue(tx, { to: { userId: customerId }, kind: 'order-status', notice });
  }
}

function publishChange(tx: Tx, { id, status, version, ...order }: Order) {
  const event = { type: 'order', orderId: id, status, version } as const;
  if (order.submittedAt) publish(tx, topics.board(order.restaurantId), event);
  if (order.customerId) publish(tx, topics.user(order.customerId), event);
}
