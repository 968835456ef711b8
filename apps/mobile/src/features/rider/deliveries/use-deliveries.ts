import type { Order } from '@food-delivery/contract';
import { isCarriedBy, ORDER_STATUSES } from '@food-delivery/domain';
import { useMemo } from 'react';
import { usePendingCommands } from '../../../data/command-queue';
import { useDeliveryOrders } from '../../../data/deliveries';
import { findOrder } from '../../../data/order-cache';
import { type ShownOrder, useWithPending } from '../../../data/pending-orders';
import { useUser } from '../../../data/session-state';
import { isMyDelivery } from '../../../data/sight';
import { useRidingPlaces } from '../../../data/workplace';

export interface Delivery {
  /** As the server has it. */
  stored: Order;
  /** With this device's queued commands applied. */
  shown: ShownOrder;
}

const NONE: Order[] = [];

/** The server's list, and any order of the board that a queued command may be adding to it. */
export function useQueuedDeliveries() {
  const { data, error, isPaused, refetch } = useDeliveryOrders();
  const listed = useRidingPlaces().length > 0 ? data : NONE;
  const pending = usePendingCommands();
  const withPending = useWithPending();

  const deliveries = useMemo(() => {
    if (!listed) return undefined;
    const queued = pending.flatMap(({ orderId }) => findOrder(orderId) ?? []);
    const orders = new Map([...queued, ...listed].map((order) => [order.id, order]));
    return [...orders.values()].map((stored): Delivery => ({ stored, shown: withPending(stored) }));
  }, [listed, pending, withPending]);
  return { data: deliveries, error, isPaused, refetch };
}

const stageRank = ({ status }: Order) => ORDER_STATUSES.indexOf(status);

const mostPressingFirst = (a: Order, b: Order) =>
  stageRank(b) - stageRank(a) || Date.parse(a.placedAt) - Date.parse(b.placedAt);

/** The rider's own orders, the most pressing first, and then the ready ones that nobody has taken. */
export function useDeliveries() {
  const { id: userId } = useUser();
  const query = useQueuedDeliveries();
  const orders = query.data
    ?.map(({ shown }) => shown)
    .filter(isMyDelivery)
    .sort(mostPressingFirst);
  const own = orders?.filter((order) => isCarriedBy(userId, order));
  const offers = orders?.filter(({ riderId }) => riderId === null) ?? [];
  return { ...query, data: own && [...own, ...offers], own };
}
