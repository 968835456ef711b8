import { CLAIM_STATUSES, normaliseReference } from '@food-delivery/domain';
import {
  flag,
  id,
  label,
  money,
  oneOf,
  pageQuery,
  shape,
  tidied,
} from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { seenOf } from '../core/seen';
import { order } from './order';
import { commandEndpoint } from './order-commands';
import { asStored, moneyAccount, moneyAccountInput, paymentAccount } from './payment-accounts';

export const reference = () =>
  label(80)
    .transform(tidied(normaliseReference))
    .matches(/^[A-Z\d]{4,40}$/, 'invalid-reference');

const claimFields = {
  id: out.text,
  status: oneOf(CLAIM_STATUSES),
  /** What was asked for, until someone confirms what arrived. */
  amount: out.money,
  reference: out.text,
  account: out.text,
  refundAccount: moneyAccount.nullable(),
  refundReference: out.text,
  createdAt: out.time,
};
const claim = shape(claimFields);
export type Claim = InferType<typeof claim>;

export const flaggedClaim = shape({
  ...claimFields,
  isRepeated: out.flag,
  /** The other orders on which the same digits were given. Empty for a customer. */
  repeats: out.list(shape({ orderId: out.text, number: out.text, status: oneOf(CLAIM_STATUSES) })),
});
export type FlaggedClaim = InferType<typeof flaggedClaim>;

const claimToSettle = flaggedClaim.shape({ order });
export type ClaimToSettle = InferType<typeof claimToSettle>;

const transfer = shape({
  amount: out.money,
  /** Empty unless the order is waiting to be paid. */
  accounts: out.list(paymentAccount),
  claims: out.list(claim),
});
export type Transfer = InferType<typeof transfer>;

export const claimInput = shape({
  reference: reference(),
  accountId: id().optional(),
  /** The id of the claim whose reference this corrects. Left out, it is the order's unconfirmed one, if any. */
  corrects: id().optional(),
  /** This is a second transfer, and corrects nothing. */
  isAnother: flag().optional(),
});
export type ClaimInput = InferType<typeof claimInput>;

export const refundInput = shape({ refundReference: reference() });
export const refundTargetFields = { refundAccount: moneyAccountInput.shape(asStored).nullable() };
export const refundTarget = shape(refundTargetFields);
const refundRecord = refundInput.shape({ seen: seenOf(refundTargetFields) });
export type RefundRecord = InferType<typeof refundRecord>;

export const arrivalInput = shape({ amount: money(), seen: seenOf({ amount: money() }) });
export type ArrivalInput = InferType<typeof arrivalInput>;

export const transferEndpoints = defineEndpoints({
  getTransfer: {
    summary: 'How to pay an order by transfer, and what became of those claimed; for its customer',
    method: 'GET',
    path: '/orders/:orderId/transfer',
    access: 'order-party',
    output: transfer,
  },
  getTransferQr: {
    summary: "An account's QR code as a PNG, which a wallet can read from the phone's photos",
    method: 'GET',
    path: '/orders/:orderId/transfer/:accountId/qr',
    access: 'order-party',
    output: shape({ base64: out.text }),
  },
  claimPayment: commandEndpoint({
    path: 'claim',
    summary:
      'Say that a transfer was sent, or correct its reference. On an order that no longer waits for it, it goes to the owner',
    body: claimInput,
  }),
  setRefundAccount: {
    summary: "Say where this order's refunds go; for its customer",
    method: 'PUT',
    path: '/orders/:orderId/refund-account',
    touches: ['ownMoney'],
    access: 'order-party',
    body: moneyAccountInput.shape({ seen: seenOf(refundTargetFields) }),
    output: transfer,
  },
  listClaimsToSettle: {
    summary: 'Transfers that paid for no sale, oldest first',
    method: 'GET',
    path: '/restaurants/:restaurantId/claims',
    access: 'owner',
    query: shape(pageQuery),
    output: page(claimToSettle),
  },
  recordRefund: {
    summary: 'Settle a claim: the money was sent back, with this reference',
    method: 'PUT',
    path: '/restaurants/:restaurantId/claims/:claimId/refund',
    touches: ['money', 'orders', 'ownOrders'],
    access: 'owner',
    body: refundRecord,
    output: claim,
  },
  recordArrival: {
    summary: 'Say how much of a claimed transfer arrived, or correct that for a confirmed one',
    method: 'PUT',
    path: '/restaurants/:restaurantId/claims/:claimId/received',
    touches: ['money', 'orders', 'ownOrders'],
    access: 'owner',
    body: arrivalInput,
    output: claim,
  },
  recordNoMoney: {
    summary: 'Settle a claim that nobody has confirmed: no money arrived',
    method: 'PUT',
    path: '/restaurants/:restaurantId/claims/:claimId/no-money',
    touches: ['money', 'orders', 'ownOrders'],
    access: 'owner',
    output: claim,
  },
});
