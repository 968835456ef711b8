import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../scripts/lib/start-server';
import { createTown, type Town } from '../../packages/contract/test/town';
import { signIn } from './actions';
import { msUntilNewDay } from './midnight';
import { watchErrors, type ExpectedError } from './watch-errors';

export { expect };

const DEVICES = {
  phone: { viewport: { width: 360, height: 740 }, isMobile: true, hasTouch: true },
  tablet: { viewport: { width: 1280, height: 800 }, hasTouch: true },
} satisfies Record<string, BrowserContextOptions>;

const NOTE_SOUNDS = `
  window.played = [];
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    played.push(this);
    return play.call(this);
  };`;

/** An empty town. Files share a worker, and so a server, only if they use the very same options object. */
export const PLAIN_SERVER: ServerOptions = { command: 'serve' };

/** Only to end a server's start or a scene's set-up that hangs. */
export const SET_UP_MS = 300_000;

export type Device = keyof typeof DEVICES;

export interface Person {
  page: Page;
  /** From here on, lets this one kind of error through in this person's browser. */
  expectError: (error: ExpectedError) => void;
}

interface TestFixtures {
  /** Opens the app in a browser of its own. Any unexpected error in it fails the test. */
  openApp: (device: Device, options?: BrowserContextOptions) => Promise<Person>;
  /** The same, signed in. */
  openAs: (
    account: { email: string },
    ...rest: Parameters<TestFixtures['openApp']>
  ) => Promise<Person>;
  /** Sets the scene through the API. */
  town: Town;
  /** Holds back a test that would run across midnight. */
  withinOneDay: undefined;
}

interface WorkerFixtures {
  /** Set at the top of a file: `test.use({ serverOptions: { command, settings } })`. */
  serverOptions: ServerOptions;
  /** The built server, shared by the tests that one worker runs with the same options. */
  server: RunningServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, use) => {
      const server = await startServer(serverOptions);
      await use(server);
      await server.remove();
    },
    { scope: 'worker', timeout: SET_UP_MS },
  ],

  withinOneDay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      await sleep(msUntilNewDay());
      await use(undefined);
    },
    // With a limit of its own, the wait is not taken from the test's time.
    { auto: true, timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  town: ({ server }, use) => use(createTown(server.url)),

  openAs: ({ openApp }, use) =>
    use(async (account, ...rest) => {
      const person = await openApp(...rest);
      await signIn(person.page, account);
      return person;
    }),

  openApp: async ({ browser, server }, use, testInfo) => {
    const opened: { page: Page; unexpected: string[] }[] = [];

    await use(async (device, options) => {
      const context = await browser.newContext({ ...DEVICES[device], ...options });
      const { unexpected, expectError } = watchErrors(context);
      await context.addInitScript(NOTE_SOUNDS);
      const page = await context.newPage();
      opened.push({ page, unexpected });
      await page.goto('/app/');
      return { page, expectError };
    });

    const errors = opened.flatMap(({ unexpected }) => unexpected);
    for (const { page } of opened) await page.context().close();
    if (errors.length > 0 || testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.output() });
    }
    expect(errors, 'errors in the browser').toEqual([]);
  },
});
