import { accountEndpoints } from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import { onlyPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { normalisePhone } from '../../../infra/phone';
import { transact } from '../../../infra/transaction';
import { deleteAddress, listAddresses, updateAddress } from './address-store';
import { saveAddress } from './save-address';
import { findUser, updateUser } from './user-store';

export const accountRoutes = implement(accountEndpoints, {
  getMe: ({ caller }) => caller,

  async updateMe({ caller, body }, { db, installation }) {
    const phone = body.phone && normalisePhone(body.phone, installation);
    await updateUser(db, caller.id, { ...body, phone });
    return found(await findUser(db, caller.id));
  },

  listAddresses: async ({ caller }, { db }) => onlyPage(await listAddresses(db, caller.id)),

  createAddress: ({ caller, body }, services) =>
    transact(services, (tx) => saveAddress(tx, caller.id, body)),

  updateAddress: async ({ caller, params, body }, { db }) =>
    found(await updateAddress(db, { userId: caller.id, id: params.addressId }, body)),

  deleteAddress: async ({ caller, params }, { db }) =>
    found(await deleteAddress(db, { userId: caller.id, id: params.addressId })),
});
