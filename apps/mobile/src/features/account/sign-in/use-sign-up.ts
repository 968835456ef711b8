import {
  createClient,
  endpoints,
  isProblem,
  isRefusal,
  type Session,
  type SignUpInput,
} from '@food-delivery/contract';
import { useRef } from 'react';
import { api } from '../../../data/api';
import { sendOnce } from '../../../data/connection';
import { signInWith } from '../../../data/session';
import { useCreateOnce } from '../../../forms/use-create-once';
import { i18n } from '../../../i18n';
import { confirm } from '../../../ui/confirm';

const clientOf = ({ accessToken }: Session) =>
  createClient(endpoints, (endpoint, input) => sendOnce(endpoint, input, accessToken));

/** The account that one of these made under this key, if any did. Only a true repeat opens it. */
async function findMade(earlier: SignUpInput[], idempotencyKey: string) {
  for (const sent of earlier) {
    try {
      return { sent, session: await api.signUp({ body: sent, idempotencyKey }) };
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
  return undefined;
}

/** The first address may be no typo: the phone may have been handed to someone else. */
const agreesToDelete = (email: string) =>
  confirm({
    title: i18n.t('auth.firstTry.title'),
    message: i18n.t('auth.firstTry.message', { email }),
    confirmLabel: i18n.t('auth.firstTry.delete'),
    cancelLabel: i18n.t('auth.firstTry.keep'),
    isDestructive: true,
  });

/**
 * Gives the account that an unanswered try made the details typed since. An address cannot be
 * changed, so another one gets an account of its own, and there is then no session to return.
 */
async function correct(earlier: SignUpInput[], idempotencyKey: string, body: SignUpInput) {
  const made = await findMade(earlier, idempotencyKey);
  if (!made) return undefined;
  const { sent, session } = made;
  const { email, password, ...profile } = body;
  const account = clientOf(session);
  if (email !== sent.email) {
    if (await agreesToDelete(sent.email))
      await account.deleteMe({ body: { password: sent.password } });
    return undefined;
  }
  const user = await account.updateMe({ body: profile });
  if (password !== sent.password)
    await account.setPassword({ body: { password, currentPassword: sent.password } });
  return { ...session, user };
}

/** Signs up and in. However many replies are lost, it leaves one account, with what was typed last. */
export function useSignUp() {
  const createOnce = useCreateOnce<SignUpInput>();
  const unanswered = useRef<SignUpInput[]>([]);

  async function create(body: SignUpInput, idempotencyKey: string): Promise<Session> {
    try {
      return await api.signUp({ body, idempotencyKey });
    } catch (error) {
      const earlier = unanswered.current;
      if (!isRefusal(error)) unanswered.current = [...earlier, body];
      if (isProblem(error, 'idempotency-key-reused')) {
        const session = await correct(earlier, idempotencyKey, body);
        if (session) return session;
      }
      // The server keeps the key for ten minutes. After that, the password alone shows whose account it is.
      if (isProblem(error, 'email-taken') && earlier.some(({ email }) => email === body.email))
        return api.signIn({ body }).catch(() => Promise.reject(error));
      throw error;
    }
  }

  return (body: SignUpInput) => signInWith(() => createOnce(body, { create }));
}
