import { everyDay } from '@food-delivery/domain';
import { screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import {
  addToCart,
  checkOut,
  fill,
  newTown,
  openApp,
  openTab,
  press,
  restartApp,
  see,
  until,
} from '../../../../test/app';
import { device } from '../../../../test/device';
import { realFetch } from '../../../../test/network';

async function scene(...restaurant: Parameters<ReturnType<typeof newTown>['openShop']>) {
  const town = newTown();
  const [shop, customer] = [await town.openShop(...restaurant), await town.newCustomer()];
  const myOrders = async () => (await customer.api.listMyOrders({ query: {} })).items;
  return { town, shop, customer, myOrders };
}

const total = (amount: string) =>
  screen.findByRole('button', { name: new RegExp(`^Place order\\s*${amount}`) });

test('a code that stops qualifying gives the total back, says why, and blocks nothing', async () => {
  const { shop, customer, myOrders } = await scene();
  await shop.addItem({ name: 'Lumpia', price: 9200 });
  await shop.addPromotion({ minSpend: 9300 });
  await openApp(customer);
  await checkOut(shop.name, 'Lumpia');
  await press('Increase Lumpia');
  await fill('Promo code', 'SAVE10');
  await press('Apply');
  expect(await see('−₱18.40')).toBeVisible();

  await press('Decrease Lumpia');

  expect(await see('Minimum spend not reached')).toBeVisible();
  await total('₱141.00');
  await press(/^Place order/);
  await screen.findByRole('heading', { name: 'Placed' });
  expect(await myOrders()).toMatchObject([{ total: 14_100, promoCode: '' }]);
});

test('a restaurant that closed meanwhile blocks the order, says when it opens, and the cart stays', async () => {
  const { shop, customer } = await scene();
  await openApp(customer);
  await checkOut(shop.name);
  await until(async () => expect(await total('₱299.00')).toBeEnabled());
  const opening = DateTime.now().setZone('Asia/Manila').plus({ hours: 3 }).startOf('hour');
  const hours = everyDay([{ open: opening.toFormat('HH:mm'), close: opening.toFormat('HH:30') }]);

  await shop.owner.api.updateRestaurant({ params: shop.params, body: { hours } });

  expect(await see(new RegExp(`closed. It opens .*${opening.toFormat('h:mm a')}`))).toBeVisible();
  expect(await total('₱299.00')).toBeDisabled();
});

test('a small cart is blocked, and says how much is missing', async () => {
  const { shop, customer } = await scene({ minOrder: 30_000 });
  await openApp(customer);

  await checkOut(shop.name);

  expect(await see(/Add ₱50.00 more to reach ₱300.00/)).toBeVisible();
  expect(await total('₱299.00')).toBeDisabled();
});

test('an address outside the delivery area blocks the order, and is flagged', async () => {
  const { shop, customer } = await scene();
  await openApp(customer);
  await addToCart(shop.name, 'Adobo');
  await shop.owner.api.updateRestaurant({ params: shop.params, body: { radiusKm: 0.1 } });

  await press(/^View cart/);

  expect(await see(/^Too far for this restaurant/)).toBeVisible();
  expect(await total('₱299.00')).toBeDisabled();
});

test('a fee that rose is named and not charged, until the customer accepts it', async () => {
  const { shop, customer, myOrders } = await scene();
  await openApp(customer);
  await addToCart(shop.name, 'Adobo');
  await shop.owner.api.updateRestaurant({ params: shop.params, body: { deliveryFee: 5900 } });

  await press(/^View cart/);

  expect(await see('The delivery fee was ₱49.00 and is now ₱59.00.')).toBeVisible();
  expect(await total('₱309.00')).toBeDisabled();
  await press('Accept the changes');
  await press(/^Place order/);
  await screen.findByRole('heading', { name: 'Placed' });
  expect(await myOrders()).toMatchObject([{ total: 30_900 }]);
});

test.each([
  ['a price that rises', { price: 30_000 }, 'Adobo was ₱250.00 and is now ₱300.00.', '₱349.00'],
  ['a dish that is renamed', { name: 'Sisig' }, /Adobo.*Sisig/, '₱299.00'],
])(
  '%s while the order is being sent is named, and nothing is placed',
  async (_what, body, notice, amount) => {
    const { shop, customer, myOrders } = await scene();
    await openApp(customer);
    await checkOut(shop.name);
    const params = { ...shop.params, itemId: shop.item.id };
    const phoneFetch = globalThis.fetch;
    const sends = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      if (init?.headers?.['idempotency-key']) await shop.owner.api.updateItem({ params, body });
      return phoneFetch(url, init);
    });

    await press(/^Place order/);

    expect(await see(notice)).toBeVisible();
    sends.mockRestore();
    expect(await see('Your order was not placed')).toBeVisible();
    expect(await total(amount)).toBeDisabled();
    expect(await myOrders()).toEqual([]);
  },
);

test('a senior discount follows its dish through a new note, a removal and an Undo', async () => {
  const { shop, customer } = await scene();
  await openApp(customer);
  await checkOut(shop.name);
  await press(/^Senior citizen or PWD/);
  await fill('Name on the ID', 'Sample Customer');
  await fill('ID number', '12345');
  await press(/^Increase .+ Adobo/);
  await press(/^The ID’s holder agrees/, 'checkbox');
  await press(/^Use/);
  await total('₱249.00');

  await press('Edit Adobo');
  await fill('Note for the kitchen', 'No onions');
  await press(/^Update cart/);
  await see('No onions');
  await total('₱249.00');
  await press('Remove Adobo');
  await see('Your cart is empty');
  await press('Undo');

  expect(await see('No onions')).toBeVisible();
  expect(await total('₱249.00')).toBeVisible();
});

test('10% of 92.00 is 9.20, and removing the code gives the total back', async () => {
  const { shop, customer } = await scene();
  await shop.addItem({ name: 'Lumpia', price: 9200 });
  await shop.addPromotion();
  await openApp(customer);
  await checkOut(shop.name, 'Lumpia');
  await fill('Promo code', 'SAVE10');
  await press('Apply');
  expect(await see('−₱9.20')).toBeVisible();

  await press('Remove code');

  expect(await total('₱141.00')).toBeVisible();
});

test('"pick exactly 3" refuses one pick', async () => {
  const { shop, customer } = await scene();
  const choices = ['Pork', 'Isaw', 'Tenga', 'Balat'].map((name) => ({ name, priceDelta: 0 }));
  await shop.addItem({
    name: 'Trio',
    optionGroups: [{ name: 'Sticks', required: true, minPick: 3, maxPick: 3, choices }],
  });
  await openApp(customer);
  await press(/Sample Kitchen/);
  await press(/^Trio/);

  await press('Pork', 'checkbox');
  await press(/^Add to cart/);

  expect(await see('Sticks: Pick exactly 3')).toBeVisible();
  expect(screen.queryByText(/^View cart/)).toBeNull();
});

test("a reorder uses today's prices and names what changed", async () => {
  const { shop, customer } = await scene();
  const [a, b] = [
    await shop.addItem({ name: 'A', price: 10_000 }),
    await shop.addItem({ name: 'B' }),
  ];
  const lines = [a, b].map(({ id }) => ({ itemId: id, qty: 1, choiceIds: [], note: '' }));
  await shop.advance(await shop.order(customer, { lines }), 'reject');
  await shop.owner.api.updateItem({
    params: { ...shop.params, itemId: a.id },
    body: { price: 12_000 },
  });
  await shop.owner.api.deleteItem({ params: { ...shop.params, itemId: b.id } });
  await openApp(customer);

  await openTab('Orders');
  await press('Reorder from Sample Kitchen');

  expect(await see(/A was ₱100.00 and is now ₱120.00.\s+• B is no longer available/)).toBeVisible();
  expect(await total('₱169.00')).toBeVisible();
});

test('a checkout whose reply is lost gives one order after a restart, and empties the cart', async () => {
  const { shop, customer, myOrders } = await scene();
  await openApp(customer);
  await checkOut(shop.name);
  await until(async () => expect(await total('₱299.00')).toBeEnabled());
  const phoneFetch = globalThis.fetch;
  const sends = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (init?.method !== 'POST') return phoneFetch(url, init);
    await realFetch(url, init);
    if (sends.mock.calls.filter(([, other]) => other?.method === 'POST').length === 4)
      device.goOffline();
    throw new TypeError('The reply was lost');
  });

  await press(/^Place order/);
  await see('Checking on your order');
  expect(sends.mock.calls.filter(([, init]) => init?.method === 'POST')).toHaveLength(4);
  sends.mockRestore();
  restartApp();
  device.goOnline();

  await screen.findByRole('heading', { name: 'Placed' });
  expect(await myOrders()).toHaveLength(1);
  expect(screen.queryByText(/^View cart/, { includeHiddenElements: true })).toBeNull();
});

test('an online order opens the pay page, and shows as paid on coming back', async () => {
  const { shop, customer } = await scene();
  await openApp(customer);
  await checkOut(shop.name);
  await press(/^Pay online/, 'radio');

  await press(/^Place order/);
  await until(() => expect(device.paymentPageUrl()).toMatch(/\/pay\/.*from=phone/));
  await realFetch(device.paymentPageUrl() ?? '', {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: 'status=PAID',
  });
  device.closePaymentPage();

  expect(await see('Paid online')).toBeVisible();
});

test('an order accepted while the app was in the background shows on coming back', async () => {
  const { shop, customer } = await scene();
  const order = await shop.order(customer);
  await openApp(customer);
  await press(/^Track/);

  device.sendToBackground();
  device.goOffline();
  await shop.advance(order, 'accept');
  device.goOnline();
  device.bringToFront();

  expect(
    await screen.findByRole('heading', { name: 'Accepted' }, { timeout: 5_000 }),
  ).toBeVisible();
});
