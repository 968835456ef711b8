import { subjects } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';

/** Whether the restaurant is paused or busy. It is also how the app learns that a day has ended. */
export const kitchenQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['kitchen', restaurantId],
    queryFn: () => api.getKitchen({ params: { restaurantId } }),
    meta: { dependsOn: [subjects.kitchen(restaurantId), subjects.day(restaurantId)] },
  });
