import { device } from '../../test/device';
import { startRinging, stopRinging } from './sound';

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('rings in a loop until stopped', async () => {
  startRinging();
  await settle();
  expect(device.isRinging()).toBe(true);
  stopRinging();
  expect(device.isRinging()).toBe(false);
});

test('stays silent when stopped before the sound has begun', async () => {
  startRinging();
  stopRinging();
  await settle();
  expect(device.isRinging()).toBe(false);
});
