import {
  check,
  problem,
  type Promotion,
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
  key: { restaurantId: string; id: string },
  changes: Partial<PromotionInput>,
): Promise<Promotion> {
  // Some rules span fields, so the promotion is checked whole, as it would be stored.
  const stored = found(await lockPromotion(tx.db, key));
  const checked = check(promotionInput, { ...stored, ...changes });
  if (checked.errors) throw problem('invalid-input', { errors: checked.errors });
  return updatePromotion(tx.db, key.id, checked.value).catch(blameDuplicateOn('code'));
}
