import { type Order, topics } from '@food-delivery/contract';
import { type Actor, becomesRefundable, type OrderCommand } from '@food-delivery/domain';
import { publish, type Tx } from '../../infra/transaction';
import { deleteRiderLocation } from '../delivery';
import { followCash, followClaims, openRefunds } from '../money';
import { countPromotionUse } from '../promotions';
import { followSale } from '../reports';
import { notifyOfChange, notifyOfNewOrder } from './order-notices';

export function applyEffectsOfPlacing(tx: Tx, order: Order): void {
  notifyOfNewOrder(tx, order);
  publishChange(tx, order);
}

interface OrderChange {
  before: Order;
  after: Order;
  command: OrderCommand;
  actor: Actor;
}

/** All that follows from a change to an order, in its transaction. */
export async function applyEffects(
  tx: Tx,
  { before, after, command, actor }: OrderChange,
): Promise<void> {
  const uses = Number(usesPromotion(after)) - Number(usesPromotion(before));
  if (after.promoId && uses !== 0) countPromotionUse(tx.db, after.promoId, uses);

  if (before.status === 'out' && (after.status !== 'out' || after.riderId !== before.riderId)) {
    await deleteRiderLocation(tx.db, after.id);
  }
  if (becomesRefundable(before, after)) await openRefunds(tx, { orderId: after.id });
  await followClaims(tx, before, after, command);
  await followCash(tx, before, after, actor);
  await followSale(tx.db, before, after);
  notifyOfChange(tx, before, after, actor);
  publishChange(tx, after);
}

/** A use is spent at acceptance, and given back if the food never arrives. */
const usesPromotion = ({ timeline }: Order) => Boolean(timeline.accepted) && !timeline.cancelled;

function publishChange(tx: Tx, { id, status, version, ...order }: Order) {
  const event = { type: 'order', orderId: id, status, version } as const;
  if (order.submittedAt ?? order.claimedAt) publish(tx, topics.board(order.restaurantId), event);
  if (order.customerId) publish(tx, topics.user(order.customerId), event);
}
