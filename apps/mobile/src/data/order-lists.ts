import type { Order, Page } from '@food-delivery/contract';
import { type InfiniteData, replaceEqualDeep } from '@tanstack/react-query';
import type { Belongs } from './sight';

export type Pages = InfiniteData<Page<Order>>;

/**
 * Replies and events cross on the network, so the version decides and not the order of arrival.
 * One version has several views, so of equals the later word holds.
 */
export function newer(known: Order | undefined, heard: Order): Order {
  if (!known || known.version < heard.version) return heard;
  return known.version > heard.version ? known : replaceEqualDeep(known, heard);
}

export const areSame = (known: Order[], heard: Order[]) =>
  heard.length === known.length && heard.every((order, at) => order === known[at]);

/** An unchanged order stays the same object, so that one event redraws one card. */
export function keepNewer(known: Order[] = [], heard: Order[]): Order[] {
  const knownById = new Map(known.map((order) => [order.id, order]));
  const merged = heard.map((order) => newer(knownById.get(order.id), order));
  return areSame(known, merged) ? known : merged;
}

export const replaceIn = (orders: Order[], heard: Order) =>
  orders.map((order) => (order.id === heard.id ? newer(order, heard) : order));

export const isIn = (orders: Order[], heard: Order) => orders.some(({ id }) => id === heard.id);

/** A finished order is never added: it may be weeks old, and only the server knows the list's range. */
export function placeIn(orders: Order[], heard: Order, belongs: Belongs): Order[] {
  if (isIn(orders, heard))
    return replaceIn(orders, heard).filter((order) => order.id !== heard.id || belongs(order));
  return belongs(heard) && !heard.closedAt ? [heard, ...orders] : orders;
}

export const ordersOn = ({ pages }: Pages) => pages.flatMap(({ items }) => items);

export function revisePages(
  { pages, pageParams }: Pages,
  revise: (orders: Order[], pageIndex: number) => Order[],
): Pages {
  return {
    pageParams,
    pages: pages.map((page, index) => ({ ...page, items: revise(page.items, index) })),
  };
}

/** An order that is older than everything loaded belongs to a page that is yet to come. */
export function placeInPages(pages: Pages, heard: Order): Pages {
  const loaded = ordersOn(pages);
  const isNew = !isIn(loaded, heard) && heard.placedAt >= (loaded.at(-1)?.placedAt ?? '');
  return revisePages(pages, (orders, index) =>
    isNew && index === 0 ? [heard, ...orders] : replaceIn(orders, heard),
  );
}
