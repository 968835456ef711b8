import { siteStorage } from './browser-storage';
import type { DeviceStorage } from './storage';

export const storage: DeviceStorage = {
  get: (key) => siteStorage.getItem(key) ?? undefined,
  set: (key, value) => siteStorage.setItem(key, value),
  remove: (key) => siteStorage.removeItem(key),
  keys: () => siteStorage.keys(),
  onChange(key, listener) {
    const onStorage = (event: StorageEvent) => {
      const wasCleared = event.key === null;
      if (wasCleared || event.key === key) listener();
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
