import type { Secrets } from './secrets';

// Whatever a page stores, any script on it can read. The refresh token lives in an HttpOnly cookie.
const values = new Map<string, string>();

export const secrets: Secrets = {
  get: (key) => Promise.resolve(values.get(key) ?? null),
  set(key, value) {
    values.set(key, value);
    return Promise.resolve();
  },
  remove(key) {
    values.delete(key);
    return Promise.resolve();
  },
  refreshTokenTransport: 'cookie',
};
