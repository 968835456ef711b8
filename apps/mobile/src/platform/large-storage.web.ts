import { get, set } from 'idb-keyval';
import type * as Native from './large-storage';

// Where IndexedDB is blocked, opening it throws at once. Callers expect a rejection.
export const largeStorage: typeof Native.largeStorage = {
  get: async (key) => get<string>(key),
  set: async (key, value) => set(key, value),
};
