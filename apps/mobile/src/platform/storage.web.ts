import type { DeviceStorage } from './storage';

export const storage: DeviceStorage = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  onChange(key, listener) {
    const onStorage = (event: StorageEvent) => {
      const wasCleared = event.key === null;
      if (wasCleared || event.key === key) listener();
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
