import { expect, type Locator } from '@playwright/test';

interface Taps {
  /** The wait before each tap. */
  waitsMs: number[];
  /** Holds the taps back until the control that was aimed at has gone or been renamed. */
  onceGone?: boolean;
}

/**
 * Taps the place where a control is, whatever has come to be in it. The page keeps the time, so that a
 * busy machine cannot stretch a wait past the app's own. It returns once the finger is aimed.
 */
export async function aimAt(control: Locator, taps: Taps) {
  await control.scrollIntoViewIfNeeded();
  await expect(control, 'it takes presses').not.toHaveCSS('pointer-events', 'none');
  const finger = await control.evaluateHandle((element, { waitsMs, onceGone }) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true, cancelable: true };
    const name = element.ariaLabel;

    async function tap() {
      while (onceGone && element.checkVisibility() && element.ariaLabel === name)
        await new Promise(requestAnimationFrame);
      for (const ms of waitsMs) {
        await new Promise((resolve) => setTimeout(resolve, ms));
        const target = document.elementFromPoint(at.clientX, at.clientY);
        for (const type of ['mousedown', 'mouseup', 'click'])
          target?.dispatchEvent(new MouseEvent(type, at));
      }
    }
    return { isDone: tap() };
  }, taps);
  return { tapped: () => finger.evaluate(({ isDone }) => isDone) };
}

export async function doubleTap(control: Locator, gapMs = 200) {
  await (await aimAt(control, { waitsMs: [0, gapMs] })).tapped();
}
