import { type authEndpoints, type BodyOf, isProblem, problem } from '@food-delivery/contract';
import { type Idempotency, transactOnce } from '../../../infra/idempotency';
import { normalisePhone } from '../../../infra/phone';
import { forgiveTries, spendTry } from '../../../infra/rate-limit';
import type { Services } from '../../../infra/services';
import { transact } from '../../../infra/transaction';
import { findCredentials, insertUser, lockUser } from '../accounts/user-store';
import { PASSWORD_TRIES } from './limits';
import { hashPassword, isPasswordRight } from './passwords';
import { type IssuedSession, startSession } from './sessions';

export async function signUp(
  services: Services,
  { password, ...profile }: BodyOf<typeof authEndpoints.signUp>,
  idempotency: Idempotency | undefined,
): Promise<IssuedSession> {
  /** The key alone opens nothing: a repeat signs in as anyone would, with the password. */
  async function recall(id: string) {
    try {
      return { id, ...(await signIn(services, { email: profile.email, password })) };
    } catch (error) {
      throw isProblem(error, 'wrong-credentials') ? problem('idempotency-key-reused') : error;
    }
  }

  const passwordHash = await hashPassword(password);
  return transactOnce(services, idempotency, {
    async work(tx) {
      const phone = normalisePhone(profile.phone, tx.installation);
      const user = await insertUser(tx.db, { ...profile, phone, passwordHash, createdAt: tx.now });
      if (!user) throw problem('email-taken', { errors: [{ field: 'email', code: 'taken' }] });
      return { id: user.id, ...(await startSession(tx, user.id)) };
    },
    recall,
  });
}

export async function signIn(
  services: Services,
  { email, password }: BodyOf<typeof authEndpoints.signIn>,
) {
  await spendTry(services, PASSWORD_TRIES, email);
  const account = await findCredentials(services.db, email);
  const isRight = await isPasswordRight(password, account?.passwordHash);
  if (!account || !isRight) throw problem('wrong-credentials');
  await forgiveTries(services, PASSWORD_TRIES, email);
  return transact(services, async (tx) => {
    // Checking a password is slow, and it may have been reset or removed in the meantime.
    await lockUser(tx.db, account.id);
    const latest = await findCredentials(tx.db, email);
    if (latest?.passwordHash !== account.passwordHash) throw problem('wrong-credentials');
    return startSession(tx, account.id);
  });
}
