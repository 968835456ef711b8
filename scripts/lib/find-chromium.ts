import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findProgram } from './find-program';

/** The browser for end-to-end tests. `CHROMIUM_PATH` names it outright. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [
        ...['chromium', 'chromium-browser', 'google-chrome'].map((name) => findProgram(name)),
        chromium.executablePath(),
      ];
  return candidates.find((candidate) => candidate !== undefined && existsSync(candidate));
}
