import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { useUser } from '../../../data/session-state';
import { playOnce } from '../../../platform/sound';
import type { Board } from '../../common/order-actions/use-board';

const useUnread = create<{ numbers: string[] }>(() => ({ numbers: [] }));

const dismiss = () => useUnread.setState({ numbers: [] });

/**
 * Orders that others have cancelled. Each sounds once and stays until dismissed. Someone on the road
 * hears only of their own, and those are news of their deliveries.
 */
export function useCancellations(board: Board | undefined, isOnDeliveries: boolean) {
  const { id: userId } = useUser();
  const standingIds = useRef(new Set<string>());

  useEffect(() => {
    const orders = Object.values(board ?? {}).flat();
    const cancelled = orders.filter(({ status }) => status === 'cancelled');
    // This device's own commands show as pending first, and so are never news.
    const fresh = cancelled.filter(
      ({ id, isPending, riderId }) =>
        standingIds.current.has(id) && !isPending && riderId !== userId,
    );
    standingIds.current = new Set(
      orders.filter(({ status }) => status !== 'cancelled').map(({ id }) => id),
    );
    const isRiding = isOnDeliveries && board?.out.some(({ riderId }) => riderId === userId);
    if (isRiding || fresh.length === 0) return;
    playOnce('cancelled');
    useUnread.setState(({ numbers }) => ({
      numbers: [...new Set([...numbers, ...fresh.map(({ number }) => number)])],
    }));
  }, [board, userId, isOnDeliveries]);
  useEffect(() => dismiss, []);

  return { numbers: useUnread().numbers, dismiss };
}
