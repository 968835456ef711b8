import { cashEndpoints, membershipOf } from '@food-delivery/contract';
import { DAY, secondsAfter } from '../../../infra/clock';
import { found } from '../../../infra/http/found';
import { onlyPage, toPage } from '../../../infra/http/paging';
import { type Caller, implement } from '../../../infra/http/routes';
import { transactOnce } from '../../../infra/idempotency';
import type { Services } from '../../../infra/services';
import { transact } from '../../../infra/transaction';
import { listHolders } from './cash-store';
import { confirmHandover, correctHandover, settleShortfall } from './hand-over';
import { findHandover, listHandovers, listShortfalls } from './handover-store';

/** Long enough for a rider to see that their shortfall was settled. */
const SETTLED_SHOWN_SECONDS = 7 * DAY;

interface MemberCall {
  caller: Caller;
  params: { restaurantId: string };
}

/** Undefined for the owner, who sees everyone's cash. */
const onlyOwn = ({ caller, params }: MemberCall) =>
  membershipOf(caller, params.restaurantId)?.isOwner ? undefined : caller.id;

const ownerOf = ({ caller, params }: MemberCall) => ({
  restaurantId: params.restaurantId,
  recordedBy: caller.id,
});

const recallFor =
  ({ params }: MemberCall, { db }: Services) =>
  async (id: string) =>
    found(await findHandover(db, params.restaurantId, id));

export const cashRoutes = implement(cashEndpoints, {
  listCashHolders: async (call, { db }) =>
    onlyPage(await listHolders(db, call.params.restaurantId, onlyOwn(call))),

  listHandovers: async ({ params, query }, { db }) =>
    toPage(await listHandovers(db, params.restaurantId, query), query),

  async listShortfalls(call, { db, clock }) {
    const settledSince = secondsAfter(clock.now(), -SETTLED_SHOWN_SECONDS);
    const which = { ...call.query, holderId: onlyOwn(call), settledSince };
    return toPage(await listShortfalls(db, call.params.restaurantId, which), call.query);
  },

  confirmHandover: (call, services) =>
    transactOnce(services, call.idempotency, {
      work: (tx) => confirmHandover(tx, ownerOf(call), call.body),
      recall: recallFor(call, services),
    }),

  settleShortfall: (call, services) =>
    transactOnce(services, call.idempotency, {
      work: (tx) => settleShortfall(tx, ownerOf(call), call.params.handoverId, call.body),
      recall: recallFor(call, services),
    }),

  correctHandover: (call, services) =>
    transact(services, (tx) =>
      correctHandover(tx, ownerOf(call), call.params.handoverId, call.body),
    ),
});
