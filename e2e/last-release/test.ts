import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { lastReleaseCli } from '../../scripts/lib/last-release';
import { startPostgres } from '../../scripts/lib/start-postgres';
import { BUILT_CLI } from '../../scripts/lib/start-server';
import { TOWN_SETTINGS } from '../../scripts/past-town';
import { test as base } from '../support/test';

export interface UpgradeOptions {
  source: 'folder' | 'backup';
}

/** `server` starts as the last release, and `upgrade` puts today's build at the same address. */
export const test = base.extend<{ upgrade: () => Promise<void> }, UpgradeOptions>({
  source: ['folder', { scope: 'worker', option: true }],

  serverOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this
    async ({}, use) =>
      use({ command: 'serve', cli: await lastReleaseCli(), settings: TOWN_SETTINGS }),
    { scope: 'worker' },
  ],

  upgrade: ({ server, source }, use) =>
    use(async () => {
      await server.stop();
      if (source === 'folder') return server.restart({ cli: BUILT_CLI });

      const file = path.join(server.dataDir, 'town.backup');
      await server.run(['backup', file]);
      await rm(path.join(server.dataDir, 'database'), { recursive: true });
      const today = { cli: BUILT_CLI, settings: { DATABASE_URL: await startPostgres() } };
      await server.run(['restore', file], today);
      await server.restart(today);
    }),
});

/** Whether a tab runs the build that the server has now: each build names its scripts anew. */
export async function runsServersBuild(page: Page) {
  const script = await page.locator('script[src]').first().getAttribute('src');
  const served = await (await page.request.get('/app/')).text();
  return served.includes(String(script));
}
