import type { Proof } from '@food-delivery/contract';
import type { Caller } from '../../../infra/http/routes';
import type { Services } from '../../../infra/services';
import { transact, type Tx } from '../../../infra/transaction';
import { confirmPassword } from './change-password';
import { withCode } from './email-codes';

/** Does something grave only for someone who gives the account's password, or a code mailed to it. */
export async function withProof<Result>(
  services: Services,
  caller: Caller,
  { password, code }: Proof,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if (code) return withCode(services, { email: caller.email, code }, work);
  await confirmPassword(services, caller, 'password', password);
  return transact(services, work);
}
