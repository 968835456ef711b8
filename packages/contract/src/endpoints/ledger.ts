import { MEANS, MOVEMENT_KINDS, PAYMENT_PROVIDERS, PLACES } from '@food-delivery/domain';
import {
  id,
  integer,
  money,
  oneOf,
  pageQuery,
  shape,
  signedMoney,
} from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { seenOf } from '../core/seen';
import { order } from './order';
import { commandEndpoint } from './order-commands';
import { moneyAccount } from './payment-accounts';
import { dateRange } from './reports';
import { flaggedClaim, reference, refundTargetFields } from './transfers';

export const movement = shape({
  id: out.text,
  at: out.time,
  /** When the money moved. Only a correction's differs: it has the time of what it corrects. */
  countsAt: out.time,
  kind: oneOf(MOVEMENT_KINDS),
  /** Always above zero. `from` and `to` give its direction. */
  amount: out.money,
  from: oneOf(PLACES),
  to: oneOf(PLACES),
  means: out.oneOfOrNull(MEANS),
  provider: out.oneOfOrNull(PAYMENT_PROVIDERS),
  /** The restaurant's account, where that is known. */
  account: out.text,
  reference: out.text,
  /** What the customer gave after this was confirmed, if that differs. */
  correctedReference: out.text,
  /** Another payment or refund here has a reference with the same digits. */
  isRepeated: out.flag,
  orderId: out.text,
  orderNumber: out.text,
  /** Who took or held the cash. Names are null for a customer, and once an account is deleted. */
  holderName: out.text.nullable(),
  /** Null also for the server's own steps. */
  recordedBy: out.text.nullable(),
});
export type Movement = InferType<typeof movement>;

const orderMoneyFields = {
  /** Oldest first. A customer gets only those to or from themselves. */
  movements: out.list(movement),
  claims: out.list(flaggedClaim),
  /** What the customer still owes, and what must go back to them. */
  due: out.money,
  refundDue: out.money,
  /** The part of `refundDue` that no provider returns by itself. */
  refundByHand: out.money,
  /** What the restaurant keeps although the order is no sale, or holds until the owner decides. */
  kept: out.money,
  refundAccount: moneyAccount.nullable(),
  /** Who took this order's cash, and so may have given it back. Never the owner, and empty for a customer. */
  collectors: out.list(shape({ userId: out.text, name: out.text })),
};
const orderMoney = shape(orderMoneyFields);
export type OrderMoney = InferType<typeof orderMoney>;

const orderToSettle = shape({ id: out.text, order, ...orderMoneyFields });
export type OrderToSettle = InferType<typeof orderToSettle>;

const refundSightFields = { ...refundTargetFields, refundDue: signedMoney() };
export const refundSight = shape(refundSightFields);

export const orderRefundInput = shape({
  amount: money().min(1, 'too-small'),
  paidFrom: oneOf(['account', 'till', 'pocket']),
  /** From an `account`: the transfer's reference, and the account if it is not the one that was paid. */
  reference: reference()
    .optional()
    .when('paidFrom', { is: 'account', then: (schema) => schema.required('required') }),
  accountId: id().optional(),
  /** From a `pocket`: whose, among the order's collectors and the restaurant's members. */
  holderId: id()
    .optional()
    .when('paidFrom', { is: 'pocket', then: (schema) => schema.required('required') }),
  seen: seenOf(refundSightFields),
});
export type OrderRefundInput = InferType<typeof orderRefundInput>;

const ledger = page(movement).shape({
  /** Between the restaurant and its customers on these dates, less corrections. */
  totals: shape({
    transferIn: out.money,
    transferOut: out.money,
    cashIn: out.money,
    cashOut: out.money,
    /** All that is due now, whatever its order's date. */
    refundsDue: out.money,
  }),
});
export type Ledger = InferType<typeof ledger>;

export const orderMoneyEndpoints = defineEndpoints({
  getOrderMoney: {
    summary: "What became of an order's money; for the owner and the customer",
    method: 'GET',
    path: '/orders/:orderId/money',
    access: 'order-party',
    output: orderMoney,
  },
  refundOrder: commandEndpoint({
    path: 'refund',
    summary: 'Record that all or part of a refund that is due has been paid; for the owner',
    body: orderRefundInput,
  }),
  listOrdersToSettle: {
    summary: 'Orders whose money waits for the owner, oldest first',
    method: 'GET',
    path: '/restaurants/:restaurantId/settle',
    access: 'owner',
    query: shape(pageQuery),
    output: page(orderToSettle),
  },
  listReferenceUses: {
    summary: 'The payments and refunds whose reference has the same digits as this one',
    method: 'GET',
    path: '/restaurants/:restaurantId/reference-uses',
    access: 'owner',
    query: shape({ reference: reference() }),
    output: page(movement),
  },
});

export const ledgerEndpoints = defineEndpoints({
  getLedger: {
    summary: 'Every movement of money, by the local day on which it moved, oldest first',
    method: 'GET',
    path: '/restaurants/:restaurantId/ledger',
    access: 'owner',
    query: dateRange.shape({
      ...pageQuery,
      cursor: integer(1, Number.MAX_SAFE_INTEGER).optional(),
    }),
    output: ledger,
  },
  getLedgerCsv: {
    summary: 'The same movements, one to a row, for a spreadsheet',
    method: 'GET',
    path: '/restaurants/:restaurantId/ledger.csv',
    access: 'owner',
    query: dateRange,
    isLarge: true,
    mediaType: 'text/csv; charset=utf-8',
  },
});
