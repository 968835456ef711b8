import { deletionEndpoints } from '@food-delivery/contract';
import { implement } from '../../infra/http/routes';
import { withProof } from '../people';
import { deleteAccount } from './delete-account';

export const deletionRoutes = implement(deletionEndpoints, {
  deleteMe: ({ caller, body }, services) =>
    withProof(services, caller, body, (tx) => deleteAccount(tx, caller.id, body.despiteRefund)),
});
