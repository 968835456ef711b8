import { type CashHolder, type Handover, type Membership, subjects } from '@food-delivery/contract';
import { sumOf } from '@food-delivery/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { cashHoldersQuery, shortfallsQuery } from '../../../data/cash';
import { isOrderInProgress } from '../../../data/orders';
import { useUser } from '../../../data/session-state';
import { useWorkplaceIfAny } from '../../../data/workplace';
import { type QueryState, together } from '../../../shell/query-view';

export interface RestaurantCash {
  place: Membership;
  /** The owner, at the restaurant that the app shows, takes everyone's cash. */
  isReceiving: boolean;
  holders: CashHolder[];
}

/** The person's own cash at every restaurant, and all that they are to receive. */
export function useCash(): QueryState<RestaurantCash[]> {
  const { id: userId, memberships } = useUser();
  const workplaceId = useWorkplaceIfAny()?.restaurantId;
  const enabled = useIsFocused();
  const queries = useQueries({
    queries: memberships.map((place) => ({ ...cashHoldersQuery(place, userId), enabled })),
  });

  const cash = memberships.map((place, index) => {
    const isReceiving = place.isOwner && place.restaurantId === workplaceId;
    const all = queries[index]?.data ?? [];
    return {
      place,
      isReceiving,
      holders: all.filter((held) => isReceiving || held.userId === userId),
    };
  });
  return together(
    queries,
    cash.filter(({ holders }) => holders.length > 0),
  );
}

export interface RestaurantShortfalls {
  place: Membership;
  handovers: Handover[];
}

/** The person's own shortfalls at every restaurant, and for an owner all that are still owed. */
export function useShortfalls(): QueryState<RestaurantShortfalls[]> {
  const { id: userId, memberships } = useUser();
  const workplaceId = useWorkplaceIfAny()?.restaurantId;
  const enabled = useIsFocused();
  const places = memberships.filter(
    ({ isOwner, restaurantId }) => !isOwner || restaurantId === workplaceId,
  );
  const queries = useQueries({
    queries: places.map((place) => ({ ...shortfallsQuery(place, userId), enabled })),
  });

  const shortfalls = places.map((place, index) => ({
    place,
    handovers: queries[index]?.data?.filter(({ owed }) => owed > 0 || !place.isOwner) ?? [],
  }));
  return together(
    queries,
    shortfalls.filter(({ handovers }) => handovers.length > 0),
  );
}

/** What everyone in `useCash` holds, or one person alone. */
export function useCashTotal(holderId?: string): number {
  const holders = useCash().data?.flatMap((cash) => cash.holders) ?? [];
  return sumOf(
    holders
      .filter(({ userId }) => userId === (holderId ?? userId))
      .map(({ amount }) => Math.max(0, amount)),
  );
}

export function useHandovers() {
  const { restaurantId = '', isOwner = false } = useWorkplaceIfAny() ?? {};
  return useInfiniteQuery({
    enabled: isOwner,
    queryKey: ['cash', restaurantId, 'handovers'],
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      api.listHandovers({
        params: { restaurantId },
        query: { cursor: cursor ?? undefined, limit: 10 },
      }),
    meta: {
      dependsOn: [subjects.money(restaurantId), subjects.orders(restaurantId)],
      absorb: isOrderInProgress,
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
