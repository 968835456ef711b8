import { blockEndpoints, invalidField } from '@food-delivery/contract';
import { toPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { transact } from '../../../infra/transaction';
import { deleteBlock, holdCustomerOf, insertBlock, listBlocks } from './block-store';

export const blockRoutes = implement(blockEndpoints, {
  listBlocks: async ({ params, query }, { db }) =>
    toPage(await listBlocks(db, params.restaurantId, query), query),

  blockCustomer: ({ params: { restaurantId }, body: { orderId } }, services) =>
    transact(services, async ({ db, now }) => {
      const customerId = await holdCustomerOf(db, { restaurantId, id: orderId });
      if (!customerId) throw invalidField('orderId', 'unknown');
      await insertBlock(db, { restaurantId, customerId, orderId, createdAt: now });
    }),

  unblockCustomer: ({ params }, { db }) => deleteBlock(db, params),
});
