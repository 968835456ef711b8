import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@playwright/test';
import { doubleTap } from './support/finger';
import { expect } from './support/test';
import { holdEffects } from './tour/hold-effects';
import { LEGS } from './tour/legs';
import { type Sight, test } from './tour/test';

test.describe.configure({ mode: 'parallel' });

/** Anything longer names a card, which only opens something. */
const LONGEST_NAME = 50;
/** Time for a tap to have led to a request. */
const AFTERMATH_MS = 150;

/** The topmost controls in view, one of each kind: a list's rows differ only in their numbers. */
function listControls(page: Page) {
  return page.evaluate((longest) => {
    const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    return [...top.querySelectorAll<HTMLElement>('button:enabled, [role=switch]')].flatMap(
      (control) => {
        const name = control.ariaLabel ?? control.innerText;
        const isOffered =
          control.checkVisibility() && !control.closest('[aria-hidden=true], [inert]');
        const role = control.role === 'switch' ? ('switch' as const) : ('button' as const);
        const kind = `${role} ${name
          .replace(/[\d.,₱]+/g, '')
          .split(/\s+/, 3)
          .join(' ')}`;
        // The tour itself closes every sheet, and these would each cost a reload.
        if (/^(Back|Close)$/.test(name)) return [];
        return isOffered && name.length <= longest && !name.includes('\n')
          ? { role, name, kind }
          : [];
      },
    );
  }, LONGEST_NAME);
}

const readScreen = (page: Page) =>
  page.evaluate(() => ({
    url: location.href,
    sheets: document.querySelectorAll('[aria-modal=true]').length,
    // The board's countdowns tick by themselves.
    words: document.body.innerText.replace(/\d+:\d\d/g, ''),
  }));

/** Closes a sheet that a tap has opened, which is far quicker than a reload. True if all is then as before. */
async function stepBack(page: Page, before: Awaited<ReturnType<typeof readScreen>>) {
  const now = await readScreen(page);
  if (now.sheets > before.sheets) await page.keyboard.press('Escape');
  return isDeepStrictEqual(await readScreen(page), before);
}

/** Presses a control twice, counts the writes, calls and downloads that this sets off, and restores the sight. */
async function effectsOfDoubleTap(
  { page, settle, reopen }: Sight,
  role: 'button' | 'switch',
  name: string,
) {
  const control = page.getByRole(role, { name, exact: true }).last();
  if (!(await control.isVisible())) return 0;
  const [held, shown] = [await holdEffects(page), await readScreen(page)];

  await doubleTap(control);
  await page.waitForTimeout(AFTERMATH_MS);

  const isAsBefore = (await held.count()).writes === 0 && (await stepBack(page, shown));
  // A file that is still being fetched would be counted against the next control.
  if (isAsBefore) await settle();
  const { writes, exits } = await held.count();
  await (isAsBefore && writes === 0 ? held.release() : reopen());
  return writes + exits;
}

for (const [name, leg] of Object.entries(LEGS)) {
  test(`no button on the ${name} screens does a second thing when it is tapped twice`, async ({
    walk,
  }) => {
    test.setTimeout(900_000);
    const tried = new Set<string>();
    let committed = 0;
    await walk(leg, {
      device: 'phone',
      async look(sight) {
        for (const { role, name: label, kind } of await listControls(sight.page)) {
          if (tried.has(kind)) continue;
          tried.add(kind);
          const effects = await effectsOfDoubleTap(sight, role, label);
          expect.soft(effects, `${label} on ${sight.name}`).toBeLessThan(2);
          committed += effects;
        }
      },
    });
    expect(committed).toBeGreaterThan(0);
  });
}
