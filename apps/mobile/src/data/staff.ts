import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { refetchAfresh } from './query-client';

export const staffQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['staff', restaurantId, 'members'],
    queryFn: async () => (await api.listStaff({ params: { restaurantId } })).items,
  });

export const ridersQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['staff', restaurantId, 'riders'],
    queryFn: async () => (await api.listRiders({ params: { restaurantId } })).items,
  });

export const reloadStaff = () => refetchAfresh(['staff']);
