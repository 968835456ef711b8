import { orderMoneyEndpoints, problem } from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import { onlyPage, toPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { findOrder, partyTo, showOrder } from '../../orders';
import { listReferenceUses } from '../ledger/movement-list-store';
import { withTransfers } from '../transfers/with-transfers';
import { asCustomerSees, readMoneyOf, readOrderMoney } from './order-money';
import { refundOrder } from './refund-by-hand';
import { listOrdersToSettle } from './settle-store';

export const orderMoneyRoutes = implement(orderMoneyEndpoints, {
  async getOrderMoney({ caller, params }, { db }) {
    const order = found(await findOrder(db, params.orderId));
    const { roles } = partyTo(order, caller);
    if (!roles.includes('owner') && !roles.includes('customer')) throw problem('owner-only');
    const money = await readOrderMoney(db, order);
    return roles.includes('owner') ? money : asCustomerSees(money);
  },

  refundOrder: (call, services) =>
    withTransfers(call, services, (tx, order, actor) => refundOrder(tx, order, actor, call.body)),

  async listOrdersToSettle({ caller, params, query }, services) {
    const rows = await listOrdersToSettle(services.db, params.restaurantId, query);
    const { items, nextCursor } = toPage(rows, query);
    const moneyOf = await readMoneyOf(services.db, items);
    const withMoney = items.map(async (order) => ({
      ...moneyOf(order),
      id: order.id,
      order: await showOrder(services, order, caller),
    }));
    return { items: await Promise.all(withMoney), nextCursor };
  },

  listReferenceUses: async ({ params, query }, { db }) =>
    onlyPage(await listReferenceUses(db, params.restaurantId, query.reference)),
});
