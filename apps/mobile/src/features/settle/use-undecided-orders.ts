import { topics } from '@food-delivery/contract';
import { needsDecision } from '@food-delivery/domain';
import { useLiveTopic } from '../../data/live';
import { useOrderSearch } from '../../data/orders';
import { useWithPending } from '../../data/pending-orders';
import { useWorkplace } from '../../data/workplace';

/** The orders whose money waits for the owner's word. Staff have none. */
export function useUndecidedOrders() {
  const { restaurantId, isOwner } = useWorkplace();
  const withPending = useWithPending();
  const query = useOrderSearch(restaurantId, { needs: 'decision' }, { enabled: isOwner });

  useLiveTopic(isOwner ? topics.board(restaurantId) : undefined, (message) => {
    if (message.type === 'order' && message.status === 'cancelled') void query.refetch();
  });
  return { ...query, data: query.data?.map(withPending).filter(needsDecision) };
}
