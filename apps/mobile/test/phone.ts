import { EventEmitter } from 'node:events';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface ShownNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  channelId?: string;
}

interface PhoneState {
  isOnline: boolean;
  isInFront: boolean;
  launchLink: () => Promise<string | null>;
  /** Someone who is asked says yes, so only 'denied' refuses. */
  permissions: Record<'location' | 'notifications' | 'photos', Permission>;
  isLocationOn: boolean;
  isLocationPrecise: boolean;
  /** Null until the phone has a fix. */
  position: { lat: number; lng: number } | null;
  locationTasks: Set<string>;
  storage: Map<string, string>;
  keychain: Map<string, string>;
  isKeychainFailing: boolean;
  files: Map<string, Uint8Array>;
  photoToPick: Uint8Array | null;
  fileToPick: { name: string; bytes: Uint8Array } | null;
  sharedFiles: { name: string; mimeType: string; text: string }[];
  sharedMessages: string[];
  openedUrls: string[];
  paymentPage: { url: string; close(): void } | null;
  clipboard: string;
  toasts: { title: string; kind: string }[];
  notifications: ShownNotification[];
  notificationChannels: Set<string>;
  lastNotificationResponse: unknown;
  languages: string[];
  isInCall: boolean;
  isRinging: boolean;
  chimes: number;
  wakeLocks: Set<string>;
  printed: { html: string; width: number }[];
  clockAheadMs: number;
}

export const newPhoneState = (): PhoneState => ({
  isOnline: true,
  isInFront: true,
  launchLink: () => Promise.resolve(null),
  permissions: { location: 'undetermined', notifications: 'undetermined', photos: 'undetermined' },
  isLocationOn: true,
  isLocationPrecise: true,
  position: null,
  locationTasks: new Set(),
  storage: new Map(),
  keychain: new Map(),
  isKeychainFailing: false,
  files: new Map(),
  photoToPick: null,
  fileToPick: null,
  sharedFiles: [],
  sharedMessages: [],
  openedUrls: [],
  paymentPage: null,
  clipboard: '',
  toasts: [],
  notifications: [],
  notificationChannels: new Set(),
  lastNotificationResponse: null,
  languages: ['en'],
  isInCall: false,
  isRinging: false,
  chimes: 0,
  wakeLocks: new Set(),
  printed: [],
  clockAheadMs: 0,
});

/** What the fakes share. Tests go through `device`. */
export const phone = {
  ...newPhoneState(),
  events: new EventEmitter().setMaxListeners(0),
  tasks: new Map<string, (body: unknown) => Promise<void>>(),
};

export function listen(event: string, listener: Parameters<EventEmitter['on']>[1]) {
  phone.events.on(event, listener);
  return { remove: () => void phone.events.off(event, listener) };
}

export function askPermission(name: keyof PhoneState['permissions']) {
  if (phone.permissions[name] === 'undetermined') phone.permissions[name] = 'granted';
  return readPermission(name);
}

export function readPermission(name: keyof PhoneState['permissions']) {
  const status = phone.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}
