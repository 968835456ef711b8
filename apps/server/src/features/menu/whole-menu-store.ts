import type { Db } from '../../infra/db/database';
import { listCategories } from './category-store';
import { assertChoicesFit } from './menu-size-store';

/** Keeps a statement far below PostgreSQL's limit on parameters, and quick to build. */
const BATCH_SIZE = 250;

const EDITED_COLUMNS = [
  'categoryId',
  'name',
  'description',
  'price',
  'priceNeeded',
  'available',
  'optionGroups',
  'sortOrder',
] as const;

/** The menu as its owner wrote it. `isLocked` holds off staff's switches until the commit. */
export async function loadWholeMenu(db: Db, restaurantId: string, { isLocked = false } = {}) {
  const dishes = await db
    .selectFrom('menuItems')
    .select(['id', ...EDITED_COLUMNS])
    .where('restaurantId', '=', restaurantId)
    .where('deletedAt', 'is', null)
    .orderBy('sortOrder')
    .$if(isLocked, (query) => query.forUpdate())
    .execute();
  const categories = await listCategories(db, restaurantId);
  return {
    dishes,
    categories: categories.map(({ id, name, sortOrder }) => ({ id, name, sortOrder })),
  };
}

export type WholeMenu = Awaited<ReturnType<typeof loadWholeMenu>>;
export type StoredDish = WholeMenu['dishes'][number];

/** Adds the categories, and adds or updates the dishes. A dish keeps its photo. */
export async function saveToMenu(db: Db, restaurantId: string, { categories, dishes }: WholeMenu) {
  if (categories.length > 0) {
    const rows = categories.map((category) => ({ ...category, restaurantId }));
    await db.insertInto('menuCategories').values(rows).execute();
  }
  for (let start = 0; start < dishes.length; start += BATCH_SIZE) {
    const rows = dishes
      .slice(start, start + BATCH_SIZE)
      .map((dish) => ({ ...dish, restaurantId, optionGroups: JSON.stringify(dish.optionGroups) }));
    await db
      .insertInto('menuItems')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((row) =>
            Object.fromEntries(EDITED_COLUMNS.map((name) => [name, row.ref(`excluded.${name}`)])),
          ),
      )
      .execute();
  }
  await assertChoicesFit(db, restaurantId);
}
