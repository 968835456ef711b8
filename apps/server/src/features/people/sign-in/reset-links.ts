import { randomBytes } from 'node:crypto';
import { problem } from '@food-delivery/contract';
import { HOUR, secondsAfter } from '../../../infra/clock';
import type { Db } from '../../../infra/db/database';
import { sha256 } from '../../../infra/digest';
import { forgiveTries } from '../../../infra/rate-limit';
import type { Services } from '../../../infra/services';
import { transact } from '../../../infra/transaction';
import { findCredentials, lockUser, updateUser } from '../accounts/user-store';
import { PASSWORD_TRIES } from './limits';
import { hashPassword } from './passwords';
import { findResetLink, saveResetLink } from './reset-link-store';
import { endOtherSessions, startSession } from './sessions';

export const RESET_LINK_HOURS = 24;

/** For the operator to pass on by hand. Undefined when the address has no account. */
export async function issueResetToken(db: Db, email: string, now: Date) {
  const account = await findCredentials(db, email);
  if (!account) return undefined;
  const token = randomBytes(24).toString('base64url');
  const expiresAt = secondsAfter(now, RESET_LINK_HOURS * HOUR);
  await saveResetLink(db, { userId: account.id, tokenHash: sha256(token), expiresAt });
  return token;
}

/** The link did not come by mail, so it does not confirm the address. */
export async function resetByLink(services: Services, input: { token: string; password: string }) {
  async function holderOfLink({ db, clock }: Services) {
    const link = await findResetLink(db, sha256(input.token), clock.now());
    if (!link) throw problem('reset-link-invalid');
    return link.userId;
  }

  const userId = await holderOfLink(services);
  const passwordHash = await hashPassword(input.password);
  return transact(services, async (tx) => {
    // Of two uses at once, the second waits here and then finds the link gone.
    await lockUser(tx.db, userId);
    await holderOfLink(tx);
    await updateUser(tx.db, userId, { passwordHash });
    await endOtherSessions(tx, userId);
    const session = await startSession(tx, userId);
    await forgiveTries(tx, PASSWORD_TRIES, session.user.email);
    return session;
  });
}
