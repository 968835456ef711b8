import { LEGS } from '../tour/legs';
import { type Sight, test } from '../tour/test';
import { capture, captureBothSchemes, captureWhole, DEVICE_AT } from './capture';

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
        isServerFailing: true,
        look: (sight) => captureBothSchemes(sight, `error-${width}`),
      }));
  }

  test(`${name} in Filipino`, ({ walk }) =>
    walk(leg, {
      device: 'phone',
      language: 'fil',
      look: (sight) => capture(sight, 'filipino-360'),
    }));
}
