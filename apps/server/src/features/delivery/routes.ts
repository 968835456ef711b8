import { deliveryEndpoints, problem, topics } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { partyTo } from '../../infra/http/order-party';
import { implement } from '../../infra/http/routes';
import { publish, transact } from '../../infra/transaction';
import { findDelivery, findRiderLocation, holdDelivery, saveRiderLocation } from './location-store';

export const deliveryRoutes = implement(deliveryEndpoints, {
  shareLocation: ({ caller, params: { orderId }, body }, services) =>
    transact(services, async (tx) => {
      const order = found(await holdDelivery(tx.db, orderId));
      const { roles } = partyTo(order, caller);
      if (order.riderId !== caller.id || !roles.includes('staff')) throw problem('forbidden');
      if (order.status !== 'out') throw problem('order-conflict');

      const location = { orderId, ...body, at: tx.now.toISOString() };
      const { restaurantId, riderId } = order;
      saveRiderLocation(tx.db, { ...location, restaurantId, riderId });
      publish(tx, topics.rider(orderId), { type: 'rider', ...location });
      return location;
    }),

  async getRiderLocation({ caller, params: { orderId } }, { db }) {
    partyTo(found(await findDelivery(db, orderId)), caller);
    return { location: (await findRiderLocation(db, orderId)) ?? null };
  },
});
