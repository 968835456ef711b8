import type { BodyOf, credentialEndpoints } from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import type { Caller } from '../../../infra/http/routes';
import { normalisePhone } from '../../../infra/phone';
import type { Tx } from '../../../infra/transaction';
import { findCredentials, findUser, insertUser, updateUser } from '../accounts/user-store';
import { endOtherSessions, startSession } from './sessions';

type CodeRequest = BodyOf<typeof credentialEndpoints.useEmailCode>;

export async function signInByCode(
  tx: Tx,
  { email, name = '', phone, role = 'customer' }: CodeRequest,
) {
  const profile = { email, name, role, phone: phone ? normalisePhone(phone, tx.installation) : '' };
  await insertUser(tx.db, { ...profile, emailVerifiedAt: tx.now, createdAt: tx.now });
  const { id, passwordHash, emailVerifiedAt } = found(await findCredentials(tx.db, email));

  // Anyone can sign up with another's address. Its real holder must not inherit their way in.
  const isFirstProof = emailVerifiedAt === null;
  if (isFirstProof) {
    await updateUser(tx.db, id, { emailVerifiedAt: tx.now, passwordHash: null });
    await endOtherSessions(tx, id);
  }
  return {
    ...(await startSession(tx, id)),
    wasPasswordRemoved: isFirstProof && passwordHash !== null,
  };
}

/** Proof from inside a session shows that its password and its address have the same holder. */
export async function confirmEmail(tx: Tx, { id, sessionId }: Caller) {
  await updateUser(tx.db, id, { emailVerifiedAt: tx.now });
  return {
    accessToken: tx.accessTokens.sign(id, sessionId),
    user: found(await findUser(tx.db, id)),
  };
}
