import type { InferType } from 'yup';
import { id, money, shape } from '../fields';
import type { Move } from '../ledger';
import {
  AWAITING_PAYMENT,
  awaitsPayment,
  EVERY_STAGE,
  isOverdue,
  ORDER_STATUSES,
  type OrderState,
  type WaitingClaim,
} from '../order';
import { defineCommand, type Occasion, type StateChanges } from './define-command';
import { prepMinutes, promiseOf } from './kitchen';
import { seen } from './sight';
import { changesOfStatus } from './status-changes';

/** For a command whose movements the server works out from its other records. */
interface WithMoves {
  moves: Move[];
}
const givenMoves = (_order: OrderState, { moves }: WithMoves) => moves;

type ClaimOutcome = WithMoves & Pick<OrderState, 'hasLooseClaim'>;
type NewClaim = Pick<OrderState, 'hasLooseClaim'> & { claim: WaitingClaim };

const claimAnswer = shape({ claimId: id(), seen });
const confirmation = claimAnswer.shape({
  amount: money().min(1, 'too-small').optional(),
  acceptAtMinutes: prepMinutes.optional(),
});
/** The server sets `isCarried`, for money that is in the ledger already under another order. */
type Confirmation = InferType<typeof confirmation> & { isCarried?: boolean };

const dependsOnReference = ({ claim }: OrderState) => ({ reference: claim?.reference });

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
    change: ({ claim }, _input, occasion) => ({
      paymentMethod: 'cod',
      ...submission(occasion),
      ...(claim && { hasLooseClaim: true }),
    }),
  }),

  claimPayment: defineCommand({
    from: AWAITING_PAYMENT,
    by: ['customer'],
    change: ({ claimedAt }, { claim, hasLooseClaim }: NewClaim, { at, deadline }) => ({
      claim,
      hasLooseClaim,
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
      hasLooseClaim: true,
    }),
  }),

  /** The reference of a transfer that needs nobody's attention. */
  correctClaim: defineCommand({ from: EVERY_STAGE, by: ['customer'] }),

  /** What happens on another order can make a waiting transfer a repeat, or end that. */
  flagClaim: defineCommand({
    from: ['claimed'],
    by: ['system'],
    change: (_order, { claim }: { claim: WaitingClaim }) => ({ claim }),
  }),

  confirmClaim: defineCommand({
    route: {
      operation: 'confirmClaim',
      path: 'confirmClaim',
      summary:
        'The transfer arrived, and the order is New. Another `amount` leaves a balance; `acceptAtMinutes` also accepts it, with that prep time',
      body: confirmation,
    },
    from: ['claimed'],
    by: ['kitchen'],
    dependsOn: (order) => ({ ...dependsOnReference(order), carriedFrom: order.claim?.carriedFrom }),
    refuse: (order, input: Confirmation, occasion) => refusalOfAnswer(order, input, occasion),
    change(order, { acceptAtMinutes: minutes, seen: sight }: Confirmation, occasion) {
      const { at } = occasion;
      const acceptance = minutes !== undefined && {
        ...changesOfStatus(order, 'accepted', at),
        ...promiseOf(order.claimedAt ?? at, { prepMinutes: minutes, seen: sight }, at),
      };
      return { ...submission(occasion), ...acceptance };
    },
    moves({ claim }, input: Confirmation) {
      if (!claim) return [];
      const { id: paymentId, account, reference, amount } = claim;
      const kind = input.isCarried ? 'carry' : 'payment';
      const transfer = { from: 'customer', to: 'account', paymentId, account, reference } as const;
      return [{ ...transfer, kind, amount: input.amount ?? amount }];
    },
  }),

  refuseClaim: defineCommand({
    route: {
      operation: 'refuseClaim',
      path: 'refuseClaim',
      summary: 'The transfer cannot be found: the customer may correct its reference',
      body: claimAnswer,
    },
    from: ['claimed'],
    by: ['kitchen'],
    dependsOn: dependsOnReference,
    refuse: refusalOfAnswer,
    change: (_order, _input, { deadline }) => ({
      claim: null,
      expiresAt: deadline,
      lastPaymentFailed: true,
    }),
  }),

  /** The owner's word on a transfer. Money that they find for an unpaid order makes it New. */
  settleClaim: defineCommand({
    from: EVERY_STAGE,
    by: ['owner'],
    change(order, { hasLooseClaim, moves }: ClaimOutcome, occasion) {
      const pays = moves.some(({ kind, isExtra }) => kind === 'payment' && !isExtra);
      const isNew = pays && awaitsPayment(order) && !order.claim;
      return { hasLooseClaim, ...(isNew && submission(occasion)) };
    },
    moves: givenMoves,
  }),

  /** A cancelled order gives up its transfer to its customer's next. */
  carryClaim: defineCommand({
    from: ['rejected', 'cancelled'],
    by: ['system'],
    change: (_order, { hasLooseClaim }: ClaimOutcome) => ({ hasLooseClaim }),
    moves: givenMoves,
  }),

  refund: defineCommand({ from: EVERY_STAGE, by: ['owner'], moves: givenMoves }),

  confirmPayment: defineCommand({
    from: ['unpaid'],
    by: ['system'],
    change: (_order, _input: WithMoves, occasion) => submission(occasion),
    moves: givenMoves,
  }),

  failPayment: defineCommand({
    from: ['unpaid'],
    by: ['system'],
    change: () => ({ lastPaymentFailed: true }),
  }),

  oweRefund: defineCommand({ from: EVERY_STAGE, by: ['system'], moves: givenMoves }),

  completeRefund: defineCommand({ from: EVERY_STAGE, by: ['system'], moves: givenMoves }),
};

function refusalOfAnswer(order: OrderState, { claimId }: { claimId: string }, { at }: Occasion) {
  if (claimId !== order.claim?.id) return 'order-conflict';
  return isOverdue(order, at) ? 'order-expired' : null;
}

/** The restaurant's clock starts when it can first answer the order. */
function submission({ at, deadline }: Occasion): StateChanges {
  return { submittedAt: at, expiresAt: deadline, lastPaymentFailed: false, claim: null };
}
