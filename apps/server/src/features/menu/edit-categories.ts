import {
  assertAsSeen,
  type BodyOf,
  categoryInput,
  invalidField,
  MAX_CATEGORIES,
  type menuEndpoints,
  problem,
} from '@food-delivery/contract';
import { blameDuplicateOn } from '../../infra/db/database';
import { found } from '../../infra/http/found';
import type { Tx } from '../../infra/transaction';
import {
  deleteCategoryRow,
  findCategory,
  insertCategory,
  listCategories,
  type MenuKey,
  saveCategoryOrder,
  updateCategoryName,
} from './category-store';
import { fillCategory, listItemIds } from './item-store';

export async function createCategory({ db }: Tx, restaurantId: string, name: string) {
  const categories = await listCategories(db, restaurantId);
  if (categories.length >= MAX_CATEGORIES)
    throw problem('limit-reached', { limit: MAX_CATEGORIES });
  const sortOrder = (categories.at(-1)?.sortOrder ?? -1) + 1;
  return insertCategory(db, { restaurantId, name, sortOrder }).catch(blameDuplicateOn('name'));
}

export async function renameCategory(
  { db }: Tx,
  key: MenuKey,
  edit: BodyOf<typeof menuEndpoints.renameCategory>,
) {
  const stored = found(await findCategory(db, key));
  assertAsSeen(categoryInput, stored, edit);
  return found(
    await updateCategoryName(db, key, edit.name ?? stored.name).catch(blameDuplicateOn('name')),
  );
}

export async function deleteCategory({ db }: Tx, key: MenuKey, moveTo: string | undefined) {
  found(await findCategory(db, key));
  const itemIds = await listItemIds(db, key);
  if (itemIds.length > 0) {
    if (!moveTo) throw problem('category-not-empty');
    const target = { ...key, id: moveTo };
    if (moveTo === key.id || !(await findCategory(db, target)))
      throw invalidField('moveTo', 'unknown');
    await fillCategory(db, moveTo, [...(await listItemIds(db, target)), ...itemIds]);
  }
  await deleteCategoryRow(db, key.id);
}

export async function sortCategories({ db }: Tx, restaurantId: string, wanted: string[]) {
  const ids = (await listCategories(db, restaurantId)).map(({ id }) => id);
  await saveCategoryOrder(db, rearrange(ids, wanted));
}

export async function sortItems({ db }: Tx, category: MenuKey, wanted: string[]) {
  found(await findCategory(db, category));
  await fillCategory(db, category.id, rearrange(await listItemIds(db, category), wanted));
}

/** Something added on another device meanwhile is missing from `wanted`, and goes last. */
function rearrange(current: string[], wanted: string[]): string[] {
  const arranged = [...new Set([...wanted, ...current])];
  if (arranged.length > current.length) throw invalidField('ids', 'unknown');
  return arranged;
}
