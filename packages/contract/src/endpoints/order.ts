import {
  CANCEL_REASONS,
  FULFILMENTS,
  ID_CHECKS,
  ID_TYPES,
  MONEY_OUTCOMES,
  ORDER_STATUSES,
  ORDER_VIEWS,
  PAYMENT_METHODS,
  PAYMENT_PROVIDERS,
  PAYMENT_STATUSES,
  REFUND_DECISIONS,
  REFUND_STATUSES,
} from '@food-delivery/domain';
import { oneOf, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { out } from '../core/outputs';

const line = shape({
  itemId: out.text,
  name: out.text,
  unitPrice: out.money,
  qty: out.integer,
  options: out.list(
    shape({ choiceId: out.text, groupName: out.text, name: out.text, priceDelta: out.money }),
  ),
  note: out.text,
  lineTotal: out.money,
});

export const pricing = {
  lines: out.list(line),
  subtotal: out.money,
  deliveryFee: out.money,
  discount: out.money,
  total: out.money,
};

export const idSavingFields = {
  portions: out.list(shape({ lineIndex: out.integer, qty: out.integer, sharedBy: out.integer })),
  eligibleAmount: out.money,
  vatRemoved: out.money,
  amountOff: out.money,
};

const reachedAt = out.time.optional();

export const orderFields = {
  id: out.text,
  /** Whose view this is. A field that the view leaves out is empty: null, '', 0, false or []. */
  view: oneOf(ORDER_VIEWS),
  /** Short, and counted per restaurant and day. */
  number: out.text,
  /** Rises with every change, so that a client can tell the newer of two copies. */
  version: out.integer,
  status: oneOf(ORDER_STATUSES),

  fulfilment: oneOf(FULFILMENTS),
  restaurantId: out.text,
  restaurantSnapshot: shape({
    name: out.text,
    phone: out.text,
    addressLine: out.text,
    logoUrl: out.text.nullable(),
    lat: out.number,
    lng: out.number,
  }),
  /** Null, like the address, once the customer has deleted their account. */
  customerId: out.text.nullable(),
  customerName: out.text,
  customerPhone: out.text,
  /** Null for a pickup too. */
  addressSnapshot: shape({
    label: out.text,
    line: out.text,
    notes: out.text,
    lat: out.number,
    lng: out.number,
  }).nullable(),
  /** In the `offered` view, the barangay or town that stands in for the address, if one is known. */
  area: out.text,
  distanceKm: out.number,
  note: out.text,

  ...pricing,
  /** An id is unique within its order. */
  lines: out.list(line.shape({ id: out.text })),
  /** The senior or PWD discount. Name and number are empty once the customer has deleted their account. */
  idDiscount: shape({
    ...idSavingFields,
    type: oneOf(ID_TYPES),
    name: out.text,
    number: out.text,
    check: oneOf(ID_CHECKS),
  }).nullable(),
  promoId: out.text.nullable(),
  promoCode: out.text,
  paymentMethod: oneOf(PAYMENT_METHODS),
  /** Null for an order that was cash from the start. */
  paymentProvider: out.oneOfOrNull(PAYMENT_PROVIDERS),
  paymentStatus: oneOf(PAYMENT_STATUSES),
  /** Owed less paid. Below zero, a refund is due. The next five are the ledger's sums behind it. */
  balance: out.money,
  paidOnline: out.money,
  paidCash: out.money,
  /** Online money that came when none was asked for. */
  paidExtra: out.money,
  refunded: out.money,
  writtenOff: out.money,
  /** What the customer will pay with at the door, if they said. */
  changeFor: out.money.nullable(),
  lastPaymentFailed: out.flag,
  /** The transfer that waits for staff to confirm it. */
  claim: shape({
    id: out.text,
    reference: out.text,
    account: out.text,
    amount: out.money,
    /** Always false for the customer. A carried transfer's first order is no repeat. */
    isRepeated: out.flag,
    /** How many other uses its reference has. The order that it is carried from is one. */
    repeatCount: out.integer,
    /** The number of the cancelled order from which it is carried, if staff confirm it. */
    carriedFrom: out.text.nullable(),
  }).nullable(),
  claimedAt: out.time.nullable(),
  /** The customer says that they sent a transfer, which the owner has yet to look for. */
  hasLooseClaim: out.flag,
  /** Also `due` while there is such a claim, although the balance does not count it. */
  refundStatus: out.oneOfOrNull(REFUND_STATUSES),
  refundDecision: out.oneOfOrNull(REFUND_DECISIONS),
  /** What the owner kept back of a refund that they granted in part. */
  withheld: out.money,

  prepMinutes: out.integer.nullable(),
  readyBy: out.time.nullable(),
  delayMinutes: out.integer,
  rejectReason: out.text,
  cancelReason: out.oneOfOrNull(CANCEL_REASONS),
  cancelNote: out.text,
  hasStrayCash: out.flag,
  /** Each Delivered that came after the order had moved on, until the kitchen answers it. */
  roadReports: out.list(
    shape({ riderId: out.text.nullable(), riderName: out.text, cash: out.money, at: out.time }),
  ),
  voidedAt: out.time.nullable(),
  voidReason: out.text,
  moneyOutcome: out.oneOfOrNull(MONEY_OUTCOMES),
  riderId: out.text.nullable(),
  riderName: out.text,
  receiptIssued: out.flag,
  receiptNumber: out.text,

  rating: shape({ stars: out.integer, comment: out.text }).nullable(),
  placedAt: out.time,
  submittedAt: out.time.nullable(),
  expiresAt: out.time.nullable(),
  closedAt: out.time.nullable(),
  updatedAt: out.time,
  timeline: shape({
    placed: reachedAt,
    accepted: reachedAt,
    preparing: reachedAt,
    ready: reachedAt,
    out: reachedAt,
    delivered: reachedAt,
    rejected: reachedAt,
    cancelled: reachedAt,
  }),
};

export const order = shape(orderFields);
export type Order = InferType<typeof order>;
