import { screen } from '@testing-library/react-native';
import { newTown, openApp, openTab, press, see, until } from './app';
import { device } from './device';

// This server waits seconds and not minutes. Its own tests prove the ten with a clock that they move.
jest.mock('../src/platform/server-url', () => ({ serverUrl: process.env.IMPATIENT_SERVER_URL }));

test('7. an order that nobody answers is cancelled on both sides', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await openApp(shop.owner);
  await see('New orders ring here');

  await shop.order(customer);
  await until(() => expect(device.isRinging()).toBe(true));
  await openTab('Done, 1');
  expect(await see('Cancelled')).toBeVisible();
  expect(device.isRinging()).toBe(false);
  screen.unmount();

  await openApp(customer);
  await openTab('Orders');
  await press(/^Order 1 from/);
  expect(await see(/didn’t answer in time/)).toBeVisible();
});
