import { membershipOf, problem, type User } from '@food-delivery/contract';
import { type Actor, actorIn, type StoredOrder } from '@food-delivery/domain';

/** The `order-party` access rule. To anyone else the order does not exist. */
export function partyTo(
  order: Pick<StoredOrder, 'restaurantId' | 'customerId' | 'submittedAt' | 'claimedAt'>,
  user: User,
): Actor {
  const actor = actorIn(order, user, membershipOf(user, order.restaurantId));
  if (actor.roles.length === 0) throw problem('not-found');
  return actor;
}
