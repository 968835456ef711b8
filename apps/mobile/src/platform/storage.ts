import { createMMKV } from 'react-native-mmkv';

export interface DeviceStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Hears writes made by another tab of the app, never this one's own. */
  onChange(key: string, listener: () => void): () => void;
}

const mmkv = createMMKV();

export const storage: DeviceStorage = {
  get: (key) => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: (key) => void mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
  // A phone runs one copy of the app, so there is no other writer to hear.
  onChange: () => () => undefined,
};
