import { invalidField, orderEndpoints, problem } from '@food-delivery/contract';
import { canRide, type OrderCommand } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import { partyTo } from '../../infra/http/order-party';
import { onlyPage, toPage } from '../../infra/http/paging';
import { type Call, implement } from '../../infra/http/routes';
import { transactOnce } from '../../infra/idempotency';
import type { Services } from '../../infra/services';
import type { Tx } from '../../infra/transaction';
import { findOrder, listBoardOrders, listCustomerOrders, listEvents } from './order-list-store';
import { holdMember, lockOrder } from './order-store';
import { commandOrder, deadlineFrom } from './write-order';

type CommandCall = Omit<Call<typeof orderEndpoints.cancelOrder>, 'body'>;

async function lockAsParty(tx: Tx, { params, caller }: CommandCall) {
  const order = found(await lockOrder(tx.db, params.orderId));
  return { order, actor: partyTo(order, caller) };
}

function give(call: CommandCall, services: Services, command: OrderCommand) {
  return transactOnce(services, call.idempotency, async (tx) => {
    const { order, actor } = await lockAsParty(tx, call);
    return commandOrder(tx, order, command, actor);
  });
}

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
  cancelOrder: (call, services) => give(call, services, { type: 'cancel' }),
  prepareOrder: (call, services) => give(call, services, { type: 'prepare' }),
  readyOrder: (call, services) => give(call, services, { type: 'ready' }),
  dispatchOrder: (call, services) => give(call, services, { type: 'dispatch' }),
  deliverOrder: (call, services) => give(call, services, { type: 'deliver' }),
  recordReceipt: (call, services) => give(call, services, { type: 'recordReceipt', ...call.body }),

  switchToCash: (call, services) =>
    transactOnce(services, call.idempotency, async (tx) => {
      const { order, actor } = await lockAsParty(tx, call);
      return commandOrder(tx, order, { type: 'switchToCash', expiresAt: deadlineFrom(tx) }, actor);
    }),

  assignOrder: (call, services) =>
    transactOnce(services, call.idempotency, async (tx) => {
      const { riderId } = call.body;
      // Membership before order, as when someone is removed, so that the two cannot deadlock.
      const rider = await holdMember(tx.db, call.params.orderId, riderId);
      const { order, actor } = await lockAsParty(tx, call);
      if (!actor.roles.includes('staff')) throw problem('forbidden');
      if (!rider || !canRide(rider)) throw invalidField('riderId', 'unknown');
      return commandOrder(tx, order, { type: 'assign', riderId, riderName: rider.name }, actor);
    }),
});
