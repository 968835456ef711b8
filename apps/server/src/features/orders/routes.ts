import { orderEndpoints, orderSearchEndpoints, problem } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { onlyPage } from '../../infra/http/paging';
import { implement } from '../../infra/http/routes';
import { listBoardOrders } from './board-store';
import { findOrder, listCustomerOrders, listEvents } from './order-list-store';
import { partyTo } from './order-party';
import { searchOrders } from './order-search-store';
import { showOrder, showOrderPage } from './show-orders';

export const orderRoutes = implement(orderEndpoints, {
  async listMyOrders(call, services) {
    const rows = await listCustomerOrders(services.db, call.caller.id, call.query);
    return showOrderPage(services, rows, call);
  },

  async listBoardOrders(call, services) {
    const { db, clock } = services;
    const rows = await listBoardOrders(db, call.params.restaurantId, clock.now(), call.query);
    return showOrderPage(services, rows, call);
  },

  getOrder: async ({ caller, params }, services) =>
    showOrder(services, found(await findOrder(services.db, params.orderId)), caller),

  async listOrderEvents({ caller, params }, { db }) {
    const { roles } = partyTo(found(await findOrder(db, params.orderId)), caller);
    if (!roles.includes('kitchen'))
      throw problem(roles.includes('rider') ? 'kitchen-only' : 'staff-only');
    return onlyPage(await listEvents(db, params.orderId));
  },
});

export const orderSearchRoutes = implement(orderSearchEndpoints, {
  async searchOrders(call, services) {
    const rows = await searchOrders(services.db, call.params.restaurantId, call.query);
    return showOrderPage(services, rows, call);
  },
});
