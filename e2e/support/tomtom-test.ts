import { startTomTomStandIn } from '../../apps/server/test/tomtom-stand-in';
import { test as base } from './test';

/** Tests of a server whose map comes from a stand-in for TomTom. */
export const test = base.extend<object, { tomtom: Awaited<ReturnType<typeof startTomTomStandIn>> }>(
  {
    tomtom: [
      // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
      async ({}, use) => {
        const standIn = await startTomTomStandIn();
        await use(standIn);
        standIn.stop();
      },
      { scope: 'worker' },
    ],
    serverOptions: [
      ({ tomtom }, use) => use({ command: 'serve', settings: tomtom.settings }),
      { scope: 'worker' },
    ],
  },
);
