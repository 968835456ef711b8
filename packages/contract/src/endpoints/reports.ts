import {
  CANCEL_REASONS,
  FULFILMENTS,
  MONEY_OUTCOMES,
  PAYMENT_METHODS,
} from '@food-delivery/domain';
import { localDate, oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';

/** Days in the restaurant's time zone, both included. `to` defaults to today, and `from` to `to`. */
export const dateRange = shape({ from: localDate().optional(), to: localDate().optional() });
export type ReportQuery = InferType<typeof dateRange>;

const headline = { grossSales: out.money, orderCount: out.integer, averageOrderValue: out.money };
const share = { sales: out.money, orderCount: out.integer };

export const listedOrder = { id: out.text, number: out.text, total: out.money, placedAt: out.time };

/** Why an order came to nothing: it was rejected, or cancelled for one of these reasons. */
export const LOSS_CAUSES = ['rejected', ...CANCEL_REASONS] as const;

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
  /** Every date of the range, in order. */
  salesByDay: out.list(shape({ date: out.text, ...share })),
  /** With `unpaid`, these add up to the gross. An order paid both ways counts under its first. */
  byPaymentMethod: out.list(shape({ paymentMethod: oneOf(PAYMENT_METHODS), ...share })),
  /** The part of the sales that customers have not paid, whether or not it is written off. */
  unpaid: out.money,
  byFulfilment: out.list(shape({ fulfilment: oneOf(FULFILMENTS), ...share })),
  /**
   * Of the orders placed on these dates. What was collected is held, handed over, short, forgiven,
   * or was returned by whoever held it.
   */
  cash: shape({
    collected: out.money,
    held: out.money,
    handedOver: out.money,
    returned: out.money,
    /** The part of `returned` that the till paid. */
    returnedFromTill: out.money,
    shortfall: out.money,
    forgiven: out.money,
  }),
  /** Of those orders too, by any means: what went back, what has yet to, and what stays with no sale. */
  refunds: shape({ sent: out.money, due: out.money, keptWithoutSale: out.money }),
  /** Rejected and cancelled orders that the restaurant knew of, the largest loss first. */
  lostOrders: out.list(
    shape({
      cause: oneOf(LOSS_CAUSES),
      orderCount: out.integer,
      total: out.money,
      /** The commonest of the restaurant's own reasons. */
      reasons: out.list(shape({ reason: out.text, orderCount: out.integer })),
    }),
  ),
  /** Voided orders are in none of the sales figures. */
  voidCount: out.integer,
  voidTotal: out.money,
  /** The newest of them. */
  voids: out.list(
    shape({
      ...listedOrder,
      voidReason: out.text,
      /** It is `returned` only once all of the money has gone back. */
      moneyOutcome: out.oneOfOrNull([...MONEY_OUTCOMES, 'refund-due']),
      refundDue: out.money,
    }),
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
