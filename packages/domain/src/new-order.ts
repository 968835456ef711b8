import { NO_TAKINGS } from './ledger';
import type { OrderState } from './order';

export type NewOrderTerms = Pick<
  OrderState,
  'fulfilment' | 'paymentMethod' | 'paymentProvider' | 'discount' | 'total' | 'idDiscount'
>;

export function newOrderState(
  { fulfilment, paymentMethod, paymentProvider, discount, total, idDiscount }: NewOrderTerms,
  { now, expiresAt }: { now: string; expiresAt: string },
): OrderState {
  const isOnline = paymentMethod === 'online';
  const needsPayment = isOnline && total > 0;
  return {
    status: 'placed',
    fulfilment,
    timeline: { placed: now },
    submittedAt: needsPayment ? null : now,
    expiresAt,
    closedAt: null,
    discount,
    total,
    idDiscount,
    paymentMethod,
    paymentProvider,
    paymentStatus: isOnline && !needsPayment ? 'paid' : 'pending',
    ...NO_TAKINGS,
    balance: total,
    lastPaymentFailed: false,
    claim: null,
    claimedAt: null,
    hasLooseClaim: false,
    refundStatus: null,
    refundDecision: null,
    withheld: 0,
    prepMinutes: null,
    readyBy: null,
    delayMinutes: 0,
    rejectReason: '',
    cancelReason: null,
    cancelNote: '',
    hasStrayCash: false,
    roadReports: [],
    voidedAt: null,
    voidReason: '',
    moneyOutcome: null,
    riderId: null,
    riderName: '',
    receiptIssued: false,
    receiptNumber: '',
    rating: null,
  };
}
