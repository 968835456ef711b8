import { everyPage, topics } from '@food-delivery/contract';
import { needsDecision } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api } from '../../../data/api';
import { useLiveTopic } from '../../../data/live';
import { orderKeys } from '../../../data/order-cache';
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
    meta: { isTransient: true },
  });
  return { orders, claims, undecided: orders.data?.map(withPending).filter(needsDecision) ?? [] };
}

export function useUnsettledCount(): number {
  const { claims, undecided } = useUnsettled();
  return undecided.length + (claims.data?.length ?? 0);
}

const GATHER_MS = 2_000;

/** Any change to an order may add to the list, so a rush's changes are gathered into one reload. */
export function useUnsettledWatch(): void {
  const { restaurantId, isOwner } = useWorkplace();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLiveTopic(isOwner ? topics.board(restaurantId) : undefined, (message) => {
    if (message.type !== 'order' && message.type !== 'money') return;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      void reloadClaims(restaurantId);
      void refetchAfresh([...orderKeys.searches, restaurantId, { needs: 'decision' }]);
    }, GATHER_MS);
  });
  useEffect(() => () => clearTimeout(timer.current), []);
}
