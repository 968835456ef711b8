import type { Page } from '@playwright/test';
import { doubleTap } from './support/finger';
import { expect } from './support/test';
import { LEGS } from './tour/legs';
import { type Sight, test } from './tour/test';

test.describe.configure({ mode: 'parallel' });

/** POSTs that the app sends by itself. */
const UNASKED = /\/(auth\/refresh|quotes|location)$/;
/** Anything longer names a card, which only opens something. */
const LONGEST_NAME = 50;

const countQueuedCommands = (page: Page) =>
  page.evaluate(() => Object.values(localStorage).join().split('"queuedAt"').length - 1);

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
        return isOffered && name.length <= longest && !name.includes('\n')
          ? { role, name, kind }
          : [];
      },
    );
  }, LONGEST_NAME);
}

const heldWrites = new WeakMap<Page, string[]>();

/** From now on no write of this page reaches the server, so the tour's scene stays as it was. */
async function holdWrites(page: Page) {
  const known = heldWrites.get(page);
  if (known) return known;
  const writes: string[] = [];
  heldWrites.set(page, writes);
  await page.route(/^(?!.*\/app\/)/, (route) => {
    const request = route.request();
    if (request.method() === 'GET' || UNASKED.test(request.url())) return route.fallback();
    writes.push(request.url());
  });
  return writes;
}

/** Presses a control twice, counts the writes and commands that this sets off, and restores the sight. */
async function effectsOfDoubleTap(
  { page, reopen }: Sight,
  role: 'button' | 'switch',
  name: string,
) {
  const control = page.getByRole(role, { name, exact: true }).last();
  if (!(await control.isVisible())) return 0;
  const writes = await holdWrites(page);
  writes.length = 0;
  const readScreen = () => page.locator('body').innerText();
  const [queued, shown] = [await countQueuedCommands(page), await readScreen()];

  await doubleTap(control);
  await page.waitForTimeout(150);

  // The first command in the queue is a write too.
  const effects = Math.max(writes.length, (await countQueuedCommands(page)) - queued);
  if (effects > 0 || (await readScreen()) !== shown) await reopen();
  return effects;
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
