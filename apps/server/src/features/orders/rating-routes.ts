import { type Order, ratingEndpoints } from '@food-delivery/contract';
import type { Actor } from '@food-delivery/domain';
import { implement } from '../../infra/http/routes';
import type { Tx } from '../../infra/transaction';
import { addStars } from '../restaurants';
import { withOrder } from './give-command';
import { commandOrder } from './write-order';

export async function rateOrder(
  tx: Tx,
  order: Order,
  customer: Actor,
  rating: NonNullable<Order['rating']>,
): Promise<Order> {
  const rated = await commandOrder(tx, order, { type: 'rate', ...rating }, customer);
  await addStars(tx.db, order.restaurantId, rating.stars);
  return rated;
}

export const ratingRoutes = implement(ratingEndpoints, {
  rateOrder: (call, services) =>
    withOrder(call, services, (tx, order, actor) => rateOrder(tx, order, actor, call.body)),
});
