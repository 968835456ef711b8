import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import type { UpgradeOptions } from './test';

export default defineConfig<object, UpgradeOptions>(base, {
  testDir: '.',
  testMatch: '*.upgrade.ts',
  outputDir: '../../test-results/last-release',
  workers: 1,
  timeout: 600_000,
  // After a spell with no server, the app backs off before it tries again.
  expect: { timeout: 45_000 },
  projects: [
    { name: 'from its folder', use: { source: 'folder' } },
    { name: 'from its backup, in PostgreSQL', use: { source: 'backup' } },
  ],
});
