import { accountEndpoints } from '@food-delivery/contract';
import { found } from '../../../infra/http/found';
import { onlyPage } from '../../../infra/http/paging';
import { implement } from '../../../infra/http/routes';
import { transactOnce } from '../../../infra/idempotency';
import { transact } from '../../../infra/transaction';
import { deleteAddress, findAddress, listAddresses } from './address-store';
import { changeProfile } from './change-profile';
import { changeAddress, saveAddress } from './save-address';

export const accountRoutes = implement(accountEndpoints, {
  getMe: ({ caller }) => caller,

  updateMe: ({ caller, body }, services) =>
    transact(services, (tx) => changeProfile(tx, caller.id, body)),

  listAddresses: async ({ caller }, { db }) => onlyPage(await listAddresses(db, caller.id)),

  createAddress: ({ caller, body, idempotency }, services) =>
    transactOnce(services, idempotency, {
      work: (tx) => saveAddress(tx, caller.id, body),
      recall: async (id) => found(await findAddress(services.db, { userId: caller.id, id })),
    }),

  updateAddress: ({ caller, params, body }, services) =>
    transact(services, (tx) =>
      changeAddress(tx, { userId: caller.id, id: params.addressId }, body),
    ),

  deleteAddress: async ({ caller, params }, { db }) =>
    found(await deleteAddress(db, { userId: caller.id, id: params.addressId })),
});
