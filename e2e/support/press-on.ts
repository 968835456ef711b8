import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from '@playwright/test';

const MAX_TAPS = 5;
/** Longer than the app takes to accept taps again, which it does not show after a missed one. */
const BETWEEN_TAPS_MS = 500;

/**
 * Runs in the page. A control that has just appeared, moved or changed lets touches pass. Playwright
 * would wait for that too, but in long steps, and scrolling the page at each.
 */
export async function untilSteady(control: Element) {
  const giveUpAt = performance.now() + 2_000;
  while (getComputedStyle(control).pointerEvents === 'none' && performance.now() < giveUpAt)
    await new Promise((resolve) => setTimeout(resolve, 20));
}

/** Runs in the page, and follows the next tap. */
function watchTap() {
  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  let touched: Element | null | undefined;
  let click: Event | undefined;

  function noteTouch({ target }: Event) {
    touched = (target as Element).closest('button, [role], body');
  }
  function noteClick(event: Event) {
    if (click || !event.isTrusted) return;
    if (touched?.contains(event.target as Node)) click = event;
    // The control has left from under the finger, and the click would go to what surrounds it.
    else event.stopImmediatePropagation();
  }
  addEventListener('pointerdown', noteTouch, options);
  addEventListener('click', noteClick, options);

  return () => {
    watching.abort();
    // The app cancels the click of a press that it ignores.
    return click === undefined || click.defaultPrevented;
  };
}

/**
 * Presses a control once. The app ignores a tap on one that moves or changes at that moment, and a
 * person then taps again. So does this, but only after a tap that is known to have done nothing.
 */
export async function pressOn(control: Locator, by: 'click' | 'tap' = 'click') {
  for (let taps = 0; taps < MAX_TAPS; taps += 1) {
    await control.evaluate(untilSteady);
    const watch = await control.page().evaluateHandle(watchTap);
    await control[by]();
    // This fails when the press has led to another page.
    const wasIgnored = await watch.evaluate((finish) => finish()).catch(() => false);
    if (!wasIgnored) return;
    await sleep(BETWEEN_TAPS_MS);
    // The first touch can be all that a control needed, as with "Turn on sound".
    if (!(await control.isVisible())) return;
  }
  throw new Error(`${control.toString()} ignored ${MAX_TAPS} taps`);
}
