import type { Report } from '@food-delivery/contract';
import { FULFILMENTS, PAYMENT_METHODS, sumOf } from '@food-delivery/domain';
import type { Db } from '../../infra/db/database';
import { sumCash } from '../money';
import type { resolvePeriod } from './period';
import { listMissingReceipts, sumByHourAndMethod, sumIdDiscounts, sumVoids } from './report-store';
import { listTopItems } from './sold-line-store';

type Sums = Awaited<ReturnType<typeof sumByHourAndMethod>>;

const total = (
  sums: Sums,
  figure: Exclude<keyof Sums[number], 'hour' | 'paymentMethod' | 'fulfilment'>,
) => sumOf(sums.map((sum) => sum[figure]));

const shareOf = (sums: Sums) => ({
  sales: total(sums, 'sales'),
  orderCount: total(sums, 'orderCount'),
});

function headlineOf(sums: Sums) {
  const { sales: grossSales, orderCount } = shareOf(sums);
  const averageOrderValue = orderCount === 0 ? 0 : Math.round(grossSales / orderCount);
  return { grossSales, orderCount, averageOrderValue };
}

export async function buildReport(
  db: Db,
  { period, previous, ...dates }: ReturnType<typeof resolvePeriod>,
): Promise<Report> {
  const [sums, previousSums, idDiscounts, topItems, missingReceipts, voids, cash] =
    await Promise.all([
      sumByHourAndMethod(db, period),
      sumByHourAndMethod(db, previous),
      sumIdDiscounts(db, period),
      listTopItems(db, period),
      listMissingReceipts(db, period),
      sumVoids(db, period),
      sumCash(db, period),
    ]);
  return {
    ...dates,
    ...headlineOf(sums),
    foodSales: total(sums, 'foodSales'),
    deliveryFees: total(sums, 'deliveryFees'),
    discounts: total(sums, 'discounts'),
    idDiscounts,
    testSales: total(sums, 'testSales'),
    previous: headlineOf(previousSums),
    topItems,
    salesByHour: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      ...shareOf(sums.filter((sum) => sum.hour === hour)),
    })),
    byPaymentMethod: PAYMENT_METHODS.map((paymentMethod) => ({
      paymentMethod,
      orderCount: total(
        sums.filter((sum) => sum.paymentMethod === paymentMethod),
        'orderCount',
      ),
      // By the money and not by the order: a prepaid order with no ID is partly paid in cash.
      sales:
        paymentMethod === 'online'
          ? total(sums, 'paidOnline')
          : total(sums, 'sales') - total(sums, 'paidOnline'),
    })),
    byFulfilment: FULFILMENTS.map((fulfilment) => ({
      fulfilment,
      ...shareOf(sums.filter((sum) => sum.fulfilment === fulfilment)),
    })),
    cash,
    ...voids,
    missingReceiptCount: total(sums, 'missingReceiptCount'),
    missingReceipts,
  };
}
