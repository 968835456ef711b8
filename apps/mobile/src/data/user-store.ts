import { create } from 'zustand';
import { storage } from '../platform/storage';
import { currentUserId, onAccountChange } from './session-state';

const prefixOf = (userId = '') => `user:${userId}:`;

interface StoreOptions<State> {
  /** Lets a guest have this state too, and says what of it they keep on signing in. */
  adoptGuests?: (guests: State, own: State) => Partial<State>;
}

/**
 * State that belongs to whoever is signed in. It is on disk before `update` returns, is shared by
 * browser tabs, and waits through a forced sign-out for that person to come back.
 */
export function createUserStore<State extends object>(
  name: string,
  initial: State,
  { adoptGuests }: StoreOptions<State> = {},
) {
  const key = () => prefixOf(currentUserId()) + name;
  const readFrom = (stored: string): State => ({
    ...initial,
    ...(JSON.parse(storage.get(stored) ?? '{}') as object),
  });
  const read = () => readFrom(key());
  const use = create<State>(read);
  const reload = () => use.setState(read(), true);

  let stopWatching = storage.onChange(key(), reload);
  onAccountChange(() => {
    stopWatching();
    stopWatching = storage.onChange(key(), reload);
    const guestKey = prefixOf() + name;
    if (adoptGuests && currentUserId() && storage.get(guestKey)) {
      update((own) => adoptGuests(readFrom(guestKey), own));
      storage.remove(guestKey);
    }
    reload();
  });

  function update(change: (state: State) => Partial<State>) {
    if (!currentUserId() && !adoptGuests) return;
    const stored = read();
    const next = { ...stored, ...change(stored) };
    storage.set(key(), JSON.stringify(next));
    use.setState(next, true);
  }

  return { use, read, update };
}

export function eraseUserStores(userId: string): void {
  for (const key of storage.keys()) if (key.startsWith(prefixOf(userId))) storage.remove(key);
}
