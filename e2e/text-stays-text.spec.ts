import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Locator } from '@playwright/test';
import { button, press } from './support/actions';
import { expect, test } from './support/test';

const MARKUP = `"'></title></script><x-made a='$&'>`;

async function expectOnlyText(root: Locator) {
  await expect(root).toContainText(MARKUP);
  await expect(root.locator('x-made')).toHaveCount(0);
}

test('markup is shown as it was typed on the link, the pay page, the ticket and the poster', async ({
  town,
  openApp,
  openAs,
}) => {
  const shop = await town.openShop({ name: MARKUP, cuisine: MARKUP, addressLine: MARKUP });
  const optionGroups = [
    { name: MARKUP, required: true, maxPick: 1, choices: [{ name: MARKUP, priceDelta: 0 }] },
  ];
  const item = await shop.addItem({ name: MARKUP, description: MARKUP, optionGroups });
  const customer = await town.newCustomer();
  await customer.api.updateMe({ body: { name: MARKUP } });
  await customer.api.updateAddress({
    params: { addressId: customer.addressId },
    body: { line: MARKUP, notes: MARKUP },
  });
  const choiceIds = item.optionGroups.flatMap(({ choices }) => choices.map(({ id }) => id));
  const cart = { lines: [{ itemId: item.id, qty: 1, choiceIds, note: MARKUP }], note: MARKUP };
  await shop.advance(await shop.order(customer, cart), 'accept');
  const { invoice } = await shop.order(customer, { ...cart, paymentMethod: 'online' });

  const { page } = await openApp('phone');
  await page.goto(`/r/${shop.slug}`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', MARKUP);
  await expect(button(page, /^Adobo/)).toBeVisible();
  await expectOnlyText(page.locator('html'));
  await page.goto(invoice?.invoice_url ?? '');
  await expectOnlyText(page.locator('html'));

  const { page: board } = await openAs(shop.owner, 'tablet');
  const printed = board.frameLocator('iframe[name=print]').locator('html');
  await press(board, 'More for order 1');
  await press(board, 'Print ticket');
  await expectOnlyText(printed);
  await board.goto('/app/kitchen/share');
  await press(board, 'Print poster');
  await expectOnlyText(printed);
});

test('a script that found its way into a page would not run', async ({ browser, server }) => {
  const page = await browser.newPage();
  await page.goto(`${server.url}/app/`);

  await page.evaluate(`
    const script = document.createElement('script');
    script.text = 'window.hasRun = true';
    document.head.append(script);`);

  expect(await page.evaluate('window.hasRun')).toBeUndefined();
  await page.close();
});

test("another site can neither read a signed-in person's tokens nor sign them out", async ({
  town,
  server,
  openAs,
}) => {
  const { page } = await openAs(await town.newCustomer(), 'phone');
  // Another port of the same host gets the cookie despite SameSite, so it is the harder case.
  const neighbour = createServer((_request, reply) => reply.end('Another site'));
  await once(neighbour.listen(0, '127.0.0.1'), 'listening');
  const refresh = `fetch('${server.url}/auth/refresh', {
    method: 'POST', credentials: 'include', headers: { 'x-session-transport': 'cookie' },
  }).then((reply) => reply.status, () => 'blocked')`;
  const signOut = `fetch('${server.url}/auth/signOut', {
    method: 'POST', credentials: 'include', mode: 'no-cors',
  }).catch(() => undefined)`;
  const context = await page
    .context()
    .browser()
    ?.newContext({ storageState: await page.context().storageState() });
  if (!context) throw new Error('The browser has gone');
  const visitor = await context.newPage();

  await visitor.goto(`http://127.0.0.1:${(neighbour.address() as AddressInfo).port}`);
  expect(await visitor.evaluate(refresh)).toBe('blocked');
  await visitor.evaluate(signOut);
  await context.close();
  neighbour.close();

  expect(await page.evaluate(refresh)).toBe(200);
  expect(await page.evaluate('document.cookie + JSON.stringify(localStorage)')).not.toMatch(
    /refresh_token|eyJ/,
  );
});
