import { act } from '@testing-library/react-native';

import { toLocation } from './fakes/expo-location';
import { cutSockets } from './network';
import { newPhoneState, type Permission, phone, type ShownNotification } from './phone';

function emit(event: string, payload: unknown) {
  act(() => void phone.events.emit(event, payload));
}

function setOnline(isOnline: boolean) {
  if (phone.isOnline === isOnline) return;
  phone.isOnline = isOnline;
  if (!isOnline) cutSockets();
  emit('network', { isConnected: isOnline });
}

function setInFront(isInFront: boolean) {
  if (phone.isInFront === isInFront) return;
  phone.isInFront = isInFront;
  emit('appState', isInFront ? 'active' : 'background');
}

/** The phone that the app runs on. It is reset before each test. */
export const device = {
  goOffline: () => setOnline(false),
  goOnline: () => setOnline(true),
  sendToBackground: () => setInFront(false),
  bringToFront: () => setInFront(true),
  openLink: (url: string) => emit('url', { url }),
  /** The link that starts the app. The system is as slow to tell it as a cheap phone that is busy. */
  launchBy(url: string) {
    phone.launchLink = () => new Promise((resolve) => setTimeout(() => resolve(url), 300));
  },

  /** Moves `Date.now()` ahead. Timers are not affected. */
  passTime(milliseconds: number) {
    phone.clockAheadMs += milliseconds;
  },

  permission: (name: keyof typeof phone.permissions) => phone.permissions[name],
  setPermission(name: keyof typeof phone.permissions, permission: Permission) {
    phone.permissions[name] = permission;
  },
  setLanguages(...languages: string[]) {
    phone.languages = languages;
  },
  setKeychainFailing(isFailing: boolean) {
    phone.isKeychainFailing = isFailing;
  },

  /** A call silences whatever is playing, and nothing resumes it afterwards. */
  setInCall(isInCall: boolean) {
    phone.isInCall = isInCall;
    if (isInCall) phone.isRinging = false;
  },

  /** The system's own switch, which is apart from the app's permission. */
  setLocationOn(isOn: boolean) {
    phone.isLocationOn = isOn;
  },
  setLocationPrecise(isPrecise: boolean) {
    phone.isLocationPrecise = isPrecise;
  },
  /** Puts the phone there and tells any running location task. Until then it has no position. */
  async emitPosition(position: { lat: number; lng: number }) {
    phone.position = position;
    const body = { data: { locations: [toLocation(position)] }, error: null };
    await act(async () => {
      for (const name of phone.locationTasks) await phone.tasks.get(name)?.(body);
    });
  },
  isSharingLocation: () => phone.locationTasks.size > 0,

  /** What the photo picker returns. With none, it is cancelled. */
  setPhotoToPick(bytes: Uint8Array | null) {
    phone.photoToPick = bytes;
  },

  /** What the file picker returns. With none, it is cancelled. */
  setFileToPick(name: string, content: string) {
    phone.fileToPick = { name, bytes: Buffer.from(content) };
  },

  notifications: () => [...phone.notifications],
  tapNotification({ data }: Pick<ShownNotification, 'data'>) {
    phone.lastNotificationResponse = { notification: { request: { content: { data } } } };
    emit('notificationResponse', phone.lastNotificationResponse);
  },

  paymentPageUrl: () => phone.paymentPage?.url,
  closePaymentPage: () => phone.paymentPage?.close(),

  toasts: () => [...phone.toasts],
  isRinging: () => phone.isRinging,
  /** How many sounds have been played once, apart from the ringing. */
  chimes: () => phone.chimes,
  isKeptAwake: () => phone.wakeLocks.size > 0,
  printed: () => [...phone.printed],
  sharedFiles: () => [...phone.sharedFiles],
  sharedMessages: () => [...phone.sharedMessages],
  openedUrls: () => [...phone.openedUrls],
  clipboard: () => phone.clipboard,

  reset() {
    setOnline(true);
    setInFront(true);
    Object.assign(phone, newPhoneState());
  },
};
