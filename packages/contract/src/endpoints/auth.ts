import { email, rawText, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { profileFields, user } from './accounts';

/**
 * A browser sends this header with the value `cookie`, and its refresh token then travels only in
 * an HttpOnly cookie. No other site can add the header, so no other site can use the cookie.
 */
export const SESSION_TRANSPORT_HEADER = 'x-session-transport';

/** Set beside that cookie. It holds no secret, and tells a page that there is a session to ask for. */
export const SIGNED_IN_COOKIE = 'signed_in';

export const session = shape({
  accessToken: out.text,
  /** Seconds for which the access token is good. */
  expiresIn: out.integer,
  refreshToken: out.text.optional(),
  user,
});
export type Session = InferType<typeof session>;

export const password = rawText(200).min(1, 'required');
export const newPassword = rawText(200).min(8, 'too-short');

export const signUpInput = shape({ ...profileFields, email: email(), password: newPassword });
export type SignUpInput = InferType<typeof signUpInput>;
export const signInInput = shape({ email: email(), password });

const refreshInput = shape({ refreshToken: rawText(200).optional() });

export const authEndpoints = defineEndpoints({
  signUp: {
    summary: 'Create an account',
    method: 'POST',
    path: '/auth/signUp',
    touches: [],
    access: 'anyone',
    idempotent: true,
    body: signUpInput,
    output: session,
    status: 201,
  },
  signIn: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/signIn',
    touches: [],
    access: 'anyone',
    body: signInInput,
    output: session,
  },
  refreshSession: {
    summary: 'Trade a refresh token for new tokens; it works until its successor is used',
    method: 'POST',
    path: '/auth/refresh',
    touches: [],
    access: 'anyone',
    body: refreshInput,
    output: session,
  },
  signOut: {
    summary: 'End the session of a refresh token, and forget its device',
    method: 'POST',
    path: '/auth/signOut',
    touches: [],
    access: 'anyone',
    body: refreshInput,
  },
});
