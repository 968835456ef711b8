import type { Order } from '@food-delivery/contract';
import { useEffect, useMemo, useRef } from 'react';
import { create } from 'zustand';
import type { ShownOrder } from '../../../data/pending-orders';
import { useUser } from '../../../data/session-state';
import { playOnce } from '../../../platform/sound';
import type { Board } from '../../common/order-actions/use-board';

interface News {
  kind: 'cancelled' | 'assigned';
  /** As it was when the news came. */
  order: Order;
}

/** What others did. This device's own commands show as pending first, and so are never news. */
function newsBetween(before: ShownOrder[], after: ShownOrder[], userId: string): News[] {
  const known = new Map(before.map((order) => [order.id, order]));
  return after.flatMap((order): News[] => {
    const earlier = known.get(order.id);
    if (order.isPending || !earlier) return [];
    if (order.status === 'cancelled' && earlier.status !== 'cancelled')
      return [{ kind: 'cancelled', order }];
    const isGiven = order.riderId === userId && earlier.riderId !== userId && !order.closedAt;
    return isGiven ? [{ kind: 'assigned', order }] : [];
  });
}

const useUnread = create<{ news: News[] }>(() => ({ news: [] }));

const dismiss = (kind: News['kind']) =>
  useUnread.setState(({ news }) => ({ news: news.filter((item) => item.kind !== kind) }));

/**
 * Cancellations, and deliveries given to this person. Each sounds once and stays until dismissed.
 * Someone on the road hears only of their own orders.
 */
export function useBoardNews(board: Board | undefined, isRiding: boolean) {
  const { id: userId } = useUser();
  const orders = useMemo(() => Object.values(board ?? {}).flat(), [board]);
  const seen = useRef<ShownOrder[]>([]);

  useEffect(() => {
    const fresh = newsBetween(seen.current, orders, userId).filter(
      ({ order }) => !isRiding || order.riderId === userId,
    );
    seen.current = orders;
    if (fresh.length === 0) return;
    playOnce(fresh.some(({ kind }) => kind === 'cancelled') ? 'cancelled' : 'notice');
    useUnread.setState(({ news }) => ({ news: [...news, ...fresh] }));
  }, [orders, userId, isRiding]);
  useEffect(() => () => useUnread.setState({ news: [] }), []);

  // Setting off with a delivery shows that its rider has heard.
  const isUnheeded = ({ id, timeline }: Order) =>
    orders.some(
      (now) =>
        now.id === id &&
        now.riderId === userId &&
        !now.closedAt &&
        now.timeline.out === timeline.out,
    );
  const unread = useUnread().news.filter(
    ({ kind, order }) => kind === 'cancelled' || isUnheeded(order),
  );
  const numbersOf = (kind: News['kind']) => [
    ...new Set(unread.filter((item) => item.kind === kind).map(({ order }) => order.number)),
  ];
  return { cancelled: numbersOf('cancelled'), assigned: numbersOf('assigned'), dismiss };
}
