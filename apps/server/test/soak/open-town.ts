import { createTown, type Town } from '../../../../packages/contract/test/town';
import type { Cluster } from './cluster';

export interface TownSize {
  shops: number;
  customers: number;
  orders: number;
}

export type OpenTown = Awaited<ReturnType<typeof openTown>>;
export type OpenShop = OpenTown['shops'][number];

export const times = <Item>(count: number, make: () => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, make));

/** New restaurants and customers. They are set up over a network that behaves. */
export async function openTown(cluster: Cluster, size: TownSize) {
  const town = createTown(cluster.first.url);
  // About half of those who try the limited code find it used up.
  const maxUses = Math.ceil(size.orders / size.shops / 10);
  const shops = await times(size.shops, () => openShop(town, maxUses));
  await cluster.inspect((db) =>
    db.updateTable('restaurants').set({ approvedAt: new Date() }).execute(),
  );
  return { shops, customers: await times(size.customers, town.newCustomer) };
}

async function openShop(town: Town, maxUses: number) {
  const shop = await town.openShop();
  const side = await shop.addItem({ name: 'Lumpia', price: 8_550 });
  await shop.addPromotion({ code: 'LIMITED', maxUses });
  await shop.addPromotion({ code: 'ONCE', type: 'fixed', value: 5_000, perCustomerLimit: 1 });
  await shop.addWallet();
  // One only rides, and the other has the kitchen too.
  const riders = await Promise.all(
    [false, true].map((isKitchen) => shop.hire({ isRider: true, isKitchen })),
  );
  return { ...shop, riders, itemIds: [side.id, shop.item.id] };
}
