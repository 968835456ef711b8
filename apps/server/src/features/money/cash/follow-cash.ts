import { cashDue, type OrderChange } from '@food-delivery/domain';
import type { Tx } from '../../../infra/transaction';
import { insertCashRecord, lockCashOf, saveOutcome } from './cash-store';
import { shareShortfall } from './hand-over';

/** Keeps the record of an order's cash in step with the order. */
export async function followCash(tx: Tx, { before, after, actor }: OrderChange): Promise<void> {
  const amount = cashDue(after);
  if (amount === 0) return;

  const isDelivery = after.status === 'delivered' && before.status !== 'delivered';
  if (isDelivery || after.hasStrayCash !== before.hasStrayCash) {
    // Whoever says that they took stray cash has it, even if the order was another rider's by then.
    const isOwnWord = !isDelivery && actor.roles.includes('rider');
    await insertCashRecord(tx.db, {
      orderId: after.id,
      restaurantId: after.restaurantId,
      holderId: isOwnWord ? actor.id : (after.riderId ?? actor.id),
      amount,
      placedAt: after.placedAt,
      collectedAt: tx.now,
    });
  }

  if (after.moneyOutcome && after.moneyOutcome !== 'kept' && !before.moneyOutcome) {
    await lockCashOf(tx.db, after.restaurantId);
    const { handoverId } = await saveOutcome(tx.db, after.id, after.moneyOutcome);
    // Nobody is short of money that they never had.
    if (handoverId) await shareShortfall(tx, handoverId);
  }
}
