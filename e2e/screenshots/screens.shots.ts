import type { Person } from '../support/test';
import { LEGS } from '../tour/legs';
import { type Sight, test } from '../tour/test';
import { captureBothSchemes, captureWhole, fileFor } from './capture';

const DEVICE_AT = { 360: 'phone', 1280: 'tablet' } as const;

/** Signing in still works, and whatever a screen then asks for fails. */
async function breakServer({ page, expectError }: Person) {
  expectError({ status: 500, path: /./ });
  await page.route(/\/(restaurant|orders|addresses|favourites|quotes)/, (route) =>
    route.request().resourceType() === 'fetch'
      ? route.fulfill({ status: 500, json: { code: 'internal', status: 500, title: 'Failed' } })
      : route.continue(),
  );
}

async function captureOffline(sight: Sight, folder: string) {
  sight.expectError('offline');
  await sight.page.context().setOffline(true);
  await sight.settle();
  await captureBothSchemes(sight, folder);
  await sight.page.context().setOffline(false);
}

for (const [name, leg] of Object.entries(LEGS)) {
  for (const [width, device] of Object.entries(DEVICE_AT)) {
    test(`${name} at ${width}`, ({ walk }) =>
      walk(leg, {
        device,
        async look(sight) {
          await captureBothSchemes(sight, width);
          await captureWhole(sight, width);
        },
      }));

    test(`${name} offline at ${width}`, ({ walk }) =>
      walk(leg, {
        device,
        isBrief: true,
        look: (sight) => captureOffline(sight, `offline-${width}`),
      }));

    test(`${name} failing at ${width}`, ({ walk }) =>
      walk(leg, {
        device,
        isBrief: true,
        prepare: breakServer,
        look: (sight) => captureBothSchemes(sight, `error-${width}`),
      }));
  }

  test(`${name} in Filipino`, ({ walk }) =>
    walk(leg, {
      device: 'phone',
      language: 'fil',
      async look(sight) {
        await sight.page.screenshot({ path: fileFor('filipino-360', sight.name) });
      },
    }));
}
