import type { Deal } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useIsSignedIn } from '../../../data/session-state';

/** Asked for apart, so that a menu and a list of restaurants stay the same for everyone. */
export const useUsedUpPromotions = () =>
  useQuery({
    queryKey: ['used-up-promotions'],
    queryFn: async () => (await api.listUsedUpPromotions()).items,
    enabled: useIsSignedIn(),
  });

/** Leaves out the deals that this customer has used up, and all of them until that is known. */
export function useUsableDeals(): (deals: Deal[]) => Deal[] {
  const { data: usedUp } = useUsedUpPromotions();
  const isGuest = !useIsSignedIn();
  return (deals) => deals.filter(({ id }) => isGuest || (usedUp && !usedUp.includes(id)));
}
