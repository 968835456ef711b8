import { subjects } from '@food-delivery/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';

export const paymentAccountsQuery = (restaurantId: string) =>
  queryOptions({
    queryKey: ['payment-accounts', restaurantId],
    queryFn: () => api.getPaymentAccounts({ params: { restaurantId } }),
    meta: { dependsOn: [subjects.paymentAccounts(restaurantId)] },
  });
