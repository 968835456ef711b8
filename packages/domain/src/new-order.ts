import type { OrderState } from './order';

export type NewOrderTerms = Pick<
  OrderState,
  'fulfilment' | 'paymentMethod' | 'discount' | 'total' | 'idDiscount'
>;

export function newOrderState(
  { fulfilment, paymentMethod, discount, total, idDiscount }: NewOrderTerms,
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
    paymentStatus: isOnline && !needsPayment ? 'paid' : 'pending',
    paidOnline: 0,
    lastPaymentFailed: false,
    claim: null,
    claimedAt: null,
    refundStatus: null,
    refundDecision: null,
    prepMinutes: null,
    readyBy: null,
    delayMinutes: 0,
    rejectReason: '',
    cancelReason: null,
    cancelNote: '',
    hasStrayCash: false,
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
