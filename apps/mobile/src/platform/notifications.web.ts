import { type NotificationTap, readTap } from './notification-tap';
import type * as Native from './notifications';

const ICON = '/app/icons/icon-192.png';

// Both are missing on plain-http origins, and iOS has Notification only in an installed app.
const hasServiceWorker = 'serviceWorker' in navigator;
const isSupported = hasServiceWorker && 'Notification' in window;

const listeners = new Set<(tap: NotificationTap) => void>();
// The tap that opened this window arrives before any screen listens.
let launchingTap: NotificationTap | undefined;

function reportTap(data: unknown) {
  const tap = readTap(data);
  if (!tap) return;
  if (listeners.size === 0) launchingTap = tap;
  for (const listener of listeners) listener(tap);
}

if (hasServiceWorker) {
  navigator.serviceWorker.addEventListener('message', (event) => reportTap(event.data));
}

function readPermission() {
  if (!isSupported) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notificationPermission: typeof Native.notificationPermission = () =>
  Promise.resolve(readPermission());

export const requestNotificationPermission: typeof Native.requestNotificationPermission =
  async () => {
    if (isSupported) await Notification.requestPermission();
    return readPermission();
  };

export const prepareNotifications: typeof Native.prepareNotifications = () => Promise.resolve();

export const showNotification: typeof Native.showNotification = async (notification) => {
  if (readPermission() !== 'granted') return;
  const { kind, orderId, title, body } = notification;
  const data = { kind, orderId };
  const options = { body, data, icon: ICON, tag: `${kind}:${orderId}`, renotify: true };

  // Chrome on Android forbids the constructor, and shows notifications only through a worker.
  if (await navigator.serviceWorker.getRegistration()) {
    const registration = await navigator.serviceWorker.ready;
    return registration.showNotification(title, options);
  }
  const shown = new Notification(title, options);
  shown.addEventListener('click', () => {
    window.focus();
    shown.close();
    reportTap(data);
  });
};

export const onNotificationTap: typeof Native.onNotificationTap = (listener) => {
  listeners.add(listener);
  if (launchingTap) listener(launchingTap);
  launchingTap = undefined;
  return () => listeners.delete(listener);
};

export const devicePushToken: typeof Native.devicePushToken = () => Promise.resolve(null);
