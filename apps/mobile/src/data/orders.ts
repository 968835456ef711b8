import {
  everyPage,
  type LiveEvent,
  type Order,
  type OrderFilter,
  problem,
  type Subject,
  subjects,
} from '@food-delivery/contract';
import { isActive } from '@food-delivery/domain';
import { keepPreviousData, notifyManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from './api';
import { fetchOrder, followOrder } from './fetch-order';
import { findOrder, orderKeys, withLaterNews } from './order-cache';
import { keepNewer, newer } from './order-lists';
import { queryClient } from './query-client';
import type { QueryMeta } from './query-meta';
import { useUser } from './session-state';
import { isMine, isOnBoardOf } from './sight';
import { useKitchens } from './workplace';

const BOARD_PAGE_SIZE = 200;
const HISTORY_PAGE_SIZE = 20;

/** For a list that the order cache keeps current event by event, so that only a gap refetches it. */
export const followedOrders = (dependsOn: Subject[], urgency: QueryMeta['urgency']): QueryMeta => ({
  dependsOn,
  urgency,
  absorb: () => true,
});

/** For sums, which an order changes only once it has ended. */
export const isOrderInProgress = (event: LiveEvent) =>
  event.type === 'order' && isActive(event.status);

export function useOrder(orderId: string) {
  const boards = useKitchens().map(({ restaurantId }) => subjects.orders(restaurantId));
  const own = subjects.ownOrders(useUser().id);
  return useQuery({
    queryKey: orderKeys.one(orderId),
    async queryFn() {
      const order = await fetchOrder(orderId);
      if (!order) throw problem('not-found');
      return order;
    },
    meta: {
      dependsOn: [own, ...boards],
      urgency: 'watched',
      // It may be on the board of a restaurant other than the one that the app shows.
      absorb(event) {
        if (event.type === 'order' && event.orderId === orderId)
          followOrder(orderId, event.version);
        return true;
      },
    },
    initialData: () => findOrder(orderId),
    structuralSharing: (known, heard) => newer(known as Order | undefined, heard as Order),
  });
}

const onCacheChange = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** Follows an order that some list has loaded, and asks the server nothing. */
export const useCachedOrder = (orderId: string) =>
  useSyncExternalStore(onCacheChange, () => findOrder(orderId));

/** The board as the server has it. `useWithPending` adds what is still in the queue. */
export function useBoardOrders(restaurantId: string) {
  const fetchPage = (cursor?: string) =>
    api.listBoardOrders({ params: { restaurantId }, query: { cursor, limit: BOARD_PAGE_SIZE } });
  return useQuery({
    // A board in a tab behind another must still ring.
    meta: followedOrders([subjects.orders(restaurantId), subjects.day(restaurantId)], 'ringing'),
    queryKey: orderKeys.board(restaurantId),
    async queryFn() {
      const fetching = everyPage(fetchPage).then((items) => ({ items }));
      return (await withLaterNews(fetching, isOnBoardOf(restaurantId))).items;
    },
    structuralSharing: (known, heard) => keepNewer(known as Order[] | undefined, heard as Order[]),
  });
}

/** The customer's own orders, newest first. */
export function useMyOrders() {
  return useInfiniteQuery({
    meta: followedOrders([subjects.ownOrders(useUser().id)], 'watched'),
    queryKey: orderKeys.mine,
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) => {
      const fetching = api.listMyOrders({
        query: { cursor: cursor ?? undefined, limit: HISTORY_PAGE_SIZE },
      });
      return cursor ? fetching : withLaterNews(fetching, isMine);
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** A restaurant's orders of any date. Any change to an order may add it to those found. */
export function useOrderSearch(restaurantId: string, filter: OrderFilter, { enabled = true } = {}) {
  return useInfiniteQuery({
    queryKey: [...orderKeys.searches, restaurantId, filter],
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      api.searchOrders({
        params: { restaurantId },
        query: { ...filter, cursor: cursor ?? undefined, limit: HISTORY_PAGE_SIZE },
      }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    enabled,
    gcTime: 0,
    meta: { dependsOn: [subjects.orders(restaurantId)], isTransient: true },
  });
}

/** For a list's `onEndReached`. */
export function loadMore(query: {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}): void {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}
