import { canCommand } from '@food-delivery/domain';
import { useBoardOrders } from '../../../data/orders';
import { actorOf, useWithPending } from '../../../data/pending-orders';
import { useUser } from '../../../data/session-state';
import { useOrderSheet } from './order-sheet';

/** The open sheet with its order as it is now, which another device may have changed. */
export function useOpenQuestion(restaurantId: string) {
  const open = useOrderSheet((state) => state.open);
  const { data: orders } = useBoardOrders(restaurantId);
  const withPending = useWithPending();
  const user = useUser();
  if (!open) return undefined;

  const { kind, order: asked } = open;
  const listed = orders?.find(({ id, version }) => id === asked.id && version >= asked.version);
  const order = listed ? withPending(listed) : asked;
  const isOvertaken = kind !== 'more' && !canCommand(order, kind, actorOf(order, user));
  return { kind, order, isOvertaken };
}
