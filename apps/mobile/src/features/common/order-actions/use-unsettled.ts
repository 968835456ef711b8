import { type OrderToSettle, subjects } from '@food-delivery/contract';
import { isClaimUnsettled, isUnsettled } from '@food-delivery/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { findOrder } from '../../../data/order-cache';
import { newer } from '../../../data/order-lists';
import { useWithPending } from '../../../data/pending-orders';
import { useWorkplace } from '../../../data/workplace';

/** One page is enough for a badge, which stops counting at 99. */
const PAGE_SIZE = 100;

const stillWaits = ({ order, claims }: OrderToSettle) =>
  isUnsettled(order) || claims.some(({ status }) => isClaimUnsettled(status));

/** The orders whose money waits for the owner, less those just answered here. Staff have none. */
export function useUnsettled() {
  const { restaurantId, isOwner } = useWorkplace();
  const withPending = useWithPending();
  const query = useInfiniteQuery({
    queryKey: ['orders', 'unsettled', restaurantId],
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      api.listOrdersToSettle({
        params: { restaurantId },
        query: { cursor: cursor ?? undefined, limit: PAGE_SIZE },
      }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled: isOwner,
    meta: {
      dependsOn: [subjects.orders(restaurantId), subjects.money(restaurantId)],
      isTransient: true,
    },
  });
  // An answer leaves the queue before this list has been fetched again.
  const items = query.data
    ?.map((item) => ({ ...item, order: withPending(newer(findOrder(item.id), item.order)) }))
    .filter(stillWaits);
  return { query, items: items ?? [] };
}

export const useUnsettledCount = () => useUnsettled().items.length;
