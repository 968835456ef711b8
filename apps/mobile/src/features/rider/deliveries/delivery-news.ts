import type { Order } from '@food-delivery/contract';
import { isCarriedBy } from '@food-delivery/domain';
import { findOrder } from '../../../data/order-cache';
import type { Delivery } from './use-deliveries';

export interface DeliveryNews {
  kind: 'assigned' | 'cancelled' | 'withdrawn' | 'reported';
  orderId: string;
  number: string;
  restaurantName: string;
  /** Whether the order was on the road when the news came. */
  wasOut: boolean;
}

const newsOf = (kind: DeliveryNews['kind'], order: Order): DeliveryNews => ({
  kind,
  orderId: order.id,
  number: order.number,
  restaurantName: order.restaurantSnapshot.name,
  wasOut: order.status === 'out',
});

/** What others did to a rider's orders. This device's own commands show as pending first. */
export function newsBetween(before: Delivery[], after: Delivery[], userId: string): DeliveryNews[] {
  const isOwn = (order: Order) => isCarriedBy(userId, order);
  const wasOwn = (id: string) =>
    before.some(
      ({ stored, shown }) => stored.id === id && (isOwn(stored) || shown.riderId === userId),
    );
  const own = after.map(({ stored }) => stored).filter(isOwn);

  const departures = before.flatMap(({ stored, shown }) => {
    if (!isOwn(stored) || own.some(({ id }) => id === stored.id)) return [];
    const now = findOrder(stored.id);
    if (now?.riderId !== userId || !now.closedAt)
      return shown.riderId === userId ? newsOf('withdrawn', stored) : [];
    const isCancelled = now.status === 'cancelled' && shown.status !== 'cancelled';
    return isCancelled ? newsOf('cancelled', stored) : [];
  });
  const given = own.filter(({ id }) => !wasOwn(id));
  const reported = own.filter(({ id, roadReports }) =>
    before.some(({ stored }) => stored.id === id && stored.roadReports.length < roadReports.length),
  );
  return [
    ...departures,
    ...given.map((order) => newsOf('assigned', order)),
    ...reported.map((order) => newsOf('reported', order)),
  ];
}
