import { Platform } from 'react-native';

import { device } from '../../test/device';
import {
  devicePushToken,
  notificationPermission,
  onNotificationTap,
  prepareNotifications,
  requestNotificationPermission,
  showNotification,
} from './notifications';

const tap = { kind: 'order-new', orderId: 'order-1' } as const;
const newOrder = { ...tap, title: 'New order', body: '2 items' };

test('shows nothing, and asks nothing, before permission is given', async () => {
  await showNotification(newOrder);
  expect(device.notifications()).toEqual([]);
  expect(await notificationPermission()).toBe('undetermined');
});

test('shows a new order once, on its own Android channel', async () => {
  await prepareNotifications({ newOrderChannelName: 'New orders', statusChannelName: 'Updates' });
  expect(await requestNotificationPermission()).toBe('granted');
  await showNotification(newOrder);
  await showNotification(newOrder);
  const channelId = Platform.OS === 'android' ? 'order-new' : undefined;
  expect(device.notifications()).toMatchObject([{ title: 'New order', data: tap, channelId }]);
});

test('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  device.tapNotification({ data: tap });
  onNotificationTap(listener)();
  onNotificationTap(listener)();
  expect(listener.mock.calls).toEqual([[tap]]);
});

test('ignores a tap on a notification that names no order', () => {
  const listener = jest.fn();
  const unsubscribe = onNotificationTap(listener);
  device.tapNotification({ data: { kind: 'order-new' } });
  device.tapNotification({ data: tap });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[tap]]);
});

test('has no push token in a build with no Expo project', async () => {
  expect(await devicePushToken()).toBeNull();
});
