import { type Membership, subjects } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { isOrderInProgress } from './orders';
import { refetchAfresh } from './query-client';

/** Everyone who holds a restaurant's cash, for its owner, and otherwise only oneself. */
export const cashHoldersQuery = ({ restaurantId, isKitchen }: Membership, userId: string) =>
  queryOptions({
    queryKey: ['cash', restaurantId, 'holders'],
    queryFn: async () => (await api.listCashHolders({ params: { restaurantId } })).items,
    meta: {
      dependsOn: isKitchen
        ? [subjects.orders(restaurantId), subjects.money(restaurantId)]
        : [subjects.ownOrders(userId), subjects.ownMoney(userId)],
      absorb: isOrderInProgress,
      urgency: 'watched',
    },
  });

export const reloadCash = () => refetchAfresh(['cash']);
