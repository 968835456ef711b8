import { type ReportQuery, subjects } from '@food-delivery/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';
import { isOrderInProgress } from '../../../data/orders';
import { shareCsv } from '../../../shell/share-csv';
import { toastError } from '../../../shell/toast-error';
import type { DateRange } from '../../../ui/range-calendar';

export function useReport(restaurantId: string, range: ReportQuery) {
  return useQuery({
    queryKey: ['report', restaurantId, range],
    queryFn: () => api.getReport({ params: { restaurantId }, query: range }),
    enabled: useIsFocused(),
    meta: {
      dependsOn: [subjects.orders, subjects.money, subjects.day].map((of) => of(restaurantId)),
      absorb: isOrderInProgress,
    },
  });
}

const EXPORTS = {
  'order-record': api.getReportCsv,
  ledger: api.getLedgerCsv,
  'senior-pwd-discounts': api.getIdDiscountCsv,
};

export function useCsvExport(restaurantId: string, name: keyof typeof EXPORTS) {
  return useMutation({
    async mutationFn({ from, to }: DateRange) {
      const csv = await EXPORTS[name]({ params: { restaurantId }, query: { from, to } });
      await shareCsv(`${name}-${from}-to-${to}.csv`, csv);
    },
    onError: toastError,
  });
}
