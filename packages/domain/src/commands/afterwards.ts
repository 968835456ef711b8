import { cashDue, confirmedCash, reportedCash } from '../balance';
import { flag, integer, money, oneOf, shape, text } from '../fields';
import { collection, neverCollected } from '../ledger';
import {
  ACTIVE_STATUSES,
  IN_HAND,
  isSale,
  MONEY_OUTCOMES,
  type MoneyOutcome,
  type OrderState,
} from '../order';
import { isByHand } from '../providers';
import { defineCommand } from './define-command';
import { reasonInput } from './kitchen';
import { seen } from './sight';

export const MAX_STARS = 5;

const outcome = oneOf(MONEY_OUTCOMES);

/** Who gave a customer's cash back: the till, whoever collected it, or nobody yet. */
export const REFUND_PAYERS = ['till', 'collector', 'nobody-yet'] as const;
const cashFate = { money: outcome, returnedBy: oneOf(REFUND_PAYERS).optional() };

/** An online payment that is on record as received was taken, whatever happened at the door. */
export function moneyOutcomesOf(order: OrderState): MoneyOutcome[] {
  const isAllOnline = order.paidOnline > 0 && confirmedCash(order) === 0;
  return isAllOnline ? ['returned', 'kept'] : ['never-taken', 'returned', 'kept'];
}

const dependsOnBalance = ({ balance }: OrderState) => ({ balance });
const isLeftUnpaid = (order: OrderState) => cashDue(order) > 0;

/** What is added to an order's record, mostly once it has ended. */
export const AFTERWARDS_COMMANDS = {
  recordReceipt: defineCommand({
    route: {
      operation: 'recordReceipt',
      path: 'receipt',
      summary: 'Note whether an official receipt was issued separately',
      body: shape({ receiptIssued: flag(), receiptNumber: text(40).default('') }),
    },
    from: [...IN_HAND, 'delivered'],
    by: ['kitchen'],
    change: (_order, { receiptIssued, receiptNumber }) => ({ receiptIssued, receiptNumber }),
  }),

  changePhone: defineCommand({
    from: ['unpaid', 'claimed', ...ACTIVE_STATUSES],
    by: ['customer'],
    change: (_order, { phone }: { phone: string }) => ({ customerPhone: phone }),
  }),

  rate: defineCommand({
    route: {
      operation: 'rateOrder',
      path: 'rate',
      summary:
        'Rate a delivered order, once, unless it was voided. Only the restaurant reads the comment',
      body: shape({ stars: integer(1, MAX_STARS), comment: text(500).default('') }),
    },
    from: ['delivered'],
    by: ['customer'],
    when: (order) => isSale(order) && order.rating === null,
    // A restaurant's own people do not get to raise its average.
    mayBeGivenBy: ({ roles }) => !roles.includes('kitchen') && !roles.includes('rider'),
    change: (_order, { stars, comment }) => ({ rating: { stars, comment } }),
  }),

  void: defineCommand({
    route: {
      operation: 'voidOrder',
      path: 'void',
      summary:
        'Take a wrongly delivered order out of the totals; for the owner. The customer is not shown the reason',
      body: reasonInput.shape(cashFate),
    },
    from: ['delivered'],
    by: ['owner'],
    when: isSale,
    refuse: (order, input) =>
      moneyOutcomesOf(order).includes(input.money) ? null : 'order-conflict',
    change: (_order, input, { at }) => ({
      voidedAt: at,
      voidReason: input.reason,
      moneyOutcome: input.money,
    }),
    moves: (order, input) =>
      input.money === 'never-taken' ? [neverCollected(confirmedCash(order))] : [],
  }),

  decideRefund: defineCommand({
    route: {
      operation: 'decideRefund',
      path: 'decideRefund',
      summary:
        'Say whether a failed prepaid delivery is refunded, and how much of it is `withheld`; for the owner',
      body: shape({ isRefunded: flag(), withheld: money().optional() }),
    },
    from: ['cancelled'],
    by: ['owner'],
    when: ({ refundDecision }) => refundDecision === 'undecided',
    refuse: ({ paidOnline, paymentProvider }, { withheld = 0 }) =>
      withheld > 0 && (withheld >= paidOnline || !isByHand(paymentProvider))
        ? 'order-conflict'
        : null,
    change: (_order, { isRefunded, withheld = 0 }) =>
      isRefunded ? { refundDecision: 'granted', withheld } : { refundDecision: 'declined' },
  }),

  settleStrayCash: defineCommand({
    route: {
      operation: 'settleStrayCash',
      path: 'settleCash',
      summary: 'Say what became of cash taken for a cancelled order; for the owner',
      body: shape(cashFate),
    },
    from: ['cancelled'],
    by: ['owner'],
    when: ({ hasStrayCash, moneyOutcome }) => hasStrayCash && moneyOutcome === null,
    change: (_order, input) => ({ moneyOutcome: input.money, roadReports: [] }),
    moves(order, input) {
      if (input.money !== 'never-taken') return [];
      const reported = order.roadReports.map(({ cash, riderId }) => neverCollected(cash, riderId));
      return reportedCash(order) > 0 ? reported : [neverCollected(order.paidCash)];
    },
  }),

  collectBalance: defineCommand({
    route: {
      operation: 'collectBalance',
      path: 'collect',
      summary: 'Record cash that the caller took for what a delivered order left unpaid',
      body: shape({ amount: money().min(1, 'too-small'), seen }),
    },
    from: ['delivered'],
    by: ['kitchen'],
    when: isLeftUnpaid,
    dependsOn: dependsOnBalance,
    refuse: (order, { amount }) => (amount > cashDue(order) ? 'order-conflict' : null),
    moves: (_order, { amount }, { actor }) => [collection(amount, actor.id)],
  }),

  writeOffBalance: defineCommand({
    route: {
      operation: 'writeOffBalance',
      path: 'writeOff',
      summary: 'Give up what a delivered order left unpaid; for the owner',
      body: shape({ seen }),
    },
    from: ['delivered'],
    by: ['owner'],
    when: isLeftUnpaid,
    dependsOn: dependsOnBalance,
    moves: (order) => [
      { kind: 'write-off', amount: cashDue(order), from: 'customer', to: 'written-off' },
    ],
  }),
};
