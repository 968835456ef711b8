import { randomBytes } from 'node:crypto';
import {
  invalidField,
  membershipOf,
  problem,
  type StaffMember,
  type User,
} from '@food-delivery/contract';
import { DAY, secondsAfter } from '../../../infra/clock';
import { sha256 } from '../../../infra/digest';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import { announceRightsChange, type Tx } from '../../../infra/transaction';
import { mailJob } from '../../notifications';
import { updateUser } from '../../people';
import { announceStaffChange } from './members';
import { findInvite, listMembers, lockInvite, updateMember, upsertMember } from './staff-store';

const INVITE_DAYS = 7;
const MAX_MEMBERS = 200;

interface Invitation {
  restaurantId: string;
  email: string;
  isKitchen?: boolean;
  isRider: boolean;
}

const AS_KITCHEN =
  'In the kitchen, you see every order with its customer, accept or reject it, pause orders and mark dishes sold out.';
const AS_RIDER =
  "As a rider, you take deliveries, and see a customer's name, phone and address while you carry their order.";

export async function invite(
  tx: Tx,
  owner: User,
  { restaurantId, email, isRider, isKitchen = !isRider }: Invitation,
) {
  const others = (await listMembers(tx.db, restaurantId)).filter((m) => m.invitedEmail !== email);
  if (others.length >= MAX_MEMBERS) throw problem('limit-reached', { limit: MAX_MEMBERS });

  const inviteToken = randomBytes(24).toString('base64url');
  const member = await upsertMember(tx.db, {
    restaurantId,
    invitedEmail: email,
    isKitchen,
    isRider,
    isKitchenUnconfirmed: false,
    inviteHash: sha256(inviteToken),
    inviteExpiresAt: secondsAfter(tx.now, INVITE_DAYS * DAY),
    createdAt: tx.now,
  });
  if (!member) throw invalidField('email', 'taken');

  const inviteUrl = `${tx.config.PUBLIC_URL}/app/join/${inviteToken}`;
  const restaurantName = membershipOf(owner, restaurantId)?.restaurantName ?? '';
  mailJob.enqueue(tx, {
    to: email,
    subject: `Join ${restaurantName}`,
    body: [
      `You are invited to work at ${restaurantName}. Open this link and sign in as ${email}:`,
      inviteUrl,
      ...(isKitchen ? [AS_KITCHEN] : []),
      ...(isRider ? [AS_RIDER] : []),
      `The link works once, for ${INVITE_DAYS} days.`,
    ].join('\n\n'),
  });
  return { ...member, inviteToken, inviteUrl };
}

export async function describeInvite({ db, clock }: Services, inviteToken: string) {
  const invited = await findInvite(db, sha256(inviteToken), clock.now());
  if (!invited) throw problem('invite-invalid');
  return invited;
}

export async function acceptInvite(tx: Tx, user: User, inviteToken: string): Promise<StaffMember> {
  const invited = await lockInvite(tx.db, sha256(inviteToken), tx.now);
  if (!invited) throw problem('invite-invalid');
  if (invited.invitedEmail !== user.email) throw problem('invite-for-another');

  const joined = { userId: user.id, inviteHash: null, inviteExpiresAt: null };
  const member = found(await updateMember(tx.db, invited, joined));
  const ownsRestaurant = user.memberships.some(({ isOwner }) => isOwner);
  if (!ownsRestaurant) await updateUser(tx.db, user.id, { role: 'staff' });
  announceRightsChange(tx, user.id);
  announceStaffChange(tx, member.restaurantId);
  return member;
}
