import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

// Playwright only runs these tests: it cannot drive a WebKit that it did not build.
export default defineConfig(base, {
  testDir: '.',
  testMatch: '*.webkit.ts',
  // The Chromium tests run beside these, and empty test-results when they start.
  outputDir: '../../.cache/webkit',
});
