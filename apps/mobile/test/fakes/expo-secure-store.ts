import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function withKeychain<Result>(key: string, action: () => Result) {
  if (!/^[\w.-]+$/.test(key)) return Promise.reject(new Error(`Invalid key: ${key}`));
  if (phone.isKeychainFailing) return Promise.reject(new Error('User interaction is not allowed'));
  return Promise.resolve(action());
}

export const getItemAsync = (key: string) =>
  withKeychain(key, () => phone.keychain.get(key) ?? null);

export const setItemAsync = (key: string, value: string) =>
  withKeychain(key, () => void phone.keychain.set(key, value));

export const deleteItemAsync = (key: string) =>
  withKeychain(key, () => void phone.keychain.delete(key));
