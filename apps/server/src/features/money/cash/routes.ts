import { cashEndpoints, membershipOf } from '@food-delivery/contract';
import { onlyPage, toPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { transactOnce } from '../../../infra/idempotency';
import { listHolders } from './cash-store';
import { confirmHandover } from './hand-over';
import { findHandover, listHandovers } from './handover-store';

export const cashRoutes = implement(cashEndpoints, {
  async listCashHolders({ caller, params: { restaurantId } }, { db }) {
    const isOwner = membershipOf(caller, restaurantId)?.isOwner;
    return onlyPage(await listHolders(db, restaurantId, isOwner ? undefined : caller.id));
  },

  listHandovers: async ({ params, query }, { db }) =>
    toPage(await listHandovers(db, params.restaurantId, query), query),

  async confirmHandover({ params, body, idempotency }, services) {
    // Only the id is kept with the key: the rider's name must go when their account does.
    const { id } = await transactOnce(services, idempotency, (tx) =>
      confirmHandover(tx, params.restaurantId, body),
    );
    return findHandover(services.db, id);
  },
});
