import { topics } from '@food-delivery/contract';
import { isActive } from '@food-delivery/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useLiveTopic } from '../../../data/live';
import { refetchAfresh } from '../../../data/query-client';
import { useWorkplace } from '../../../data/workplace';

export const reloadCash = () => refetchAfresh(['cash']);

/** Everyone who holds cash, for the owner, and otherwise only oneself. */
export function useCashHolders() {
  const { restaurantId } = useWorkplace();
  const isFocused = useIsFocused();

  useLiveTopic(isFocused ? topics.board(restaurantId) : undefined, (message) => {
    if (message.type === 'money' || (message.type === 'order' && !isActive(message.status)))
      void reloadCash();
  });
  return useQuery({
    queryKey: ['cash', restaurantId, 'holders'],
    queryFn: async () => (await api.listCashHolders({ params: { restaurantId } })).items,
    enabled: isFocused,
  });
}

export function useHandovers() {
  const { restaurantId } = useWorkplace();
  return useInfiniteQuery({
    queryKey: ['cash', restaurantId, 'handovers'],
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      api.listHandovers({
        params: { restaurantId },
        query: { cursor: cursor ?? undefined, limit: 10 },
      }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
