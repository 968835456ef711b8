import type { Session } from '@food-delivery/contract';
import { api } from './api';
import { loadServerInfo } from './server-info';
import { currentUserId, setUser } from './session-state';
import { beginSession, endSession } from './tokens';
import { eraseUserStores } from './user-store';

/** Starts the session that a sign-in endpoint returns. A failure leaves any present one alone. */
export function signInWith<Reply extends Session>(request: () => Promise<Reply>): Promise<Reply> {
  return beginSession(async () => {
    await loadServerInfo();
    return request();
  });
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
