import type { OrderChange, OrderState } from '@food-delivery/domain';
import { touch, type Tx } from '../../infra/transaction';
import { countPromotionUse } from './offer-store';

const usesPromotion = ({ timeline }: OrderState) =>
  Boolean(timeline.accepted) && !timeline.cancelled;

const isCalledOff = ({ status }: OrderState) => status === 'rejected' || status === 'cancelled';

/** A use is spent at acceptance, and given back if the food never arrives. */
export function followPromotionUse(tx: Tx, { before, after }: OrderChange): void {
  const uses = Number(usesPromotion(after)) - Number(usesPromotion(before));
  if (!after.promoId) return;
  if (uses !== 0) {
    countPromotionUse(tx.db, after.promoId, uses);
    touch(tx, after.restaurantId, 'promotions');
  }
  // The use that this order held or spent may have been the last.
  if (isCalledOff(after) && !isCalledOff(before)) touch(tx, after.restaurantId, 'storefront');
}
