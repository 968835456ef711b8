import { type Order, subjects } from '@food-delivery/contract';
import { isByHand } from '@food-delivery/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useUser } from '../../../data/session-state';

/** Keyed by the order's version, which every change to a claim raises. */
export function useTransfer({ id: orderId, restaurantId, version, paymentProvider }: Order) {
  return useQuery({
    queryKey: ['transfer', orderId, version],
    queryFn: () => api.getTransfer({ params: { orderId } }),
    enabled: isByHand(paymentProvider),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {
      dependsOn: [subjects.storefront(restaurantId), subjects.ownMoney(useUser().id)],
      isTransient: true,
    },
  });
}
