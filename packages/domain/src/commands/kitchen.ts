import { integer, label, shape } from '../fields';
import { minutesAfter } from '../local-time';
import {
  AWAITING_PAYMENT,
  awaitsPayment,
  COOKING,
  IN_HAND,
  isOverdue,
  type OrderState,
} from '../order';
import { defineCommand } from './define-command';
import { decidedAt, seen, type Sight } from './sight';

export const MAX_PREP_MINUTES = 240;
export const prepMinutes = integer(1, MAX_PREP_MINUTES);
export const reasonInput = shape({ reason: label(200) });

const UNANSWERED = [...AWAITING_PAYMENT, 'placed'] as const;

/** The prep time counts from the tap, but never from before `earliest`. */
export function promiseOf(
  earliest: string,
  input: { prepMinutes: number; seen?: Sight },
  at: string,
) {
  const start = decidedAt(input.seen, { from: earliest, to: at });
  return {
    prepMinutes: input.prepMinutes,
    readyBy: minutesAfter(start, input.prepMinutes).toISOString(),
  };
}

/** From an order's arrival until its food is ready, and the ways in which it ends early. */
export const KITCHEN_COMMANDS = {
  accept: defineCommand({
    route: {
      operation: 'acceptOrder',
      path: 'accept',
      summary: 'Accept, with a prep time',
      body: shape({ prepMinutes, seen }),
    },
    from: ['placed'],
    to: 'accepted',
    by: ['kitchen'],
    refuse: (order, _input, { at }) => (isOverdue(order, at) ? 'order-expired' : null),
    change: (order, input, { at }) => promiseOf(order.submittedAt ?? at, input, at),
  }),

  reject: defineCommand({
    route: {
      operation: 'rejectOrder',
      path: 'reject',
      summary: 'Reject, with a reason',
      body: reasonInput,
    },
    from: ['placed'],
    to: 'rejected',
    by: ['kitchen'],
    change: (_order, { reason }) => ({ rejectReason: reason }),
  }),

  prepare: defineCommand({
    route: { operation: 'prepareOrder', path: 'prepare', summary: 'Start preparing' },
    from: ['accepted'],
    to: 'preparing',
    by: ['kitchen'],
  }),

  ready: defineCommand({
    route: { operation: 'readyOrder', path: 'ready', summary: 'Mark ready' },
    from: COOKING,
    to: 'ready',
    by: ['kitchen'],
  }),

  delay: defineCommand({
    route: {
      operation: 'delayOrder',
      path: 'delay',
      summary: 'Promise the food for later',
      body: shape({ minutes: integer(1, 60), seen }),
    },
    from: COOKING,
    by: ['kitchen'],
    dependsOn: ({ delayMinutes }) => ({ delayMinutes }),
    change({ readyBy, delayMinutes }, input, { at }) {
      // Five more minutes on an order that is late already are five minutes from the tap.
      const from = decidedAt(input.seen, { from: readyBy ?? at, to: at });
      return {
        readyBy: minutesAfter(from, input.minutes).toISOString(),
        delayMinutes: delayMinutes + input.minutes,
      };
    },
  }),

  callOff: defineCommand({
    // The customer's `cancel` comes by this route too, with no reason.
    route: {
      operation: 'cancelOrder',
      path: 'cancel',
      summary: 'Cancel: the customer before acceptance, or the kitchen after it with a `reason`',
      body: reasonInput.partial().shape({ seen }),
    },
    from: IN_HAND,
    to: 'cancelled',
    by: ['kitchen'],
    dependsOn: ({ riderId, status }) => ({ riderId, hasLeft: status === 'out' }),
    change: (_order, { reason }: { reason: string }) => ({
      cancelReason: 'restaurant',
      cancelNote: reason,
    }),
  }),

  cancel: defineCommand({
    from: UNANSWERED,
    to: 'cancelled',
    by: ['customer'],
    change: () => ({ cancelReason: 'customer' }),
  }),

  expire: defineCommand({
    from: UNANSWERED,
    to: 'cancelled',
    by: ['system'],
    refuse: (order, _input, { at }) => (isOverdue(order, at) ? null : 'order-conflict'),
    change: (order) => ({ cancelReason: reasonOfTimeout(order) }),
  }),
};

function reasonOfTimeout(order: OrderState): OrderState['cancelReason'] {
  if (!awaitsPayment(order)) return 'unanswered';
  return order.claim ? 'unconfirmed' : 'unpaid';
}
