import { everyPage, type Promotion, subjects } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { serverNow } from '../../../data/server-time';

/** One that starts or ends moves to another part of the list. */
function withChangesAt(promotion: Promotion) {
  const ahead = [promotion.startsAt, promotion.endsAt].find((time) => new Date(time) > serverNow());
  return { ...promotion, changesAt: ahead };
}

export function usePromotions(restaurantId: string) {
  return useQuery({
    queryKey: ['promotions', restaurantId],
    async queryFn() {
      const all = await everyPage((cursor) =>
        api.listPromotions({ params: { restaurantId }, query: { cursor } }),
      );
      return all.map(withChangesAt);
    },
    meta: { dependsOn: [subjects.promotions(restaurantId)] },
  });
}
