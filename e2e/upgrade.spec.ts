import type { Page } from '@playwright/test';
import { customerDisk, kept, kitchenDisk } from '../apps/mobile/test/releases';
import {
  addToCart,
  button,
  card,
  field,
  heading,
  isRinging,
  openTab,
  press,
  signIn,
  text,
} from './support/actions';
import { findViolations } from './support/axe';
import { expect, type Person } from './support/test';
import { test } from './support/upgrade-test';

const SOUND_OFF = /^Sound is off/;
const NO_WORKER = { serviceWorkers: 'block' } as const;

/** Undefined while the page is being replaced. */
const buildOf = (page: Page) =>
  page
    .evaluate<string>(String.raw`document.querySelector('script[src]').src.match(/-(\w+)\.js/)[1]`)
    .catch(() => undefined);

const keptBuilds = (page: Page) =>
  page.evaluate<string[]>(`navigator.serviceWorker.getRegistration().then(async (worker) =>
    worker?.active?.state === 'activated' && !worker.installing && !worker.waiting
      ? (await caches.keys()).flatMap((name) => name.match(/(?<=^shell-)(one|two|three)/)?.[0] ?? [])
      : [])`);

/** Gives the page a clock that a test can move. Jumps in it cut requests and sockets short. */
async function withClock({ page, expectError }: Person) {
  expectError('offline');
  // The upgrade may remove it before it has been fetched ahead.
  expectError({ status: 404, path: /\/ordering-part\./ });
  await page.clock.install();
  await page.reload();
  return page;
}

/** Lets time pass with nobody at the page, until this is so. */
const leaveUntil = (page: Page, isSo: () => Promise<boolean>) =>
  expect(async () => {
    await page.clock.fastForward(5_000);
    expect(await isSo()).toBe(true);
  }).toPass({ intervals: [200], timeout: 60_000 });

const movesTo = (page: Page, build: string) =>
  leaveUntil(page, async () => (await buildOf(page)) === build);

/** The offer comes well after the first moment at which the tab could have reloaded. */
async function isOfferedInstead(page: Page, stillOn = 'one') {
  await leaveUntil(page, () => button(page, 'Update').isVisible());
  expect(await buildOf(page)).toBe(stillOn);
}

/** Playwright's own scripts count as a touch, and its browser lets any page play. */
const silenceAfterReload = (page: Page) =>
  page.addInitScript(`
    Object.defineProperty(navigator.userActivation, 'hasBeenActive', { value: false });
    let isTouched = false;
    addEventListener('pointerdown', () => (isTouched = true), true);
    const playFreely = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      return isTouched ? playFreely.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };`);

/** Lasts exactly as long as this page. If it ended sooner, the old build would carry on by itself. */
const poseAsTooOld = (page: Page) =>
  page.evaluate(() => {
    const send = fetch;
    window.fetch = (url, options) => {
      const headers = new Headers(options?.headers);
      if (headers.has('x-api-level')) headers.set('x-api-level', '0');
      return send(url, { ...options, headers });
    };
  });

const comeToFront = (page: Page) =>
  page.evaluate(`document.dispatchEvent(new Event('visibilitychange'))`);

for (const serviceWorkers of ['allow', 'block'] as const) {
  test(`a customer's idle tab moves to the new build after an upgrade, with its cart (service workers: ${serviceWorkers})`, async ({
    town,
    openAs,
    server,
    install,
  }) => {
    const shop = await town.openShop();
    const page = await withClock(
      await openAs(await town.newCustomer(), 'phone', { serviceWorkers }),
    );
    await addToCart(page, shop.name, 'Adobo');
    if (serviceWorkers === 'allow') await expect.poll(() => keptBuilds(page)).toEqual(['one']);

    await server.stop();
    await install('two');
    await server.restart();

    await movesTo(page, 'two');
    await press(page, /^View cart/);
    await expect(button(page, /^Place order\s*₱299\.00/)).toBeVisible();
  });
}

test('typed text holds the reload back, and Update asks before it is lost', async ({
  openApp,
  install,
}) => {
  const page = await withClock(await openApp('phone', NO_WORKER));
  await field(page, 'Email').fill('ana@');
  await install('two');
  await page.clock.fastForward('15:00');

  await isOfferedInstead(page);
  await press(page, 'Update');
  await press(page, 'Keep editing');
  await expect(field(page, 'Email')).toHaveValue('ana@');

  await field(page, 'Email').clear();
  await movesTo(page, 'two');
});

test('an open sheet holds the reload back, and so does checkout', async ({
  town,
  openAs,
  install,
}) => {
  const shop = await town.openShop();
  const page = await withClock(await openAs(await town.newCustomer(), 'phone'));
  await expect.poll(() => keptBuilds(page)).toEqual(['one']);
  await press(page, new RegExp(shop.name));
  await press(page, /^Adobo/);
  await install('two');
  await comeToFront(page);

  await leaveUntil(page, () => text(page, 'A new version is ready.').isVisible());
  await press(page, /^Add to cart/);
  await press(page, /^View cart/);
  await expect(heading(page, 'Checkout')).toBeVisible();
  await page.clock.fastForward(60_000);
  await page.waitForTimeout(1_500);
  expect(await buildOf(page)).toBe('one');

  await press(page, /^Place order/);
  await expect(heading(page, 'Placed')).toBeVisible();
  await movesTo(page, 'two');
});

test("a kitchen's tab goes on ringing, is offered the update, and then says that it is silent", async ({
  town,
  openAs,
  install,
}) => {
  const shop = await town.openShop();
  const page = await withClock(await openAs(shop.owner, 'tablet', NO_WORKER));
  await openTab(page, 'Menu');
  // The screen's script has come, before the upgrade removes it.
  await expect(button(page, 'Edit Adobo')).toBeVisible();
  await install('two');
  await comeToFront(page);

  await isOfferedInstead(page);
  await shop.order(await town.newCustomer());
  await leaveUntil(page, () => isRinging(page));

  await silenceAfterReload(page);
  await press(page, 'Update');
  await expect.poll(() => buildOf(page)).toBe('two');
  await expect(text(page, SOUND_OFF)).toBeVisible();
  await press(page, 'Turn on sound');
  await expect.poll(() => isRinging(page)).toBe(true);
});

test("a rider's tab is never reloaded for them, and says that it is silent after Update", async ({
  town,
  openAs,
  install,
}) => {
  const shop = await town.openShop();
  const rider = await shop.hire({ isRider: true });
  const page = await withClock(await openAs(rider, 'phone', NO_WORKER));
  await openTab(page, 'More');
  await press(page, 'Order food');
  await install('two');
  await comeToFront(page);

  await isOfferedInstead(page);
  await silenceAfterReload(page);
  await press(page, 'Update');

  await expect(text(page, SOUND_OFF)).toBeVisible();
  expect(await buildOf(page)).toBe('two');
});

test('servers that disagree about the build do not keep a tab reloading', async ({
  openApp,
  install,
}) => {
  const page = await withClock(await openApp('phone', NO_WORKER));
  await install('two');
  await comeToFront(page);
  await movesTo(page, 'two');
  await expect(button(page, 'Sign in')).toBeVisible();

  await install('one');
  await comeToFront(page);

  await isOfferedInstead(page, 'two');
});

test('a reload that brings the old page again is not repeated', async ({ openApp, install }) => {
  const page = await withClock(await openApp('phone', NO_WORKER));
  const body = await (await page.request.get('/app/')).text();
  await install('two', { keepsOldScripts: true });
  let reloads = 0;
  await page.route('**/app/sign-in', (route) => {
    reloads += 1;
    return route.fulfill({ body, contentType: 'text/html' });
  });
  await comeToFront(page);

  await leaveUntil(page, () => Promise.resolve(reloads > 0));
  await isOfferedInstead(page);
  expect(reloads).toBe(1);
});

test('once a tab has the new build, it reopens in it with no network, while an old tab still loads its parts', async ({
  town,
  openApp,
  install,
}) => {
  const shop = await town.openShop();
  await shop.order(await town.newCustomer());
  const { page: oldTab, expectError } = await openApp('tablet');
  await expect.poll(() => keptBuilds(oldTab)).toEqual(['one']);
  await field(oldTab, 'Email').fill('typed');

  await install('two');
  const newTab = await oldTab.context().newPage();
  await newTab.goto('/app/');
  await expect.poll(() => keptBuilds(newTab)).toEqual(['one', 'two']);
  await signIn(oldTab, shop.owner);
  await expect(card(oldTab, 'New')).toBeVisible();
  expect(await buildOf(oldTab)).toBe('one');

  expectError('offline');
  await newTab.context().setOffline(true);
  await newTab.reload();
  expect(await buildOf(newTab)).toBe('two');
  await newTab.context().setOffline(false);

  await install('three');
  await newTab.reload();
  await expect.poll(() => keptBuilds(newTab)).toEqual(['two', 'three']);
});

test("the app's page and its worker are sent whole, whatever copy the browser has", async ({
  request,
}) => {
  const headers = { 'if-modified-since': new Date(Date.now() + 60_000).toUTCString() };
  for (const path of ['/app/', '/app/service-worker.js']) {
    const reply = await request.get(path, { headers });
    expect([reply.status(), reply.headers().etag]).toEqual([200, undefined]);
  }
  expect((await request.get('/app/icons/favicon.png', { headers })).status()).toBe(304);
});

test('a tab that is too old says so, and Update brings back the app with its cart', async ({
  town,
  openAs,
  install,
}) => {
  const shop = await town.openShop();
  const { page, expectError } = await openAs(await town.newCustomer(), 'phone', NO_WORKER);
  await addToCart(page, shop.name, 'Adobo');
  await press(page, /^View cart/);
  await expect(button(page, /^Place order/)).toBeEnabled();
  expectError({ status: 400, path: /./ });
  await install('two');
  await poseAsTooOld(page);

  await press(page, /^Place order/);
  await expect(heading(page, 'Update the app to continue')).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
  await press(page, 'Update');

  await expect(heading(page, 'Placed')).toBeVisible();
  expect(await buildOf(page)).toBe('two');
});

/** Goes to an empty page that shares the app's storage. */
async function leaveApp(page: Page) {
  const body = '<link rel="icon" href="data:,">';
  await page.route('**/empty', (route) => route.fulfill({ body, contentType: 'text/html' }));
  await page.goto('/empty');
}

/** Opens the app with no network and only this in its storage. The session's cookie stays. */
async function reopenWith({ page: before, expectError }: Person, disk: Record<string, string>) {
  await expect.poll(() => keptBuilds(before)).toEqual(['one']);
  expectError('offline');
  // A page that is only left may still write its cache a moment later.
  await before.close();
  const page = await before.context().newPage();
  await leaveApp(page);
  await page.context().setOffline(true);
  await page.evaluate(
    `localStorage.clear(); Object.assign(localStorage, ${JSON.stringify(disk)}); 0`,
  );
  await page.goto('/app/');
  return page;
}

test("0.1.0's cart and checkout in doubt are kept with no network, and then sent unchanged", async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const disk = customerDisk(customer, shop);
  const { key, request } = kept(disk, ':cart').inDoubt;

  const page = await reopenWith(await openAs(customer, 'phone'), disk);
  await expect(button(page, /^View cart.*₱250\.00/)).toBeVisible();
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .not.toContain('Sampaguita');
  const sending = page.waitForRequest((sent) => sent.headers()['idempotency-key'] === key);
  await page.context().setOffline(false);

  expect((await sending).postDataJSON()).toEqual(request);
  await expect(heading(page, 'Placed')).toBeVisible();
});

test("0.1.0's queued commands are kept with no network, and then sent", async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const order = await shop.order(await town.newCustomer());

  const page = await reopenWith(await openAs(shop.owner, 'tablet'), kitchenDisk(shop, order));
  await expect(text(page, /^Reconnecting/)).toBeVisible();
  await expect(text(page, /Adobo/)).toBeHidden();
  await page.context().setOffline(false);

  await expect(card(page, 'Ready')).toBeVisible();
  await expect(card(page, 'Ready')).not.toContainText('Sending…');
});

test("a tab stays signed in, and leaves the cart alone, when a later build's tab rewrites both", async ({
  town,
  openAs,
}) => {
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const { page } = await openAs(customer, 'phone');
  await addToCart(page, shop.name, 'Adobo');
  const later = '{"$version":99,"lines":"of another shape"}';
  const keys = JSON.stringify(['user', `user:${customer.id}:cart`]);
  const laterTab = await page.context().newPage();
  await leaveApp(laterTab);

  await laterTab.evaluate(`for (const key of ${keys}) localStorage[key] = '${later}'`);
  await press(page, /^View cart/);
  await press(page, /^Place order\s*₱299\.00/);

  await expect(heading(page, 'Placed')).toBeVisible();
  expect(await page.evaluate(`${keys}.map((key) => localStorage[key])`)).toEqual([later, later]);
});
