import { alertOf } from '@food-delivery/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { type NotificationTap, readTap } from './notification-tap';

type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

interface OrderNotification extends NotificationTap {
  title: string;
  body: string;
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export async function notificationPermission(): Promise<NotificationPermission> {
  return readPermission(await Notifications.getPermissionsAsync());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return readPermission(await Notifications.requestPermissionsAsync());
}

// Android 13 says "denied" before it has ever asked; canAskAgain tells the two apart.
function readPermission(answer: Notifications.NotificationPermissionsStatus) {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'undetermined' : 'denied';
}

/** Creates Android's channels: one that rings, and one for the rest. Call it before asking permission. */
export async function prepareNotifications(names: {
  newOrderChannelName: string;
  statusChannelName: string;
}): Promise<void> {
  if (Platform.OS !== 'android') return;
  const ringing = alertOf('order-new');
  await Notifications.setNotificationChannelAsync(ringing.channelId, {
    name: names.newOrderChannelName,
    importance: Notifications.AndroidImportance.MAX,
    sound: ringing.sound,
    vibrationPattern: [0, 400, 200, 400],
  });
  await Notifications.setNotificationChannelAsync(alertOf('order-status').channelId, {
    name: names.statusChannelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Shows nothing without permission. A later notification of that kind and order replaces it. */
export async function showNotification(notification: OrderNotification): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  const { kind, orderId, title, body } = notification;
  const { channelId, sound } = alertOf(kind);
  await Notifications.scheduleNotificationAsync({
    identifier: `${kind}:${orderId}`,
    content: {
      title,
      body,
      data: { kind, orderId },
      sound,
    },
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });
}

/** Also reports, once, the tap that launched the app. */
export function onNotificationTap(listener: (tap: NotificationTap) => void): () => void {
  function report(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    const tap = readTap(response.notification.request.content.data);
    if (tap) listener(tap);
  }
  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) report(launchingTap);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

/** Null in a build with no Expo project. Rejects when the push service cannot be reached. */
export async function devicePushToken(): Promise<{
  token: string;
  platform: 'ios' | 'android';
} | null> {
  const extra: { eas?: { projectId?: string } } | undefined = Constants.expoConfig?.extra;
  const projectId = extra?.eas?.projectId;
  if (!projectId) return null;
  const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
  return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
