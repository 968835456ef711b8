import { email, flag, label, shape, tidied } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { profileFields } from './accounts';
import { newPassword, password, session } from './auth';

const { name, phone, role } = profileFields;
const code = label(20).transform(tidied((typed) => typed.replace(/[\s-]/g, '')));

export const emailInput = shape({ email: email() });
export const codeInput = shape({ code });
export const resetInput = shape({ code, password: newPassword });
export const newPasswordInput = shape({ password: newPassword });
export const passwordInput = shape({ password: newPassword, currentPassword: password.optional() });
/** One or the other shows that the account's own person is at the device. */
export const proofInput = shape({ password: password.optional(), code: code.optional() });
export type Proof = InferType<typeof proofInput>;

export const deletionInput = proofInput.shape({
  /** Go ahead although a refund is still on its way. */
  despiteRefund: flag().optional(),
});

export const credentialEndpoints = defineEndpoints({
  useEmailCode: {
    summary:
      'With `email` alone, mail a code. With `code` too, sign in or sign up, or confirm the address of the session that asks',
    method: 'POST',
    path: '/auth/code',
    touches: ['account'],
    access: 'optionally-signed-in',
    body: shape({
      email: email(),
      code: code.optional(),
      name: name.optional(),
      phone: phone.optional(),
      role: role.optional(),
    }),
    output: session.shape({ wasPasswordRemoved: out.flag }).partial(),
  },
  resetPassword: {
    summary: 'Set a new password with an email code, and end every other session',
    method: 'POST',
    path: '/auth/resetPassword',
    touches: [],
    access: 'anyone',
    body: resetInput.shape({ email: email() }),
    output: session,
  },
  resetByLink: {
    summary:
      "Set a new password with the token from an operator's link, and end every other session",
    method: 'POST',
    path: '/auth/resetByLink',
    touches: [],
    access: 'anyone',
    body: newPasswordInput.shape({ token: label(200) }),
    output: session,
  },
  setPassword: {
    summary: 'Set or change the password, and end every other session',
    method: 'POST',
    path: '/me/password',
    touches: ['account'],
    access: 'signed-in',
    body: passwordInput,
  },
});

export const deletionEndpoints = defineEndpoints({
  deleteMe: {
    summary: 'Delete the account, with its `password` or an email `code`. Orders stay, anonymised',
    method: 'DELETE',
    path: '/me',
    touches: ['storefront', 'staff', 'money'],
    access: 'signed-in',
    body: deletionInput,
  },
});
