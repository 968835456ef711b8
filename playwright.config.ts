import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  // Each worker runs a server and several people's browsers, which is plenty for two cores.
  workers: '50%',
  // Only to end a test that hangs: on a busy machine one can be slowed many times over.
  timeout: 240_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-PH',
    timezoneId: 'Asia/Manila',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
