import type { Endpoint } from '../core/endpoint';
import { endpoints } from './all';

/** Why each of these needs no key. A new POST must take one, or say here why a repeat makes nothing more. */
const MAKES_NOTHING_TWICE = {
  signIn: 'a spare session lapses unused',
  signInAsSample: 'a spare session lapses unused',
  refreshSession: 'a token always has the same successor',
  signOut: 'it only ends a session',
  useEmailCode: 'an address has one code and one account',
  resetPassword: 'it replaces the password',
  resetByLink: 'it replaces the password',
  setPassword: 'it replaces the password',
  setPaymentAccounts: 'it replaces the whole list',
  quoteCart: 'it stores nothing',
  payOrder: 'it returns the attempt that is open',
  reportPayment: 'the provider names the attempt',
  uploadPhoto: 'a photo is named by its content',
  importMenu: 'dishes are matched by name',
  shareLocation: 'it replaces the position',
};

test('every request that creates something takes an Idempotency-Key', () => {
  const unkeyed = Object.entries<Endpoint>(endpoints)
    .filter(([, { method, status }]) => method === 'POST' || status === 201)
    .flatMap(([name, { idempotent }]) => (idempotent ? [] : name));

  expect(unkeyed.sort()).toEqual(Object.keys(MAKES_NOTHING_TWICE).sort());
});
