import { id, pageQuery, shape } from '@food-delivery/domain/fields';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';

/** The name and phone are those on the order for which the customer was blocked. */
const block = shape({
  id: out.text,
  customerId: out.text,
  name: out.text,
  phone: out.text,
  orderId: out.text,
  createdAt: out.time,
});

export const blockEndpoints = defineEndpoints({
  listBlocks: {
    summary: 'The customers who cannot order here, newest first',
    method: 'GET',
    path: '/restaurants/:restaurantId/blocks',
    access: 'owner',
    query: shape({ ...pageQuery, customerId: id().optional() }),
    output: page(block),
  },
  blockCustomer: {
    summary: "Take no more orders from this order's customer",
    method: 'PUT',
    path: '/restaurants/:restaurantId/blocks',
    touches: ['blocks'],
    access: 'owner',
    body: shape({ orderId: id() }),
  },
  unblockCustomer: {
    summary: 'Let a blocked customer order again',
    method: 'DELETE',
    path: '/restaurants/:restaurantId/blocks/:customerId',
    touches: ['blocks'],
    access: 'owner',
  },
});
