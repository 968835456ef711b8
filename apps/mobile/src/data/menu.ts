import type { Menu } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';

/** A restaurant with its menu: the same query for its customers and its staff. */
export const menuQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['menu', restaurantId],
    queryFn: () => api.getMenu({ params: { restaurantId } }),
  });

export const dishesOf = (menu: Menu | undefined) =>
  menu?.categories.flatMap(({ items }) => items) ?? [];
