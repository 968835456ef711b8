import { ORDER_STATUSES } from '@food-delivery/domain';
import { flag, localDate, oneOf, pageQuery, shape, text } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { page } from '../core/outputs';
import { order } from './order';

const orderFilter = shape({
  /** An order's number, or part of its customer's name or phone number. */
  q: text(80).optional(),
  /** Days in the restaurant's time zone, both included. */
  from: localDate().optional(),
  to: localDate().optional(),
  status: oneOf(ORDER_STATUSES).optional(),
  /** Case and leading zeros are ignored. */
  receiptNumber: text(40).optional(),
  isRated: flag().optional(),
  /** Orders with no receipt ticked, or whose money waits for the owner's word. */
  needs: oneOf(['receipt', 'decision']).optional(),
});
export type OrderFilter = InferType<typeof orderFilter>;

export const orderSearchEndpoints = defineEndpoints({
  searchOrders: {
    summary: "A restaurant's orders of any date, newest first",
    method: 'GET',
    path: '/restaurants/:restaurantId/order-search',
    access: 'kitchen',
    query: orderFilter.shape(pageQuery),
    output: page(order),
  },
});
