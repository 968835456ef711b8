import type { Menu, Restaurant } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';

/** A restaurant with its menu: the same query for its customers and its staff. */
export const menuQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['menu', restaurantId],
    queryFn: () => api.getMenu({ params: { restaurantId } }),
  });

export function storeRestaurant(restaurant: Restaurant): void {
  queryClient.setQueryData(
    menuQuery(restaurant.id).queryKey,
    (menu) => menu && { ...menu, restaurant },
  );
}

export const dishesOf = (menu: Menu | undefined) =>
  menu?.categories.flatMap(({ items }) => items) ?? [];
