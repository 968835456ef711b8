import * as SecureStore from 'expo-secure-store';

export interface Secrets {
  /** Null means that nothing is stored. A read that fails rejects, and must not sign anyone out. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  refreshTokenTransport: 'body' | 'cookie';
}

// The rider's location task needs the tokens while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may hold only letters, digits, ".", "-" and "_". */
export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
  refreshTokenTransport: 'body',
};
