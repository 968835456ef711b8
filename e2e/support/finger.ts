import { expect, type Locator } from '@playwright/test';
import { untilSteady } from './press-on';

/**
 * A finger over the place where a control is, which taps whatever has come to be there. It is worked
 * from within the page, so that a busy machine cannot stretch a wait past the app's own.
 */
async function holdFingerOver(control: Locator) {
  await control.scrollIntoViewIfNeeded();
  await control.evaluate(untilSteady);
  return control.evaluateHandle((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true, cancelable: true };

    /** False if the app cancels the click, as it does when it ignores a press. */
    function tap() {
      const target = document.elementFromPoint(at.clientX, at.clientY);
      for (const type of ['mousedown', 'mouseup']) target?.dispatchEvent(new MouseEvent(type, at));
      return target?.dispatchEvent(new MouseEvent('click', at));
    }
    const tapIn = (ms: number) => new Promise((resolve) => setTimeout(() => resolve(tap()), ms));
    return { element, tap, tapIn };
  });
}

/** The second tap follows a first that the app has taken, and lands on whatever that has brought. */
export async function doubleTap(control: Locator, gapMs = 200) {
  await expect(async () => {
    const finger = await holdFingerOver(control);
    const wasTaken = await finger.evaluate(async ({ element, tap, tapIn }, ms) => {
      if (getComputedStyle(element).pointerEvents === 'none' || !tap()) return false;
      await tapIn(ms);
      return true;
    }, gapMs);
    expect(wasTaken, `${control.toString()} takes a first tap`).toBe(true);
  }).toPass({ intervals: [500], timeout: 30_000 });
}

/** Taps a control's place a moment after it has gone or been renamed. It returns once the finger is aimed. */
export async function tapTooLate(control: Locator, lateByMs: number) {
  const finger = await holdFingerOver(control);
  const aimed = await finger.evaluateHandle(({ element, tapIn }, ms) => {
    const name = element.ariaLabel;
    const isDone = new Promise((resolve) => {
      new MutationObserver((_changes, observer) => {
        if (element.checkVisibility() && element.ariaLabel === name) return;
        observer.disconnect();
        resolve(tapIn(ms));
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    return { isDone };
  }, lateByMs);
  return { tapped: () => aimed.evaluate(({ isDone }) => isDone) };
}
