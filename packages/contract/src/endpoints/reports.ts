import { FULFILMENTS, MONEY_OUTCOMES, PAYMENT_METHODS } from '@food-delivery/domain';
import { localDate, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

/** Days in the restaurant's time zone, both included. `to` defaults to today, and `from` to `to`. */
const dateRange = shape({ from: localDate().optional(), to: localDate().optional() });
export type ReportQuery = InferType<typeof dateRange>;

const headline = { grossSales: out.money, orderCount: out.integer, averageOrderValue: out.money };
const share = { sales: out.money, orderCount: out.integer };

const listedOrder = { id: out.text, number: out.text, total: out.money, placedAt: out.time };

const report = shape({
  from: out.text,
  to: out.text,
  /** The restaurant's present date, from which the app works out its range presets. */
  today: out.text,
  ...headline,
  /** Gross is food plus delivery fees less discounts. */
  foodSales: out.money,
  deliveryFees: out.money,
  discounts: out.money,
  /** The part of `discounts` that was for senior citizens and persons with disability. */
  idDiscounts: shape({ orderCount: out.integer, vatRemoved: out.money, amountOff: out.money }),
  /** The part of the sales that was paid with test payments, which move no money. */
  testSales: out.money,
  /** The same number of days just before. */
  previous: shape(headline),
  topItems: out.list(
    shape({ itemId: out.text, name: out.text, qty: out.integer, sales: out.money }),
  ),
  salesByHour: out.list(shape({ hour: out.integer, ...share })),
  byPaymentMethod: out.list(shape({ paymentMethod: oneOf(PAYMENT_METHODS), ...share })),
  byFulfilment: out.list(shape({ fulfilment: oneOf(FULFILMENTS), ...share })),
  /** Of the orders placed on these dates. What was collected is the sum of the other four. */
  cash: shape({
    collected: out.money,
    held: out.money,
    handedOver: out.money,
    returned: out.money,
    shortfall: out.money,
  }),
  /** Voided orders are in none of the sales figures. */
  voidCount: out.integer,
  voidTotal: out.money,
  /** The newest of them. */
  voids: out.list(
    shape({ ...listedOrder, voidReason: out.text, moneyOutcome: out.oneOfOrNull(MONEY_OUTCOMES) }),
  ),
  missingReceiptCount: out.integer,
  /** The newest of those whose "Receipt issued" box is unticked. */
  missingReceipts: out.list(shape(listedOrder)),
});
export type Report = InferType<typeof report>;

export const reportEndpoints = defineEndpoints({
  getReport: {
    summary: 'Sales of delivered orders, by the local day and hour in which they were placed',
    method: 'GET',
    path: '/restaurants/:restaurantId/report',
    access: 'owner',
    query: dateRange,
    output: report,
  },
  getReportCsv: {
    summary: 'The same orders, one to a row, for a spreadsheet',
    method: 'GET',
    path: '/restaurants/:restaurantId/report.csv',
    access: 'owner',
    query: dateRange,
    isLarge: true,
    mediaType: 'text/csv; charset=utf-8',
  },
  getIdDiscountCsv: {
    summary: 'The log of senior and PWD discounts on those dates, with names and ID numbers',
    method: 'GET',
    path: '/restaurants/:restaurantId/id-discounts.csv',
    access: 'owner',
    query: dateRange,
    isLarge: true,
    mediaType: 'text/csv; charset=utf-8',
  },
});
