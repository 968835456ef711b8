import type { Session } from '@food-delivery/contract';
import { hasSessionMark } from '../platform/session-mark';
import { api } from './api';
import { loadServerInfo } from './server-info';
import { currentUserId, setUser } from './session-state';
import { beginSession, endSession, refreshSession } from './tokens';
import { eraseUserStores } from './user-store';

/** Starts the session that a sign-in endpoint returns. A failure leaves any present one alone. */
export function signInWith<Reply extends Session>(request: () => Promise<Reply>): Promise<Reply> {
  return beginSession(async () => {
    await loadServerInfo();
    return request();
  });
}

/** The browser has cleared or blocked its storage, but still has the session's cookie. */
export const hasForgottenSession = () => !currentUserId() && hasSessionMark();

let resuming: Promise<unknown> | undefined;

export async function resumeSession(): Promise<void> {
  if (!hasForgottenSession()) return;
  await (resuming ??= signInWith(refreshSession).finally(() => (resuming = undefined)));
}

/** A chosen sign-out leaves nothing of the person on the device, queued commands included. */
export function signOut(): void {
  const userId = currentUserId();
  if (userId) eraseUserStores(userId);
  endSession();
}

/** Fetches the person and their rights again. */
export async function reloadUser(): Promise<void> {
  setUser(await api.getMe());
}
