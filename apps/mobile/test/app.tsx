import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTown, PASSWORD } from '../../../packages/contract/test/town';
import { App } from '../src/app';
import { api } from '../src/data/api';
import { useConnection } from '../src/data/connection';
import { queryClient } from '../src/data/query-client';
import { signInWith } from '../src/data/session';
import { setUser, useSession } from '../src/data/session-state';
import { serverUrl } from '../src/platform/server-url';
import { storage } from '../src/platform/storage';
import { realFetch } from './network';
import { press } from './press';

configure({ asyncUtilTimeout: 30_000 });

// Replies and live events come from a real server, at moments that no `act` can enclose.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

afterEach(() => {
  act(() => {
    setUser(null);
    useConnection.setState({ isOnline: true, isTooOld: false });
  });
  queryClient.clear();
});

/** Other people, who act through the API and stay online when this phone does not. */
export const newTown = () => createTown(serverUrl, realFetch);

const user = userEvent.setup();

/** Opens the whole app, signed in as this person or signed out. */
export async function openApp(person?: { email: string }) {
  if (person) {
    await signInWith(() => api.signIn({ body: { email: person.email, password: PASSWORD } }));
  }
  render(<App />);
}

export { press };

export async function fill(label: string | RegExp, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export const see = (text: string | RegExp) => screen.findByText(text);

/** For what the app shows through the device, or what it has told the server. */
export const until = (check: () => unknown) => waitFor(check);

export async function openTab(name: string | RegExp) {
  await press(name, 'tab');
}

export async function addToCart(restaurant: string, dish: string) {
  await press(new RegExp(restaurant));
  await press(new RegExp(`^${dish}`));
  await press(/^Add to cart/);
}

export async function checkOut(restaurant: string, dish = 'Adobo') {
  await addToCart(restaurant, dish);
  await press(/^View cart/);
}

/** Closes the app and opens it again. Only what is on the device is left. */
export function restartApp() {
  screen.unmount();
  const { user: person } = useSession.getState();
  const disk = storage.keys().map((key) => [key, storage.get(key) ?? ''] as const);
  // Leaving and returning makes the cache and every store forget what they held in memory.
  setUser(null);
  setUser(person);
  for (const [key, value] of disk) storage.set(key, value);
  render(<App />);
}
