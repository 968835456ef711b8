import { isKnownToRestaurant, type OrderState } from './order';

/** A person's present standing in one restaurant. An owner always has `isKitchen`. */
interface MemberRights {
  isOwner: boolean;
  isKitchen: boolean;
  isRider: boolean;
}

export type ActorRole = 'customer' | 'kitchen' | 'rider' | 'owner' | 'system';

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
  order: Pick<OrderState, 'submittedAt' | 'claimedAt'> & { customerId: string | null },
  person: { id: string; name: string },
  rights: MemberRights | null,
): Actor {
  const roles: ActorRole[] = order.customerId === person.id ? ['customer'] : [];
  if (rights && isKnownToRestaurant(order)) {
    if (rights.isKitchen) roles.push('kitchen');
    if (rights.isRider) roles.push('rider');
    if (rights.isOwner) roles.push('owner');
  }
  return { id: person.id, name: person.name, roles };
}

/** A rider's position leads to the customer's door, so other riders do not see it. */
export const mayFollowRider = ({ roles }: Actor) =>
  roles.includes('customer') || roles.includes('kitchen');
