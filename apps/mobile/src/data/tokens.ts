import {
  authEndpoints,
  createClient,
  isProblem,
  problem,
  type Session,
} from '@food-delivery/contract';
import { exclusively } from '../platform/exclusive';
import { secrets } from '../platform/secrets';
import { dropSessionMark } from '../platform/session-mark';
import { sendOnce } from './connection';
import { currentUserId, setUser } from './session-state';
import { storedWord } from './stored';

const REFRESH_TOKEN = 'refresh-token';
const RENEW_EARLY_SECONDS = 60;

const revocationOwed = storedWord('revocation-owed', ['yes']);
const auth = createClient(authEndpoints, sendOnce);

let access: { token: string; userId: string; renewAt: number } | undefined;
let renewal: Promise<void> | undefined;

/** Each step changes the refresh token, which other tabs and the location task share. */
const inTurn = <Result>(step: () => Promise<Result>) => exclusively('session', step);

async function presentRefreshToken() {
  return { body: { refreshToken: (await secrets.get(REFRESH_TOKEN)) ?? undefined } };
}

async function keepTokens({ accessToken, expiresIn, refreshToken, user }: Session) {
  if (refreshToken) await secrets.set(REFRESH_TOKEN, refreshToken);
  const renewAt = Date.now() + (expiresIn - RENEW_EARLY_SECONDS) * 1000;
  access = { token: accessToken, userId: user.id, renewAt };
}

export async function refreshSession(): Promise<Session> {
  try {
    return await auth.refreshSession(await presentRefreshToken());
  } catch (error) {
    if (isProblem(error, 'unauthenticated')) dropSessionMark();
    throw error;
  }
}

/** Only the server's refusal signs anyone out: never the network, nor a locked keychain. */
async function renew() {
  if (!currentUserId()) return;
  try {
    const session = await refreshSession();
    await keepTokens(session);
    if (currentUserId()) setUser(session.user);
  } catch (error) {
    if (isProblem(error, 'unauthenticated')) setUser(null, { wasForcedOut: true });
    throw error;
  }
}

/** A token for the person who is signed in. Concurrent callers share one renewal. */
export async function accessToken(): Promise<string> {
  const userId = currentUserId();
  if (access?.userId !== userId || (access?.renewAt ?? 0) <= Date.now()) {
    await (renewal ??= inTurn(renew).finally(() => (renewal = undefined)));
  }
  if (!access || access.userId !== userId) throw problem('unauthenticated');
  return access.token;
}

export function discardAccessToken(token: string): void {
  if (access?.token === token) access = undefined;
}

export function beginSession<Reply extends Session>(request: () => Promise<Reply>): Promise<Reply> {
  return inTurn(async () => {
    await revokeIfOwed();
    const session = await request();
    await keepTokens(session);
    setUser(session.user);
    return session;
  });
}

/** Signs out on the device at once. The server is told now or, with no network, later. */
export function endSession(): void {
  revocationOwed.write('yes');
  dropSessionMark();
  access = undefined;
  setUser(null);
  finishSignOut();
}

export function finishSignOut(): void {
  // A failure leaves the debt on record for the next try.
  inTurn(revokeIfOwed).catch(() => undefined);
}

async function revokeIfOwed() {
  if (!revocationOwed.read()) return;
  await auth.signOut(await presentRefreshToken());
  await secrets.remove(REFRESH_TOKEN);
  access = undefined;
  revocationOwed.remove();
}
