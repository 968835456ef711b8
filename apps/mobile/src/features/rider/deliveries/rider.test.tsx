import { screen } from '@testing-library/react-native';
import { newTown, openApp, openTab, press, restartApp, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { disabledOpacity } from '../../../ui/tokens';

async function scene() {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const rider = await shop.hire({ isRider: true });
  const { id: orderId } = await shop.advance(await shop.order(customer), 'accept', 'ready');
  const params = { orderId };
  await shop.owner.api.assignOrder({ params, idempotencyKey: '', body: { riderId: rider.id } });
  const onServer = () => customer.api.getOrder({ params });
  const position = async () => (await customer.api.getRiderLocation({ params })).location;
  return { town, shop, customer, rider, params, onServer, position };
}

test('the position is shared every ten seconds while out, screen off or not, and at no other time', async () => {
  const { town, rider, position } = await scene();
  await openApp(rider);
  await see('₱299.00');
  expect(device.isSharingLocation()).toBe(false);

  await press('Start delivery, order 1');
  await until(() => expect(device.isSharingLocation()).toBe(true));
  await device.emitPosition(town.centre);
  device.sendToBackground();
  await device.emitPosition(town.home);
  expect(await position()).toMatchObject(town.centre);
  device.passTime(10_000);
  await device.emitPosition(town.home);
  expect(await position()).toMatchObject(town.home);

  device.bringToFront();
  device.goOffline();
  await press('Delivered, order 1');
  await until(() => expect(device.isSharingLocation()).toBe(false));
});

test('leaving the app by Back does not stop the sharing, and the end of the delivery does', async () => {
  const { town, rider, params, onServer, position } = await scene();
  await openApp(rider);
  await press('Start delivery, order 1');
  await until(() => expect(device.isSharingLocation()).toBe(true));
  await until(async () => expect((await onServer()).status).toBe('out'));

  screen.unmount();
  await device.emitPosition(town.centre);
  expect(await position()).toMatchObject(town.centre);
  expect(device.isSharingLocation()).toBe(true);

  await rider.api.deliverOrder({ params, idempotencyKey: '' });
  device.passTime(10_000);
  await device.emitPosition(town.home);
  expect(device.isSharingLocation()).toBe(false);
});

test('with location denied, the rider is told, and still delivers', async () => {
  const { rider, onServer } = await scene();
  device.setPermission('location', 'denied');
  await openApp(rider);

  await press('Start delivery, order 1');
  expect(await see(/^Location is turned off/)).toBeVisible();
  await press('Delivered, order 1');

  await until(async () =>
    expect(await onServer()).toMatchObject({ status: 'delivered', paymentStatus: 'collected' }),
  );
});

test('a rider whose location is coarse is warned until they have made it precise', async () => {
  const { rider } = await scene();
  device.setLocationPrecise(false);
  await openApp(rider);
  await press('Start delivery, order 1');
  await see(/Turn on Precise location/);

  device.sendToBackground();
  device.setLocationPrecise(true);
  device.bringToFront();

  expect(await see(/^Your location is shared/)).toBeVisible();
});

test('steps taken offline outlive a restart, and replay in order', async () => {
  const { rider, onServer } = await scene();
  await openApp(rider);
  await see('₱299.00');
  device.goOffline();

  await press('Start delivery, order 1');
  await press('Delivered, order 1');
  restartApp();
  await see('Reconnecting…');
  expect((await onServer()).status).toBe('ready');
  device.goOnline();

  await until(async () => expect((await onServer()).status).toBe('delivered'));
  expect(device.toasts()).toEqual([]);
});

test('signing out warns of unsent steps, and no alert reaches the next person', async () => {
  const { shop, customer, rider } = await scene();
  await openApp(rider);
  await see('₱299.00');
  device.goOffline();
  await press('Start delivery, order 1');
  await openTab('More');
  await press(/^Profile/);

  await press('Sign out');
  await see(/^1 change has not reached the server/);
  await press('Sign out anyway');
  device.goOnline();
  screen.unmount();
  await openApp(customer);
  const next = await shop.order(customer);
  await see('Placed');
  await shop.advance(next, 'accept');
  await until(() => expect(device.notifications()).not.toEqual([]));

  expect(device.notifications().map(({ data }) => data.kind)).not.toContain('order-new');
  expect([device.isRinging(), device.isSharingLocation()]).toEqual([false, false]);
});

test("a rider who has sent nothing for a minute is dimmed on the customer's map, with the age", async () => {
  const { town, customer, rider, params } = await scene();
  await rider.api.dispatchOrder({ params, idempotencyKey: '' });
  await rider.api.shareLocation({ params, body: town.centre });
  await openApp(customer);
  await press(/^Track/);
  expect(await screen.findByLabelText('Rider')).not.toHaveStyle({ opacity: disabledOpacity });

  // Offline, so that the server's own clock does not correct the phone's.
  device.goOffline();
  device.passTime(60_000);

  expect(await see('Rider last seen 1 min ago')).toBeVisible();
  expect(screen.getByLabelText('Rider')).toHaveStyle({ opacity: disabledOpacity });
});
