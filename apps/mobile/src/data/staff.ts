import { subjects } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';

export const staffQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['staff', restaurantId, 'members'],
    queryFn: async () => (await api.listStaff({ params: { restaurantId } })).items,
    meta: { dependsOn: [subjects.staff(restaurantId)] },
  });

export const ridersQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['staff', restaurantId, 'riders'],
    queryFn: async () => (await api.listRiders({ params: { restaurantId } })).items,
    meta: { dependsOn: [subjects.staff(restaurantId)] },
  });
