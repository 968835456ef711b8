import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';

export function useStaff(restaurantId: string) {
  return useQuery({
    queryKey: ['staff', restaurantId],
    queryFn: async () => (await api.listStaff({ params: { restaurantId } })).items,
  });
}

export const reloadStaff = () => queryClient.invalidateQueries({ queryKey: ['staff'] });
