import { problem } from '@food-delivery/contract';
import { checkOut, newTown, openApp, openTab, press, see, until } from '../../test/app';
import { phoneFetch } from '../../test/network';
import { api } from './api';
import { hasQueuedCommand } from './command-queue';
import { useConnection } from './connection';
import { currentUserId } from './session-state';
import { accessToken, discardAccessToken } from './tokens';

afterEach(() => void Object.assign(globalThis, { fetch: phoneFetch }));

/** Answers the next requests to this path as an overloaded server does. Returns all that are sent. */
function turnAway(path: RegExp, times: number) {
  const keys: (string | null)[] = [];
  const { document } = problem('overloaded', { retryAfterSeconds: 0.01 });
  const headers = new Map([['content-type', 'application/problem+json']]);
  function fetch(url: string, init: RequestInit & { headers: Record<string, string> }) {
    const isShed =
      init.method === 'POST' &&
      path.test(url) &&
      keys.push(init.headers['idempotency-key'] ?? null) <= times;
    return isShed
      ? Promise.resolve({ status: 503, headers, json: () => document })
      : phoneFetch(url, init);
  }
  Object.assign(globalThis, { fetch });
  return keys;
}

/** More than one call tries by itself. */
const FOR_A_WHILE = 6;

test('any request that was turned away is sent again, and the app stays online and signed in', async () => {
  const customer = await newTown().signUp();
  await openApp(customer);
  await see('Add a delivery address');
  const sent = turnAway(/\/(addresses|auth\/refresh)$/, 2);
  discardAccessToken(await accessToken());

  await api.createAddress({
    body: { label: 'Home', line: '1 Road', notes: '', lat: 15, lng: 121 },
  });

  expect(sent).toHaveLength(4);
  expect(useConnection.getState().isOnline).toBe(true);
  expect(currentUserId()).toBe(customer.id);
});

test("a kitchen's command that is turned away stays in the queue until it is taken", async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { id: orderId } = await shop.advance(await shop.order(customer), 'accept');
  await openApp(shop.owner);
  await openTab('Preparing, 1');
  const keys = turnAway(/\/ready$/, FOR_A_WHILE);

  await press('Mark ready, order 1');
  await until(() => expect(hasQueuedCommand(orderId)).toBe(false));

  expect((await customer.api.getOrder({ params: { orderId } })).status).toBe('ready');
  expect(keys).toEqual(Array(FOR_A_WHILE + 1).fill(keys[0]));
});

test('a checkout that is turned away is sent again under its key, with no second tap', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await openApp(customer);
  await checkOut(shop.name);
  const keys = turnAway(/\/orders$/, FOR_A_WHILE);

  await press(/^Place order/);
  await until(async () =>
    expect((await customer.api.listMyOrders({ query: {} })).items).toHaveLength(1),
  );

  expect(keys).toEqual(Array(FOR_A_WHILE + 1).fill(keys[0]));
});
