import { deliveryEndpoints, problem, topics } from '@food-delivery/contract';
import { canRide, mayFollowRider } from '@food-delivery/domain';
import { found } from '../../infra/http/found';
import { implement } from '../../infra/http/routes';
import { publish, transact } from '../../infra/transaction';
import { partyTo, showOrderPage } from '../orders';
import { listDeliveries } from './delivery-store';
import { findDelivery, findRiderLocation, holdDelivery, saveRiderLocation } from './location-store';

export const deliveryRoutes = implement(deliveryEndpoints, {
  async listMyDeliveries(call, services) {
    const { id: riderId, memberships } = call.caller;
    const restaurantIds = memberships.filter(canRide).map(({ restaurantId }) => restaurantId);
    const rows = await listDeliveries(services.db, { riderId, restaurantIds }, call.query);
    return showOrderPage(services, rows, call);
  },

  shareLocation: ({ caller, params: { orderId }, body }, services) =>
    transact(services, async (tx) => {
      const order = found(await holdDelivery(tx.db, orderId));
      const { roles } = partyTo(order, caller);
      const isMember = roles.includes('rider') || roles.includes('kitchen');
      if (order.riderId !== caller.id || !isMember) throw problem('forbidden');
      if (order.status !== 'out') throw problem('order-conflict');

      const location = { orderId, ...body, at: tx.now.toISOString() };
      const { restaurantId, riderId } = order;
      saveRiderLocation(tx.db, { ...location, restaurantId, riderId });
      publish(tx, topics.rider(orderId), { type: 'rider', ...location });
      return location;
    }),

  async getRiderLocation({ caller, params: { orderId } }, { db }) {
    const order = found(await findDelivery(db, orderId));
    if (!mayFollowRider(partyTo(order, caller)) && order.riderId !== caller.id)
      throw problem('forbidden');
    return { location: (await findRiderLocation(db, orderId)) ?? null };
  },
});
