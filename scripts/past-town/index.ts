import type { RunningServer } from '../lib/start-server';
import { createCallers } from './callers';
import { oddMoney } from './odd-money';
import { openShop } from './open-shop';
import { deliveredOrders, failedOrders, openOrders, timedOutOrders } from './stories';
import { takeOrders } from './take-orders';

export const TOWN_SETTINGS = { ACCEPT_TIMEOUT_SECONDS: '3600', MAX_WAITING_ORDERS: '50' };

export type PastTown = Awaited<ReturnType<typeof openTown>>;

async function openTown(server: RunningServer) {
  const callers = createCallers(server.url);
  const shop = await openShop(callers);
  await server.run(['restaurants', 'approve', shop.id]);
  return { callers, shop, orders: takeOrders(shop) };
}

/** Gives a release's empty server, started with `TOWN_SETTINGS`, an order in every state. */
export async function fillTown(server: RunningServer) {
  const town = await openTown(server);
  await server.restart({ settings: { ACCEPT_TIMEOUT_SECONDS: '2' } });
  await timedOutOrders(town.orders);
  await server.restart();
  for (const stories of [deliveredOrders, failedOrders, openOrders])
    await stories(town.shop, town.orders);
  return town;
}

export async function fillWithOddMoney(server: RunningServer) {
  const town = await openTown(server);
  await oddMoney(town.shop, town.orders);
  return town;
}
