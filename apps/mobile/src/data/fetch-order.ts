import { isProblem, type Order } from '@food-delivery/contract';
import { api } from './api';
import { findOrder, forgetOrder, isLost, orderKeys, storeOrder } from './order-cache';
import { refetchAfresh } from './query-client';
import { asSeenNow } from './sight';

/** The order as the person may see it now. If they may not, every copy of it goes. */
export async function fetchOrder(orderId: string, heardVersion = 0): Promise<Order | undefined> {
  const version = Math.max(heardVersion, findOrder(orderId)?.version ?? 0);
  try {
    return asSeenNow(await api.getOrder({ params: { orderId } }));
  } catch (error) {
    if (!isProblem(error, 'not-found')) throw error;
    forgetOrder(orderId, version);
    return undefined;
  }
}

export async function reloadOrder(orderId: string, heardVersion?: number): Promise<void> {
  const order = await fetchOrder(orderId, heardVersion);
  if (order) storeOrder(order);
}

const reloadLists = () => void refetchAfresh(orderKeys.all);

/** For an order that may have changed, such as one whose command was refused. */
export function catchUpOn(orderId: string): void {
  reloadOrder(orderId).catch(reloadLists);
}

const onTheirWay = new Set<string>();

/** Fetches an announced version once, on however many topics it is announced. */
export function followOrder(orderId: string, version: number): void {
  const known = findOrder(orderId);
  const request = `${orderId}@${version}`;
  // One list may have it already, and the others not.
  if (known && known.version >= version) storeOrder(known);
  else if (!isLost(orderId, version) && !onTheirWay.has(request)) {
    onTheirWay.add(request);
    void reloadOrder(orderId, version)
      .catch(reloadLists)
      .finally(() => onTheirWay.delete(request));
  }
}
