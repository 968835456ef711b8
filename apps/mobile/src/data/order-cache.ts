import type { Order, Page } from '@food-delivery/contract';
import { isKnownToRestaurant } from '@food-delivery/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from './api';
import { queryClient, refetchAfresh } from './query-client';
import { currentUserId } from './session-state';

export const orderKeys = {
  all: ['orders'],
  one: (orderId: string) => ['orders', 'one', orderId],
  board: (restaurantId: string) => ['orders', 'board', restaurantId],
  mine: ['orders', 'mine'],
  searches: ['orders', 'search'],
} as const;

type Pages = InfiniteData<Page<Order>>;

/** Replies and events cross on the network, so the version decides and not the order of arrival. */
export const newer = (known: Order | undefined, heard: Order) =>
  known && known.version >= heard.version ? known : heard;

const replaceIn = (orders: Order[], heard: Order) =>
  orders.map((order) => (order.id === heard.id ? newer(order, heard) : order));

const isIn = (orders: Order[], heard: Order) => orders.some(({ id }) => id === heard.id);

/** A finished order is never added: it may be weeks old, and only the server knows the list's range. */
function upsert(orders: Order[], heard: Order): Order[] {
  return isIn(orders, heard) || heard.closedAt ? replaceIn(orders, heard) : [heard, ...orders];
}

function replaceInPages({ pages, pageParams }: Pages, heard: Order): Pages {
  return {
    pageParams,
    pages: pages.map((page) => ({ ...page, items: replaceIn(page.items, heard) })),
  };
}

/** An order that is older than everything loaded belongs to a page that is yet to come. */
function upsertInPages({ pages, pageParams }: Pages, heard: Order): Pages {
  const loaded = pages.flatMap(({ items }) => items);
  const isNew = !isIn(loaded, heard) && heard.placedAt >= (loaded.at(-1)?.placedAt ?? '');
  return {
    pageParams,
    pages: pages.map((page, index) => ({
      ...page,
      items: isNew && index === 0 ? [heard, ...page.items] : replaceIn(page.items, heard),
    })),
  };
}

const listsInFlight = new Set<Order[]>();

/** Adds to a list whatever was heard while it was on its way, which it may predate. */
export async function withLaterNews<List extends { items: Order[] }>(
  fetching: Promise<List>,
  belongs: (order: Order) => boolean,
): Promise<List> {
  const news: Order[] = [];
  listsInFlight.add(news);
  const list = await fetching.finally(() => listsInFlight.delete(news));
  return { ...list, items: news.filter(belongs).reduce(upsert, list.items) };
}

export const isOnBoardOf = (restaurantId: string) => (order: Order) =>
  order.restaurantId === restaurantId && isKnownToRestaurant(order);

export const isMine = (order: Order) => order.customerId === currentUserId();

/** Puts an order that the server has just given into every view of it. */
export function storeOrder(order: Order): void {
  for (const news of listsInFlight) news.push(order);
  queryClient.setQueryData<Order>(orderKeys.one(order.id), (known) => newer(known, order));
  if (isKnownToRestaurant(order)) {
    const board = orderKeys.board(order.restaurantId);
    const shown = queryClient.setQueryData<Order[]>(
      board,
      (orders) => orders && upsert(orders, order),
    );
    if (shown && !isIn(shown, order)) void refetchAfresh(board);
  }
  queryClient.setQueriesData<Pages>(
    { queryKey: orderKeys.searches },
    (found) => found && replaceInPages(found, order),
  );
  if (isMine(order)) {
    queryClient.setQueryData<Pages>(
      orderKeys.mine,
      (pages) => pages && upsertInPages(pages, order),
    );
  }
}

export function findListedOrder(orderId: string): Order | undefined {
  const boards = queryClient.getQueriesData<Order[]>({ queryKey: ['orders', 'board'] });
  const mine = queryClient.getQueryData<Pages>(orderKeys.mine)?.pages ?? [];
  return [
    ...boards.flatMap(([, orders]) => orders ?? []),
    ...mine.flatMap(({ items }) => items),
  ].find(({ id }) => id === orderId);
}

/** Fetches one order, unless this version of it is already here. */
export function catchUpOn(orderId: string, version = Infinity): void {
  if ((findListedOrder(orderId)?.version ?? 0) >= version) {
    const shown = queryClient.getQueryData<Order>(orderKeys.one(orderId));
    if (!shown || shown.version >= version) return;
  }
  api.getOrder({ params: { orderId } }).then(storeOrder, () => refetchAfresh(orderKeys.all));
}
