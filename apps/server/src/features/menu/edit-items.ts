import {
  assertAsSeen,
  invalidField,
  type ItemChanges,
  itemInput,
  type ItemInput,
  MAX_ITEMS,
  problem,
} from '@food-delivery/contract';
import { lowestPrice } from '@food-delivery/domain';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import { found } from '../../infra/http/found';
import type { Tx } from '../../infra/transaction';
import { findCategory, type MenuKey } from './category-store';
import { countItems, findItems, insertItem, updateItem } from './item-store';
import { assertChoicesFit } from './menu-size-store';
import { resolveOptionGroups } from './option-groups';
import { itemAt } from './sold-out';

export async function createItem(
  tx: Tx,
  restaurantId: string,
  input: ItemInput,
): Promise<StoredItem> {
  if ((await countItems(tx.db, restaurantId)) >= MAX_ITEMS) {
    throw problem('limit-reached', { limit: MAX_ITEMS });
  }
  const item = {
    ...input,
    restaurantId,
    priceNeeded: false,
    optionGroups: resolveOptionGroups(input.optionGroups, []),
  };
  await assertValid(tx, item);
  const created = await insertItem(tx.db, item);
  if (item.optionGroups.length > 0) await assertChoicesFit(tx.db, restaurantId);
  return created;
}

export async function changeItem(
  tx: Tx,
  key: MenuKey,
  { seen, ...changes }: ItemChanges,
): Promise<StoredItem> {
  const [row] = await findItems(tx.db, key.restaurantId, [key.id]);
  const stored = found(row);
  assertAsSeen(itemInput, itemAt(stored, tx.now), { ...changes, seen });
  const optionGroups = resolveOptionGroups(
    changes.optionGroups ?? stored.optionGroups,
    stored.optionGroups,
  );
  await assertValid(tx, { ...stored, ...changes, optionGroups });

  const priceNeeded = stored.priceNeeded && changes.price === undefined;
  if (priceNeeded && changes.available) throw problem('price-needed');

  const categoryId = changes.categoryId === stored.categoryId ? undefined : changes.categoryId;
  const soldOut =
    changes.available === undefined ? undefined : { ...stored.soldOut, [stored.id]: undefined };
  const changed = found(
    await updateItem(tx.db, key, { ...changes, categoryId, optionGroups, soldOut, priceNeeded }),
  );
  if (changes.optionGroups) await assertChoicesFit(tx.db, key.restaurantId);
  return changed;
}

async function assertValid(
  tx: Tx,
  { restaurantId, categoryId, price, optionGroups }: Omit<StoredItem, 'id' | 'soldOut'>,
) {
  const category = await findCategory(tx.db, { restaurantId, id: categoryId });
  if (!category) throw invalidField('categoryId', 'unknown');
  if (lowestPrice(price, optionGroups) < 0) throw invalidField('price', 'price-below-zero');
}
