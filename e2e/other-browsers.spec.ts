import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { transform } from 'esbuild';
import sharp from 'sharp';
import type { Town } from '../packages/contract/test/town';
import { ROOT } from '../scripts/lib/root';
import { runCommand } from '../scripts/lib/run-command';
import type { RunningServer } from '../scripts/lib/start-server';
import {
  AFTER_PLACES_LOAD,
  at,
  button,
  choose,
  fill,
  heading,
  openTab,
  press,
  signIn,
  text,
} from './support/actions';
import { findViolations } from './support/axe';
import {
  BLOCK_STORAGE,
  imitateMessenger,
  imitateTooOld,
  newerApisIn,
  OLDEST_BROWSERS,
  REMOVE_NEWER_APIS,
} from './support/older-browsers';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

const WEB_DIR = path.join(ROOT, 'dist/web');

/** Supplied by platform/browser-polyfills.ts. */
const SUPPLIED = ['.at(', '.findLast(', '.findLastIndex(', 'Object.hasOwn'];

/** Each use of these looks first, or catches the failure, or is in a library's function that we never call. */
const DONE_WITHOUT = [
  '.randomUUID(',
  'navigator.locks',
  'navigator.permissions',
  'navigator.share',
  'navigator.wakeLock',
  'Notification',
  'OffscreenCanvas',
  'reportError',
  'requestIdleCallback',
];

test('the built scripts use no syntax or known API that the oldest browsers lack', async () => {
  const files = await readdir(WEB_DIR, { recursive: true });
  const named = new Set<string>();
  for (const file of files.filter((name) => /\.m?js$/.test(name))) {
    const script = await readFile(path.join(WEB_DIR, file), 'utf8');
    const [asItIs, lowered] = await Promise.all(
      ['esnext', OLDEST_BROWSERS].map((target) => transform(script, { target })),
    );
    expect.soft(lowered?.code === asItIs?.code, `${file} needs no lowering`).toBe(true);
    for (const api of newerApisIn(script)) named.add(api);
  }

  expect([...named].sort()).toEqual([...SUPPLIED, ...DONE_WITHOUT].sort());
});

async function openPayableShop(town: Town, server: RunningServer) {
  const shop = await town.openShop();
  const picture = sharp({ create: { width: 99, height: 99, channels: 3, background: 'blue' } });
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(await picture.png().toBuffer())]));
  await shop.addWallet((await shop.owner.api.uploadPhoto({ body })).url);
  await runCommand(server.dataDir, 'restaurants', 'approve', shop.id);
  return shop;
}

/** From the restaurant's link, signed in, as far as the screen that says where to send the money. */
async function orderByTransfer(page: Page, slug: string, customer: { email: string }) {
  await page.goto(`/r/${slug}`);
  await press(page, /^Adobo/);
  await press(page, /^Add to cart/);
  await press(page, /^View cart/);
  await press(page, 'I already have an account');
  await signIn(page, customer);
  await choose(page, /^Pay online/);
  await press(page, /^Place order/);
  await expect(heading(page, 'Pay by transfer')).toBeVisible();
}

for (const [browser, imitation] of Object.entries({
  'without the newer APIs': REMOVE_NEWER_APIS,
  'that blocks storage': BLOCK_STORAGE,
})) {
  test(`a customer orders, pays and finds a place in a browser ${browser}`, async ({
    town,
    server,
    openApp,
  }) => {
    const [shop, customer] = [await openPayableShop(town, server), await town.newCustomer()];
    const { page } = await openApp('phone', { serviceWorkers: 'block' });
    await page.addInitScript(`{${imitation}}`);

    await orderByTransfer(page, shop.slug, customer);
    // The setting that blocks storage usually blocks cookies too.
    if (imitation === BLOCK_STORAGE) await page.context().clearCookies();
    await fill(page, { 'Reference number': '1234567890123' });
    await press(page, 'I’ve sent it');
    await expect(heading(page, 'Checking payment')).toBeVisible();

    await press(page, 'Back');
    await openTab(page, 'Profile');
    await press(page, 'Add an address');
    await fill(page, { 'Search for a street or place': 'marikina' });
    await expect(button(page, /^Marikina/).first()).toBeVisible(AFTER_PLACES_LOAD);
  });
}

test("a browser that is too old keeps a plain menu with the restaurant's phone number", async ({
  town,
  openApp,
}) => {
  const shop = await town.openShop();
  const { page } = await openApp('phone', { serviceWorkers: 'block' });
  await imitateTooOld(page);
  await page.addInitScript('navigator.serviceWorker.register = async () => (window.isKept = true)');

  await page.goto(`/r/${shop.slug}`, { waitUntil: 'networkidle' });

  await expect(text(page, /^This browser is too old/)).toBeVisible();
  await expect(page.getByRole('link')).toHaveAttribute('href', /^tel:.*281234567$/);
  await expect(page.getByRole('article')).toContainText('Adobo₱250.00');
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect(await findViolations(page)).toEqual([]);
  }
  expect(
    await page.evaluate('window.isKept'),
    'an app that cannot run is kept offline',
  ).toBeUndefined();
});

test('a cleared storage signs nobody out, and signs nobody back in who had left', async ({
  town,
  openApp,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const order = await shop.order(customer);
  const { page, expectError } = await openApp('phone', { serviceWorkers: 'block' });
  await page.addInitScript('localStorage.clear()');
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));

  await page.reload();
  await signIn(page, customer);
  expect(refreshes).toBe(0);

  await page.goto(`/app/orders/${order.id}`);
  await expect(heading(page, 'Placed')).toBeVisible();

  // The server never hears of this sign-out, so its cookie would still refresh.
  expectError('offline');
  await page.route('**/auth/signOut', (route) => route.abort('connectionreset'));
  await page.goto('/app/profile');
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  refreshes = 0;
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(refreshes).toBe(0);
});

test('inside Messenger, a QR code, an alert and a download each offer another way', async ({
  town,
  server,
  openApp,
}) => {
  const [shop, customer] = [await openPayableShop(town, server), await town.newCustomer()];
  const { page } = await openApp('phone', { serviceWorkers: 'block' });
  await imitateMessenger(page);

  await orderByTransfer(page, shop.slug, customer);
  await expect(text(page, 'Take a screenshot of this QR code.')).toBeVisible();
  await expect(button(page, 'Save QR code')).toBeHidden();
  const qr = await page.getByRole('img', { name: 'QR code' }).boundingBox();
  expect(qr?.height).toBe(qr?.width);

  await page.goto(`/app/orders/${(await shop.order(customer)).id}`);
  await expect(text(page, /^This browser can’t alert you/)).toBeVisible();

  await page.goto('/app/profile');
  await press(page, 'Download my data');
  await expect(text(page, /Open this page in Chrome or Safari/)).toBeVisible();
});

test('a file chooser that closes without a word holds up no form, and a photo is kept upright', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const { page } = await openAs(shop.owner, 'phone', { serviceWorkers: 'block' });
  await page.goto(`/app/kitchen/dish/${shop.item.id}`);
  async function openChooser() {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Add photo: Photo');
    return chooser;
  }

  await openChooser();
  await expect(button(page, 'Save')).toBeEnabled();

  // Stored on its side with white at the left, which is the top once it is turned as its EXIF asks.
  const buffer = await sharp({
    create: { width: 50, height: 100, channels: 3, background: 'white' },
  })
    .extend({ right: 50, background: 'black' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const upload = page.waitForResponse(
    (reply) => reply.request().method() === 'POST' && reply.url().includes('photos'),
  );
  await (await openChooser()).setFiles({ name: 'adobo.jpg', mimeType: 'image/jpeg', buffer });
  const stored = await page.request.get(((await (await upload).json()) as { url: string }).url);
  const corners = await sharp(await stored.body())
    .resize(2, 2, { kernel: 'nearest' })
    .greyscale()
    .raw()
    .toBuffer();
  expect([...corners].map((grey) => grey > 128)).toEqual([true, true, false, false]);
});

test('a rider in a browser is warned for as long as their position is coarse', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const rider = await shop.hire({ isRider: true });
  await shop.advance(await shop.order(await town.newCustomer()), 'accept', 'ready');
  const geolocation = { ...at(town.centre), accuracy: 2000 };
  const { page } = await openAs(rider, 'phone', { geolocation, permissions: ['geolocation'] });
  await press(page, /^Take this order/);
  await press(page, /^Start delivery/);

  await expect(text(page, /^The customer sees only roughly/)).toBeVisible();
  await page.context().setGeolocation({ ...geolocation, accuracy: 15 });
  await expect(text(page, 'Keep this page open to share your location.')).toBeVisible();
});
