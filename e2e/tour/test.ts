import type { BrowserContextOptions, Page } from '@playwright/test';
import { i18n } from '../../apps/mobile/src/i18n';
import { fil } from '../../apps/mobile/src/i18n/locales/fil';
import type { Language } from '../../packages/contract/src';
import { button, fill } from '../support/actions';
import { pressOn } from '../support/press-on';
import { type Device, expect, type Person, SET_UP_MS, test as base } from '../support/test';
import { breakServer, mendServer } from './failing-server';
import { type Scene, setScene, TOUR_SERVER } from './scene';
import { watchActivity } from './settle';
import type { Leg, Step, Stop, Visitor } from './stop';

i18n.addResourceBundle('fil', 'translation', fil);

export interface Sight extends Person {
  /** Such as "board", "board-accept" or "tracking-out". */
  name: string;
  settle: () => Promise<void>;
  /** Comes back to this sight by a reload, with the browser's storage as it first was. */
  reopen: () => Promise<void>;
}

interface Walk {
  device: Device;
  language?: Language;
  /** Goes only to each screen's first stop, and does nothing there. */
  isBrief?: boolean;
  isServerFailing?: boolean;
  look: (sight: Sight) => Promise<void>;
}

const RIDER_AT: BrowserContextOptions = {
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: 15.6232, longitude: 120.9545 },
};

const nameOf = (...parts: (string | undefined)[]) =>
  parts
    .filter(Boolean)
    .join('-')
    .replace(/(?<=[a-z])[A-Z]/g, '-$&')
    .toLowerCase();

const SHEETS = '[aria-modal=true]';

/** Runs before the app starts, and so after the last page has written to the storage as it closed. */
function restoreStorage() {
  const items = sessionStorage.getItem('to-restore');
  if (!items) return;
  sessionStorage.removeItem('to-restore');
  localStorage.clear();
  Object.assign(localStorage, JSON.parse(items));
}

async function closeSheets(page: Page) {
  const sheets = page.locator(SHEETS);
  await expect(async () => {
    if ((await sheets.count()) > 0) await page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(0, { timeout: 1000 });
  }).toPass({ timeout: 10_000 });
}

export const test = base.extend<{ walk: (leg: Leg, how: Walk) => Promise<void> }, { scene: Scene }>(
  {
    serverOptions: [TOUR_SERVER, { scope: 'worker' }],

    scene: [
      async ({ server }, use) => use(await setScene(server)),
      { scope: 'worker', timeout: SET_UP_MS },
    ],

    walk: ({ scene, openApp }, use) =>
      use(async (leg, { device, language = 'en', isBrief, isServerFailing, look }) => {
        const t = i18n.getFixedT(language);

        async function arrive(who: Visitor) {
          const person = await openApp(device, {
            locale: `${language}-PH`,
            serviceWorkers: 'block',
            ...RIDER_AT,
          });
          const { page } = person;
          await page.addInitScript(restoreStorage);
          if (isServerFailing) await breakServer(person);
          if (who !== 'guest') {
            const { email, password } = scene.people[who];
            await fill(page, { [t('auth.email')]: email, [t('auth.password')]: password });
            await pressOn(button(page, t('auth.signIn')));
            await expect(page.getByRole('tab').first()).toBeVisible({ timeout: 30_000 });
          }
          return { ...person, settle: watchActivity(page) };
        }

        async function visit(
          visitor: Awaited<ReturnType<typeof arrive>>,
          screen: string,
          stop: Stop,
        ) {
          const { page } = visitor;
          const settle = () => visitor.settle(stop);
          /** The views so far that stay when sheets are closed, such as a column of the board, and the last. */
          const steps: Step[] = [];
          let stored: object | undefined;
          async function reopen() {
            // A guest who has signed in since would be signed in again by the cookie.
            if (stored && !('user' in stored)) await page.context().clearCookies();
            await page.evaluate(
              (items) => sessionStorage.setItem('to-restore', items),
              JSON.stringify(stored),
            );
            await page.goto(stop.path);
            for (const step of [settle, ...steps.flatMap((open) => [open, settle])])
              await step(page);
          }
          async function see(view?: string) {
            await settle();
            stored ??= await page.evaluate(() => Object.fromEntries(Object.entries(localStorage)));
            await look({ ...visitor, settle, reopen, name: nameOf(screen, stop.state, view) });
          }

          if (stop.refusal) visitor.expectError(stop.refusal);
          if (stop.before) {
            await mendServer(visitor);
            await stop.before(page);
            if (isServerFailing) await breakServer(visitor);
          }
          await page.goto(stop.path);
          await see();
          await expect(page, `${screen} is at its URL`).toHaveURL(stop.path);
          for (const [view, open] of Object.entries(isBrief ? {} : (stop.views ?? {}))) {
            await open(page);
            steps.push(open);
            await see(view);
            if ((await page.locator(SHEETS).count()) > 0) steps.pop();
            await closeSheets(page);
          }
        }

        const stops = Object.entries(leg(scene, t)).flatMap(([screen, all]) =>
          (isBrief ? all.slice(0, 1) : all).map((stop) => ({ screen, stop })),
        );
        // One visitor at a time, so that only one browser is at work.
        for (const who of new Set(stops.map(({ stop }) => stop.who))) {
          const visitor = await arrive(who);
          for (const { screen, stop } of stops.filter((each) => each.stop.who === who)) {
            await base.step(nameOf(screen, stop.state), () => visit(visitor, screen, stop));
          }
          await visitor.page.close();
        }
      }),
  },
);
