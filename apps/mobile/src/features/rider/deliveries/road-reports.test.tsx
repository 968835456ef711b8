import { screen } from '@testing-library/react-native';
import { newTown, openApp, openTab, press, restartApp, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { storage } from '../../../platform/storage';

const REPORTED = 'Order 1: the kitchen will confirm your delivery';

async function scene(changes = {}) {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const rider = await shop.hire({ isRider: true });
  const order = await shop.advance(await shop.order(customer, changes), 'accept', 'ready');
  const on = { params: { orderId: order.id }, idempotencyKey: '' };
  const giveTo = (riderId: string) => shop.owner.api.assignOrder({ ...on, body: { riderId } });
  const report = () =>
    expect(rider.api.deliverOrder({ ...on, body: { cash: 29_900 } })).rejects.toThrow('isReported');
  const onServer = () => shop.owner.api.getOrder(on);
  return { shop, customer, rider, order, giveTo, report, onServer };
}

async function tapOffline(...steps: string[]) {
  await see('#1');
  device.goOffline();
  for (const step of steps) await press(`${step}, order 1`);
}

test('a Delivered is sent with the cash that the screen asked for, though every step before it was refused', async () => {
  const { shop, rider, giveTo, onServer } = await scene({
    idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
    idCard: { type: 'senior', name: 'Lola Sample', number: '12-34567', consent: true },
  });
  await openApp(rider);
  await tapOffline('Take this order', 'Start delivery', 'Check ID');
  await press('No ID');
  await press('Delivered, order 1');

  await giveTo(shop.owner.id);
  device.goOnline();

  await see(REPORTED);
  await see(/The ₱299.00 that you took is on your record/);
  await see('₱299.00 to hand over');
  expect(screen.queryByText(/was not applied/)).toBeNull();
  expect(await onServer()).toMatchObject({
    status: 'ready',
    total: 24_900,
    roadReports: [{ riderId: rider.id, cash: 29_900 }],
  });
});

test.each(['switched off', 'removed'])(
  'a rider who was %s on the road still sends their Delivered, and is told until they have read it',
  async (fate) => {
    const { shop, rider, giveTo, onServer } = await scene();
    await giveTo(rider.id);
    await openApp(rider);
    await tapOffline('Start delivery', 'Delivered');

    const params = { ...shop.params, staffId: rider.staffId };
    if (fate === 'removed') await shop.owner.api.removeStaff({ params });
    else await shop.owner.api.updateStaff({ params, body: { isRider: false } });
    device.goOnline();

    await see(REPORTED);
    await until(() =>
      expect(screen.queryByRole('tab', { name: /^Deliveries/ })).not.toBeOnTheScreen(),
    );
    restartApp();
    await see(REPORTED);
    expect((await onServer()).roadReports).toMatchObject([{ riderId: rider.id, cash: 29_900 }]);
    await press('Got it');
    await until(() => expect(screen.queryByText(REPORTED)).not.toBeOnTheScreen());
  },
);

test('a Delivered that release 0.1.0 queued, with no cash in it, is still reported', async () => {
  const { shop, rider, order, giveTo, onServer } = await scene();
  await giveTo(shop.owner.id);
  const queued = {
    key: '82c511e8e656911da1af18310b3f8564',
    orderId: order.id,
    orderNumber: '1',
    command: { type: 'deliver' },
    queuedAt: order.updatedAt,
  };
  storage.set(`user:${rider.id}:commands`, JSON.stringify({ pending: [queued], dropped: [] }));

  await openApp(rider);

  await see(/Any cash that you took is on your record/);
  expect((await onServer()).roadReports).toMatchObject([{ cash: 29_900 }]);
});

test('the rider who has the order now hears of the report', async () => {
  const { shop, giveTo, report } = await scene();
  const second = await shop.hire({ isRider: true });
  await giveTo(second.id);
  await openApp(second);
  await see('12 Sampaguita Street');

  await report();

  await see('Someone has reported this order delivered');
  await see('Order 1 may have been delivered already.');
  expect(device.chimes()).toBe(1);
});

test('the customer is not asked for cash that a rider has reported', async () => {
  const { shop, customer, giveTo, report } = await scene();
  await giveTo(shop.owner.id);
  await report();
  await openApp(customer);
  await openTab('Orders');
  await press(/^Order 1 from/);

  await see('Cash being confirmed');
  expect(screen.queryByText('Left to pay')).toBeNull();
});

test('the kitchen hears a report on an order that it marked delivered, and denying it takes the cash back', async () => {
  const { shop, order, report, onServer } = await scene();
  await openApp(await shop.hire());
  await shop.advance(order, 'dispatch', 'deliver');

  await report();
  await see('A rider says that order 1 was delivered.');
  expect(device.chimes()).toBe(1);
  await press('Answer');
  await see('Sample Rider says it was delivered');
  await see('Took ₱299.00 in cash');
  await see('It was delivered twice');
  await press('Not delivered by this rider, order 1');
  await press('Take the cash off');

  await until(async () =>
    expect(await onServer()).toMatchObject({ roadReports: [], paidCash: 29_900, balance: 0 }),
  );
  await see('Rider’s report answered');
});
