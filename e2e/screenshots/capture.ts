import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../../scripts/lib/root';
import { setScheme } from '../tour/colour-scheme';
import type { Sight } from '../tour/test';

const TALLEST = 3000;
const FADE_MS = 100;
const MAP_FADE_MS = 900;

export const DEVICE_AT = { 360: 'phone', 1280: 'tablet' } as const;

export const fileFor = (folder: string, name: string) =>
  path.join(ROOT, 'screenshots', folder, `${name}.png`);

export async function capture({ page, name }: Omit<Sight, 'reopen'>, folder: string) {
  const hasMap = await page.locator('canvas').first().isVisible();
  await page.mouse.move(-1, -1);
  await page.waitForTimeout(hasMap ? MAP_FADE_MS : FADE_MS);
  await page.screenshot({ path: fileFor(folder, name) });
}

export async function captureBothSchemes(sight: Omit<Sight, 'reopen'>, folder: string) {
  for (const scheme of ['dark', 'light'] as const) {
    await setScheme(sight.page, scheme);
    await capture(sight, `${folder}-${scheme}`);
  }
}

/** How much of the screen, or of the sheet over it, is scrolled out of view. */
const hiddenHeight = (page: Page) =>
  page.evaluate(() => {
    const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const scrollers = [...top.querySelectorAll('div')].filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });

/** Screens scroll inside the page, so the window is made tall enough to show all of one. */
export async function captureWhole(sight: Omit<Sight, 'reopen'>, folder: string) {
  const { page, settle } = sight;
  const size = page.viewportSize();
  const hidden = await hiddenHeight(page);
  if (!size || hidden === 0) return;

  await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, TALLEST) });
  await settle();
  await capture(sight, `${folder}-whole`);
  await page.setViewportSize(size);
}
