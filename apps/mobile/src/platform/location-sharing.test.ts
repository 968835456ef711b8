import { device } from '../../test/device';
import { onForegroundChange } from './foreground';
import { setLocationHandler, startSharingLocation, stopSharingLocation } from './location-sharing';

const notice = { notificationTitle: 'Delivering', notificationBody: 'Sharing your location' };
const at = (lat: number) => ({ lat, lng: 121 });
const handler = jest.fn();

beforeEach(() => {
  handler.mockReset().mockResolvedValue('continue');
  setLocationHandler(handler);
});

afterEach(stopSharingLocation);

test('reports the first fix at once, then the newest every ten seconds', async () => {
  expect(await startSharingLocation(notice)).toBe('started');
  await device.emitPosition(at(1));
  device.passTime(5_000);
  await device.emitPosition(at(2));
  device.passTime(5_000);
  await device.emitPosition(at(3));
  await device.emitPosition(at(4));
  expect(handler.mock.calls).toEqual([[at(1)], [at(3)]]);
});

test('starting again does not shorten the ten seconds', async () => {
  await startSharingLocation(notice);
  await device.emitPosition(at(1));
  expect(await startSharingLocation(notice)).toBe('started');
  await device.emitPosition(at(2));
  expect(handler).toHaveBeenCalledTimes(1);
});

test('keeps reporting after the clock is set back', async () => {
  await startSharingLocation(notice);
  await device.emitPosition(at(1));
  device.passTime(-3_600_000);
  await device.emitPosition(at(2));
  expect(handler).toHaveBeenLastCalledWith(at(2));
});

test('stops when the handler says so', async () => {
  handler.mockResolvedValue('stop');
  await startSharingLocation(notice);
  await device.emitPosition(at(1));
  expect(device.isSharingLocation()).toBe(false);
});

test('a late "stop" for one delivery does not end the sharing for the next', async () => {
  handler.mockImplementation(async () => {
    await startSharingLocation(notice);
    return 'stop';
  });
  await startSharingLocation(notice);
  await device.emitPosition(at(1));
  expect(device.isSharingLocation()).toBe(true);
});

test('goes on after a report fails', async () => {
  handler.mockRejectedValue(new Error('No signal'));
  await startSharingLocation(notice);
  await device.emitPosition(at(1));
  expect(device.isSharingLocation()).toBe(true);
});

test('says so when the permission is coarse, and shares all the same', async () => {
  device.setLocationPrecise(false);
  expect(await startSharingLocation(notice)).toBe('coarse');
  expect(device.isSharingLocation()).toBe(true);
});

test('shares nothing when permission is denied', async () => {
  device.setPermission('location', 'denied');
  expect(await startSharingLocation(notice)).toBe('denied');
  expect(device.isSharingLocation()).toBe(false);
});

test('with location switched off, trying does not look like a return to the app, which would try again', async () => {
  device.setPermission('location', 'granted');
  device.setLocationOn(false);
  const listener = jest.fn();
  const stopListening = onForegroundChange(listener);
  expect(await startSharingLocation(notice)).toBe('unavailable');
  stopListening();
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['start stop', false],
  ['stop stop', false],
  ['start start stop', false],
  ['start stop start', true],
  ['stop start start', true],
])('the last call wins when "%s" overlap', async (calls, isSharing) => {
  await Promise.all(
    calls
      .split(' ')
      .map((call) => (call === 'start' ? startSharingLocation(notice) : stopSharingLocation())),
  );
  expect(device.isSharingLocation()).toBe(isSharing);
});

test('reports after a background launch, in which nothing calls start', async () => {
  await startSharingLocation(notice);
  jest.resetModules();
  const relaunched = await import('./location-sharing');
  relaunched.setLocationHandler(handler);
  await device.emitPosition(at(1));
  expect(handler.mock.calls).toEqual([[at(1)]]);
});
