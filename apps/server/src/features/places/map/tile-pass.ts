import { isSameSecret, sign } from '../../../infra/digest';
import type { Services } from '../../../infra/services';
import { findCaller } from '../../people';

/** A map cannot renew an access token, so its tiles carry a pass that is good for tiles alone. */
export function tilePassOf({ installation }: Services, sessionId: string): string {
  return `${sessionId}.${sign(`tiles:${sessionId}`, installation.tokenSecret)}`;
}

export async function holderOfTilePass(services: Services, pass: string) {
  const [sessionId = ''] = pass.split('.');
  return isSameSecret(pass, tilePassOf(services, sessionId))
    ? findCaller(services.db, sessionId)
    : undefined;
}
