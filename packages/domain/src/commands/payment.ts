import { id, shape } from '../fields';
import {
  AWAITING_PAYMENT,
  earnsNothing,
  EVERY_STAGE,
  isOverdue,
  ORDER_STATUSES,
  type OrderState,
  type WaitingClaim,
} from '../order';
import { defineCommand, type Occasion, type StateChanges } from './define-command';

type RefundStatus = Pick<OrderState, 'refundStatus'>;

const claimAnswer = shape({ claimId: id() });

/** Paying before the restaurant answers, and what becomes of money that paid for no sale. */
export const PAYMENT_COMMANDS = {
  switchToCash: defineCommand({
    route: {
      operation: 'switchToCash',
      path: 'switchToCash',
      summary: 'Pay an unpaid online order in cash instead',
    },
    from: AWAITING_PAYMENT,
    by: ['customer'],
    change: (_order, _input, occasion) => ({ paymentMethod: 'cod', ...submission(occasion) }),
  }),

  claimPayment: defineCommand({
    from: ['unpaid'],
    by: ['customer'],
    change: ({ claimedAt }, { claim }: { claim: WaitingClaim }, { at, deadline }) => ({
      claim,
      claimedAt: claimedAt ?? at,
      expiresAt: deadline,
      lastPaymentFailed: false,
    }),
  }),

  claimLate: defineCommand({
    from: ORDER_STATUSES,
    by: ['customer'],
    change: ({ claimedAt }, _input, { at }) => ({
      claimedAt: claimedAt ?? at,
      refundStatus: 'due',
    }),
  }),

  confirmClaim: defineCommand({
    route: {
      operation: 'confirmClaim',
      path: 'confirmClaim',
      summary: 'The transfer arrived: the order is paid, and New',
      body: claimAnswer,
    },
    from: ['claimed'],
    by: ['kitchen'],
    refuse: refusalOfAnswer,
    change: (order, _input, occasion) => payment(order, occasion),
  }),

  refuseClaim: defineCommand({
    route: {
      operation: 'refuseClaim',
      path: 'refuseClaim',
      summary: 'The transfer cannot be found: the customer may try again',
      body: claimAnswer,
    },
    from: ['claimed'],
    by: ['kitchen'],
    refuse: refusalOfAnswer,
    change: (_order, _input, { deadline }) => ({
      claim: null,
      expiresAt: deadline,
      lastPaymentFailed: true,
    }),
  }),

  settleClaim: defineCommand({
    from: EVERY_STAGE,
    by: ['owner'],
    change: (order, { refundStatus }: RefundStatus) => changesOfRefund(order, { refundStatus }),
  }),

  confirmPayment: defineCommand({
    from: ['unpaid'],
    by: ['system'],
    change: (order, _input, occasion) => payment(order, occasion),
  }),

  failPayment: defineCommand({
    from: ['unpaid'],
    by: ['system'],
    change: () => ({ lastPaymentFailed: true }),
  }),

  oweRefund: defineCommand({
    from: EVERY_STAGE,
    by: ['system'],
    change: () => ({ refundStatus: 'due' }),
  }),

  completeRefund: defineCommand({
    from: EVERY_STAGE,
    by: ['system'],
    change: (order) => changesOfRefund(order, { refundStatus: 'done' }),
  }),
};

function refusalOfAnswer(order: OrderState, { claimId }: { claimId: string }, { at }: Occasion) {
  if (claimId !== order.claim?.id) return 'order-conflict';
  return isOverdue(order, at) ? 'order-expired' : null;
}

/** The restaurant's clock starts when it can first answer the order. */
function submission({ at, deadline }: Occasion): StateChanges {
  return { submittedAt: at, expiresAt: deadline, lastPaymentFailed: false, claim: null };
}

function payment({ total }: OrderState, occasion: Occasion): StateChanges {
  return { paymentStatus: 'paid', paidOnline: total, ...submission(occasion) };
}

/** Stray money returned on an order that goes ahead leaves that order's own payment alone. */
function changesOfRefund(order: OrderState, { refundStatus }: RefundStatus): StateChanges {
  if (!earnsNothing(order) || refundStatus === 'due') return { refundStatus };
  if (refundStatus === 'done') return { refundStatus, paymentStatus: 'refunded' };
  return { refundStatus, ...(order.paymentStatus === 'paid' && { paymentStatus: 'failed' }) };
}
