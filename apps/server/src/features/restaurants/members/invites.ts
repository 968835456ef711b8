import {
  invalidField,
  membershipOf,
  problem,
  type StaffMember,
  type User,
} from '@food-delivery/contract';
import { DAY, secondsAfter } from '../../../infra/clock';
import { sha256, sign } from '../../../infra/digest';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import { announceRightsChange, touch, type Tx } from '../../../infra/transaction';
import { mailJob } from '../../notifications';
import { updateUser } from '../../people';
import {
  findInvite,
  findMember,
  listMembers,
  lockInvite,
  type MemberKey,
  updateMember,
  upsertMember,
} from './staff-store';

const INVITE_DAYS = 7;
const MAX_MEMBERS = 200;
const TOKEN_LENGTH = 32;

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

/** A link is derived and not drawn, so that it can be given again although only its hash is stored. */
function linkOf(
  { config, installation }: Services,
  { restaurantId, invitedEmail }: Pick<StaffMember, 'restaurantId' | 'invitedEmail'>,
  expiresAt: Date,
) {
  const signed = `invite ${restaurantId} ${invitedEmail} ${expiresAt.toISOString()}`;
  const inviteToken = sign(signed, installation.tokenSecret).slice(0, TOKEN_LENGTH);
  return { inviteToken, inviteUrl: `${config.PUBLIC_URL}/app/join/${inviteToken}` };
}

export async function invite(
  tx: Tx,
  owner: User,
  { restaurantId, email, isRider, isKitchen = !isRider }: Invitation,
) {
  const members = await listMembers(tx.db, restaurantId);
  const earlier = members.find(({ invitedEmail }) => invitedEmail === email);
  if (!earlier && members.length >= MAX_MEMBERS)
    throw problem('limit-reached', { limit: MAX_MEMBERS });

  // Always later than the invite that it replaces, whose link must stop working.
  const expiresAt = new Date(
    Math.max(
      +secondsAfter(tx.now, INVITE_DAYS * DAY),
      +new Date(earlier?.inviteExpiresAt ?? 0) + 1,
    ),
  );
  const { inviteToken, inviteUrl } = linkOf(tx, { restaurantId, invitedEmail: email }, expiresAt);
  const member = await upsertMember(tx.db, {
    restaurantId,
    invitedEmail: email,
    isKitchen,
    isRider,
    isKitchenUnconfirmed: false,
    inviteHash: sha256(inviteToken),
    inviteExpiresAt: expiresAt,
    createdAt: tx.now,
  });
  if (!member) throw invalidField('email', 'taken');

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

/** An invite that is still open, with the link that works now. */
export async function recallInvite(services: Services, key: MemberKey) {
  const member = await findMember(services.db, key);
  const expiresAt = new Date(member?.inviteExpiresAt ?? 0);
  if (!member || expiresAt <= services.clock.now()) throw problem('invite-invalid');
  return { ...member, ...linkOf(services, member, expiresAt) };
}

export async function describeInvite({ db, clock }: Services, inviteToken: string) {
  const invited = await findInvite(db, sha256(inviteToken));
  if (!invited || new Date(invited.inviteExpiresAt ?? 0) <= clock.now())
    throw problem('invite-invalid', { restaurantId: invited?.restaurantId });
  return invited;
}

export async function acceptInvite(tx: Tx, user: User, inviteToken: string): Promise<StaffMember> {
  const invited = await lockInvite(tx.db, sha256(inviteToken), tx.now);
  if (!invited) throw problem('invite-invalid');
  if (invited.invitedEmail !== user.email) throw problem('invite-for-another');

  // The hash stays, so that a member who opens their link again can be told that they have joined.
  const joined = { userId: user.id, inviteExpiresAt: null };
  const member = found(await updateMember(tx.db, invited, joined));
  const ownsRestaurant = user.memberships.some(({ isOwner }) => isOwner);
  if (!ownsRestaurant) await updateUser(tx.db, user.id, { role: 'staff' });
  announceRightsChange(tx, user.id);
  touch(tx, member.restaurantId, 'staff');
  return member;
}
