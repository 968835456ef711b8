import { subjects } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { usePendingCommands } from '../../../data/command-queue';
import { useIsOnline } from '../../../data/connection';
import { useWorkplace } from '../../../data/workplace';

/** `current` only for a reply that has just come, and that nothing on this device has overtaken. */
export type Freshness = 'current' | 'checking' | 'unknown';

/** With no date it is the restaurant's today. */
export function useClosing(date: string | undefined) {
  const { restaurantId, isOwner } = useWorkplace();
  const isOnline = useIsOnline();
  const hasUnsent = usePendingCommands().length > 0;
  const query = useQuery({
    queryKey: ['closing', restaurantId, date],
    queryFn: () => api.getClosing({ params: { restaurantId }, query: { date } }),
    enabled: useIsFocused() && isOwner,
    meta: {
      dependsOn: [subjects.orders, subjects.money, subjects.day].map((of) => of(restaurantId)),
      urgency: 'watched',
    },
  });

  const { error, isFetching, isFetchedAfterMount } = query;
  let freshness: Freshness = 'current';
  if (isFetching || !isFetchedAfterMount || hasUnsent) freshness = 'checking';
  if (!isOnline || error) freshness = 'unknown';
  return { query, freshness };
}
