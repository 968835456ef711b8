import {
  invalidField,
  type MemberChanges,
  problem,
  type StaffMember,
  type User,
} from '@food-delivery/contract';
import { canRide } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import { announceRightsChange, type Tx } from '../../../infra/transaction';
import { findUser, updateUser } from '../../people';
import {
  deleteMember,
  listMembers,
  lockMember,
  type MemberKey,
  updateMember,
  upsertMember,
} from './staff-store';

export async function addOwner(tx: Tx, restaurantId: string, owner: User): Promise<void> {
  await upsertMember(tx.db, {
    restaurantId,
    userId: owner.id,
    invitedEmail: owner.email,
    isOwner: true,
    isKitchen: true,
    isRider: false,
    createdAt: tx.now,
  });
  announceRightsChange(tx, owner.id);
}

async function stopRiding(tx: Tx, restaurantId: string, riderId: string) {
  for (const follow of tx.followers.riderStopped) await follow(tx, { restaurantId, riderId });
}

export async function changeMember(
  tx: Tx,
  key: MemberKey,
  { isKitchen, isRider }: MemberChanges,
): Promise<StaffMember> {
  const stored = found(await lockMember(tx.db, key));
  if (stored.isOwner && isKitchen === false) throw invalidField('isKitchen', 'invalid');
  // With Rider switched off, the question of whether this rider needs the kitchen has gone too.
  const isKitchenUnconfirmed =
    stored.isKitchenUnconfirmed && isKitchen === undefined && isRider !== false;
  const member = found(
    await updateMember(tx.db, key, { isKitchen, isRider, isKitchenUnconfirmed }),
  );
  if (member.userId) {
    if (!canRide(member)) await stopRiding(tx, member.restaurantId, member.userId);
    announceRightsChange(tx, member.userId);
  }
  return member;
}

export async function removeMember(tx: Tx, key: MemberKey): Promise<void> {
  const { isOwner, userId, restaurantId } = found(await deleteMember(tx.db, key));
  if (isOwner) throw problem('forbidden');
  if (userId) await letGo(tx, restaurantId, userId);
}

async function letGo(tx: Tx, restaurantId: string, userId: string) {
  await stopRiding(tx, restaurantId, userId);
  const user = await findUser(tx.db, userId);
  if (user?.role === 'staff' && user.memberships.length === 0) {
    await updateUser(tx.db, userId, { role: 'customer' });
  }
  announceRightsChange(tx, userId);
}

export async function removeEveryone(tx: Tx, restaurantId: string): Promise<void> {
  for (const { id } of await listMembers(tx.db, restaurantId))
    await removeMember(tx, { restaurantId, id });
}
