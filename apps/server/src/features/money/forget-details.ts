import type { Db } from '../../infra/db/database';
import { forgetHandoverNotes } from './cash/handover-store';
import { forgetAccountNames } from './ledger/movement-store';
import { forgetClaimedAccounts, forgetSettledRefundAccounts } from './transfers/claim-store';

/** For a deleted account. Call it before that person's orders lose their customer. */
export async function forgetMoneyDetails(
  db: Db,
  userId: string,
  ownedIds: string[],
): Promise<void> {
  await forgetSettledRefundAccounts(db, { customerId: userId });
  await forgetHandoverNotes(db, userId);
  await forgetClaimedAccounts(db, ownedIds);
  await forgetAccountNames(db, ownedIds);
}
