import { everyPage, type Order, subjects } from '@food-delivery/contract';
import { isCarriedBy } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { reloadOrder } from './fetch-order';
import { cachedOrders, forgetOrder, orderKeys, withLaterNews } from './order-cache';
import { isIn, keepNewer } from './order-lists';
import { followedOrders } from './orders';
import { queryClient } from './query-client';
import { useUser } from './session-state';
import { isMyDelivery } from './sight';
import { useRidingPlaces } from './workplace';

const PAGE_SIZE = 200;

const fetchPage = (cursor?: string) =>
  api.listMyDeliveries({ query: { cursor, limit: PAGE_SIZE } });

/**
 * An order may have left the list with no event heard. An offer is simply gone, but a rider is
 * told what became of their own, so that is asked.
 */
async function settleDepartures(listed: Order[], before: Order[], userId: string) {
  const carried = new Set<string>();
  for (const order of before.filter((known) => !isIn(listed, known))) {
    if (order.view === 'offered') forgetOrder(order.id, order.version);
    else if (isCarriedBy(userId, order)) carried.add(order.id);
  }
  await Promise.all([...carried].map((orderId) => reloadOrder(orderId)));
}

async function fetchDeliveries(userId: string): Promise<Order[]> {
  const before = [
    ...(queryClient.getQueryData<Order[]>(orderKeys.deliveries) ?? []),
    ...cachedOrders().filter(({ view }) => view === 'offered' || view === 'carrying'),
  ];
  const fetching = everyPage(fetchPage).then(async (items) => {
    await settleDepartures(items, before, userId);
    return { items };
  });
  return (await withLaterNews(fetching, isMyDelivery)).items;
}

/** What the person carries or may take at all their restaurants, as the server has it. */
export function useDeliveryOrders() {
  const { id: userId } = useUser();
  const offers = useRidingPlaces().map(({ restaurantId }) => subjects.offers(restaurantId));
  return useQuery({
    // A rider with a maps app in front must still hear of a cancellation.
    meta: followedOrders([subjects.ownOrders(userId), ...offers], 'ringing'),
    queryKey: orderKeys.deliveries,
    queryFn: () => fetchDeliveries(userId),
    structuralSharing: (known, heard) => keepNewer(known as Order[] | undefined, heard as Order[]),
    enabled: offers.length > 0,
  });
}
