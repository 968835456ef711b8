import { type Deal, subjects } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useIsSignedIn, useSession } from '../../../data/session-state';

/** Asked for apart, so that a menu and a list of restaurants stay the same for everyone. */
export function useUsedUpPromotions() {
  const userId = useSession((state) => state.user?.id);
  return useQuery({
    queryKey: ['used-up-promotions'],
    queryFn: async () => (await api.listUsedUpPromotions()).items,
    enabled: userId !== undefined,
    meta: {
      dependsOn: userId ? [subjects.ownOrders(userId)] : [],
      // An order takes a use when it is placed, and gives it back only if it is called off.
      absorb: (event) =>
        event.type === 'order' && !['placed', 'rejected', 'cancelled'].includes(event.status),
    },
  });
}

/** Leaves out the deals that this customer has used up, and all of them until that is known. */
export function useUsableDeals(): (deals: Deal[]) => Deal[] {
  const { data: usedUp } = useUsedUpPromotions();
  const isGuest = !useIsSignedIn();
  return (deals) => deals.filter(({ id }) => isGuest || (usedUp && !usedUp.includes(id)));
}
