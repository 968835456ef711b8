import { staffEndpoints } from '@food-delivery/contract';
import { canRide } from '@food-delivery/domain';
import { DAY } from '../../../infra/clock';
import { found } from '../../../infra/http/found';
import { onlyPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { transactOnce } from '../../../infra/idempotency';
import { spendTry } from '../../../infra/rate-limit';
import { transact } from '../../../infra/transaction';
import { acceptInvite, describeInvite, invite, recallInvite } from './invites';
import { changeMember, removeMember } from './members';
import { findMember, listMembers } from './staff-store';

/** An invite mails an address of the owner's choosing, which must not become a way to send spam. */
const INVITES = { name: 'invite', max: 200, windowSeconds: DAY };

export const staffRoutes = implement(staffEndpoints, {
  listStaff: async ({ params }, { db }) => onlyPage(await listMembers(db, params.restaurantId)),

  async listRiders({ params }, { db }) {
    const riders = (await listMembers(db, params.restaurantId)).filter(canRide);
    return onlyPage(riders.flatMap(({ userId, ...rest }) => (userId ? { ...rest, userId } : [])));
  },

  async inviteStaff({ caller, params: { restaurantId }, body, idempotency }, services) {
    await spendTry(services, INVITES, caller.id);
    return transactOnce(services, idempotency, {
      work: (tx) => invite(tx, caller, { restaurantId, ...body }),
      recall: (id) => recallInvite(services, { restaurantId, id }),
    });
  },

  updateStaff: ({ params: { restaurantId, staffId }, body }, services) =>
    transact(services, (tx) => changeMember(tx, { restaurantId, id: staffId }, body)),

  removeStaff: ({ params: { restaurantId, staffId } }, services) =>
    transact(services, (tx) => removeMember(tx, { restaurantId, id: staffId })),

  getInvite: ({ params }, services) => describeInvite(services, params.inviteToken),

  joinStaff: ({ caller, body, idempotency }, services) =>
    transactOnce(services, idempotency, {
      work: (tx) => acceptInvite(tx, caller, body.inviteToken),
      recall: async (id) => found(await findMember(services.db, { id })),
    }),
});
