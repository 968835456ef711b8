import { type Membership, membershipOf, type User } from '@food-delivery/contract';
import { canRide } from '@food-delivery/domain';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from './session-state';
import { createUserStore } from './user-store';

const choice = createUserStore<{ restaurantId?: string }>('workplace', {});

export function chooseWorkplace(restaurantId: string): void {
  choice.update(() => ({ restaurantId }));
}

function workplaceOf(user: User | null, chosenId: string | undefined): Membership | undefined {
  const kitchens = user?.memberships.filter(({ isKitchen }) => isKitchen) ?? [];
  return kitchens.find(({ restaurantId }) => restaurantId === chosenId) ?? kitchens[0];
}

/** Kitchen being switched on elsewhere must not take the device off the board that it rings for. */
export function keepWorkplace(before: User, after: User): void {
  const { restaurantId: chosenId } = choice.read();
  const [shown, next] = [workplaceOf(before, chosenId), workplaceOf(after, chosenId)];
  const isSwitchedOn = next && membershipOf(before, next.restaurantId)?.isKitchen === false;
  if (shown && isSwitchedOn && membershipOf(after, shown.restaurantId)?.isKitchen)
    chooseWorkplace(shown.restaurantId);
}

function usePlacesWhere(isWanted: (membership: Membership) => boolean): Membership[] {
  return useSession(useShallow(({ user }) => user?.memberships.filter(isWanted) ?? []));
}

/** Whether the person works anywhere, in a kitchen or on the road. */
export const useIsMember = () => useSession(({ user }) => Boolean(user?.memberships.length));

export const useKitchens = () => usePlacesWhere(({ isKitchen }) => isKitchen);

/** Where the person can be given a delivery. Deliveries shows them all at once. */
export const useRidingPlaces = () => usePlacesWhere(canRide);

/** The restaurant whose kitchen the app shows. Someone who only rides has none. */
export function useWorkplaceIfAny(): Membership | undefined {
  const chosenId = choice.use((state) => state.restaurantId);
  return useSession(useShallow(({ user }) => workplaceOf(user, chosenId)));
}

/** For screens that the navigator shows only to those who work in a kitchen. */
export function useWorkplace(): Membership {
  const workplace = useWorkplaceIfAny();
  if (!workplace) throw new Error('This screen needs someone who works in a kitchen');
  return workplace;
}
