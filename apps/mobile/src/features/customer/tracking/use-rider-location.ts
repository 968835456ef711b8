import { type Order, type RiderLocation, subjects } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { queryClient } from '../../../data/query-client';

/** Null unless the order is out and its rider is sharing. It is never written to the device. */
export function useRiderLocation({ id: orderId, status, riderId }: Order): RiderLocation | null {
  const isOut = status === 'out';
  const queryKey = ['rider-location', orderId, riderId];

  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await api.getRiderLocation({ params: { orderId } })).location,
    enabled: isOut,
    gcTime: 0,
    meta: {
      dependsOn: [subjects.riderPosition(orderId)],
      absorb(position) {
        queryClient.setQueryData(queryKey, position);
        return true;
      },
      urgency: 'watched',
      isTransient: true,
    },
  });
  return (isOut ? data : null) ?? null;
}
