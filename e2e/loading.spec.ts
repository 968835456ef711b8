import type { Page } from '@playwright/test';
import { addToCart, button, card, heading, press, signIn, text } from './support/actions';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

const MAX_FIRST_SCRIPT_BYTES = 350_000;
const LATER_SCRIPTS = /\/assets\/(kitchen|ordering)-part\./;
const NOT_LOADED = /^This screen could not be loaded/;

const keptOffline = (page: Page) =>
  expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);

test("a customer's first screens need at most 350 KB of script, as it is sent", async ({
  town,
  openApp,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page, expectError } = await openApp('phone', { serviceWorkers: 'block' });
  const scripts = await page.evaluate<string[]>(
    `[...document.querySelectorAll('script[src], link[rel=modulepreload]')].map((tag) => tag.src ?? tag.href)`,
  );
  let bytes = 0;
  for (const url of scripts) {
    const headers = (await page.request.get(url)).headers();
    bytes += Number(headers['content-length']);
  }

  // With every other script refused, these must be all that the screens need.
  expectError('offline');
  await page.route(
    ({ href }) => /\.m?js$/.test(href) && !scripts.includes(href),
    (route) => route.abort('connectionreset'),
  );
  await page.goto(`/r/${shop.slug}`);
  await press(page, /^Adobo/);
  await press(page, /^Add to cart/);
  await page.goto('/app/');
  await signIn(page, customer);
  await expect(button(page, /Sample Kitchen/)).toBeVisible();

  expect(bytes).toBeLessThanOrEqual(MAX_FIRST_SCRIPT_BYTES);
});

test('a dish that is tapped while the app is still on its way opens once it has started', async ({
  town,
  openApp,
}) => {
  const shop = await town.openShop();
  await shop.addItem({ name: 'Sinigang', price: 18_000 });
  const { page } = await openApp('phone', { serviceWorkers: 'block' });
  const tapped = page.getByRole('article').getByText('Sinigang').tap();
  await page.route('**/assets/index.*.js', (route) => tapped.then(() => route.continue()));

  await page.goto(`/r/${shop.slug}`);

  await press(page, /^Add to cart\s*₱180\.00/);
  await page.reload();
  await expect(button(page, /^View cart/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a screen whose code fails to load offers Retry, and the cart is kept', async ({
  town,
  openApp,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page, expectError } = await openApp('phone', { serviceWorkers: 'block' });
  expectError('offline');
  await page.route(LATER_SCRIPTS, (route) => route.abort('connectionreset'));
  await page.reload();
  await signIn(page, customer);
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  await expect(text(page, NOT_LOADED)).toBeVisible();

  await page.context().setOffline(true);
  await press(page, 'Retry');
  await expect(text(page, /^Can’t reach the server/)).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await press(page, 'Retry');

  await expect(button(page, /^Place order\s*₱299\.00/)).toBeVisible();
});

test('a kitchen is told when its alarm could not be loaded', async ({ town, openApp }) => {
  const shop = await town.openShop();
  const { page, expectError } = await openApp('tablet', { serviceWorkers: 'block' });
  expectError('offline');
  await page.route(LATER_SCRIPTS, (route) => route.abort('connectionreset'));
  await signIn(page, shop.owner);

  await expect(text(page, /^New orders will not ring here/)).toBeVisible();
});

test('an open tab loads a later screen after an upgrade has removed its file', async ({
  town,
  openApp,
}) => {
  const shop = await town.openShop();
  await shop.order(await town.newCustomer());
  const { page } = await openApp('tablet');
  await keptOffline(page);

  await page.context().route('**/app/assets/*.js', (route) => route.fulfill({ status: 404 }));
  await signIn(page, shop.owner);

  await expect(card(page, 'New')).toBeVisible();
});

test("a restaurant's link reopens with no network, and so does checkout", async ({
  town,
  openApp,
}) => {
  const shop = await town.openShop();
  const { page, expectError } = await openApp('phone');
  await page.goto(`/r/${shop.slug}`);
  await keptOffline(page);
  await expect.poll(() => page.evaluate(`localStorage['query-cache'] ?? ''`)).toContain('Adobo');
  expectError('offline');

  await page.context().setOffline(true);
  await page.reload();
  await press(page, /^Adobo/);
  await press(page, /^Add to cart/);
  await press(page, /^View cart/);

  await expect(heading(page, 'Checkout')).toBeVisible();
});

test("a link's page is sent again only once the menu has changed", async ({ town, request }) => {
  const shop = await town.openShop();
  const link = `/r/${shop.slug}`;
  const headers = { 'if-none-match': (await request.get(link)).headers().etag ?? '' };

  expect((await request.get(link, { headers })).status()).toBe(304);
  await shop.addItem({ name: 'Sinigang' });
  expect(await (await request.get(link, { headers })).text()).toContain('Sinigang');
});
