import { invalidField, problem } from '@food-delivery/contract';
import { MINUTE, secondsAfter } from '../../../infra/clock';
import type { Caller } from '../../../infra/http/routes';
import { forgiveTries, spendTry } from '../../../infra/rate-limit';
import type { Services } from '../../../infra/services';
import { transact } from '../../../infra/transaction';
import { findCaller, findCredentials, updateUser } from '../accounts/user-store';
import { withCode } from './email-codes';
import { PASSWORD_TRIES } from './limits';
import { hashPassword, isPasswordRight } from './passwords';
import { hasBegunSince } from './session-store';
import { endOtherSessions, startSession } from './sessions';

const FIRST_PASSWORD_SECONDS = 15 * MINUTE;

/** For what a borrowed, unlocked phone must not be enough to do. */
export async function confirmPassword(
  services: Services,
  { email }: Caller,
  field: string,
  password: string | undefined,
) {
  if (!password) throw invalidField(field, 'required');
  await spendTry(services, PASSWORD_TRIES, email);
  const account = await findCredentials(services.db, email);
  if (!(await isPasswordRight(password, account?.passwordHash)))
    throw invalidField(field, 'incorrect');
  await forgiveTries(services, PASSWORD_TRIES, email);
}

/** A password is proof for grave changes, so the first one needs a code that was typed just now. */
async function assertJustSignedIn({ db, clock }: Services, { sessionId }: Caller) {
  const since = secondsAfter(clock.now(), -FIRST_PASSWORD_SECONDS);
  if (!(await hasBegunSince(db, sessionId, since))) throw problem('sign-in-again');
}

export async function setPassword(
  services: Services,
  caller: Caller,
  input: { password: string; currentPassword?: string },
) {
  if (caller.hasPassword)
    await confirmPassword(services, caller, 'currentPassword', input.currentPassword);
  else await assertJustSignedIn(services, caller);
  const passwordHash = await hashPassword(input.password);
  await transact(services, async (tx) => {
    await updateUser(tx.db, caller.id, { passwordHash });
    // With the row now locked: a reset may have ended this session while the hash was computed.
    if (!(await findCaller(tx.db, caller.sessionId))) throw problem('unauthenticated');
    await endOtherSessions(tx, caller.id, caller.sessionId);
  });
}

export async function resetPassword(
  services: Services,
  input: { email: string; code: string; password: string },
) {
  const passwordHash = await hashPassword(input.password);
  return withCode(services, input, async (tx) => {
    const account = await findCredentials(tx.db, input.email);
    if (!account) throw invalidField('email', 'no-account');
    await updateUser(tx.db, account.id, {
      passwordHash,
      emailVerifiedAt: account.emailVerifiedAt ?? tx.now,
    });
    await endOtherSessions(tx, account.id);
    await forgiveTries(tx, PASSWORD_TRIES, input.email);
    return startSession(tx, account.id);
  });
}
