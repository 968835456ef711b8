import { isIP } from 'node:net';

export const splitProxies = (list = '') => list.split(/[\s,]+/).filter(Boolean);

/** An address or a range. A range of every address would let anyone claim to be anyone. */
export function isProxyAddress(entry: string): boolean {
  const [, address = '', prefix] = /^([^/%]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  const family = isIP(address);
  return family !== 0 && Number(prefix ?? 0) <= (family === 4 ? 32 : 128);
}
