import {
  assertAsSeen,
  check,
  problem,
  type Promotion,
  type PromotionChanges,
  type PromotionInput,
  promotionInput,
} from '@food-delivery/contract';
import { blameDuplicateOn } from '../../infra/db/database';
import { found } from '../../infra/http/found';
import type { Tx } from '../../infra/transaction';
import {
  countPromotions,
  insertPromotion,
  lockPromotion,
  type PromotionKey,
  updatePromotion,
} from './promotion-store';

const MAX_PROMOTIONS = 2_000;

export async function createPromotion(
  tx: Tx,
  restaurantId: string,
  input: PromotionInput,
): Promise<Promotion> {
  if ((await countPromotions(tx.db, restaurantId)) >= MAX_PROMOTIONS)
    throw problem('limit-reached', { limit: MAX_PROMOTIONS });
  return insertPromotion(tx.db, restaurantId, input, tx.now).catch(blameDuplicateOn('code'));
}

export async function changePromotion(
  tx: Tx,
  key: PromotionKey,
  { seen, isPaused: pauses, ...changes }: PromotionChanges,
): Promise<Promotion> {
  const stored = found(await lockPromotion(tx.db, key));
  assertAsSeen(promotionInput, stored, { ...changes, seen });
  const state = stateAfter(stored, changes.active, pauses);
  // Some rules span fields, so the promotion is checked whole, as it would be stored.
  const checked = check(promotionInput, { ...stored, ...changes, ...state });
  if (checked.errors) throw problem('invalid-input', { errors: checked.errors });
  return updatePromotion(tx.db, key.id, { ...checked.value, ...state }).catch(
    blameDuplicateOn('code'),
  );
}

/** `active` starts or ends a promotion. A pause does not revive one that has been ended. */
function stateAfter(stored: Promotion, active: boolean | undefined, pauses: boolean | undefined) {
  const isEnded = !(active ?? (stored.active || stored.isPaused));
  const isPaused = !isEnded && (pauses ?? (active === undefined && stored.isPaused));
  return { active: !isEnded && !isPaused, isPaused };
}
