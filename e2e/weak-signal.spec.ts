import {
  addToCart,
  button,
  card,
  heading,
  isRinging,
  openTab,
  press,
  signIn,
  text,
  whenKeptForOffline,
} from './support/actions';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

test('the app reopens with no network, shows what it last loaded, and holds checkout', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const { page, expectError } = await openAs(await town.newCustomer(), 'phone');
  await addToCart(page, shop.name, 'Adobo');
  await whenKeptForOffline(page, 'Adobo');
  expectError('offline');

  await page.context().setOffline(true);
  await page.goto('/app/');

  await expect(text(page, 'Offline')).toBeVisible();
  await expect(button(page, /Sample Kitchen/)).toBeVisible();
  await press(page, /^View cart/);
  await expect(button(page, /^Place order\s*₱299\.00/)).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, /^Place order/)).toBeEnabled();
  expect(await page.evaluate('JSON.stringify(localStorage) + document.cookie')).not.toMatch(
    /token/i,
  );
});

test('a checkout whose reply is lost is placed once, across a reload', async ({ town, openAs }) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page, expectError } = await openAs(customer, 'phone', { serviceWorkers: 'block' });
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  expectError('offline');
  await page.route('**/orders', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await press(page, /^Place order/);
  await expect(text(page, 'Checking on your order')).toBeVisible();
  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(heading(page, 'Placed')).toBeVisible({ timeout: 20_000 });
  expect((await customer.api.listMyOrders({ query: {} })).items).toHaveLength(1);
});

test('with the socket blocked, a new order still rings within 15 s, on the Menu tab too', async ({
  town,
  openApp,
}) => {
  const shop = await town.openShop();
  const { page } = await openApp('tablet');
  await page.routeWebSocket(/\/live$/, () => undefined);
  await page.reload();
  await signIn(page, shop.owner);
  await openTab(page, 'Menu');

  await shop.order(await town.newCustomer());

  await expect.poll(() => isRinging(page), { timeout: 15_000 }).toBe(true);
  await press(page, 'View');
  await expect(card(page, 'New')).toBeVisible();
});

test('two tablets ring until the second of two orders is answered', async ({ town, openAs }) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page: first } = await openAs(shop.owner, 'tablet');
  const { page: second } = await openAs(await shop.hire(), 'tablet');
  const ringing = async () => [await isRinging(first), await isRinging(second)];
  await shop.order(customer);
  await shop.order(customer);
  for (const page of [first, second]) await expect(card(page, 'New', '2')).toBeVisible();

  await press(first, 'Accept, order 1');
  await press(first, '20 min');
  await expect(card(second, 'Preparing')).toBeVisible();
  expect(await ringing()).toEqual([true, true]);
  await press(second, 'Accept, order 2');
  await press(second, '20 min');

  await expect.poll(ringing).toEqual([false, false]);
});

test('an Accept that was queued over a reload, for an order since cancelled, is dropped with a notice', async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { id: orderId } = await shop.order(customer);
  const { page, expectError } = await openAs(shop.owner, 'tablet');
  await whenKeptForOffline(page, orderId);
  expectError('offline');
  expectError({ status: 409, path: /\/accept$/ });

  await page.context().setOffline(true);
  await page.reload();
  await customer.api.cancelOrder({ body: {}, params: { orderId }, idempotencyKey: '' });
  await press(page, 'Accept, order 1');
  await press(page, '20 min');
  await page.reload();
  await expect(card(page, 'Preparing')).toContainText('Sending…');
  await page.context().setOffline(false);

  await expect(text(page, 'Order 1: your change was not applied')).toHaveCount(2);
  await expect(card(page, 'Done today')).toContainText('Cancelled');
  await page.reload();
  await expect(text(page, 'The order had already changed.')).toBeVisible();
});
