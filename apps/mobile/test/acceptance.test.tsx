import { screen, within } from '@testing-library/react-native';
import { addToCart, checkOut, fill, newTown, openApp, openTab, press, see, until } from './app';
import { device } from './device';

// The seventh check needs a server of its own, and is in acceptance-timeout.test.tsx.

const placeButton = (total: string) =>
  screen.findByRole('button', { name: new RegExp(`^Place order\\s*${total}`) });

test('1. a new customer with no address is asked to add one', async () => {
  await openApp(await newTown().signUp());

  expect(await see('Add a delivery address')).toBeVisible();
});

test('2. setup cannot be finished without the acknowledgment', async () => {
  const town = newTown();
  const owner = await town.signUp('owner');
  await device.emitPosition(town.centre);
  await openApp(owner);
  await fill('Restaurant name', 'New Kitchen');
  await fill('Cuisine', 'Filipino');
  await fill('Street address', '1 Market Road');

  await press('Finish');

  expect(await see('Tick this acknowledgment to finish')).toBeVisible();
  expect((await owner.api.getMe()).memberships).toEqual([]);
  await press(/not an accredited POS/, 'checkbox');
  await press('Finish');
  expect(await see('New orders ring here')).toBeVisible();
});

test('3. 10% off 250.00, with a fee of 49.00, comes to 274.00', async () => {
  const town = newTown();
  const shop = await town.openShop();
  await shop.addPromotion({ minSpend: 20_000 });
  await openApp(await town.newCustomer());
  await checkOut(shop.name);

  await fill('Promo code', 'save10');
  await press('Apply');

  expect(await placeButton('₱274.00')).toBeVisible();
});

test('4. a code whose minimum spend is not reached leaves the total alone', async () => {
  const town = newTown();
  const shop = await town.openShop();
  await shop.addPromotion({ minSpend: 30_000 });
  await openApp(await town.newCustomer());
  await checkOut(shop.name);

  await fill('Promo code', 'SAVE10');
  await press('Apply');

  expect(await see('Minimum spend not reached')).toBeVisible();
  expect(await placeButton('₱299.00')).toBeVisible();
});

test("5. another restaurant's dish asks to clear the cart", async () => {
  const town = newTown();
  await town.openShop({ name: 'Kitchen A' });
  await town.openShop({ name: 'Kitchen B' });
  await openApp(await town.newCustomer());
  await addToCart('Kitchen A', 'Adobo');
  await press('Back');

  await addToCart('Kitchen B', 'Adobo');

  expect(await see('Clear your cart?')).toBeVisible();
  await press('Clear cart');
  expect(await screen.findByRole('button', { name: /^View cart · 1 item/ })).toBeVisible();
});

test('6. staff accept with 20 min, and the customer gets the step and a notification', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const [first, second] = [await shop.order(customer), await shop.order(customer)];

  // There is one phone, so each side takes its turn on it while the other acts through the API.
  await openApp(await shop.hire());
  await press('Accept, order 1');
  await press('20 min');
  const onServer = () => customer.api.getOrder({ params: { orderId: first.id } });
  await until(async () =>
    expect(await onServer()).toMatchObject({ status: 'accepted', prepMinutes: 20 }),
  );
  screen.unmount();

  await openApp(customer);
  await openTab('Orders');
  await press(/^Order 2 from/);
  await screen.findByLabelText(/^Placed, now/);
  await shop.advance(second, 'accept');

  expect(await screen.findByLabelText(/^Accepted, now/, {}, { timeout: 5_000 })).toBeVisible();
  await until(() =>
    expect(device.notifications().at(-1)).toMatchObject({
      title: 'Order update: Accepted',
      data: { orderId: second.id },
    }),
  );
});

test('8. a dish that sells out in the cart blocks checkout, and is flagged', async () => {
  const town = newTown();
  const shop = await town.openShop();
  await openApp(await town.newCustomer());
  await checkOut(shop.name);
  await until(async () => expect(await placeButton('₱299.00')).toBeEnabled());

  const params = { ...shop.params, itemId: shop.item.id };
  await shop.owner.api.setItemAvailability({ params, body: { available: false } });

  expect(
    await within(screen.getByLabelText('Adobo')).findByText('No longer available'),
  ).toBeVisible();
  expect(await placeButton('')).toBeDisabled();
});

test("9. the rider's marker moves, and goes once the order is delivered", async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const rider = await shop.hire({ isRider: true });
  const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
  const command = { params: { orderId: order.id }, idempotencyKey: '' };
  await rider.api.dispatchOrder(command);
  await rider.api.shareLocation({ ...command, body: town.centre });
  const markerAt = ({ lat, lng }: typeof town.home) =>
    until(() =>
      expect(screen.UNSAFE_getAllByProps({ id: 'rider' })[0]?.props.lngLat).toEqual([lng, lat]),
    );
  await openApp(customer);

  await press(/^Track/);
  await markerAt(town.centre);
  await rider.api.shareLocation({ ...command, body: town.home });
  await markerAt(town.home);
  await rider.api.deliverOrder(command);

  await screen.findByRole('heading', { name: 'Delivered' });
  expect(screen.queryByLabelText('Rider')).toBeNull();
});

test('10. reports count the three delivered orders and not the rejected one', async () => {
  const town = newTown();
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  for (const qty of [1, 2, 3]) {
    const lines = [{ itemId: shop.item.id, qty, choiceIds: [], note: '' }];
    await shop.advance(
      await shop.order(customer, { lines }),
      'accept',
      'ready',
      'dispatch',
      'deliver',
    );
  }
  await shop.advance(await shop.order(customer), 'reject');
  await openApp(shop.owner);

  await openTab('Reports');
  await press('Last 7 days', 'radio');

  expect(await screen.findByLabelText('Orders, 3')).toBeVisible();
  expect(screen.getByLabelText('Gross sales, ₱1,647.00')).toBeVisible();
  expect(screen.getAllByText('No receipt')).toHaveLength(3);
  await press('Export CSV');
  await until(() =>
    expect(JSON.stringify(device.sharedFiles())).toMatch(/\ufeffOrder record.*799\.00/),
  );
});

test('11. staff who open Reports are denied', async () => {
  await openApp(await (await newTown().openShop()).hire());

  await openTab('Reports');

  expect(await see(/^Access denied/)).toBeVisible();
});

test('12. Ready, tapped offline, reaches the server on reconnecting', async () => {
  const town = newTown();
  const shop = await town.openShop();
  const { id: orderId } = await shop.advance(await shop.order(await town.newCustomer()), 'accept');
  const statusOnServer = async () =>
    (await shop.owner.api.getOrder({ params: { orderId } })).status;
  await openApp(await shop.hire());
  await openTab('Preparing, 1');

  device.goOffline();
  await see('Reconnecting…');
  await press('Mark ready, order 1');
  await screen.findByRole('tab', { name: 'Ready, 1' });
  expect(await statusOnServer()).toBe('accepted');
  device.goOnline();

  await until(async () => expect(await statusOnServer()).toBe('ready'));
});
