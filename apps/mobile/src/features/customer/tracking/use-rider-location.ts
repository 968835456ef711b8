import { type Order, type RiderLocation, topics } from '@food-delivery/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useLiveTopic } from '../../../data/live';
import { useLivePolling } from '../../../data/orders';
import { queryClient, refetchAfresh } from '../../../data/query-client';

/** Null unless the order is out and its rider is sharing. It is never written to the device. */
export function useRiderLocation({ id: orderId, status, riderId }: Order): RiderLocation | null {
  const isOut = status === 'out';
  const queryKey = ['rider-location', orderId, riderId];

  const { data } = useQuery({
    ...useLivePolling(),
    queryKey,
    queryFn: async () => (await api.getRiderLocation({ params: { orderId } })).location,
    enabled: isOut,
    gcTime: 0,
    meta: { isTransient: true },
  });
  useLiveTopic(isOut ? topics.rider(orderId) : undefined, (message) => {
    if (message.type === 'subscribed') void refetchAfresh(queryKey);
    if (message.type === 'rider') queryClient.setQueryData(queryKey, message);
  });
  return (isOut ? data : null) ?? null;
}
