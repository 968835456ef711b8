import { startServer } from '../scripts/lib/start-server';
import { createTown } from '../packages/contract/test/town';
import {
  addToCart,
  AFTER_UNDO,
  at,
  button,
  card,
  field,
  fill,
  heading,
  notificationsShown,
  openTab,
  pixelsToDoor,
  press,
  riderMarker,
  signIn,
  text,
} from './support/actions';
import { pressOn } from './support/press-on';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

const TO_THE_DOOR = ['accept', 'ready', 'dispatch', 'deliver'] as const;

test('1. a new customer with no address is asked to add one', async ({ town, openAs }) => {
  const { page } = await openAs(await town.signUp(), 'phone');

  await expect(heading(page, 'Add a delivery address')).toBeVisible();
});

test('2. setup cannot be finished without the acknowledgment', async ({ town, openAs }) => {
  const owner = await town.signUp('owner');
  const { page } = await openAs(owner, 'phone', {
    geolocation: at(town.centre),
    permissions: ['geolocation'],
  });
  await fill(page, {
    'Restaurant name': 'New Kitchen',
    Cuisine: 'Filipino',
    'Street address': '1 Market Road',
  });

  await press(page, 'Finish');

  await expect(text(page, 'Tick this acknowledgment to finish')).toBeVisible();
  await expect(text(page, /acknowledgment .* is required/)).toBeInViewport();
  expect((await owner.api.getMe()).memberships).toEqual([]);
  await pressOn(page.getByRole('checkbox', { name: /not an accredited POS/ }));
  await press(page, 'Finish');
  await expect(text(page, 'New orders ring here')).toBeVisible();
});

test('3. 10% off 250.00, with a fee of 49.00, comes to 274.00', async ({ town, openAs }) => {
  const shop = await town.openShop();
  await shop.addPromotion({ minSpend: 20_000 });
  const { page } = await openAs(await town.newCustomer(), 'phone');
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);

  await fill(page, { 'Promo code': 'save10' });
  await press(page, 'Apply');

  await expect(button(page, /^Place order/)).toContainText('₱274.00');
});

test('4. a code whose minimum spend is not reached leaves the total alone', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  await shop.addPromotion({ minSpend: 30_000 });
  const { page } = await openAs(await town.newCustomer(), 'phone');
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);

  await fill(page, { 'Promo code': 'SAVE10' });
  await press(page, 'Apply');

  await expect(text(page, 'Minimum spend not reached')).toBeVisible();
  await expect(button(page, /^Place order/)).toContainText('₱299.00');
});

test("5. another restaurant's dish asks to clear the cart", async ({ town, openAs }) => {
  await town.openShop({ name: 'Kitchen A' });
  await (await town.openShop({ name: 'Kitchen B' })).addItem({ name: 'Pancit', price: 9900 });
  const { page } = await openAs(await town.newCustomer(), 'phone');
  await addToCart(page, 'Kitchen A', 'Adobo');
  await press(page, 'Back');

  await addToCart(page, 'Kitchen B', 'Pancit');

  await expect(text(page, 'Clear your cart?')).toBeVisible();
  await press(page, 'Clear cart');
  await expect(button(page, /^View cart/)).toHaveText(/1 item\s*₱99\.00/);
});

test('6. an accepted order shows on the timeline within 5 s, with a notification', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.order(customer);
  const { page: staff } = await openAs(await shop.hire(), 'tablet');
  const { page } = await openAs(customer, 'phone', { permissions: ['notifications'] });
  await press(page, /^Track/);

  await press(staff, 'Accept, order 1');
  await press(staff, '20 min');

  await expect(page.getByRole('listitem', { name: /^Accepted, now/ })).toBeVisible({
    timeout: 5_000,
  });
  await expect.poll(() => notificationsShown(page)).toEqual(['Order update: Accepted']);
});

// The server's own tests prove the ten minutes with a clock that they move.
test('7. an order that nobody answers is cancelled on both sides', async ({ openApp }) => {
  const server = await startServer({
    command: 'serve',
    settings: { ACCEPT_TIMEOUT_SECONDS: '10' },
  });
  try {
    const town = createTown(server.url);
    const [shop, customer] = [await town.openShop(), await town.newCustomer()];
    const { page: staff } = await openApp('tablet', { baseURL: server.url });
    const { page } = await openApp('phone', { baseURL: server.url });
    await signIn(staff, shop.owner);
    await signIn(page, customer);

    await shop.order(customer);
    await press(page, /^Track/);
    await expect(card(staff, 'New')).toBeVisible();

    await expect(heading(page, 'Cancelled')).toBeVisible({ timeout: 20_000 });
    await expect(card(staff, 'Done today')).toContainText('Cancelled');
    await Promise.all([page.close(), staff.close()]);
  } finally {
    await server.remove();
  }
});

test('8. a dish that sells out in the cart blocks checkout, and is flagged', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page: staff } = await openAs(await shop.hire(), 'phone');
  const { page } = await openAs(customer, 'phone');
  await openTab(staff, 'Menu');
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  await expect(button(page, /^Place order/)).toBeEnabled();

  await pressOn(staff.getByRole('switch', { name: 'Adobo available' }));

  await expect(page.getByRole('group', { name: 'Adobo' })).toContainText('No longer available');
  await expect(button(page, /^Place order/)).toBeDisabled();
  expect((await customer.api.listMyOrders({ query: {} })).items).toEqual([]);
});

test("9. the rider's marker moves, and goes once the order is delivered", async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  await shop.advance(await shop.order(customer), 'accept', 'ready');
  const where = { geolocation: at(town.centre), permissions: ['geolocation'] };
  const { page: rider } = await openAs(await shop.hire({ isRider: true }), 'phone', where);
  await press(rider, 'Take this order, order 1');
  await press(rider, 'Start delivery, order 1');
  const { page } = await openAs(customer, 'phone');

  await press(page, /^Track/);
  await expect(riderMarker(page)).toBeVisible();
  const atFirst = await pixelsToDoor(page);
  await rider.context().setGeolocation(at(town.home));
  await expect.poll(() => pixelsToDoor(page), { timeout: 30_000 }).toBeLessThan(atFirst / 2);
  await press(rider, 'Delivered, order 1');

  await expect(riderMarker(page)).toBeHidden(AFTER_UNDO);
});

test('10. reports count the three delivered orders and not the rejected one', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  for (const qty of [1, 2, 3]) {
    const lines = [{ itemId: shop.item.id, qty, choiceIds: [], note: '' }];
    await shop.advance(await shop.order(customer, { lines }), ...TO_THE_DOOR);
  }
  await shop.advance(await shop.order(customer), 'reject');
  const { page } = await openAs(shop.owner, 'tablet');

  await openTab(page, 'Reports');
  await pressOn(page.getByRole('radio', { name: 'Last 7 days' }));

  await expect(field(page, 'Orders, 3')).toBeVisible();
  await expect(field(page, 'Gross sales, ₱1,647.00')).toBeVisible();
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  const csv = Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  expect(csv).toMatch(/^\ufeffOrder record\r\n.*299\.00.*549\.00.*799\.00/s);
});

test('11. staff who open Reports are denied', async ({ town, openAs }) => {
  const { page, expectError } = await openAs(await (await town.openShop()).hire(), 'phone');
  expectError({ status: 403, path: /\/report$/ });

  await openTab(page, 'Reports');

  await expect(text(page, /^Access denied/)).toBeVisible();
});

test('12. Ready, tapped offline, reaches the server on reconnecting', async ({ town, openAs }) => {
  const shop = await town.openShop();
  const { id: orderId } = await shop.advance(
    await shop.order(await town.newCustomer()),
    'accept',
    'prepare',
  );
  const statusOnServer = async () =>
    (await shop.owner.api.getOrder({ params: { orderId } })).status;
  const { page, expectError } = await openAs(await shop.hire(), 'tablet');
  await expect(card(page, 'Preparing')).toBeVisible();
  expectError('offline');

  await page.context().setOffline(true);
  await expect(text(page, 'Reconnecting…')).toBeVisible();
  await press(page, 'Mark ready, order 1');
  await expect(card(page, 'Ready')).toContainText('Sending…');
  expect(await statusOnServer()).toBe('preparing');
  await page.context().setOffline(false);

  await expect.poll(statusOnServer).toBe('ready');
  await expect(card(page, 'Ready')).not.toContainText('Sending…');
});
