import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './actions';
import { pressOn } from './press-on';

/** What a person taps when the app puts a question in their way. */
const GO_ON = /^(Confirm|Continue|Next|OK|Yes)\b/;

/** On screen with no scrolling, and not under a sheet. */
const isUnderFinger = (control: Locator) =>
  control.evaluateAll((elements) =>
    elements.some((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    }),
  );

/**
 * Taps as a person would until the goal shows, and returns what they had to tap. It is told which
 * buttons lead that way, but not how many it will meet: the app decides that.
 */
export async function tapsToReach(goal: Locator, page: Page, leadThere: RegExp[]) {
  const tapped: RegExp[] = [];

  async function tapNext() {
    for (const name of [GO_ON, ...leadThere].filter((each) => !tapped.includes(each))) {
      if (!(await isUnderFinger(button(page, name)))) continue;
      await pressOn(button(page, name), 'tap');
      tapped.push(name);
      return;
    }
  }

  await expect(async () => {
    if (!(await goal.isVisible())) await tapNext();
    expect(await goal.isVisible(), `the goal, after tapping ${tapped.join(', ')}`).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
  return tapped;
}
