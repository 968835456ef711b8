import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { refetchAfresh } from './query-client';

/** Everyone who holds a restaurant's cash, for its owner, and otherwise only oneself. */
export const cashHoldersQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['cash', restaurantId, 'holders'],
    queryFn: async () => (await api.listCashHolders({ params: { restaurantId } })).items,
  });

export const reloadCash = () => refetchAfresh(['cash']);
