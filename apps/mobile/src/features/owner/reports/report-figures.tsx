import type { Report } from '@food-delivery/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../../shell/use-money';
import { Banner } from '../../../ui/banner';
import { Columns } from '../../../ui/columns';
import { EmptyState } from '../../../ui/empty-state';
import { CashFigures, RefundFigures } from './cash-and-refunds';
import { HeadlineTiles } from './headline-tiles';
import { IdDiscountTotals } from './id-discount-totals';
import { LedgerExport } from './ledger-export';
import { LostOrders } from './lost-orders';
import { MissingReceipts } from './missing-receipts';
import { RankedBars } from './ranked-bars';
import { SalesByDay } from './sales-by-day';
import { SalesByHour } from './sales-by-hour';
import { VoidedOrders } from './voided-orders';

export function ReportFigures({ report }: { report: Report }) {
  const { t } = useTranslation();
  const money = useMoney();
  const losses = <LostOrders losses={report.lostOrders} />;
  const besidesSales = (
    <>
      <CashFigures cash={report.cash} />
      <RefundFigures refunds={report.refunds} />
      <VoidedOrders report={report} />
      <LedgerExport range={report} />
    </>
  );
  if (report.orderCount === 0) {
    return (
      <>
        <EmptyState
          icon={ChartColumn}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
        {losses}
        {besidesSales}
      </>
    );
  }

  const mostSold = Math.max(...report.topItems.map(({ qty }) => qty));
  const topItems = report.topItems.map(({ itemId, name, qty, sales }) => ({
    key: itemId,
    label: name,
    detail: t('reports.sold', { count: qty }),
    sales,
    share: qty / mostSold,
  }));
  const methods = report.byPaymentMethod.map(({ paymentMethod, orderCount, sales }) => ({
    key: paymentMethod,
    label: t(`reports.method.${paymentMethod}`),
    detail: t('reports.orders', { count: orderCount }),
    sales,
    share: sales / (report.grossSales || 1),
  }));
  const unpaid = {
    key: 'unpaid',
    label: t('reports.unpaid'),
    detail: t('reports.unpaidHint'),
    sales: report.unpaid,
    share: report.unpaid / (report.grossSales || 1),
  };

  const ways = report.byFulfilment.map(({ fulfilment, orderCount, sales }) => ({
    key: fulfilment,
    label: t(`pickup.way.${fulfilment}`),
    detail: t('reports.orders', { count: orderCount }),
    sales,
    share: sales / (report.grossSales || 1),
  }));
  const hasPickups = report.byFulfilment.some(
    ({ fulfilment, orderCount }) => fulfilment === 'pickup' && orderCount > 0,
  );

  return (
    <Columns
      main={
        <>
          <HeadlineTiles report={report} />
          {report.salesByDay.length > 1 && <SalesByDay days={report.salesByDay} />}
          <SalesByHour hours={report.salesByHour} />
          {losses}
          {report.missingReceiptCount > 0 && <MissingReceipts report={report} />}
        </>
      }
      side={
        <>
          <RankedBars title={t('reports.topItems')} rows={topItems} />
          <RankedBars
            title={t('reports.byPayment')}
            rows={report.unpaid > 0 ? [...methods, unpaid] : methods}
          />
          {hasPickups && <RankedBars title={t('pickup.choice')} rows={ways} />}
          {report.testSales > 0 && (
            <Banner
              tone="warning"
              message={t('reports.testSales', { amount: money(report.testSales) })}
            />
          )}
          <IdDiscountTotals report={report} />
          {besidesSales}
        </>
      }
    />
  );
}
