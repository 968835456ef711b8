import { problem } from '@food-delivery/contract';
import { forgetOutcomesOf } from '../../infra/idempotency';
import { announceRightsChange, type Tx } from '../../infra/transaction';
import { deleteUnusedPhotos } from '../media';
import { forgetMoneyDetails, hasUnsettledClaims, holdsCash } from '../money';
import { forgetPushesTo, mailJob } from '../notifications';
import { anonymiseOrders, listUnsettledOrders } from '../orders';
import { deleteCodeOf, deleteUser, findUser, lockUser } from '../people';
import { closeRestaurant, deleteMembershipsOf, stopCheckouts } from '../restaurants';

/** Each feature clears its own tables. Addresses, sessions and device tokens go with the user's row. */
export async function deleteAccount(tx: Tx, userId: string, despiteRefund = false): Promise<void> {
  const { db } = tx;
  // A checkout takes the same lock, so it either finishes first or finds nobody.
  const user = (await lockUser(db, userId)) && (await findUser(db, userId));
  if (!user) throw problem('unauthenticated');
  const ownedIds = user.memberships
    .filter(({ isOwner }) => isOwner)
    .map(({ restaurantId }) => restaurantId);

  // Before the check, so that no order or delivery can come to this person after it.
  for (const restaurantId of ownedIds) await stopCheckouts(db, restaurantId);
  await deleteMembershipsOf(db, user.email);
  const unsettled = await listUnsettledOrders(db, userId, ownedIds);
  if (unsettled.some(({ closedAt }) => closedAt === null)) throw problem('orders-active');
  const owesRefunds = unsettled.some(({ restaurantId }) => ownedIds.includes(restaurantId));
  if (owesRefunds || (await hasUnsettledClaims(db, ownedIds))) throw problem('refunds-owed');
  if (await holdsCash(db, userId)) throw problem('cash-held');
  if (!despiteRefund && unsettled.some(({ customerId }) => customerId === userId))
    throw problem('refund-on-its-way');

  // A wallet's QR code holds its owner's name and number.
  for (const id of ownedIds) await deleteUnusedPhotos(db, await closeRestaurant(tx, id));
  await forgetMoneyDetails(db, userId, ownedIds);
  await anonymiseOrders(db, userId, ownedIds);
  await forgetOutcomesOf(db, userId);
  await mailJob.withdraw(tx, { to: user.email });
  await forgetPushesTo(tx, userId);
  await deleteCodeOf(db, user.email);
  await deleteUser(db, userId);
  announceRightsChange(tx, userId);
}
