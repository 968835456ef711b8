import { label, oneOf, point, shape, text } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { changesTo } from '../core/seen';

const membership = shape({
  restaurantId: out.text,
  restaurantName: out.text,
  isOwner: out.flag,
  isKitchen: out.flag,
  isRider: out.flag,
});
export type Membership = InferType<typeof membership>;

export const user = shape({
  id: out.text,
  email: out.text,
  /** Empty, like the phone, until someone who came in by email code has given it. */
  name: out.text,
  phone: out.text,
  /** The side of the app that opens first. Rights come from `memberships`. */
  role: oneOf(['customer', 'owner', 'staff']),
  hasPassword: out.flag,
  isEmailVerified: out.flag,
  createdAt: out.time,
  memberships: out.list(membership),
});
export type User = InferType<typeof user>;

export const profileFields = {
  name: label(80),
  phone: label(30),
  role: oneOf(['customer', 'owner']),
};

export const profileInput = shape(profileFields);

const address = shape({
  id: out.text,
  userId: out.text,
  label: out.text,
  line: out.text,
  notes: out.text,
  lat: out.number,
  lng: out.number,
});
export type Address = InferType<typeof address>;

const addressFields = { label: label(40), line: label(200), notes: text(300), ...point };
export const addressInput = shape({ ...addressFields, notes: addressFields.notes.default('') });
export type AddressInput = InferType<typeof addressInput>;

export const accountEndpoints = defineEndpoints({
  getMe: {
    summary: 'The signed-in person',
    method: 'GET',
    path: '/me',
    access: 'signed-in',
    output: user,
  },
  updateMe: {
    summary: 'Change name, phone or role',
    method: 'PATCH',
    path: '/me',
    touches: ['account', 'staff', 'money'],
    access: 'signed-in',
    body: changesTo(profileFields),
    output: user,
  },
  listAddresses: {
    summary: 'Saved addresses, newest first',
    method: 'GET',
    path: '/addresses',
    access: 'signed-in',
    output: page(address),
  },
  createAddress: {
    summary: 'Save an address',
    method: 'POST',
    path: '/addresses',
    touches: ['addresses'],
    access: 'signed-in',
    idempotent: true,
    body: addressInput,
    output: address,
    status: 201,
  },
  updateAddress: {
    summary: 'Change an address',
    method: 'PATCH',
    path: '/addresses/:addressId',
    touches: ['addresses'],
    access: 'signed-in',
    body: changesTo(addressFields),
    output: address,
  },
  deleteAddress: {
    summary: 'Remove an address',
    method: 'DELETE',
    path: '/addresses/:addressId',
    touches: ['addresses'],
    access: 'signed-in',
  },
});

export function membershipOf({ memberships }: User, restaurantId: string | undefined) {
  return memberships.find((membership) => membership.restaurantId === restaurantId) ?? null;
}
