import type { User } from '@food-delivery/contract';
import { create } from 'zustand';
import { openStored } from './stored';

/** Every member could work the kitchen before that became a switch. */
const withKitchenSwitch = (user: { memberships: object[] }) => ({
  ...user,
  memberships: user.memberships.map((membership) => ({ isKitchen: true, ...membership })),
});

const storedUser = openStored<User>('user', { migrations: [withKitchenSwitch] });

interface SessionState {
  /** Kept on the device, so that the app opens signed in with no network. It holds no secret. */
  user: User | null;
  /** The server ended the last session; the person did not choose to. */
  wasForcedOut: boolean;
  /** Rises when someone leaves. A guest who signs in is still the same visitor, and keeps their screens. */
  visit: number;
}

const readUser = () => storedUser.read() ?? null;

export const useSession = create<SessionState>(() => ({
  user: readUser(),
  wasForcedOut: false,
  visit: 0,
}));

function showUser(user: User | null, wasForcedOut = false) {
  useSession.setState(({ user: before, visit }) => ({
    user,
    wasForcedOut,
    visit: before && before.id !== user?.id ? visit + 1 : visit,
  }));
}

// Browser tabs share one refresh cookie, so they must agree on who is signed in.
storedUser.onChange(() => showUser(readUser()));

export const currentUserId = () => useSession.getState().user?.id;

export function setUser(user: User | null, { wasForcedOut = false } = {}): void {
  if (JSON.stringify(user) === JSON.stringify(useSession.getState().user)) return;
  if (user) storedUser.write(user);
  else storedUser.remove();
  showUser(user, wasForcedOut);
}

/** Hears a sign-in, a sign-out or a switch of account, but not an edit to the profile. */
export function onAccountChange(listener: (userId: string | undefined) => void): () => void {
  return useSession.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) listener(user?.id);
  });
}

/** For screens that the navigator shows only to someone signed in. */
export function useUser(): User {
  const user = useSession((state) => state.user);
  if (!user) throw new Error('This screen needs someone to be signed in');
  return user;
}

export const useIsSignedIn = () => useSession((state) => state.user !== null);
