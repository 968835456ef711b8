import {
  MONEY_OUTCOMES,
  ORDER_RULES,
  ORDER_STATUSES,
  type OrderCommandType,
} from '@food-delivery/domain';
import {
  flag,
  id,
  integer,
  label,
  oneOf,
  pageQuery,
  shape,
  text,
} from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { order } from './order';
import { command } from './order-command';
import { prepMinutes } from './restaurants';

const orderEvent = shape({
  type: oneOf(['place', ...(Object.keys(ORDER_RULES) as OrderCommandType[])]),
  /** The order's status and version after the event. */
  status: oneOf(ORDER_STATUSES),
  version: out.integer,
  /** Null for the server's own steps, and for someone who has since deleted their account. */
  actorName: out.text.nullable(),
  at: out.time,
});
export type OrderEvent = InferType<typeof orderEvent>;

export const acceptInput = shape({ prepMinutes });
export const reasonInput = shape({ reason: label(200) });
const moneyOutcomeInput = shape({ money: oneOf(MONEY_OUTCOMES) });
export const voidInput = reasonInput.concat(moneyOutcomeInput);
export const receiptInput = shape({ receiptIssued: flag(), receiptNumber: text(40).default('') });

export const orderEndpoints = defineEndpoints({
  listMyOrders: {
    summary: "The customer's orders, newest first",
    method: 'GET',
    path: '/orders',
    access: 'signed-in',
    query: shape(pageQuery),
    output: page(order),
  },
  listBoardOrders: {
    summary: 'The board: every active order and those that ended today, newest first',
    method: 'GET',
    path: '/restaurants/:restaurantId/orders',
    access: 'staff',
    query: shape(pageQuery),
    output: page(order),
  },
  getOrder: {
    summary: 'One order',
    method: 'GET',
    path: '/orders/:orderId',
    access: 'order-party',
    output: order,
  },
  listOrderEvents: {
    summary: 'Who did what to an order, and when; for staff',
    method: 'GET',
    path: '/orders/:orderId/events',
    access: 'order-party',
    output: page(orderEvent),
  },
  acceptOrder: { ...command('accept', 'Accept, with a prep time'), body: acceptInput },
  rejectOrder: { ...command('reject', 'Reject, with a reason'), body: reasonInput },
  cancelOrder: {
    ...command(
      'cancel',
      'Cancel: the customer before acceptance, or staff after it with a `reason`',
    ),
    body: reasonInput.partial(),
  },
  delayOrder: {
    ...command('delay', 'Promise the food for later'),
    body: shape({ minutes: integer(1, 60) }),
  },
  prepareOrder: command('prepare', 'Start preparing'),
  readyOrder: command('ready', 'Mark ready'),
  assignOrder: {
    ...command('assign', 'Give the order to a rider, or claim it as one'),
    body: shape({ riderId: id() }),
  },
  dispatchOrder: command('dispatch', 'Start the delivery; a rider claims an unassigned order'),
  deliverOrder: command(
    'deliver',
    'Mark delivered; cash is then collected. On a cancelled order it is refused, and the cash is noted for the owner',
  ),
  checkId: {
    ...command(
      'checkId',
      'Say whether the senior or PWD ID was shown; without it the full price is due',
    ),
    body: shape({ isShown: flag() }),
  },
  failDelivery: {
    ...command('fail', 'End a delivery that could not be made, with a reason'),
    body: reasonInput,
  },
  voidOrder: {
    ...command('void', 'Take a wrongly delivered order out of the totals; for the owner'),
    body: voidInput,
  },
  decideRefund: {
    ...command('decideRefund', 'Say whether a failed prepaid delivery is refunded; for the owner'),
    body: shape({ isRefunded: flag() }),
  },
  settleStrayCash: {
    ...command('settleCash', 'Say what became of cash taken for a cancelled order; for the owner'),
    body: moneyOutcomeInput,
  },
  recordReceipt: {
    ...command('receipt', 'Note whether an official receipt was issued separately'),
    body: receiptInput,
  },
  switchToCash: command('switchToCash', 'Pay an unpaid online order in cash instead'),
});
