import { problem, type StaffMember, type User } from '@food-delivery/contract';
import { canRide } from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import { announceRightsChange, type Tx } from '../../../infra/transaction';
import { freeDeliveries } from '../../orders';
import { findUser, updateUser } from '../../people';
import {
  deleteMember,
  listMembers,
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
    isRider: false,
    createdAt: tx.now,
  });
  announceRightsChange(tx, owner.id);
}

export async function setRiderFlag(tx: Tx, key: MemberKey, isRider: boolean): Promise<StaffMember> {
  const member = found(await updateMember(tx.db, key, { isRider }));
  if (member.userId) {
    if (!canRide(member)) await freeDeliveries(tx, member.restaurantId, member.userId);
    announceRightsChange(tx, member.userId);
  }
  return member;
}

export async function removeMember(tx: Tx, key: MemberKey): Promise<void> {
  const { isOwner, userId, restaurantId } = found(await deleteMember(tx.db, key));
  if (isOwner) throw problem('forbidden');
  if (!userId) return;

  await freeDeliveries(tx, restaurantId, userId);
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
