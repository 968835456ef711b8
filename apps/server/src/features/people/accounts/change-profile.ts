import {
  type accountEndpoints,
  assertAsSeen,
  type BodyOf,
  problem,
  profileInput,
  type User,
} from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import { normalisePhone } from '../../../infra/phone';
import type { Tx } from '../../../infra/transaction';
import { findUser, lockUser, updateUser } from './user-store';

export async function changeProfile(
  tx: Tx,
  userId: string,
  { seen, ...changes }: BodyOf<typeof accountEndpoints.updateMe>,
): Promise<User> {
  // A checkout takes the same lock, so its order either has the new number or is given it below.
  const before = (await lockUser(tx.db, userId)) && (await findUser(tx.db, userId));
  if (!before) throw problem('unauthenticated');
  const phone = changes.phone && normalisePhone(changes.phone, tx.installation);
  assertAsSeen(profileInput, before, { ...changes, phone, seen });
  await updateUser(tx.db, userId, { ...changes, phone });

  const user = found(await findUser(tx.db, userId));
  if (user.phone !== before.phone)
    for (const follow of tx.followers.phoneChanged) await follow(tx, user);
  return user;
}
