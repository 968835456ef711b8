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

  confirmHandover: ({ params, body, idempotency }, services) =>
    transactOnce(services, idempotency, {
      work: (tx) => confirmHandover(tx, params.restaurantId, body),
      recall: (id) => findHandover(services.db, id),
    }),
});
