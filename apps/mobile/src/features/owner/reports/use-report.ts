import { type ReportQuery, topics } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { useLiveTopic } from '../../../data/live';
import { refetchAfresh } from '../../../data/query-client';
import { shareCsv } from '../../../shell/share-csv';
import { toastError } from '../../../shell/toast-error';
import type { DateRange } from '../../../ui/range-calendar';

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

const EXPORTS = { 'order-record': api.getReportCsv, 'senior-pwd-discounts': api.getIdDiscountCsv };

export function useCsvExport(restaurantId: string, name: keyof typeof EXPORTS) {
  return useMutation({
    async mutationFn({ from, to }: DateRange) {
      const csv = await EXPORTS[name]({ params: { restaurantId }, query: { from, to } });
      await shareCsv(`${name}-${from}-to-${to}.csv`, csv);
    },
    onError: toastError,
  });
}
