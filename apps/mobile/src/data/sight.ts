import { membershipOf, type Order, type User } from '@food-delivery/contract';
import {
  type Actor,
  actorIn,
  canRide,
  isCarriedBy,
  isKnownToRestaurant,
  isOnOffer,
  isRestaurantsView,
  ORDER_VIEWS,
  orderAs,
  type OrderView,
  viewFor,
} from '@food-delivery/domain';
import { currentUserId, useSession } from './session-state';

export function actorOf(order: Order, user: User): Actor {
  return actorIn(order, user, membershipOf(user, order.restaurantId));
}

export const isNarrower = (view: OrderView, than: OrderView) =>
  ORDER_VIEWS.indexOf(view) > ORDER_VIEWS.indexOf(than);

/**
 * A copy cut down to what the person's present rights allow, by the server's own rule, or nothing.
 * A cook who goes on as a rider thus keeps the address that they are riding to.
 */
export function asSeenNow(order: Order): Order | undefined {
  const { user } = useSession.getState();
  const view = user && viewFor(order, actorOf(order, user));
  if (!view) return undefined;
  return isNarrower(view, order.view) ? { ...order, ...orderAs(view, order) } : order;
}

/** Whether an order has a place in one of the person's lists. */
export type Belongs = (order: Order) => boolean;

export const isOnBoardOf =
  (restaurantId: string): Belongs =>
  (order) =>
    order.restaurantId === restaurantId &&
    isKnownToRestaurant(order) &&
    isRestaurantsView(order.view);

export const isMine: Belongs = (order) => order.customerId === currentUserId();

export const isMyDelivery: Belongs = (order) => {
  const { user } = useSession.getState();
  const rights = user && membershipOf(user, order.restaurantId);
  if (!user || !rights || !canRide(rights)) return false;
  return isCarriedBy(user.id, order) || isOnOffer(order);
};
