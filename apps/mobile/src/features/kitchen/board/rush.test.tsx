import { screen } from '@testing-library/react-native';
import { fill, newTown, openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { i18n } from '../../../i18n';

async function scene() {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  return { shop, customer };
}

test('the board keeps the screen on, tests its sound, and sounds a cancellation', async () => {
  const { shop, customer } = await scene();
  const params = { orderId: (await shop.order(customer)).id };
  await openApp(shop.owner);
  await see('#1');
  expect(device.isKeptAwake()).toBe(true);

  await press('Test sound');
  await customer.api.cancelOrder({ params, idempotencyKey: '', body: {} });

  expect(await see('Order 1 was cancelled.')).toBeVisible();
  await until(() => expect([device.chimes(), device.isRinging()]).toEqual([2, false]));
  await openTab('Menu');
  await until(() => expect(device.isKeptAwake()).toBe(false));
});

test.each([
  ['Accept', '20 min'],
  ['Reject', 'Reject order'],
])('%s stops asking once another device has answered', async (action, answer) => {
  const { shop, customer } = await scene();
  const order = await shop.order(customer);
  await openApp(await shop.hire());
  await press(`${action}, order 1`);
  await see(answer);

  await shop.advance(order, 'accept');

  expect(await see('This order changed while you had it open.')).toBeVisible();
  expect(screen.queryByText(answer)).toBeNull();
});

test('a ticket goes to the print dialog at the width of its paper, and a delay waits out a lost signal', async () => {
  const { shop, customer } = await scene();
  const { id: orderId } = await shop.advance(
    await shop.order(customer, { note: '<i>Ring</i>' }),
    'accept',
  );
  await openApp(shop.owner);
  await openTab(/^Preparing/);

  await press('More for order 1');
  await press('80 mm', 'radio');
  await press('Print ticket');
  expect(device.printed()).toMatchObject([
    { width: 227, html: expect.stringContaining('&lt;i&gt;Ring') },
  ]);

  device.goOffline();
  await press('Delay by 10 min');
  await see('Delayed 10 min');
  device.goOnline();
  await until(async () =>
    expect((await customer.api.getOrder({ params: { orderId } })).delayMinutes).toBe(10),
  );
});

test("the owner takes a rider's cash, and the shortfall is on record", async () => {
  const { shop, customer } = await scene();
  const rider = await shop.hire({ isRider: true });
  const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
  await rider.api.dispatchOrder({ params: { orderId: order.id }, idempotencyKey: '' });
  await shop.advance(order, 'deliver');
  await openApp(shop.owner);

  await openTab('More');
  await press(/^Cash hand-over/);
  await press('Receive cash from Sample Rider');
  await fill('Amount received', '280');
  await press('Confirm hand-over');

  expect(await see('₱19.00 short')).toBeVisible();
});

test('a delivery that arrives during the count is not recorded as a shortfall', async () => {
  const { shop, customer } = await scene();
  const rider = await shop.hire({ isRider: true });
  async function deliver() {
    const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
    await rider.api.dispatchOrder({ params: { orderId: order.id }, idempotencyKey: '' });
    await shop.advance(order, 'deliver');
  }
  await deliver();
  await openApp(shop.owner);
  await openTab('More');
  await press(/^Cash hand-over/);
  await press('Receive cash from Sample Rider');

  await deliver();
  await see('Sample Rider now holds ₱598.00.');
  await press('Confirm hand-over');
  await see(i18n.t('errors.problem.cash-changed'));
  await press('Count again');
  await press('Confirm hand-over');

  await until(async () => {
    const { items } = await shop.owner.api.listHandovers({ params: shop.params, query: {} });
    expect(items).toMatchObject([{ received: 59_800, shortfall: 0 }]);
  });
});
