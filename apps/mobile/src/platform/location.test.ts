import * as Location from 'expo-location';

import { device } from '../../test/device';
import { currentPosition } from './location';

test('asks permission and gives the position', async () => {
  await device.emitPosition({ lat: 14.6, lng: 121.1 });
  expect(await currentPosition()).toEqual({ lat: 14.6, lng: 121.1, accuracy: 0 });
  expect(device.permission('location')).toBe('granted');
});

test('tells a refusal from a phone with no fix', async () => {
  expect(await currentPosition()).toBe('unavailable');
  device.setPermission('location', 'denied');
  expect(await currentPosition()).toBe('denied');
});

test('gives up on a fix that never comes', async () => {
  jest.useFakeTimers();
  jest.spyOn(Location, 'getCurrentPositionAsync').mockReturnValueOnce(new Promise(() => undefined));
  const position = currentPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await position).toBe('unavailable');
  jest.useRealTimers();
});
