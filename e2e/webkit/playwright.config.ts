import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Playwright only runs these tests: it cannot drive a WebKit that it did not build.
export default defineConfig(base, {
  testDir: '.',
  testMatch: '*.webkit.ts',
  // Only to end a test that hangs: drawing in software is slowed many times over on a busy machine.
  timeout: 300_000,
  // The Chromium tests run beside these, and empty test-results when they start.
  outputDir: '../../.cache/webkit',
});
