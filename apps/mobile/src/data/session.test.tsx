import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../../packages/contract/test/town';
import { newTown, openApp, openTab, press, see, until } from '../../test/app';
import { device } from '../../test/device';
import { api } from './api';
import { currentUserId } from './session-state';

const PAST_THE_TOKENS_LIFE_MS = 16 * 60_000;

test('a refresh that meets no network, or a locked keychain, signs nobody out', async () => {
  const customer = await newTown().signUp();
  await openApp(customer);
  await see('Add a delivery address');
  device.passTime(PAST_THE_TOKENS_LIFE_MS);

  device.goOffline();
  await see('Offline');
  await expect(api.getMe()).rejects.toThrow('No answer');
  device.setKeychainFailing(true);
  device.goOnline();
  await expect(api.getMe()).rejects.toThrow();
  device.setKeychainFailing(false);

  expect((await api.getMe()).id).toBe(customer.id);
  expect(currentUserId()).toBe(customer.id);
});

test('a queued command outlives a forced sign-out, and is sent when that person returns', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { id: orderId } = await shop.advance(await shop.order(customer), 'accept');
  const status = async () => (await customer.api.getOrder({ params: { orderId } })).status;
  await openApp(shop.owner);
  await openTab('Preparing, 1');
  device.goOffline();
  await press('Mark ready, order 1');

  await shop.owner.api.setPassword({ body: { password: PASSWORD, currentPassword: PASSWORD } });
  device.goOnline();
  await see(/^You were signed out/);
  expect(await status()).toBe('accepted');
  screen.unmount();
  await openApp(shop.owner);

  await until(async () => expect(await status()).toBe('ready'));
});
