import { expect, type Locator } from '@playwright/test';
import { untilSteady } from './press-on';

const MAX_TABS = 60;

/** Presses Tab until the control has the focus, which must bring it into view. */
async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MAX_TABS && !(await hasFocus()); tabs += 1) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
}

export async function pressByKey(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await control.evaluate(untilSteady);
  await control.page().keyboard.press(key);
}

export async function typeByKey(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}
