import { everyPage, type Membership, subjects } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { isOrderInProgress } from './orders';
import { refetchAfresh } from './query-client';
import type { QueryMeta } from './query-meta';

const cashMeta = ({ restaurantId, isKitchen }: Membership, userId: string): QueryMeta => ({
  dependsOn: isKitchen
    ? [subjects.orders(restaurantId), subjects.money(restaurantId)]
    : [subjects.ownOrders(userId), subjects.ownMoney(userId)],
  absorb: isOrderInProgress,
  urgency: 'watched',
});

/** Everyone who holds a restaurant's cash, for its owner, and otherwise only oneself. */
export function cashHoldersQuery(place: Membership, userId: string) {
  const { restaurantId } = place;
  return queryOptions({
    queryKey: ['cash', restaurantId, 'holders'],
    queryFn: async () => (await api.listCashHolders({ params: { restaurantId } })).items,
    meta: cashMeta(place, userId),
  });
}

/** Likewise everyone's shortfalls for the owner, and otherwise one's own. */
export function shortfallsQuery(place: Membership, userId: string) {
  const { restaurantId } = place;
  return queryOptions({
    queryKey: ['cash', restaurantId, 'shortfalls'],
    queryFn: () =>
      everyPage((cursor) => api.listShortfalls({ params: { restaurantId }, query: { cursor } })),
    meta: cashMeta(place, userId),
  });
}

export const reloadCash = () => refetchAfresh(['cash']);
