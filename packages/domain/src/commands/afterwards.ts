import { flag, integer, oneOf, shape, text } from '../fields';
import {
  ACTIVE_STATUSES,
  IN_HAND,
  isSale,
  MONEY_OUTCOMES,
  type MoneyOutcome,
  type OrderState,
} from '../order';
import { defineCommand } from './define-command';
import { reasonInput } from './kitchen';

export const MAX_STARS = 5;

const money = oneOf(MONEY_OUTCOMES);

/** A payment that is on record as received was taken, whatever happened at the door. */
export function moneyOutcomesOf({ paidOnline }: OrderState): MoneyOutcome[] {
  return paidOnline > 0 ? ['returned', 'kept'] : ['never-taken', 'returned', 'kept'];
}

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
      body: reasonInput.shape({ money }),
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
  }),

  decideRefund: defineCommand({
    route: {
      operation: 'decideRefund',
      path: 'decideRefund',
      summary: 'Say whether a failed prepaid delivery is refunded; for the owner',
      body: shape({ isRefunded: flag() }),
    },
    from: ['cancelled'],
    by: ['owner'],
    when: ({ refundDecision }) => refundDecision === 'undecided',
    change: (_order, { isRefunded }) => ({ refundDecision: isRefunded ? 'granted' : 'declined' }),
  }),

  settleStrayCash: defineCommand({
    route: {
      operation: 'settleStrayCash',
      path: 'settleCash',
      summary: 'Say what became of cash taken for a cancelled order; for the owner',
      body: shape({ money }),
    },
    from: ['cancelled'],
    by: ['owner'],
    when: ({ hasStrayCash, moneyOutcome }) => hasStrayCash && moneyOutcome === null,
    change: (_order, input) => ({ moneyOutcome: input.money }),
  }),
};
