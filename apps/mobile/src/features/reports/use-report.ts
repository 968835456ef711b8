import { type ReportQuery, topics } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../data/api';
import { useLiveTopic } from '../../data/live';
import { refetchAfresh } from '../../data/query-client';
import { shareCsv } from '../../shell/share-csv';
import { toastError } from '../../shell/toast-error';
import type { DateRange } from '../../ui/range-calendar';

/** Fetched again whenever the tab comes into view, and as deliveries and receipts come in. */
export function useReport(restaurantId: string, range: ReportQuery) {
  const isFocused = useIsFocused();
  const queryKey = ['report', restaurantId, range];

  useLiveTopic(isFocused ? topics.board(restaurantId) : undefined, (message) => {
    if (message.type === 'order' && message.status === 'delivered') void refetchAfresh(queryKey);
  });
  return useQuery({
    queryKey,
    queryFn: () => api.getReport({ params: { restaurantId }, query: range }),
    enabled: isFocused,
  });
}

export function useCsvExport(restaurantId: string) {
  return useMutation({
    async mutationFn({ from, to }: DateRange) {
      const csv = await api.getReportCsv({ params: { restaurantId }, query: { from, to } });
      await shareCsv(`order-record-${from}-to-${to}.csv`, csv);
    },
    onError: toastError,
  });
}
