import type { Db } from '../../../infra/db/database';
import { found } from '../../../infra/http/found';
import { findRestaurant } from '../../restaurants';

/** The account that was named, or else the one known before, or else the only one there is. */
export async function nameAccount(
  db: Db,
  restaurantId: string,
  accountId: string | undefined,
  knownBefore = '',
): Promise<string> {
  if (accountId === undefined && knownBefore) return knownBefore;
  const { paymentAccounts: accounts } = found(await findRestaurant(db, restaurantId));
  const isTheOnlyOne = accountId === undefined && accounts.length === 1;
  const account = accounts.find(({ id }) => isTheOnlyOne || id === accountId);
  return account ? `${account.provider} ${account.accountNumber}` : knownBefore;
}
