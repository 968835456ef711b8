import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { freePort } from '../scripts/lib/free-port';
import { ROOT } from '../scripts/lib/root';
import { AFTER_PLACES_LOAD, button, card, fill, press } from './support/actions';
import { expect, test } from './support/test';

test.use({ serverOptions: { command: 'serve', settings: { ACCEPT_TIMEOUT_SECONDS: '4' } } });

function run(command: string[], env: Record<string, string>) {
  const cli = path.join(ROOT, 'dist/cli.mjs');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...command], {
    env,
    encoding: 'utf8',
    timeout: 60_000,
  });
  return { status, output: stdout + stderr };
}

test('a bad setting, a busy port and a data folder in use each stop the start with one line', async ({
  server,
}) => {
  const starts = [
    [{ PORT: 'eighty' }, /^The setting PORT must be .*\n$/],
    [{ PORT: new URL(server.url).port }, /^Port \d+ is in use\..*\n$/],
    [
      { PORT: String(await freePort()) },
      /^Cannot use the data folder .*: another process is using it.*\n$/,
    ],
  ] as const;

  for (const [settings, line] of starts) {
    expect(run(['serve'], { DATA_DIR: server.dataDir, ...settings })).toEqual({
      status: 1,
      output: expect.stringMatching(line),
    });
  }
});

test('an order survives a killed server, and still times out', async ({ server, town, openAs }) => {
  const shop = await town.openShop();
  await shop.order(await town.newCustomer());

  await server.stop('SIGKILL');
  await server.restart();

  const { page } = await openAs(shop.owner, 'tablet');
  await expect(card(page, 'Done today')).toContainText('Cancelled');
});

test('places that are imported while the server runs reach an open app', async ({
  server,
  town,
  openAs,
}) => {
  const { page } = await openAs(await town.signUp(), 'phone');
  async function search(words: string) {
    await press(page, 'Add an address');
    await fill(page, { 'Search for a street or place': words });
  }
  await search('marikina');
  await expect(button(page, /^Marikina/).first()).toBeVisible(AFTER_PLACES_LOAD);
  await press(page, 'Back');
  const file = path.join(server.dataDir, 'places.csv');
  writeFileSync(file, 'name,kind,area,city,lat,lng\nInvented Street,street,Uno,Dos,14.65,121.1\n');

  const imported = run(['places', 'import', file], { DATA_DIR: server.dataDir });
  await search('invented');

  expect(imported).toEqual({ status: 0, output: expect.stringContaining('Imported 1 place') });
  await expect(button(page, /^Invented Street/)).toContainText('Uno, Dos', AFTER_PLACES_LOAD);
  expect(server.output()).toContain('Streets and landmarks are missing');
});

test('the web app has a policy on scripts, a page for every screen, and no way out of its folder', async ({
  request,
}) => {
  const screen = await request.get('/app/kitchen/orders');

  expect(screen.headers()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
  });
  expect((await request.get('/app/..%2Fcli.mjs')).status()).toBe(404);
  expect((await request.get('/app/missing.js')).status()).toBe(404);
});
