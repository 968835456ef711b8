import { everyPage } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';

export function usePromotions(restaurantId: string) {
  return useQuery({
    queryKey: ['promotions', restaurantId],
    queryFn: () =>
      everyPage((cursor) => api.listPromotions({ params: { restaurantId }, query: { cursor } })),
  });
}

export const reloadPromotions = () => queryClient.invalidateQueries({ queryKey: ['promotions'] });
