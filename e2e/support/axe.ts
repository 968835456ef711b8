import type { Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';

declare const axe: typeof axeCore;

/** The serious and critical violations on the page, one line for each element at fault. */
export async function findViolations(page: Page, options: RunOptions = {}): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeCore.source);
  return page.evaluate(async (given) => {
    const { violations } = await axe.run({ ...given, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary = '' }) => `${id}: ${html} ${failureSummary}`),
      );
  }, options);
}
