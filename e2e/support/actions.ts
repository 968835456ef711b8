import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '../../packages/contract/test/town';
import { pressOn } from './press-on';

type Name = string | RegExp;

/** For what follows a command that first waits five seconds for Undo. */
export const AFTER_UNDO = { timeout: 15_000 };

/** For a first search, which waits for the whole list of places to be packed, sent and indexed. */
export const AFTER_PLACES_LOAD = { timeout: 30_000 };

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const press = (page: Page, name: Name) => pressOn(button(page, name));

/** A tab's name may gain a count at any moment, as in "More, 2". Give the count to wait for it. */
export function openTab(page: Page, name: Name) {
  const pattern = typeof name === 'string' ? new RegExp(`^${name}(, \\d+)?$`) : name;
  return pressOn(page.getByRole('tab', { name: pattern }));
}

export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });

/** Screens under the top one stay in the page, hidden. */
export const text = (page: Page, words: Name) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const field = (page: Page, label: Name) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signIn(page: Page, { email }: { email: string }, password = PASSWORD) {
  await fill(page, { Email: email, Password: password });
  await press(page, 'Sign in');
  await expect(button(page, 'Sign in')).toBeHidden();
}

export async function addToCart(page: Page, restaurant: string, dish: string) {
  await press(page, new RegExp(`(?<!from )${restaurant}`));
  await press(page, new RegExp(`^${dish}`));
  await press(page, /^Add to cart/);
}

/** A card on the board, in one of its columns. */
export const card = (page: Page, column: string, number = '1') =>
  page
    .getByRole('region', { name: column })
    .getByRole('group', { name: `Order ${number}`, exact: true });

export const riderMarker = (page: Page) => page.getByRole('img', { name: 'Rider', exact: true });

/** How far the rider is from the door on screen, which holds even when the map itself moves. */
export async function pixelsToDoor(page: Page) {
  const rider = await riderMarker(page).boundingBox();
  const door = await page.getByRole('img', { name: 'Delivery address' }).boundingBox();
  if (!rider || !door) throw new Error('A marker is not on the map');
  return Math.hypot(rider.x - door.x, rider.y - door.y);
}

export const at = ({ lat, lng }: { lat: number; lng: number }) => ({
  latitude: lat,
  longitude: lng,
});

/** `openApp` notes each sound that the page plays. */
export const isRinging = (page: Page) =>
  page.evaluate<boolean>('played.some((sound) => sound.loop && !sound.paused)');

/** The names of the sounds that the page has played once, apart from the ringing. */
export const chimes = (page: Page) =>
  page.evaluate<string[]>(
    String.raw`played.filter((sound) => !sound.loop).map(({ src }) => src.match(/(\w+)\.\w+\.wav/)[1])`,
  );

export const choose = (page: Page, name: Name) =>
  pressOn(page.getByRole('radio', { name, exact: true }));
export const toggle = (page: Page, name: Name) =>
  pressOn(page.getByRole('switch', { name, exact: true }));

export const notificationsShown = (page: Page) =>
  page.evaluate<string[]>(
    'navigator.serviceWorker.ready.then((worker) => worker.getNotifications()).then((all) => all.map(({ title }) => title))',
  );

export const whenKeptForOffline = (page: Page, words: string) =>
  expect
    .poll(
      () => page.evaluate(`navigator.serviceWorker.controller && localStorage['query-cache']`),
      { timeout: 30_000 },
    )
    .toEqual(expect.stringContaining(words));
