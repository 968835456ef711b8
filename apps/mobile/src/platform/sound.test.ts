import { device } from '../../test/device';
import { startRinging, stopRinging } from './sound';

const settle = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopRinging();
  jest.useRealTimers();
});

test('rings in a loop until stopped', async () => {
  startRinging();
  await settle();
  expect(device.isRinging()).toBe(true);
  stopRinging();
  expect(device.isRinging()).toBe(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.isRinging()).toBe(false);
});

test('stays silent when stopped before the sound has begun', async () => {
  startRinging();
  stopRinging();
  await settle();
  expect(device.isRinging()).toBe(false);
});

test('stays silent on return, when the order was answered while the app was away', async () => {
  startRinging();
  await settle();
  device.sendToBackground();
  stopRinging();
  device.bringToFront();
  expect(device.isRinging()).toBe(false);
});

test('rings again after a call has silenced it', async () => {
  startRinging();
  await settle();
  device.setInCall(true);
  await jest.advanceTimersByTimeAsync(30_000);
  device.setInCall(false);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(device.isRinging()).toBe(true);
});
