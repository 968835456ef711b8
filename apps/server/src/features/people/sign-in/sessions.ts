import { problem, type Session } from '@food-delivery/contract';
import { ACCESS_TOKEN_SECONDS } from '../../../infra/access-tokens';
import { DAY, secondsAfter } from '../../../infra/clock';
import type { Services } from '../../../infra/services';
import { announceRightsChange, type Tx } from '../../../infra/transaction';
import { findUser } from '../accounts/user-store';
import { readRefreshToken, writeRefreshToken } from './refresh-token';
import { deleteResetLinkOf } from './reset-link-store';
import { advanceSession, deleteSession, deleteSessionsOf, insertSession } from './session-store';

/** Counted from the last refresh, so only a device that is left unused is signed out. */
export const SESSION_SECONDS = 90 * DAY;

export type IssuedSession = Session & { refreshToken: string };

export async function startSession(services: Services, userId: string): Promise<IssuedSession> {
  const createdAt = services.clock.now();
  const expiresAt = secondsAfter(createdAt, SESSION_SECONDS);
  const { id } = await insertSession(services.db, { userId, createdAt, expiresAt });
  return issueTokens(services, userId, { sessionId: id, generation: 0 });
}

export async function refreshSession(services: Services, token: string): Promise<IssuedSession> {
  const claim = readRefreshToken(token, services.installation.tokenSecret);
  const now = services.clock.now();
  const expiresAt = secondsAfter(now, SESSION_SECONDS);
  const session = claim && (await advanceSession(services.db, claim, { now, expiresAt }));
  if (!claim || !session) throw problem('unauthenticated');
  return issueTokens(services, session.userId, { ...claim, generation: claim.generation + 1 });
}

export async function endSession({ db, live, installation }: Services, token: string) {
  const claim = readRefreshToken(token, installation.tokenSecret);
  const session = claim && (await deleteSession(db, claim.sessionId));
  if (session) live.announceRightsChange(session.userId);
}

/** A reset link is a way in too, so it ends with them. */
export async function endOtherSessions(tx: Tx, userId: string, keptId?: string): Promise<void> {
  await deleteSessionsOf(tx.db, userId, keptId);
  await deleteResetLinkOf(tx.db, userId);
  announceRightsChange(tx, userId);
}

async function issueTokens(
  { db, accessTokens, installation }: Services,
  userId: string,
  claim: { sessionId: string; generation: number },
): Promise<IssuedSession> {
  const user = await findUser(db, userId);
  if (!user) throw problem('unauthenticated');
  return {
    accessToken: accessTokens.sign(userId, claim.sessionId),
    expiresIn: ACCESS_TOKEN_SECONDS,
    refreshToken: writeRefreshToken(claim, installation.tokenSecret),
    user,
  };
}
