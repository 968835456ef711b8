import { screen } from '@testing-library/react-native';
import { newTown, openApp, openTab, press, restartApp, see, until } from '../../test/app';
import { device } from '../../test/device';
import { keptOf, onDisk } from '../../test/device-contents';
import { PhoneWebSocket } from '../../test/network';
import { useSession } from './session-state';

const ADDRESS = '12 Sampaguita Street';
const DETAILS = ['Sample Customer', ADDRESS, 'Ring twice'];

const tabs = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
const isSaved = (text: string) => until(() => expect(onDisk()).toContain(text));

class BlockedSocket extends PhoneWebSocket {
  constructor(url: string) {
    super(url);
    this.terminate();
  }
}

afterEach(() => void Object.assign(globalThis, { WebSocket: PhoneWebSocket }));

async function scene({ isRider = false } = {}) {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const cook = await shop.hire({ isKitchen: true, isRider });
  const order = await shop.order(customer, { note: 'Ring twice' });
  const params = { ...shop.params, staffId: cook.staffId };

  async function findSecondJob() {
    const { owner, params: second } = await town.openShop({ name: 'Second Kitchen' });
    const body = { email: cook.email, isRider: false };
    await cook.api.joinStaff({ body: await owner.api.inviteStaff({ params: second, body }) });
  }
  return {
    shop,
    customer,
    cook,
    order,
    findSecondJob,
    remove: () => shop.owner.api.removeStaff({ params }),
    set: (body: object) => shop.owner.api.updateStaff({ params, body }),
  };
}

async function expectNoCustomerLeft() {
  await until(() => expect(keptOf(...DETAILS)).toEqual([]));
  for (const text of DETAILS)
    expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull();
  expect(device.isRinging()).toBe(false);
}

test('a removed cook keeps nothing of the customers', async () => {
  const { cook, remove } = await scene();
  await openApp(cook);
  await isSaved(ADDRESS);

  await remove();

  await screen.findByRole('tab', { name: 'Home', selected: true });
  await expectNoCustomerLeft();
});

test("a removed cook with a second workplace loses the order's screen and its sheet, after a restart too", async () => {
  const { cook, order, findSecondJob, remove } = await scene();
  await findSecondJob();
  await openApp(cook);
  await isSaved(ADDRESS);
  device.tapNotification({ data: { kind: 'order-new', orderId: order.id } });
  await see(ADDRESS);
  await press('Accept, order 1');
  await see('20 min');

  await remove();

  await see('You can no longer see this order.');
  await expectNoCustomerLeft();
  await press('Close');
  expect(await see('Second Kitchen')).toBeVisible();
  restartApp();
  await see('Second Kitchen');
  device.openLink(`fooddelivery://app/kitchen/orders/${order.id}`);
  await see('This no longer exists.');
  await expectNoCustomerLeft();
});

test('a removal while the app was closed takes effect at its next start', async () => {
  const { cook, findSecondJob, remove } = await scene();
  await findSecondJob();
  await openApp(cook);
  await isSaved(ADDRESS);
  device.goOffline();
  await remove();
  restartApp();
  await see('#1');

  device.goOnline();

  await see('Second Kitchen');
  await expectNoCustomerLeft();
});

test('on a network that lets no socket through, a refusal shows that Kitchen has ended', async () => {
  const { cook, set } = await scene({ isRider: true });
  Object.assign(globalThis, { WebSocket: BlockedSocket });
  await openApp(cook);
  await isSaved(ADDRESS);

  await set({ isKitchen: false });

  await until(() => expect(tabs()).toEqual(['Deliveries', 'More']));
  await expectNoCustomerLeft();
});

test('Kitchen goes off and on again in mid-ride, and the delivery stays', async () => {
  const { shop, customer, cook, set } = await scene({ isRider: true });
  const own = await shop.advance(await shop.order(customer), 'accept', 'ready');
  await cook.api.dispatchOrder({ params: { orderId: own.id }, idempotencyKey: '' });
  await openApp(cook);
  await isSaved('Ring twice');
  await until(() => expect([device.isRinging(), device.isSharingLocation()]).toEqual([true, true]));
  await openTab(/^Orders/);

  await set({ isKitchen: false });

  await until(() => expect(tabs()).toEqual(['Deliveries, 1', 'More']));
  expect(screen.getByText(ADDRESS)).toBeVisible();
  expect(keptOf('Ring twice', '"view":"kitchen"')).toEqual([]);
  await until(() => expect(device.isRinging()).toBe(false));
  expect([device.isSharingLocation(), device.chimes()]).toEqual([true, 0]);

  await set({ isKitchen: true });
  await until(() => expect(device.isRinging()).toBe(true));
  await openTab(/^Orders/);
  expect(await see('Ring twice')).toBeVisible();
});

test('Kitchen being switched on at another restaurant leaves the board that is ringing', async () => {
  const town = newTown();
  const [first, second] = [await town.openShop(), await town.openShop({ name: 'Second Kitchen' })];
  const member = await first.hire({ isRider: true });
  const body = { email: member.email, isRider: false };
  await member.api.joinStaff({
    body: await second.owner.api.inviteStaff({ params: second.params, body }),
  });
  await second.order(await town.newCustomer());
  await openApp(member);
  await until(() => expect(device.isRinging()).toBe(true));

  const params = { ...first.params, staffId: member.staffId };
  await first.owner.api.updateStaff({ params, body: { isKitchen: true } });
  await until(() => expect(useSession.getState().user?.memberships[0]?.isKitchen).toBe(true));

  expect(await see('Second Kitchen')).toBeVisible();
  expect(device.isRinging()).toBe(true);
});

test('with both switches off, only cash and the account are left', async () => {
  const { cook, set } = await scene();
  await openApp(cook);
  await isSaved(ADDRESS);

  await set({ isKitchen: false });

  await see(/has switched off Kitchen and Rider/);
  expect(tabs()).toEqual(['More']);
  await expectNoCustomerLeft();
  await press(/^Cash hand-over/);
  expect(await see('No cash to hand over')).toBeVisible();
});

test("the reason for a void is neither on the customer's screen nor on their phone", async () => {
  const { shop, customer, order } = await scene();
  await shop.advance(order, 'accept', 'ready', 'dispatch', 'deliver');
  await openApp(customer);
  await openTab('Orders');
  await press(/^Order 1 from/);

  await shop.owner.api.voidOrder({
    params: { orderId: order.id },
    idempotencyKey: '',
    body: { reason: 'A known cheat', money: 'kept' },
  });

  await isSaved('kept');
  expect(keptOf('cheat')).toEqual([]);
  expect(screen.queryByText(/cheat/)).toBeNull();
});
