import { screen, within } from '@testing-library/react-native';
import { newTown, openApp, openTab, press, restartApp, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';
import { keptOf, onDisk, watchRequests } from '../../../../test/device-contents';
import { useConnection } from '../../../data/connection';

const ADDRESS = '12 Sampaguita Street';
const DETAILS = ['Sample Customer', ADDRESS, 'Green gate', 'Ring twice', 'Lola Sample'];
const ID_NUMBER = '12-34567';
const SENIOR = {
  note: 'Ring twice',
  idPortions: [{ lineIndex: 0, qty: 1, sharedBy: 1 }],
  idCard: { type: 'senior' as const, name: 'Lola Sample', number: ID_NUMBER, consent: true },
};

const on = ({ id }: { id: string }) => ({ params: { orderId: id }, idempotencyKey: '' });
const tabs = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
const isLive = () => until(() => expect(useConnection.getState().isLive).toBe(true));

async function scene() {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const rider = await shop.hire({ isRider: true });
  const ready = async (changes = {}, from = shop) =>
    from.advance(await from.order(customer, changes), 'accept', 'ready');
  const give = (order: { id: string }, riderId: string) =>
    shop.owner.api.assignOrder({ ...on(order), body: { riderId } });
  return { town, shop, customer, rider, ready, give };
}

test('a rider has Deliveries, cash and an account, and nothing of the kitchen is asked for, opened or heard', async () => {
  const { shop, customer, rider, ready } = await scene();
  const requests = watchRequests();
  await openApp(rider);
  await see('No deliveries right now');
  await isLive();
  const waiting = await shop.order(customer);
  await ready();
  await see('#2');
  expect(tabs()).toEqual(['Deliveries', 'More']);

  await openTab('More');
  await press(/^Cash hand-over/);
  await see('No cash to hand over');
  device.tapNotification({ data: { kind: 'order-new', orderId: waiting.id } });
  await screen.findByRole('tab', { name: 'Deliveries', selected: true });
  await openTab('More');
  await press('Order food');
  await screen.findByRole('tab', { name: 'Home', selected: true });

  expect([device.isRinging(), device.chimes(), device.notifications()]).toEqual([false, 0, []]);
  const ofRestaurant = requests().filter((path) => path.includes(shop.id));
  expect(new Set(ofRestaurant)).toEqual(
    new Set(['cash', 'shortfalls'].map((page) => `/restaurants/${shop.id}/${page}`)),
  );
  expect(requests().join()).not.toContain(waiting.id);
});

test('the customer is on the phone only while the order is carried, and the number of the ID never', async () => {
  const { rider, ready } = await scene();
  await ready(SENIOR);
  await openApp(rider);

  expect(await see('Pick up at Sample Kitchen, 1 Market Road')).toBeVisible();
  expect(screen.getByText('₱249.00')).toBeVisible();
  expect(keptOf(...DETAILS, ID_NUMBER)).toEqual([]);

  await press('Take this order, order 1');
  await press('Start delivery, order 1');
  for (const text of [...DETAILS, '1× Adobo']) expect(await see(text)).toBeVisible();
  await until(() => expect(onDisk()).toContain(ADDRESS));
  expect(keptOf(ID_NUMBER)).toEqual([]);

  await press('Check ID, order 1');
  await press('The ID matches');
  await press('Delivered, order 1');
  await see('₱249.00 to hand over');
  await until(() => expect(keptOf(...DETAILS)).toEqual([]));
  expect(device.chimes()).toBe(0);
});

test('an order taken with no signal has no address, and is still delivered', async () => {
  const { customer, rider, ready } = await scene();
  const order = await ready(SENIOR);
  await openApp(rider);
  await until(() => expect(onDisk()).toContain(order.id));
  device.goOffline();
  restartApp();

  await press('Take this order, order 1');
  expect(await see(/Get it from the kitchen before you leave/)).toBeVisible();
  await press('Call the kitchen');
  await until(() => expect(device.openedUrls().join()).toMatch(/^tel:.*4567$/));
  await press('Start delivery, order 1');
  await press('Check ID, order 1');
  await see(/^The name hasn’t loaded/);
  await press('The ID matches');
  await press('Delivered, order 1');
  device.goOnline();

  await see('₱249.00 to hand over');
  expect(await customer.api.getOrder(on(order))).toMatchObject({
    status: 'delivered',
    riderId: rider.id,
  });
  expect(device.chimes()).toBe(0);
});

test('a rider hears of an order that is given, taken away or cancelled, and keeps nothing of it', async () => {
  const { shop, rider, ready, give } = await scene();
  const [first, second] = [await ready(), await ready()];
  await openApp(rider);
  await see('#2');

  await give(first, rider.id);
  await see('Order 1 is yours to deliver.');
  await press('Start delivery, order 1');
  await until(() => expect(onDisk()).toContain(ADDRESS));
  await press('Couldn’t deliver, order 1');
  await give(first, shop.owner.id);
  await see('You can no longer see this order.');
  expect(await see('Order 1 is no longer yours to deliver.')).toBeOnTheScreen();
  await until(() => expect(device.isSharingLocation()).toBe(false));
  await until(() => expect(keptOf(ADDRESS, 'Sample Customer')).toEqual([]));
  await press('Close');

  await give(second, rider.id);
  await see('Order 2 is yours to deliver.');
  await shop.advance(second, 'cancel');
  await see('Order 2 was cancelled.');
  await until(() => expect(keptOf(ADDRESS, 'Sample Customer')).toEqual([]));
  expect(device.chimes()).toBe(4);
  await until(() =>
    expect(device.notifications().map(({ title }) => title)).toContain(
      'Order 1 is no longer yours to deliver',
    ),
  );
});

test.each(['switched off', 'removed'])(
  'a rider who is %s hears, on any screen, that their order has gone',
  async (how) => {
    const { shop, rider, ready, give } = await scene();
    await give(await ready(), rider.id);
    await openApp(rider);
    await see(ADDRESS);
    await isLive();
    await openTab('More');
    await press('Order food');

    const params = { ...shop.params, staffId: rider.staffId };
    if (how === 'removed') await shop.owner.api.removeStaff({ params });
    else await shop.owner.api.updateStaff({ params, body: { isRider: false } });

    expect(await see('Order 1 is no longer yours to deliver.')).toBeVisible();
    expect(device.chimes()).toBe(1);
  },
);

test('a rider hears that an order which they took with no signal went to someone else', async () => {
  const { shop, rider, ready, give } = await scene();
  const order = await ready();
  await openApp(rider);
  await see('#1');
  device.goOffline();
  await press('Take this order, order 1');
  await give(order, shop.owner.id);

  device.goOnline();

  await until(() => expect(device.chimes()).toBe(1));
  expect(screen.queryByText('Start delivery')).toBeNull();
});

test('a cook who is looking at Deliveries, with nothing on the road, hears of a cancellation', async () => {
  const { shop, ready } = await scene();
  const order = await ready();
  await openApp(await shop.hire({ isRider: true, isKitchen: true }));
  await openTab(/^(Orders|Board)/);
  await screen.findByRole('tab', { name: 'Ready, 1' });
  await openTab(/^Deliveries/);

  await shop.advance(order, 'cancel');

  expect(await see('Order 1 was cancelled.')).toBeVisible();
  expect(device.chimes()).toBe(1);
});

test('word that an order was taken away goes when its rider takes it again', async () => {
  const { shop, rider, ready, give } = await scene();
  const other = await shop.hire({ isRider: true });
  const order = await ready();
  await give(order, rider.id);
  await openApp(rider);
  await see(ADDRESS);
  await give(order, other.id);
  await see('Order 1 is no longer yours to deliver.');
  await shop.owner.api.removeStaff({ params: { ...shop.params, staffId: other.staffId } });

  await press('Take this order, order 1');

  await see(ADDRESS);
  expect(screen.queryByText('Order 1 is no longer yours to deliver.')).toBeNull();
});

test('what became of their orders while the signal was gone is told on its return', async () => {
  const { shop, rider, ready, give } = await scene();
  const orders = [await ready(), await ready(), await ready()] as const;
  for (const order of orders) await give(order, rider.id);
  await openApp(rider);
  await until(() => expect(onDisk()).toContain(ADDRESS));
  device.goOffline();

  await give(orders[0], shop.owner.id);
  await shop.advance(orders[1], 'cancel');
  await shop.advance(orders[2], 'dispatch', 'deliver');
  restartApp();
  await see('#3');
  device.goOnline();

  expect(await see('Order 1 is no longer yours to deliver.')).toBeVisible();
  expect(await see('Order 2 was cancelled.')).toBeVisible();
  await see('₱299.00 to hand over');
  await until(() => expect(keptOf(ADDRESS)).toEqual([]));
});

test('cash taken for a cancelled order is said to be on record, though the rider never had sight of it', async () => {
  const { shop, rider, ready } = await scene();
  const order = await ready();
  await openApp(rider);
  await see('#1');
  device.goOffline();
  for (const step of ['Take this order', 'Start delivery', 'Delivered'])
    await press(`${step}, order 1`);

  await shop.advance(order, 'cancel');
  device.goOnline();

  expect(await see(/The ₱299.00 that you took is on your record/)).toBeVisible();
  await expect(rider.api.getOrder(on(order))).rejects.toThrow('not-found');
});

test('a cook at one restaurant who rides for another gets the right view of each, and the cash of both', async () => {
  const { town, shop, customer, rider, ready } = await scene();
  const home = await town.openShop({ name: 'Home Kitchen' });
  const body = { email: rider.email, isKitchen: true, isRider: true };
  await rider.api.joinStaff({
    body: await home.owner.api.inviteStaff({ params: home.params, body }),
  });
  for (const from of [shop, home]) {
    const order = await ready({}, from);
    await rider.api.dispatchOrder(on(order));
    await rider.api.deliverOrder(on(order));
  }
  await openApp(rider);
  await see('₱598.00 to hand over');
  await isLive();

  await shop.order(customer);
  const offer = await ready({ note: 'Ring twice' });
  const card = within(await screen.findByLabelText('Order 3'));
  expect(card.getByText('Pick up at Sample Kitchen, 1 Market Road')).toBeVisible();
  expect([device.isRinging(), keptOf('Ring twice')]).toEqual([false, []]);

  await openTab('More');
  await press(/^Cash hand-over/);
  for (const name of ['Sample Kitchen', 'Home Kitchen'])
    await screen.findByRole('heading', { name });
  device.tapNotification({ data: { kind: 'order-cancelled', orderId: offer.id } });
  await screen.findByRole('tab', { name: 'Deliveries', selected: true });

  await home.order(customer);
  await until(() => expect(device.isRinging()).toBe(true));
});
