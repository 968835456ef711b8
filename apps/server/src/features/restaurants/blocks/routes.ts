import { blockEndpoints, invalidField } from '@food-delivery/contract';
import { toPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { transact } from '../../../infra/transaction';
import { lockOrder } from '../../orders';
import { deleteBlock, insertBlock, listBlocks } from './block-store';

export const blockRoutes = implement(blockEndpoints, {
  listBlocks: async ({ params, query }, { db }) =>
    toPage(await listBlocks(db, params.restaurantId, query), query),

  blockCustomer: ({ params: { restaurantId }, body: { orderId } }, services) =>
    transact(services, async ({ db, now }) => {
      // Locked, so that its customer cannot be deleted between here and the insert.
      const order = await lockOrder(db, orderId);
      // The list shows the order's name and phone, so it must be one that the restaurant can open.
      const isSeen = order?.restaurantId === restaurantId && (order.submittedAt ?? order.claimedAt);
      if (!isSeen || !order.customerId) throw invalidField('orderId', 'unknown');
      await insertBlock(db, {
        restaurantId,
        customerId: order.customerId,
        orderId,
        createdAt: now,
      });
    }),

  unblockCustomer: ({ params }, { db }) => deleteBlock(db, params),
});
