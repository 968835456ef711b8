import { endpoints } from '@food-delivery/contract';
import type * as Testing from '@testing-library/react-native/pure';
import { createTown, PASSWORD } from '../../../../packages/contract/test/town';
import { phoneFetch, realFetch } from '../../test/network';
import { phone } from '../../test/phone';
import {
  CUSTOMER_0_1_0,
  customerDisk,
  kept,
  KITCHEN_0_1_0,
  kitchenDisk,
} from '../../test/releases';
import type * as AppModule from '../app';
// Compiled here, so that the first test's time is not spent on it.
import '../app';
import { serverUrl } from '../platform/server-url';
import type * as ServerInfo from './server-info';
import type * as SessionState from './session-state';

let testing: typeof Testing | undefined;

afterEach(() => {
  testing?.cleanup();
  jest.requireActual('./query-client').queryClient.clear();
  Object.assign(globalThis, { fetch: phoneFetch });
});

/** A fresh copy of the app's code, on a phone that holds this and has no network. */
function install(disk: Record<string, string>) {
  phone.isOnline = false;
  phone.storage = new Map(Object.entries(disk));
  jest.resetModules();
  testing = jest.requireActual<typeof Testing>('@testing-library/react-native/pure');
  testing.configure({ asyncUtilTimeout: 30_000 });
  return testing;
}

async function upgrade({ email }: { email: string }, disk: Record<string, string>) {
  const session = await newTown().anonymous.signIn({ body: { email, password: PASSWORD } });
  phone.keychain.set('refresh-token', session.refreshToken ?? '');
  const { render, waitFor } = install(disk);
  const { App } = jest.requireActual<typeof AppModule>('../app');
  const screen = render(<App />);
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return { screen, waitFor };
}

const newTown = () => createTown(serverUrl, realFetch);

/** Brings the network back. Returns each request with a key that is sent from then on. */
function goOnline() {
  const sent: { key: string; body: unknown }[] = [];
  function fetch(url: string, init: { headers: Record<string, string>; body?: string }) {
    const key = init.headers['idempotency-key'];
    if (key) sent.push({ key, body: JSON.parse(init.body ?? '{}') });
    return phoneFetch(url, init);
  }
  Object.assign(globalThis, { fetch });
  phone.isOnline = true;
  return sent;
}

test.each([
  ['a customer', CUSTOMER_0_1_0],
  ['an owner', KITCHEN_0_1_0],
])("what 0.1.0 kept of %s and of the server has every field of today's", (_who, disk) => {
  const { renderHook } = install(disk);
  const { useSession } = jest.requireActual<typeof SessionState>('./session-state');
  const { useServerInfo } = jest.requireActual<typeof ServerInfo>('./server-info');
  const { user } = useSession.getState();
  const info = renderHook(useServerInfo).result.current;

  // A failure here asks for a migration, where the thing is stored.
  const strictly = { strict: true };
  expect(endpoints.getMe.output.validateSync(user, strictly)).toMatchObject(kept(disk, 'user'));
  expect(endpoints.getServerInfo.output.validateSync(info, strictly).currency).toBe('PHP');
  for (const membership of user?.memberships ?? []) {
    expect(membership).toMatchObject({ isKitchen: true });
  }
});

test("0.1.0's cart and checkout in doubt outlast a first start with no network, and are sent unchanged", async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const disk = customerDisk(customer, shop);
  const { key, request } = kept(disk, ':cart').inDoubt;
  expect(disk['query-cache']).toContain('Sampaguita');

  const { screen, waitFor } = await upgrade(customer, disk);
  await screen.findAllByText('Offline');
  await screen.findByRole('button', { name: /^View cart.*₱250\.00/ });
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeTruthy();
  expect(screen.queryByText(/Sampaguita/)).toBeNull();
  expect(phone.storage.get('query-cache') ?? '').not.toContain('Sampaguita');
  const sent = goOnline();

  await waitFor(() =>
    expect(phone.toasts).toContainEqual(expect.objectContaining({ kind: 'done' })),
  );
  expect(sent).toEqual([{ key, body: request }]);
  expect((await customer.api.listMyOrders({ query: {} })).items).toMatchObject([{ total: 29_900 }]);
});

test("0.1.0's cart keeps its code and a reorder's notes, and names a price that has risen since", async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.addPromotion();
  const params = { ...shop.params, itemId: shop.item.id };
  await shop.owner.api.updateItem({ params, body: { price: 30_000 } });
  const disk = customerDisk(customer, shop);
  const cart = {
    ...kept(disk, ':cart'),
    inDoubt: null,
    promo: { restaurantId: shop.id, code: 'SAVE10' },
    changes: ['Turon is no longer available.'],
  };

  const { screen, waitFor } = await upgrade(customer, {
    ...disk,
    [`user:${customer.id}:cart`]: JSON.stringify(cart),
  });
  goOnline();
  const viewCart = await screen.findByRole('button', { name: /^View cart/ });
  await waitFor(() => expect(viewCart).not.toHaveStyle({ pointerEvents: 'none' }));
  testing.fireEvent.press(viewCart);

  await screen.findByText('SAVE10 applied');
  expect(screen.getByText(/Adobo was ₱250.00 and is now ₱300.00.\s• Turon is no/)).toBeTruthy();
});

test("0.1.0's queued commands outlast a first start with no network, and are sent in order under their keys", async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const order = await shop.order(customer);
  const disk = kitchenDisk(shop, order);
  const [accept, ready] = kept(disk, ':commands').pending;

  const { screen, waitFor } = await upgrade(shop.owner, disk);
  await screen.findByText(/^Reconnecting/);
  expect(screen.queryByText(/Adobo/)).toBeNull();
  const sent = goOnline();

  const params = { orderId: order.id };
  await waitFor(async () => expect((await customer.api.getOrder({ params })).status).toBe('ready'));
  expect(sent).toMatchObject([{ key: accept.key, body: { prepMinutes: 20 } }, { key: ready.key }]);
});

test('commands that an old tab set aside join those in the queue', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const order = await shop.order(customer);
  const disk = kitchenDisk(shop, order);
  const [accept, ready] = kept(disk, ':commands').pending;
  const queueKey = `user:${shop.owner.id}:commands`;

  const { waitFor } = await upgrade(shop.owner, {
    ...disk,
    [queueKey]: JSON.stringify({ pending: [accept], dropped: [] }),
    [`${queueKey}@1`]: JSON.stringify({ pending: [ready], dropped: [] }),
  });
  const sent = goOnline();

  await waitFor(() => expect(sent).toMatchObject([{ key: accept.key }, { key: ready.key }]));
});
