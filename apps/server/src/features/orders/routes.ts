import { orderEndpoints, orderSearchEndpoints, problem } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { partyTo } from '../../infra/http/order-party';
import { onlyPage, toPage } from '../../infra/http/paging';
import { implement } from '../../infra/http/routes';
import { listBoardOrders } from './board-store';
import { assign, cancel, deliver, give, switchToCash } from './give-command';
import { findOrder, listCustomerOrders, listEvents } from './order-list-store';
import { searchOrders } from './order-search-store';

export const orderRoutes = implement(orderEndpoints, {
  listMyOrders: async ({ caller, query }, { db }) =>
    toPage(await listCustomerOrders(db, caller.id, query), query),

  listBoardOrders: async ({ params, query }, { db, clock }) =>
    toPage(await listBoardOrders(db, params.restaurantId, clock.now(), query), query),

  async getOrder({ caller, params }, { db }) {
    const order = found(await findOrder(db, params.orderId));
    partyTo(order, caller);
    return order;
  },

  async listOrderEvents({ caller, params }, { db }) {
    const { roles } = partyTo(found(await findOrder(db, params.orderId)), caller);
    if (!roles.includes('staff')) throw problem('staff-only');
    return onlyPage(await listEvents(db, params.orderId));
  },

  acceptOrder: (call, services) => give(call, services, { type: 'accept', ...call.body }),
  rejectOrder: (call, services) => give(call, services, { type: 'reject', ...call.body }),
  cancelOrder: (call, services) => cancel(call, services, call.body.reason),
  prepareOrder: (call, services) => give(call, services, { type: 'prepare' }),
  readyOrder: (call, services) => give(call, services, { type: 'ready' }),
  dispatchOrder: (call, services) => give(call, services, { type: 'dispatch' }),
  deliverOrder: deliver,
  recordReceipt: (call, services) => give(call, services, { type: 'recordReceipt', ...call.body }),
  delayOrder: (call, services) => give(call, services, { type: 'delay', ...call.body }),
  checkId: (call, services) => give(call, services, { type: 'checkId', ...call.body }),
  failDelivery: (call, services) => give(call, services, { type: 'failDelivery', ...call.body }),
  voidOrder: (call, services) => give(call, services, { type: 'void', ...call.body }),
  decideRefund: (call, services) => give(call, services, { type: 'decideRefund', ...call.body }),
  settleStrayCash: (call, services) =>
    give(call, services, { type: 'settleStrayCash', ...call.body }),
  assignOrder: (call, services) => assign(call, services, call.body.riderId),
  switchToCash,
});

export const orderSearchRoutes = implement(orderSearchEndpoints, {
  searchOrders: async ({ params, query }, { db }) =>
    toPage(await searchOrders(db, params.restaurantId, query), query),
});
