import { topics } from '@food-delivery/contract';
import {
  isKnownToRestaurant,
  isOnOffer,
  type OrderChange,
  type StoredOrder,
} from '@food-delivery/domain';
import { publish, type Tx } from '../../infra/transaction';

/** Where those listen who have a view of the order. */
function topicsOf(order: StoredOrder): string[] {
  const { restaurantId, customerId, riderId } = order;
  return [
    isKnownToRestaurant(order) ? topics.board(restaurantId) : [],
    isOnOffer(order) ? topics.offers(restaurantId) : [],
    customerId ? topics.user(customerId) : [],
    riderId ? topics.user(riderId) : [],
  ].flat();
}

function publishOn(tx: Tx, listening: string[], { id, status, version }: StoredOrder) {
  for (const topic of new Set(listening))
    publish(tx, topic, { type: 'order', orderId: id, status, version });
}

export const publishNewOrder = (tx: Tx, order: StoredOrder) =>
  publishOn(tx, topicsOf(order), order);

/** Whoever loses sight of the order by this change hears of it too, and so takes it off their screen. */
export const publishChange = (tx: Tx, { before, after }: OrderChange) =>
  publishOn(tx, [...topicsOf(before), ...topicsOf(after)], after);
