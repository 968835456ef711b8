import type { OrderChange, OrderState } from '@food-delivery/domain';
import type { Tx } from '../../infra/transaction';
import { countPromotionUse } from './offer-store';

const usesPromotion = ({ timeline }: OrderState) =>
  Boolean(timeline.accepted) && !timeline.cancelled;

/** A use is spent at acceptance, and given back if the food never arrives. */
export function followPromotionUse({ db }: Tx, { before, after }: OrderChange): void {
  const uses = Number(usesPromotion(after)) - Number(usesPromotion(before));
  if (after.promoId && uses !== 0) countPromotionUse(db, after.promoId, uses);
}
