import { email, flag, label, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';

const memberFields = {
  id: out.text,
  restaurantId: out.text,
  /** Null, and the name empty, until the invite is taken up. */
  userId: out.text.nullable(),
  name: out.text,
  invitedEmail: out.text,
  isOwner: out.flag,
  /** Works the board, and so sees every order and its customer. Always true of the owner. */
  isKitchen: out.flag,
  /** Takes deliveries, and sees a customer's details only while carrying their order. */
  isRider: out.flag,
  /** A rider who has `isKitchen` only because all riders once did. Setting `isKitchen` clears this. */
  isKitchenUnconfirmed: out.flag,
  status: oneOf(['invited', 'active']),
  inviteExpiresAt: out.time.nullable(),
};
const staffMember = shape(memberFields);
export type StaffMember = InferType<typeof staffMember>;

const rider = shape({ userId: out.text, name: out.text, isOwner: out.flag });
export type Rider = InferType<typeof rider>;

export const inviteInput = shape({
  email: email(),
  /** The opposite of `isRider`, when left out. */
  isKitchen: flag().optional(),
  isRider: flag().default(false),
}).test(
  ({ isKitchen, isRider }, { createError }) =>
    isKitchen !== false || isRider || createError({ path: 'isKitchen', message: 'no-job' }),
);
export type InviteInput = InferType<typeof inviteInput>;

const memberChanges = shape({ isKitchen: flag(), isRider: flag() }).partial();
export type MemberChanges = InferType<typeof memberChanges>;

export const staffEndpoints = defineEndpoints({
  listStaff: {
    summary: 'The owner, the staff and open invites',
    method: 'GET',
    path: '/restaurants/:restaurantId/staff',
    access: 'owner',
    output: page(staffMember),
  },
  listRiders: {
    summary: 'Those who can be given a delivery',
    method: 'GET',
    path: '/restaurants/:restaurantId/riders',
    access: 'kitchen',
    output: page(rider),
  },
  inviteStaff: {
    summary: 'Invite someone by email; inviting them again replaces the earlier invite',
    method: 'POST',
    path: '/restaurants/:restaurantId/staff',
    touches: ['staff', 'invites'],
    access: 'owner',
    idempotent: true,
    body: inviteInput,
    output: shape({ ...memberFields, inviteToken: out.text, inviteUrl: out.text }),
    status: 201,
  },
  updateStaff: {
    summary: 'Switch Kitchen or Rider on or off; the one that is left out stays as it is',
    method: 'PATCH',
    path: '/restaurants/:restaurantId/staff/:staffId',
    touches: ['staff', 'invites'],
    access: 'owner',
    body: memberChanges,
    output: staffMember,
  },
  removeStaff: {
    summary: 'Remove someone or withdraw an invite; their deliveries are freed',
    method: 'DELETE',
    path: '/restaurants/:restaurantId/staff/:staffId',
    touches: ['staff', 'invites'],
    access: 'owner',
  },
  getInvite: {
    summary: 'Where an invite is from and what it allows, for whoever holds its link',
    method: 'GET',
    path: '/staff/invites/:inviteToken',
    access: 'anyone',
    output: shape({
      restaurantId: out.text,
      restaurantName: out.text,
      isKitchen: out.flag,
      isRider: out.flag,
    }),
  },
  joinStaff: {
    summary: 'Take up an invite, signed in with the invited address',
    method: 'POST',
    path: '/staff/join',
    touches: ['account'],
    access: 'signed-in',
    idempotent: true,
    body: shape({ inviteToken: label(100) }),
    output: staffMember,
  },
});
