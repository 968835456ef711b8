import { API_LEVEL, API_LEVEL_HEADER, OLDEST_API_LEVEL } from '@food-delivery/contract';
import { act, screen } from '@testing-library/react-native';
import { checkOut, newTown, openApp, openTab, press, restartApp, see, until } from '../../test/app';
import { device } from '../../test/device';
import { phoneFetch } from '../../test/network';
import { hasQueuedCommand, replayQueue } from '../data/command-queue';
import { currentUserId } from '../data/session-state';
import { cart } from '../features/common/cart/cart';
import { chooseLanguage } from '../i18n/language';

const TOLD = 'Update the app to continue';

const beServed = () => void Object.assign(globalThis, { fetch: phoneFetch });
afterEach(beServed);

/** From the first request to this path on, the app's level reaches the server as one that it has left behind. */
function beTooOldFrom(path: RegExp) {
  let isTooOld = false;
  function fetch(url: string, init: { method: string; headers: Record<string, string> }) {
    expect(init.headers[API_LEVEL_HEADER]).toBe(String(API_LEVEL));
    isTooOld ||= init.method === 'POST' && path.test(url);
    const headers = { ...init.headers, [API_LEVEL_HEADER]: String(OLDEST_API_LEVEL - 1) };
    return phoneFetch(url, isTooOld ? { ...init, headers } : init);
  }
  Object.assign(globalThis, { fetch });
}

test('an app that is too old says so in both languages, and keeps its cart and its checkout in doubt', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const orders = async () => (await customer.api.listMyOrders({ query: {} })).items;
  await openApp(customer);
  await checkOut(shop.name);
  beTooOldFrom(/\/orders$/);

  await press(/^Place order/);
  await see(TOLD);
  await act(() => chooseLanguage('fil'));
  await see('I-update ang app para makapagpatuloy');
  await act(() => chooseLanguage('en'));

  expect(screen.queryByRole('tab')).toBeNull();
  expect(cart.read()).toMatchObject({ lines: [{ name: 'Adobo' }], inDoubt: { request: {} } });
  expect(await orders()).toEqual([]);
  expect(device.chimes()).toBe(0);

  beServed();
  restartApp();
  await press('Retry');
  await until(async () => expect(await orders()).toHaveLength(1));
});

test('a kitchen whose app is too old hears it, stays signed in and keeps its queue', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { id: orderId } = await shop.advance(await shop.order(customer), 'accept');
  const status = async () => (await customer.api.getOrder({ params: { orderId } })).status;
  await openApp(shop.owner);
  await openTab('Preparing, 1');
  beTooOldFrom(/\/ready$/);

  await press('Mark ready, order 1');
  await see(TOLD);
  await until(() => expect(device.chimes()).toBe(1));
  device.passTime(16 * 60_000);
  await replayQueue();

  expect(hasQueuedCommand(orderId)).toBe(true);
  expect(currentUserId()).toBe(shop.owner.id);
  expect(await status()).toBe('accepted');

  beServed();
  await press('Retry');
  await until(async () => expect(await status()).toBe('ready'));
});

test('a rider with no kitchen hears that their app is too old', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.advance(await shop.order(customer), 'accept', 'ready');
  await openApp(await shop.hire({ isRider: true }));
  beTooOldFrom(/\/assign$/);

  await press('Take this order, order 1');

  await see(TOLD);
  await until(() => expect(device.chimes()).toBe(1));
});
