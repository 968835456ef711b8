import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { menuQuery } from './menu';
import { queryClient, refetchAfresh } from './query-client';

/** Whether the restaurant is paused or busy. A timed pause ends with no event, so this polls too. */
export const kitchenQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['kitchen', restaurantId],
    queryFn: () => api.getKitchen({ params: { restaurantId } }),
    refetchInterval: 30_000,
  });

export function reloadKitchen(restaurantId: string): void {
  void refetchAfresh(kitchenQuery(restaurantId).queryKey);
  const { queryKey } = menuQuery(restaurantId);
  // Edits that are on their way reload the menu when the last has arrived.
  if (queryClient.isMutating({ mutationKey: queryKey }) === 0) void refetchAfresh(queryKey);
}
