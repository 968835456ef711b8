import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { createTown } from '../../packages/contract/test/town';
import { startServer } from '../lib/start-server';

/** Uses an installed `food-delivery` as its operator and a customer would. */
export async function exercise(cli: string) {
  const run = (args: string[], env = {}) =>
    execFileSync(cli, args, { encoding: 'utf8', env: { PATH: process.env.PATH, ...env } });
  assert.equal(run(['--version']).trim(), version);
  assert.match(run(['--help']), /demo[^]*serve[^]*backup/);

  for (const command of ['demo', 'serve'] as const) {
    const server = await startServer({ command, cli });
    try {
      await assertServesPages(server.url);
      const town = createTown(server.url);
      const shop = await town.openShop();
      const order = await shop.order(await town.newCustomer());
      assert.equal((await shop.advance(order, 'accept')).status, 'accepted');

      if (command === 'serve') {
        const file = path.join(server.dataDir, 'town.backup');
        run(['backup', file], { DATA_DIR: server.dataDir });
        assert.ok(existsSync(file));
      }
      console.log(`ok   ${command} took an order`);
    } finally {
      await server.remove();
    }
  }
}

async function assertServesPages(url: string) {
  for (const page of ['/app/', '/docs/']) {
    const html = await (await fetch(url + page)).text();
    const script = /<script[^>]* src="([^"]+)"/.exec(html)?.[1];
    assert.ok(script, `${page} has a script`);
    const response = await fetch(new URL(script, url + page));
    assert.match(response.headers.get('content-type') ?? '', /javascript/);
    await response.arrayBuffer();
  }
}
