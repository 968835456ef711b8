import type { FastifyRequest } from 'fastify';
import type { Services } from '../../../infra/services';
import { findCaller } from '../accounts/user-store';

/** Undefined without a valid token, and for a token whose session has ended. */
export async function identifyRequest({ db, accessTokens }: Services, { headers }: FastifyRequest) {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const claims = token ? accessTokens.verify(token) : undefined;
  return claims && findCaller(db, claims.sessionId);
}
