// Stands in for every device adapter that the data layer imports.
import { randomUUID } from 'node:crypto';
import type { Secrets } from '../../src/platform/secrets';
import type { DeviceStorage } from '../../src/platform/storage';
import type { Handset } from './handset';

declare const handset: Handset;

const ignore = () => undefined;

export const { serverUrl, onShow } = handset;

export const storage: DeviceStorage = {
  get: handset.read,
  set: handset.write,
  remove: (key) => handset.write(key, undefined),
  keys: handset.keys,
  onChange: () => ignore,
};

export const secrets: Secrets = {
  get: (key) => Promise.resolve(storage.get(key) ?? null),
  set: (key, value) => Promise.resolve().then(() => storage.set(key, value)),
  remove: (key) => Promise.resolve().then(() => storage.remove(key)),
  refreshTokenTransport: 'body',
};

export const randomId = randomUUID;
export const showToast = ignore;
export const playOnce = ignore;
export const confirm = () => Promise.resolve(true);
export const onConnectivityChange = () => ignore;
export const onForegroundChange = () => ignore;
