import { screen } from '@testing-library/react-native';
import { newTown, openApp, openTab, press, restartApp, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { hasQueuedCommand } from '../../../data/command-queue';

async function scene(...steps: ('dispatch' | 'ready')[]) {
  const town = newTown();
  const shop = await town.openShop();
  const rider = await shop.hire({ isRider: true });
  const order = await shop.advance(await shop.order(await town.newCustomer()), 'accept', ...steps);
  const params = { orderId: order.id };
  await openApp(await shop.hire());
  return { shop, rider, params, onServer: () => shop.owner.api.getOrder({ params }) };
}

test('Delivered can be undone, and otherwise reaches the server even if the app is closed', async () => {
  const { params, onServer } = await scene('ready', 'dispatch');
  await openTab('Out, 1');

  await press('Mark delivered, order 1');
  await press('Undo');
  await screen.findByRole('tab', { name: 'Out, 1' });
  expect(hasQueuedCommand(params.orderId)).toBe(false);
  expect((await onServer()).status).toBe('out');

  await press('Mark delivered, order 1');
  restartApp();
  await until(async () => expect((await onServer()).status).toBe('delivered'));
});

test('Mark out asks who carries the order', async () => {
  const { rider, onServer } = await scene('ready');
  await openTab('Ready, 1');

  await press('Mark out, order 1');
  await see('Who carries order 1?');
  await press('Sample Rider');

  await until(async () =>
    expect(await onServer()).toMatchObject({ status: 'out', riderId: rider.id }),
  );
});

test('a rider who was picked offline does not take the order from one who has taken it since', async () => {
  const { rider, params, onServer } = await scene('ready');
  await openTab('Ready, 1');
  await press('Mark out, order 1');
  await see('Sample Owner');
  device.goOffline();
  await press(/^Sample Owner/);
  await rider.api.assignOrder({ params, idempotencyKey: '', body: { riderId: rider.id } });

  device.goOnline();

  expect(await see(/^The order had changed meanwhile/)).toBeVisible();
  expect(hasQueuedCommand(params.orderId)).toBe(false);
  expect(await onServer()).toMatchObject({ status: 'ready', riderId: rider.id });
});

test('an order is not marked out when the rider who was picked for it has been removed', async () => {
  const { shop, rider, params, onServer } = await scene('ready');
  await openTab('Ready, 1');
  await press('Mark out, order 1');
  await see('Sample Rider');
  device.goOffline();
  await press('Sample Rider');
  await shop.owner.api.removeStaff({ params: { ...shop.params, staffId: rider.staffId } });

  device.goOnline();

  await until(() => expect(hasQueuedCommand(params.orderId)).toBe(false));
  expect(await onServer()).toMatchObject({ status: 'ready', riderId: null });
});
