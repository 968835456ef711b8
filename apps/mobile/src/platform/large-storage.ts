import { storage } from './storage';

/** For megabytes of text, which would crowd the cart and the queue out of a browser's storage. */
export const largeStorage = {
  get: (key: string) => Promise.resolve(storage.get(key)),
  set(key: string, value: string) {
    storage.set(key, value);
    return Promise.resolve();
  },
};
