import { create } from 'zustand';
import { currentUserId, onAccountChange } from './session-state';
import { eraseStored, type Format, openStored } from './stored';

const prefixOf = (userId = '') => `user:${userId}:`;

interface StoreOptions<State> extends Format<State> {
  /** Lets a guest have this state too, and says what of it they keep on signing in. */
  adoptGuests?: (guests: State, own: State) => Partial<State>;
}

/**
 * State that belongs to whoever is signed in. It is on disk before `update` returns, is shared by
 * browser tabs, and waits through a forced sign-out for that person to come back. A new field starts
 * as it is in `initial`; any other change of shape needs a migration.
 */
export function createUserStore<State extends object>(
  name: string,
  initial: State,
  { adoptGuests, ...format }: StoreOptions<State> = {},
) {
  const openFor = (userId?: string) => openStored(prefixOf(userId) + name, format);
  let opened = { userId: currentUserId(), stored: openFor(currentUserId()) };

  // Whoever hears of a change of account before this store does must not reach the last person's.
  function stored() {
    const userId = currentUserId();
    if (opened.userId !== userId) opened = { userId, stored: openFor(userId) };
    return opened.stored;
  }
  const read = (): State => ({ ...initial, ...stored().read() });
  const use = create<State>(read);
  const reload = () => use.setState(read(), true);

  let stopWatching = stored().onChange(reload);
  onAccountChange((userId) => {
    stopWatching();
    stopWatching = stored().onChange(reload);
    if (userId) takeOverFromGuest();
    reload();
  });

  function takeOverFromGuest() {
    const guestStore = openFor();
    const guests = guestStore.read();
    if (!adoptGuests || !guests) return;
    update((own) => adoptGuests({ ...initial, ...guests }, own));
    guestStore.remove();
  }

  function update(change: (state: State) => Partial<State>) {
    if (!currentUserId() && !adoptGuests) return;
    const before = read();
    const next = { ...before, ...change(before) };
    stored().write(next);
    use.setState(next, true);
  }

  return { use, read, update };
}

export function eraseUserStores(userId: string): void {
  eraseStored((key) => key.startsWith(prefixOf(userId)));
}
