import { deletionEndpoints } from '@food-delivery/contract';
import { implement } from '../../infra/http/routes';
import { transact, type Tx } from '../../infra/transaction';
import { confirmPassword, withCode } from '../auth';
import { deleteAccount } from './delete-account';

export const deletionRoutes = implement(deletionEndpoints, {
  async deleteMe({ caller, body: { password, code, despiteRefund } }, services) {
    const remove = (tx: Tx) => deleteAccount(tx, caller.id, despiteRefund);
    if (code) return withCode(services, { email: caller.email, code }, remove);
    await confirmPassword(services, caller, 'password', password);
    return transact(services, remove);
  },
});
