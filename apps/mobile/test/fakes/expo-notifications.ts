import { askPermission, listen, phone, readPermission, type ShownNotification } from '../phone';

export const AndroidImportance = { HIGH: 6, MAX: 7 };

export const setNotificationHandler = () => undefined;

export const getPermissionsAsync = () => Promise.resolve(readPermission('notifications'));

export const requestPermissionsAsync = () => Promise.resolve(askPermission('notifications'));

export function setNotificationChannelAsync(id: string) {
  phone.notificationChannels.add(id);
  return Promise.resolve();
}

export function scheduleNotificationAsync(request: {
  identifier: string;
  content: Pick<ShownNotification, 'title' | 'body' | 'data'>;
  trigger: { channelId: string } | null;
}) {
  const { identifier: id, content, trigger } = request;
  // Android files a notification for an unknown channel under a fallback one.
  const isKnownChannel = trigger && phone.notificationChannels.has(trigger.channelId);
  const channelId = isKnownChannel ? trigger.channelId : undefined;
  phone.notifications = [
    ...phone.notifications.filter((shown) => shown.id !== id),
    { id, title: content.title, body: content.body, data: content.data, channelId },
  ];
  return Promise.resolve(id);
}

export const getLastNotificationResponse = () => phone.lastNotificationResponse;

export function clearLastNotificationResponse() {
  phone.lastNotificationResponse = null;
}

export const addNotificationResponseReceivedListener = (listener: () => void) =>
  listen('notificationResponse', listener);

export const getExpoPushTokenAsync = ({ projectId }: { projectId: string }) =>
  Promise.resolve({ type: 'expo', data: `ExponentPushToken[${projectId}]` });
