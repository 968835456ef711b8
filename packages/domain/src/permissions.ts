/** A person's present standing in one restaurant. */
interface MemberRights {
  isOwner: boolean;
  isRider: boolean;
}

export type ActorRole = 'customer' | 'staff' | 'rider' | 'owner' | 'system';

/** Whoever gives an order a command. One person may hold several roles in the same order. */
export interface Actor {
  id: string | null;
  name: string;
  roles: readonly ActorRole[];
}

export const SYSTEM: Actor = { id: null, name: '', roles: ['system'] };

/** Owners of small places deliver themselves, so they need no rider flag. */
export function canRide({ isOwner, isRider }: MemberRights): boolean {
  return isOwner || isRider;
}

/** A person with no roles has no business with the order, and may not even see it. */
export function actorIn(
  order: { customerId: string | null; submittedAt: string | null; claimedAt: string | null },
  person: { id: string; name: string },
  rights: MemberRights | null,
): Actor {
  const roles: ActorRole[] = order.customerId === person.id ? ['customer'] : [];
  if (rights && (order.submittedAt ?? order.claimedAt) !== null) {
    roles.push('staff');
    if (rights.isRider) roles.push('rider');
    if (rights.isOwner) roles.push('owner');
  }
  return { id: person.id, name: person.name, roles };
}
