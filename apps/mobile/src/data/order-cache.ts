import type { Order } from '@food-delivery/contract';
import type { QueryKey } from '@tanstack/react-query';
import {
  areSame,
  isIn,
  newer,
  ordersOn,
  type Pages,
  placeIn,
  placeInPages,
  replaceIn,
  revisePages,
} from './order-lists';
import { discardQueries, queryClient, refetchAfresh } from './query-client';
import { onAccountChange } from './session-state';
import { asSeenNow, type Belongs, isMine, isMyDelivery, isNarrower, isOnBoardOf } from './sight';

/** Every place where the device keeps an order. Screens hold an order's id, and never a copy. */
export const orderKeys = {
  all: ['orders'],
  one: (orderId: string) => ['orders', 'one', orderId],
  board: (restaurantId: string) => ['orders', 'board', restaurantId],
  deliveries: ['orders', 'deliveries'],
  mine: ['orders', 'mine'],
  searches: ['orders', 'search'],
} as const;

const SINGLES = ['orders', 'one'];
const PLAIN_LISTS = [['orders', 'board'], orderKeys.deliveries];
const PAGED_LISTS = [orderKeys.mine, orderKeys.searches];

function loaded<Data>(...prefixes: QueryKey[]) {
  return prefixes
    .flatMap((queryKey) => queryClient.getQueriesData<Data>({ queryKey }))
    .flatMap(([key, data]) => (data ? [{ key, data }] : []));
}

const listedOrders = () => [
  ...loaded<Order[]>(...PLAIN_LISTS).flatMap(({ data }) => data),
  ...loaded<Pages>(...PAGED_LISTS).flatMap(({ data }) => ordersOn(data)),
];

export const cachedOrders = () => [
  ...listedOrders(),
  ...loaded<Order>(SINGLES).map(({ data }) => data),
];

/** A right that is switched on widens the view of an order and leaves its version as it was. */
const tellsMore = (order: Order, than: Order) =>
  order.version === than.version ? isNarrower(than.view, order.view) : order.version > than.version;

/** The latest copy of an order that the device has. */
export function findOrder(orderId: string): Order | undefined {
  return listedOrders().reduce(
    (latest, order) =>
      order.id === orderId && (!latest || tellsMore(order, latest)) ? order : latest,
    queryClient.getQueryData<Order>(orderKeys.one(orderId)),
  );
}

/** Replaces every copy of every order, or removes those for which `revise` gives nothing. */
function reviseCopies(revise: (order: Order) => Order | undefined) {
  const reviseList = (orders: Order[]) => orders.flatMap((order) => revise(order) ?? []);
  const isChanged = (orders: Order[]) => !areSame(orders, reviseList(orders));
  for (const { key, data } of loaded<Order[]>(...PLAIN_LISTS))
    if (isChanged(data)) queryClient.setQueryData(key, reviseList(data));
  for (const { key, data } of loaded<Pages>(...PAGED_LISTS))
    if (isChanged(ordersOn(data))) queryClient.setQueryData(key, revisePages(data, reviseList));
  for (const { key, data } of loaded<Order>(SINGLES)) {
    const revised = revise(data);
    if (revised === data) continue;
    discardQueries({ queryKey: key });
    if (revised) queryClient.setQueryData(key, revised);
  }
}

type News = (orders: Order[], belongs: Belongs) => Order[];

const listsInFlight = new Set<News[]>();

/** Applies to a list whatever was learnt while it was on its way, which it may predate. */
export async function withLaterNews<List extends { items: Order[] }>(
  fetching: Promise<List>,
  belongs: Belongs,
): Promise<List> {
  const news: News[] = [];
  listsInFlight.add(news);
  const list = await fetching.finally(() => listsInFlight.delete(news));
  const items = news.reduce((orders, apply) => apply(orders, belongs), list.items);
  return { ...list, items: items.flatMap((order) => asSeenNow(order) ?? []) };
}

/** The last version of each order that has left sight, so that a late reply cannot bring it back. */
const lostVersions = new Map<string, number>();
onAccountChange(() => lostVersions.clear());

export const isLost = (orderId: string, version: number) =>
  version <= (lostVersions.get(orderId) ?? 0);

/** Removes an order that the person can no longer see. A later version is one that has come back. */
export function forgetOrder(orderId: string, upToVersion: number): void {
  if (!isLost(orderId, upToVersion)) lostVersions.set(orderId, upToVersion);
  const isKept = ({ id, version }: Order) => id !== orderId || version > upToVersion;
  for (const news of listsInFlight) news.push((orders) => orders.filter(isKept));
  reviseCopies((order) => (isKept(order) ? order : undefined));
}

/** Cuts every copy down to the person's present rights. */
export function narrowOrders(): void {
  lostVersions.clear();
  reviseCopies(asSeenNow);
}

/** Puts an order that the server has just given into every list where it belongs, and no other. */
export function storeOrder(heard: Order): void {
  const order = asSeenNow(newer(findOrder(heard.id), heard));
  if (!order || isLost(order.id, order.version)) return;
  for (const news of listsInFlight) news.push((orders, belongs) => placeIn(orders, order, belongs));

  const place = (key: QueryKey, belongs: Belongs) =>
    queryClient.setQueryData<Order[]>(key, (orders) => orders && placeIn(orders, order, belongs));
  queryClient.setQueryData(orderKeys.one(order.id), order);
  place(orderKeys.deliveries, isMyDelivery);

  const [board, isOnBoard] = [orderKeys.board(order.restaurantId), isOnBoardOf(order.restaurantId)];
  const shown = place(board, isOnBoard);
  if (shown && isOnBoard(order) && !isIn(shown, order)) void refetchAfresh(board);

  queryClient.setQueriesData<Pages>(
    { queryKey: orderKeys.searches },
    (found) => found && revisePages(found, (orders) => replaceIn(orders, order)),
  );
  if (isMine(order))
    queryClient.setQueryData<Pages>(orderKeys.mine, (pages) => pages && placeInPages(pages, order));
}
