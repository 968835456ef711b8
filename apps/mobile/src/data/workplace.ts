import type { Membership } from '@food-delivery/contract';
import { useSession } from './session-state';
import { createUserStore } from './user-store';

const choice = createUserStore<{ restaurantId?: string }>('workplace', {});

export function chooseWorkplace(restaurantId: string): void {
  choice.update(() => ({ restaurantId }));
}

/** The restaurant that the restaurant side shows, if the person belongs to any. */
export function useWorkplaceIfAny(): Membership | undefined {
  const chosenId = choice.use((state) => state.restaurantId);
  const memberships = useSession((state) => state.user?.memberships);
  return memberships?.find(({ restaurantId }) => restaurantId === chosenId) ?? memberships?.[0];
}

/** For screens that the navigator shows only to a restaurant's members. */
export function useWorkplace(): Membership {
  const workplace = useWorkplaceIfAny();
  if (!workplace) throw new Error('This screen needs a member of a restaurant');
  return workplace;
}
