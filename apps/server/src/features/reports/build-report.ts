import type { Report } from '@food-delivery/contract';
import { FULFILMENTS, PAYMENT_METHODS, splitOf, sumOf } from '@food-delivery/domain';
import type { Db } from '../../infra/db/database';
import { sumFlows } from '../money';
import { reportLosses } from './losses';
import { cashOf, paidBack } from './money-figures';
import type { resolvePeriod } from './period';
import {
  listLeftUnpaid,
  listMissingReceipts,
  sumByDay,
  sumByHourAndMethod,
  sumIdDiscounts,
  sumSales,
} from './report-store';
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

function headlineOf({ sales: grossSales, orderCount }: { sales: number; orderCount: number }) {
  const averageOrderValue = orderCount === 0 ? 0 : Math.round(grossSales / orderCount);
  return { grossSales, orderCount, averageOrderValue };
}

type Range = ReturnType<typeof resolvePeriod>;

async function salesByDay(db: Db, { period, days }: Range): Promise<Report['salesByDay']> {
  const dates = days();
  const sums = await sumByDay(
    db,
    period,
    dates.map(({ start }) => start),
  );
  const byDay = new Map(sums.map((sum) => [sum.day, sum]));
  return dates.map(({ date }, day) => ({ date, sales: 0, orderCount: 0, ...byDay.get(day) }));
}

/** By the money and not by the order: a prepaid order with no ID is partly paid in cash. */
function splitSales(sums: Sums, leftUnpaid: Awaited<ReturnType<typeof listLeftUnpaid>>) {
  const unpaid = sumOf(leftUnpaid.map((order) => splitOf(order).unpaid));
  // The sums take every order as paid in full.
  const overcounted = sumOf(
    leftUnpaid.map((order) => Math.min(order.paidOnline, order.total) - splitOf(order).online),
  );
  const online = total(sums, 'paidOnline') - overcounted;
  const byPaymentMethod = PAYMENT_METHODS.map((paymentMethod) => ({
    paymentMethod,
    orderCount: shareOf(sums.filter((sum) => sum.paymentMethod === paymentMethod)).orderCount,
    sales: paymentMethod === 'online' ? online : total(sums, 'sales') - online - unpaid,
  }));
  return { byPaymentMethod, unpaid };
}

export async function buildReport(db: Db, range: Range): Promise<Report> {
  const { period, previous, from, to, today } = range;
  const [
    sums,
    previousSales,
    days,
    leftUnpaid,
    idDiscounts,
    topItems,
    missingReceipts,
    losses,
    flows,
  ] = await Promise.all([
    sumByHourAndMethod(db, period),
    sumSales(db, previous),
    salesByDay(db, range),
    listLeftUnpaid(db, period),
    sumIdDiscounts(db, period),
    listTopItems(db, period),
    listMissingReceipts(db, period),
    reportLosses(db, period),
    sumFlows(db, period, 'placedAt'),
  ]);
  return {
    from,
    to,
    today,
    ...headlineOf(shareOf(sums)),
    foodSales: total(sums, 'foodSales'),
    deliveryFees: total(sums, 'deliveryFees'),
    discounts: total(sums, 'discounts'),
    idDiscounts,
    testSales: total(sums, 'testSales'),
    previous: headlineOf(previousSales),
    topItems,
    salesByHour: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      ...shareOf(sums.filter((sum) => sum.hour === hour)),
    })),
    salesByDay: days,
    ...splitSales(sums, leftUnpaid),
    byFulfilment: FULFILMENTS.map((fulfilment) => ({
      fulfilment,
      ...shareOf(sums.filter((sum) => sum.fulfilment === fulfilment)),
    })),
    cash: cashOf(flows),
    ...losses,
    refunds: { ...losses.refunds, sent: paidBack(flows) },
    missingReceiptCount: total(sums, 'missingReceiptCount'),
    missingReceipts,
  };
}
