import type { Page } from '@playwright/test';
import { choose, press } from '../support/actions';
import { expect } from '../support/test';
import { test } from '../tour/test';
import { fileFor } from './capture';

const pixels = (mm: number) => Math.round((mm / 25.4) * 96);

/** The app prints from a frame with no size, so its page is drawn again on paper of this width. */
async function capturePrintout(page: Page, name: string, widthMm: number) {
  const frame = page.locator('iframe[name=print]');
  await expect(frame).toBeAttached();
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: pixels(widthMm), height: 100 });
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent((await frame.getAttribute('srcdoc')) ?? '');
  await paper.screenshot({ path: fileFor('print', name), fullPage: true });
  return paper;
}

test('the kitchen ticket and the poster', async ({ scene, openAs }) => {
  const { page } = await openAs(scene.people.owner, 'tablet', { deviceScaleFactor: 2 });

  for (const width of [58, 80]) {
    await page.goto(`/app/kitchen/orders/${scene.orders.preparing.id}`);
    await choose(page, `${width} mm`);
    await press(page, 'Print ticket');
    await capturePrintout(page, `ticket-${width}`, width);
  }

  await page.goto('/app/kitchen/share');
  await press(page, 'Print poster');
  const poster = await capturePrintout(page, 'poster', 210);
  for (const format of ['A4', 'Letter']) {
    const pdf = (await poster.pdf({ format })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g), `sheets of ${format}`).toHaveLength(1);
  }
});
