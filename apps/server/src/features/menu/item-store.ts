import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import type { MenuKey } from './category-store';

const onMenu = (db: Db, restaurantId: string) =>
  db
    .selectFrom('menuItems')
    .where('restaurantId', '=', restaurantId)
    .where('deletedAt', 'is', null);

export function listItems(db: Db, restaurantId: string): Promise<StoredItem[]> {
  return onMenu(db, restaurantId).selectAll().orderBy('sortOrder').execute();
}

/** Leaves out deleted dishes and those of other restaurants. */
export function findItems(db: Db, restaurantId: string, ids: string[]): Promise<StoredItem[]> {
  return onMenu(db, restaurantId)
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
}

export async function listItemIds(db: Db, { restaurantId, id }: MenuKey): Promise<string[]> {
  const inCategory = onMenu(db, restaurantId).where('categoryId', '=', id);
  return (await inCategory.select('id').orderBy('sortOrder').execute()).map((item) => item.id);
}

export async function countItems(db: Db, restaurantId: string): Promise<number> {
  const counted = onMenu(db, restaurantId).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}

const endOf = (categoryId: string) =>
  sql<number>`(select coalesce(max(sort_order) + 1, 0) from menu_items where category_id = ${categoryId})`;

export function insertItem(db: Db, item: Omit<StoredItem, 'id' | 'soldOut'>): Promise<StoredItem> {
  const optionGroups = JSON.stringify(item.optionGroups);
  return db
    .insertInto('menuItems')
    .values({ ...item, optionGroups, sortOrder: endOf(item.categoryId) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A dish that is given a category goes to the end of it. */
export function updateItem(
  db: Db,
  key: MenuKey,
  { optionGroups, ...changes }: Partial<StoredItem> & { deletedAt?: Date },
): Promise<StoredItem | undefined> {
  return db
    .updateTable('menuItems')
    .set({
      ...changes,
      optionGroups: optionGroups && JSON.stringify(optionGroups),
      sortOrder: changes.categoryId ? endOf(changes.categoryId) : undefined,
    })
    .where((row) => row.and(key))
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

export async function fillCategory(db: Db, categoryId: string, itemIds: string[]): Promise<void> {
  await sql`
    update menu_items set category_id = ${categoryId}, sort_order = wanted.position - 1
    from unnest(${itemIds}::uuid[]) with ordinality as wanted (id, position)
    where menu_items.id = wanted.id`.execute(db);
}
