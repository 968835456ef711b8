import { problem } from '@food-delivery/contract';
import type { Db } from '../../infra/db/database';
import type { MenuKey } from './category-store';
import { findItems } from './item-store';

/** Needs no lock: a dish that has a price never goes back to needing one. */
export async function assertPriced(db: Db, { restaurantId, id }: MenuKey): Promise<void> {
  const [item] = await findItems(db, restaurantId, [id]);
  if (item?.priceNeeded) throw problem('price-needed');
}
