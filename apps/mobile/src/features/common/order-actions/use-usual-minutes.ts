import { kitchenMinutes, MAX_PREP_MINUTES } from '@food-delivery/domain';
import { useQuery } from '@tanstack/react-query';
import { menuQuery } from '../../../data/menu';

const FALLBACK_PREP_MINUTES = 20;

/** The prep time to suggest when an order is accepted. */
export function useUsualMinutes(restaurantId: string): number {
  const { data: minutes = FALLBACK_PREP_MINUTES } = useQuery({
    ...menuQuery(restaurantId),
    refetchOnMount: false,
    select: ({ restaurant }) => kitchenMinutes(restaurant),
  });
  return Math.min(minutes, MAX_PREP_MINUTES);
}
