import { everyPage, subjects } from '@food-delivery/contract';
import type { Fulfilment, Point } from '@food-delivery/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';

const SEARCH_KEPT_MS = 60_000;

/** With `q`, the server also looks through the menus, which the device does not have. */
export function useNearby(
  { lat, lng }: Point,
  { fulfilment, q }: { fulfilment?: Fulfilment; q?: string } = {},
) {
  return useQuery({
    queryKey: ['nearby', lat, lng, fulfilment ?? 'delivery', q],
    queryFn: () =>
      everyPage((cursor) =>
        api.listRestaurants({ query: { lat, lng, fulfilment, q, cursor, limit: 200 } }),
      ),
    enabled: useIsFocused() && q !== '',
    meta: {
      dependsOn: [subjects.anyStorefront(), ...(q ? [subjects.anyMenu()] : [])],
      isTransient: q !== undefined,
    },
    ...(q !== undefined && { gcTime: SEARCH_KEPT_MS, placeholderData: keepPreviousData }),
  });
}
