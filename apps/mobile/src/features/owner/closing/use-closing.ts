import { type Closing, subjects } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../data/api';
import { usePendingCommands } from '../../../data/command-queue';
import { useIsOnline } from '../../../data/connection';
import { useWorkplace } from '../../../data/workplace';

/** `current` only for a reply that has just come, and that nothing on this device has overtaken. */
export type Freshness = 'current' | 'checking' | 'unknown';

/** Opens on the restaurant's today, which only the server knows. */
export function useClosing() {
  const [chosen, choose] = useState<Pick<Closing, 'date' | 'today'>>();
  const [openedOn, setOpenedOn] = useState<string>();
  const date = chosen?.date;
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

  const { data, error, isFetching, isFetchedAfterMount } = query;
  let freshness: Freshness = 'current';
  if (isFetching || !isFetchedAfterMount || hasUnsent) freshness = 'checking';
  if (!isOnline || error) freshness = 'unknown';

  // A count that runs past midnight stays on the day that is being counted.
  if (data && !chosen && freshness === 'current' && data.date !== openedOn) {
    if (openedOn) choose({ date: openedOn, today: data.today });
    else setOpenedOn(data.date);
  }
  return { query, freshness, days: data ?? chosen, choose };
}
