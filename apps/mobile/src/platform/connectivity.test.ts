import { device } from '../../test/device';
import { onConnectivityChange } from './connectivity';
import { onForegroundChange } from './foreground';

test('reports the network as it is, then each change until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = onConnectivityChange(listener);
  device.goOffline();
  unsubscribe();
  device.goOnline();
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('reports leaving and returning to the front', () => {
  const listener = jest.fn();
  const unsubscribe = onForegroundChange(listener);
  device.sendToBackground();
  device.bringToFront();
  unsubscribe();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
