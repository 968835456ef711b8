import { isProblem, type Membership, membershipOf, type User } from '@food-delivery/contract';
import { narrowOrders, orderKeys } from './order-cache';
import { discardQueries, queryClient, refetchAfresh, rewriteSavedCache } from './query-client';
import { reloadUser } from './session';
import { useSession } from './session-state';
import { keepWorkplace } from './workplace';

const RIGHTS = ['isOwner', 'isKitchen', 'isRider'] as const;

/** The restaurants where `user` has a right that `other` lacks, membership itself included. */
function placesWithMore(user: User, other: User): string[] {
  function hasMore(own: Membership) {
    const others = membershipOf(other, own.restaurantId);
    return !others || RIGHTS.some((right) => own[right] && !others[right]);
  }
  return user.memberships.filter(hasMore).map(({ restaurantId }) => restaurantId);
}

/**
 * Whatever was loaded from a restaurant has the restaurant's id in its key, or is an order. So one
 * sweep takes it off the screen, out of memory and off the disk when a right there ends.
 */
function followRights(before: User, after: User) {
  const lost = placesWithMore(before, after);
  if (lost.length + placesWithMore(after, before).length === 0) return;
  keepWorkplace(before, after);
  discardQueries({ predicate: ({ queryKey }) => lost.some((id) => queryKey.includes(id)) });
  narrowOrders();
  if (lost.length > 0) rewriteSavedCache();
  void refetchAfresh(orderKeys.all);
}

// Not in a component: the location task renews the session too, with no screen.
useSession.subscribe(({ user }, { user: before }) => {
  if (user && before?.id === user.id) followRights(before, user);
});

const ENDED_RIGHTS = ['staff-only', 'kitchen-only'] as const;

/** With no socket, a refusal is the first sign that a right has ended. */
export function watchForRefusals(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const error: unknown = event.action.error;
    // A failure is met again at the next poll.
    if (ENDED_RIGHTS.some((code) => isProblem(error, code))) reloadUser().catch(() => undefined);
  });
}
