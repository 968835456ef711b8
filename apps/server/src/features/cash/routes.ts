import { cashEndpoints, membershipOf } from '@food-delivery/contract';
import { onlyPage, toPage } from '../../infra/http/paging';
import { implement } from '../../infra/http/routes';
import { transact } from '../../infra/transaction';
import { listHolders } from './cash-store';
import { confirmHandover } from './hand-over';
import { listHandovers } from './handover-store';

export const cashRoutes = implement(cashEndpoints, {
  async listCashHolders({ caller, params: { restaurantId } }, { db }) {
    const isOwner = membershipOf(caller, restaurantId)?.isOwner;
    return onlyPage(await listHolders(db, restaurantId, isOwner ? undefined : caller.id));
  },

  listHandovers: async ({ params, query }, { db }) =>
    toPage(await listHandovers(db, params.restaurantId, query), query),

  confirmHandover: ({ params, body }, services) =>
    transact(services, (tx) => confirmHandover(tx, params.restaurantId, body)),
});
