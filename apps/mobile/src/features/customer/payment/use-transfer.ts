import type { Order } from '@food-delivery/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';

/** Keyed by the order's version, which every change to a claim raises. */
export function useTransfer({ id: orderId, version, paymentProvider }: Order) {
  return useQuery({
    queryKey: ['transfer', orderId, version],
    queryFn: () => api.getTransfer({ params: { orderId } }),
    enabled: paymentProvider === 'transfer',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  });
}
