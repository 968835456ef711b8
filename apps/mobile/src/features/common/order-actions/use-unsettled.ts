import { everyPage, subjects } from '@food-delivery/contract';
import { needsDecision } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useOrderSearch } from '../../../data/orders';
import { useWithPending } from '../../../data/pending-orders';
import { refetchAfresh } from '../../../data/query-client';
import { useWorkplace } from '../../../data/workplace';

const claimsKey = (restaurantId: string) => ['orders', 'claims', restaurantId];

export const reloadClaims = (restaurantId: string) => refetchAfresh(claimsKey(restaurantId));

/** All the money that waits for the owner's word. Staff have none. */
export function useUnsettled() {
  const { restaurantId, isOwner } = useWorkplace();
  const withPending = useWithPending();
  const orders = useOrderSearch(restaurantId, { needs: 'decision' }, { enabled: isOwner });
  const claims = useQuery({
    queryKey: claimsKey(restaurantId),
    queryFn: () =>
      everyPage((cursor) =>
        api.listClaimsToSettle({ params: { restaurantId }, query: { cursor } }),
      ),
    enabled: isOwner,
    meta: {
      dependsOn: [subjects.orders(restaurantId), subjects.money(restaurantId)],
      isTransient: true,
    },
  });
  return { orders, claims, undecided: orders.data?.map(withPending).filter(needsDecision) ?? [] };
}

export function useUnsettledCount(): number {
  const { claims, undecided } = useUnsettled();
  return undecided.length + (claims.data?.length ?? 0);
}
