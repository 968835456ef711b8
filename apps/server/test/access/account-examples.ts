import { randomUUID } from 'node:crypto';
import { issueResetToken } from '../../src/features/people';
import { HOME, PASSWORD, signUp, uniqueEmail } from '../people';
import type { Cast } from './cast';
import { ADDRESS } from './cast';
import { type Examples, plain } from './example';

const PROFILE = { name: 'Sample Person', phone: '0917 123 4567', role: 'customer' };

async function mailedCode({ server }: Cast, email: string) {
  await server.anonymous.post('/auth/code').send({ email }).expect(200);
  await server.runRoutines();
  return /\d{6}/.exec(server.mail.findLast(({ to }) => to === email)?.body ?? '')?.[0];
}

async function newAddress({ customer }: Cast) {
  await customer.get('/addresses').then(async ({ body }) => {
    for (const { id } of body.items)
      if (id !== customer.addressId) await customer.delete(`/addresses/${id}`);
  });
  return { addressId: (await customer.post('/addresses', ADDRESS).expect(201)).body.id as string };
}

export const accountExamples: Examples = {
  ...plain(`getHealth getReadiness getServerInfo getPlaces getPlacesVersion getMapStyle
    getMapCopyright getMe downloadMyData listAddresses listFavourites addFavourite removeFavourite
    listMyOrders listMyDeliveries listUsedUpPromotions`),
  getStreetTile: () => ({ params: { version: 'any', z: '14', x: '13704', y: '7517' } }),
  getTomTomTile: () => ({ params: { z: '0', x: '0', y: '0' }, query: { pass: 'made-up' } }),
  listRestaurants: () => ({ query: { ...HOME, q: 'adobo' } }),

  signUp: () => ({ body: { ...PROFILE, email: uniqueEmail(), password: PASSWORD } }),
  signIn: ({ customer }) => ({ body: { email: customer.email, password: PASSWORD } }),
  signInAsSample: () => ({ body: { role: 'customer' } }),
  refreshSession: ({ customer }) => ({ body: { refreshToken: customer.refreshToken } }),
  signOut: async ({ server }) => ({ body: { refreshToken: (await signUp(server)).refreshToken } }),
  async useEmailCode(cast) {
    const email = uniqueEmail();
    return { body: { ...PROFILE, email, code: await mailedCode(cast, email) } };
  },
  async resetPassword(cast) {
    const { email } = await signUp(cast.server);
    return { body: { email, code: await mailedCode(cast, email), password: PASSWORD } };
  },
  async resetByLink({ server }) {
    const { email } = await signUp(server);
    const token = await issueResetToken(server.services.db, email, server.clock.now());
    return { body: { token, password: PASSWORD } };
  },
  setPassword: () => ({ body: { password: PASSWORD, currentPassword: PASSWORD } }),
  deleteMe: () => ({ body: { password: PASSWORD } }),

  updateMe: () => ({ body: { name: PROFILE.name, phone: PROFILE.phone } }),
  registerDevice: () => ({ body: { token: randomUUID(), platform: 'ios', language: 'fil' } }),
  createAddress: () => ({ body: ADDRESS }),
  updateAddress: async (cast) => ({ params: await newAddress(cast), body: ADDRESS }),
  deleteAddress: async (cast) => ({ params: await newAddress(cast) }),

  async joinStaff({ otherShop, customer }) {
    const staffPath = `${otherShop.path}/staff`;
    const { items } = (await otherShop.owner.get(staffPath)).body;
    for (const { id, isOwner } of items)
      if (!isOwner) await otherShop.owner.delete(`${staffPath}/${id}`);
    const { body } = await otherShop.owner.post(staffPath, { email: customer.email }).expect(201);
    return { body: { inviteToken: body.inviteToken } };
  },
};
