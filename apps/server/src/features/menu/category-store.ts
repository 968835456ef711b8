import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';

export interface MenuKey {
  restaurantId: string;
  id: string;
}

export function listCategories(db: Db, restaurantId: string) {
  return db
    .selectFrom('menuCategories')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .orderBy('sortOrder')
    .execute();
}

export function findCategory(db: Db, key: MenuKey) {
  return db
    .selectFrom('menuCategories')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
}

export function insertCategory(
  db: Db,
  category: { restaurantId: string; name: string; sortOrder: number },
) {
  return db.insertInto('menuCategories').values(category).returningAll().executeTakeFirstOrThrow();
}

export function updateCategoryName(db: Db, key: MenuKey, name: string) {
  return db
    .updateTable('menuCategories')
    .set({ name })
    .where((row) => row.and(key))
    .returningAll()
    .executeTakeFirst();
}

export async function saveCategoryOrder(db: Db, ids: string[]): Promise<void> {
  await sql`
    update menu_categories set sort_order = wanted.position - 1
    from unnest(${ids}::uuid[]) with ordinality as wanted (id, position)
    where menu_categories.id = wanted.id`.execute(db);
}

export async function deleteCategoryRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('menuCategories').where('id', '=', id).execute();
}
