import { subjects } from '@food-delivery/contract';
import { QueryObserver } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { newTown, openApp, press, see, until } from '../../test/app';
import { device } from '../../test/device';
import { cutSockets, PhoneWebSocket } from '../../test/network';
import { serverUrl } from '../platform/server-url';
import { useConnection } from './connection';
import { isHearing, listenTo } from './live';
import { orderKeys } from './order-cache';
import { queryClient } from './query-client';

afterEach(() => jest.restoreAllMocks());

async function openMenuSignedOut() {
  const shop = await newTown().openShop();
  await openApp();
  await see('New here? Create an account');
  device.openLink(`${serverUrl}/r/${shop.slug}`);
  await see('Adobo');
  await until(() => expect(isHearing(subjects.menu(shop.id).topic)).toBe(true));
  await until(() => expect(queryClient.isFetching()).toBe(0));

  const requests = jest.spyOn(globalThis, 'fetch');
  const sellOut = (available: boolean) =>
    shop.owner.api.setItemAvailability({
      params: { ...shop.params, itemId: shop.item.id },
      body: { available },
    });
  const menuRequests = () =>
    requests.mock.calls.filter(([url]) => (url as string).endsWith('/menu'));
  return { shop, sellOut, menuRequests };
}

test('a dish sells out on an open menu with no request, unless the menu has missed a change', async () => {
  const { shop, sellOut, menuRequests } = await openMenuSignedOut();

  await sellOut(false);
  await see('Unavailable');
  expect(menuRequests()).toHaveLength(0);

  queryClient.setQueryData(['menu', shop.id], (menu: object) => ({ ...menu, menuVersion: 'old' }));
  await sellOut(true);
  await until(() => expect(screen.queryByText('Unavailable')).toBeNull());
  expect(menuRequests()).toHaveLength(1);
});

test('a query hears of a change just after its request, on a topic that was open before it', async () => {
  const shop = await newTown().openShop();
  await openApp(await newTown().newCustomer());
  const subject = subjects.menu(shop.id);
  const stopListening = listenTo(subject.topic, jest.fn());
  await until(() => expect(isHearing(subject.topic)).toBe(true));
  const queryFn = jest.fn(() => 'menu');
  const options = { queryKey: ['just opened'], queryFn, meta: { dependsOn: [subject] } };

  const stopObserving = new QueryObserver(queryClient, options).subscribe(jest.fn());
  await shop.addItem({ name: 'Lomi' });

  await until(() => expect(queryFn).toHaveBeenCalledTimes(2));
  stopObserving();
  stopListening();
});

test('a dish that sells out under its open sheet cannot be added until it is back', async () => {
  const { sellOut } = await openMenuSignedOut();
  await press(/^Adobo/);
  const add = () => screen.getByRole('button', { name: /^Add to cart/ });

  await sellOut(false);
  await see('No longer available: Adobo');
  expect(add()).toBeDisabled();

  await sellOut(true);
  await until(() => expect(add()).toBeEnabled());
});

test('a pause and its end reach an open menu with no request', async () => {
  const { shop, menuRequests } = await openMenuSignedOut();
  const pause = (isPaused: boolean) =>
    shop.owner.api.pauseRestaurant({ params: shop.params, body: { isPaused } });

  await pause(true);
  await see(/^Paused|not taking orders/i);
  await pause(false);
  await until(() => expect(screen.queryByText(/^Paused|not taking orders/i)).toBeNull());

  expect(menuRequests()).toHaveLength(0);
});

test('Home is fetched again for a restaurant that it lists or that moves near, and for no other', async () => {
  const town = newTown();
  const [near, far] = [await town.openShop(), await newTown().openShop({ name: 'Far Kitchen' })];
  await openApp(await town.newCustomer());
  await see(near.name);
  const [home] = queryClient.getQueryCache().findAll({ queryKey: ['nearby'], type: 'active' });
  await until(() => expect(isHearing(subjects.anyStorefront().topic)).toBe(true));
  await until(() => expect(queryClient.isFetching()).toBe(0));

  // Other tests open restaurants on this server, so a count of requests would prove nothing.
  const ignores = ({ id }) => home.meta.absorb({ type: 'storefront', restaurantId: id });
  await until(() => expect([ignores(near), ignores(far)]).toEqual([false, true]));

  await far.owner.api.updateRestaurant({ params: far.params, body: town.centre });
  await see('Far Kitchen');
});

test('a burst of edits costs an open menu a few requests, and it ends on the last', async () => {
  const { shop, menuRequests } = await openMenuSignedOut();
  const params = { ...shop.params, itemId: shop.item.id };

  const startedAt = performance.now();
  for (let edit = 1; edit <= 20; edit += 1)
    await shop.owner.api.updateItem({ params, body: { name: `Adobo ${edit}` } });

  await see('Adobo 20');
  expect(menuRequests().length).toBeLessThanOrEqual(1 + (performance.now() - startedAt) / 1_500);
});

test('a board that is not in front rings for an order that was placed during a network cut', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await openApp(shop.owner);
  await until(() => expect(isHearing(subjects.orders(shop.id).topic)).toBe(true));
  await until(() => expect(queryClient.isFetching()).toBe(0));
  device.sendToBackground();

  device.goOffline();
  const board = () => queryClient.getQueryState(orderKeys.board(shop.id));
  await until(() => expect(board()?.fetchStatus).toBe('paused'));
  await shop.order(customer);
  device.goOnline();

  await until(() => expect(device.isRinging()).toBe(true));
  device.bringToFront();
});

test('a menu whose socket is turned away still follows, by polling', async () => {
  const { sellOut } = await openMenuSignedOut();
  const sending = jest.spyOn(PhoneWebSocket.prototype, 'send').mockImplementation(function (
    this: PhoneWebSocket,
  ) {
    setTimeout(() =>
      this.emit('message', JSON.stringify({ type: 'error', code: 'limit-reached' }), false),
    );
  });
  cutSockets();
  await until(() => expect(sending).toHaveBeenCalled());

  await sellOut(false);
  const later = performance.now() + 10_000;
  jest.spyOn(Math, 'random').mockReturnValue(0);
  jest.replaceProperty(globalThis, 'performance', { now: () => later } as Performance);

  await see('Unavailable');
  expect(useConnection.getState().isLive).toBe(false);
});
