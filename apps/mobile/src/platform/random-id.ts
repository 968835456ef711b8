import { getRandomValues } from 'expo-crypto';

/** 128 random bits in hex. Browsers withhold randomUUID from plain-http origins, but not this. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
