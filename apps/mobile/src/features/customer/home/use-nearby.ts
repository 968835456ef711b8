import {
  everyPage,
  type LiveEvent,
  type NearbyRestaurant,
  subjects,
} from '@food-delivery/contract';
import type { Fulfilment, Point } from '@food-delivery/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';

const SEARCH_KEPT_MS = 60_000;

const keyOf = ({ lat, lng }: Point, fulfilment: Fulfilment = 'delivery', q?: string) => [
  'nearby',
  lat,
  lng,
  fulfilment,
  q,
];

/** Whether the news is of one restaurant only, which the whole list for a place does not hold. */
function isElsewhere(event: LiveEvent, listKey: QueryKey): boolean {
  const list = queryClient.getQueryState<NearbyRestaurant[]>(listKey);
  if (!('restaurantId' in event) || list?.fetchStatus !== 'idle') return false;
  return list.data?.every(({ id }) => id !== event.restaurantId) ?? false;
}

/** With `q`, the server also looks through the menus, which the device does not have. */
export function useNearby(
  { lat, lng }: Point,
  { fulfilment, q }: { fulfilment?: Fulfilment; q?: string } = {},
) {
  return useQuery({
    queryKey: keyOf({ lat, lng }, fulfilment, q),
    queryFn: () =>
      everyPage((cursor) =>
        api.listRestaurants({ query: { lat, lng, fulfilment, q, cursor, limit: 200 } }),
      ),
    enabled: useIsFocused() && q !== '',
    meta: {
      dependsOn: [subjects.anyStorefront(), ...(q ? [subjects.anyMenu()] : [])],
      absorb: (event) => isElsewhere(event, keyOf({ lat, lng }, fulfilment)),
      isTransient: q !== undefined,
    },
    ...(q !== undefined && { gcTime: SEARCH_KEPT_MS, placeholderData: keepPreviousData }),
  });
}
