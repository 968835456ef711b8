import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import { ROOT } from '../scripts/lib/root';
import type { RunningServer } from '../scripts/lib/start-server';
import { button, fill, press, text } from './support/actions';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

function resetLinkFor({ email }: { email: string }, { dataDir, url }: RunningServer) {
  const command = [path.join(ROOT, 'dist/cli.mjs'), 'accounts', 'reset', email];
  const env = { DATA_DIR: dataDir, PUBLIC_URL: url };
  return /^http\S+/m.exec(execFileSync(process.execPath, command, { env }).toString())?.[0] ?? '';
}

test("with no mail, an owner gets back in by the operator's link, which works once", async ({
  server,
  town,
  openApp,
}) => {
  const link = resetLinkFor((await town.openShop()).owner, server);
  const { page, expectError } = await openApp('phone');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(page, 'Forgot password?')).toBeHidden();
  async function useLink() {
    await page.goto(link);
    await fill(page, { 'New password': 'kare-kare-with-bagoong' });
    await press(page, 'Save and sign in');
  }

  await useLink();
  await expect(page).toHaveURL(/\/app\/kitchen\/orders$/);

  expectError({ status: 404, path: '/auth/resetByLink' });
  await useLink();
  await expect(text(page, /^This link was used/)).toBeVisible();
});

test('the link also works on a device that is still signed in', async ({
  server,
  town,
  openAs,
}) => {
  const customer = await town.newCustomer();
  const { page, expectError } = await openAs(customer, 'tablet');
  await page.goto(resetLinkFor(customer, server));

  // A request that was already on its way can carry the session that the reset ends.
  expectError({ status: 401, path: /./ });
  await fill(page, { 'New password': 'kare-kare-with-bagoong' });
  await press(page, 'Save and sign in');

  await expect(page).toHaveURL(/\/app\/home$/);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the API reference lists the routes and can call one, with nothing from another host', async ({
  server,
  openApp,
}) => {
  const { page } = await openApp('tablet');
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  await page.goto('/docs');

  // The page draws only the routes that are near the window.
  const scrollTo = (target: Locator) =>
    expect(async () => {
      if (!(await target.isVisible())) await page.mouse.wheel(0, 400);
      await expect(target).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  const about = page.getByText('What the app needs to know about this server');

  await expect(page.getByRole('link', { name: 'addresses', exact: true })).toBeVisible();
  await scrollTo(about);
  await about.click();
  await press(page, 'Try it out');
  await press(page, 'Execute');

  await expect(page.locator('.live-responses-table')).toContainText('"currency": "PHP"');
  await scrollTo(page.getByRole('link', { name: 'restaurants: promotions', exact: true }));
  expect([...hosts].filter(Boolean)).toEqual([new URL(server.url).host]);
});
