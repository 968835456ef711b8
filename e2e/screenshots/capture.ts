import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../../scripts/lib/root';
import { setScheme } from '../tour/colour-scheme';
import type { Sight } from '../tour/test';

const TALLEST = 3000;
const FADE_MS = 100;
const MAP_FADE_MS = 900;

export const fileFor = (folder: string, name: string) =>
  path.join(ROOT, 'screenshots', folder, `${name}.png`);

export async function captureBothSchemes({ page, name }: Sight, folder: string) {
  const hasMap = await page.locator('canvas').first().isVisible();
  for (const scheme of ['dark', 'light'] as const) {
    await setScheme(page, scheme);
    await page.waitForTimeout(hasMap ? MAP_FADE_MS : FADE_MS);
    await page.screenshot({ path: fileFor(`${folder}-${scheme}`, name) });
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
export async function captureWhole({ page, name, settle }: Sight, folder: string) {
  const size = page.viewportSize();
  const hidden = await hiddenHeight(page);
  if (!size || hidden === 0) return;

  await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, TALLEST) });
  await settle();
  await page.screenshot({ path: fileFor(`${folder}-whole`, name) });
  await page.setViewportSize(size);
}
