import { everyPage, type Order, type OrderFilter, problem } from '@food-delivery/contract';
import { keepPreviousData, notifyManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from './api';
import { useConnection } from './connection';
import { fetchOrder } from './fetch-order';
import { findOrder, orderKeys, withLaterNews } from './order-cache';
import { keepNewer, newer } from './order-lists';
import { queryClient } from './query-client';
import { isMine, isOnBoardOf } from './sight';

const POLL_MS = 4_000;
/** Even a healthy socket is not trusted for longer than this. */
const SAFETY_POLL_MS = 60_000;
const BOARD_PAGE_SIZE = 200;
const HISTORY_PAGE_SIZE = 20;

/** Query options for whatever the live channel keeps fresh. */
export function useLivePolling() {
  const isLive = useConnection((state) => state.isLive);
  return { refetchInterval: isLive ? SAFETY_POLL_MS : POLL_MS };
}

export function useOrder(orderId: string) {
  return useQuery({
    ...useLivePolling(),
    queryKey: orderKeys.one(orderId),
    async queryFn() {
      const order = await fetchOrder(orderId);
      if (!order) throw problem('not-found');
      return order;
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
    ...useLivePolling(),
    // A board in a tab behind another must still ring.
    refetchIntervalInBackground: true,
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
    ...useLivePolling(),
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

/** A restaurant's orders of any date. What is shown follows live changes, but is not filtered again. */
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
    meta: { isTransient: true },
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
