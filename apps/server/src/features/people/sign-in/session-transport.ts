import { type Session, SESSION_TRANSPORT_HEADER, SIGNED_IN_COOKIE } from '@food-delivery/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../../infra/config';
import { type IssuedSession, SESSION_SECONDS } from './sessions';

const COOKIE = 'refresh_token';
const COOKIE_SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;
const MARK_SCOPE = { path: '/', sameSite: 'lax' } as const;

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

const usesCookie = ({ headers }: FastifyRequest) => headers[SESSION_TRANSPORT_HEADER] === 'cookie';

/** A browser gets its refresh token where no script can read it; everyone else, in the body. */
export function handOverSession(
  { request, reply }: Exchange,
  session: IssuedSession,
  { PUBLIC_URL }: Config,
): Session {
  if (!usesCookie(request)) return session;
  const { refreshToken, ...rest } = session;
  const secure = (request.headers.origin ?? PUBLIC_URL).startsWith('https:');
  reply.setCookie(COOKIE, refreshToken, { ...COOKIE_SCOPE, secure, maxAge: SESSION_SECONDS });
  reply.setCookie(SIGNED_IN_COOKIE, 'yes', { ...MARK_SCOPE, secure, maxAge: SESSION_SECONDS });
  return rest;
}

export function presentedRefreshToken(
  call: Exchange & { body: { refreshToken?: string } },
): string {
  return (usesCookie(call.request) ? call.request.cookies[COOKIE] : call.body.refreshToken) ?? '';
}

export function clearSessionCookie({ request, reply }: Exchange): void {
  if (usesCookie(request))
    reply.clearCookie(COOKIE, COOKIE_SCOPE).clearCookie(SIGNED_IN_COOKIE, MARK_SCOPE);
}
