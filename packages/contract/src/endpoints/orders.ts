import { ADJUSTMENT_TYPES, COMMAND_TYPES, ORDER_STATUSES } from '@food-delivery/domain';
import { oneOf, pageQuery, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { order } from './order';

const orderEvent = shape({
  type: oneOf(['place', ...COMMAND_TYPES]),
  /** The order's status and version after the event. */
  status: oneOf(ORDER_STATUSES),
  version: out.integer,
  /** Null for the server's own steps, and for someone who has since deleted their account. */
  actorName: out.text.nullable(),
  at: out.time,
  /** Empty unless the event changed the bill. */
  billChanges: out.list(
    shape({ part: oneOf([...ADJUSTMENT_TYPES, 'total']), from: out.money, to: out.money }),
  ),
});
export type OrderEvent = InferType<typeof orderEvent>;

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
    access: 'kitchen',
    query: shape(pageQuery),
    output: page(order),
  },
  getOrder: {
    summary: 'One order, as the caller may see it',
    method: 'GET',
    path: '/orders/:orderId',
    access: 'order-party',
    output: order,
  },
  listOrderEvents: {
    summary: 'Who did what to an order, and when; for the kitchen',
    method: 'GET',
    path: '/orders/:orderId/events',
    access: 'order-party',
    output: page(orderEvent),
  },
});
