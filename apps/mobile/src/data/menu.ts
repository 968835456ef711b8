import {
  type LiveEvent,
  type Menu,
  type Restaurant,
  subjects,
  withChange,
} from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';

const menuKey = (restaurantId: string) => ['menu', restaurantId];

/** Everything that can change a menu, and so the price of a cart. */
export const menuSubjects = (restaurantId: string) =>
  [subjects.storefront, subjects.menu, subjects.stock, subjects.rush].map((subject) =>
    subject(restaurantId),
  );

/** A sold-out dish or a pause costs no request, unless this copy has missed something or is changing. */
function applyChange(queryKey: string[], event: LiveEvent): boolean {
  const isChanging =
    queryClient.isFetching({ queryKey }) + queryClient.isMutating({ mutationKey: queryKey }) > 0;
  const menu = queryClient.getQueryData<Menu>(queryKey);
  const isWhole = event.type === 'stock' || event.type === 'rush';
  const changed = isWhole && menu && !isChanging && withChange(menu, event);
  if (changed) queryClient.setQueryData(queryKey, changed);
  return Boolean(changed);
}

/** A restaurant with its menu: the same query for its customers and its staff. */
export const menuQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: menuKey(restaurantId),
    queryFn: () => api.getMenu({ params: { restaurantId } }),
    meta: {
      dependsOn: menuSubjects(restaurantId),
      absorb: (event) => applyChange(menuKey(restaurantId), event),
    },
  });

export function storeRestaurant(restaurant: Restaurant): void {
  queryClient.setQueryData(
    menuQuery(restaurant.id).queryKey,
    (menu) => menu && { ...menu, restaurant },
  );
}

export const dishesOf = (menu: Menu | undefined) =>
  menu?.categories.flatMap(({ items }) => items) ?? [];
