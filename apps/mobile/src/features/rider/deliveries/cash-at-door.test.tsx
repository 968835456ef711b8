import { screen } from '@testing-library/react-native';
import { newTown, openApp, press, see } from '../../../../test/app';

test('with no ID, the rider is warned that what the customer has ready is short', async () => {
  const town = newTown();
  const shop = await town.openShop();
  const rider = await shop.hire({ isRider: true });
  const order = await shop.order(await town.newCustomer(), {
    changeFor: 25_000,
    idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
    idCard: { type: 'senior', name: 'Sample Senior', number: '1', consent: true },
  });
  await shop.advance(order, 'accept', 'ready');
  await rider.api.dispatchOrder({ params: { orderId: order.id }, idempotencyKey: '' });
  await openApp(rider);
  await press('Check ID, order 1');
  expect(screen.queryByText(/short/)).toBeNull();

  await press('No ID');

  expect(
    await see('The customer said they would pay with ₱250.00. That is ₱49.00 short.'),
  ).toBeVisible();
});
