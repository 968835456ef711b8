import { LRUCache } from 'lru-cache';
import type { Db } from '../../infra/db/database';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import type { RestaurantRow } from '../restaurants';
import { listCategories } from './category-store';
import { listItems } from './item-store';

const MAX_DISHES_AND_CHOICES_KEPT = 200_000;

export interface StoredMenu {
  categories: Awaited<ReturnType<typeof listCategories>>;
  /** In menu order, by id. */
  items: Map<string, StoredItem>;
  /** When what is sold out comes back. Nothing else changes a menu without a write. */
  soldOutTimes: (string | null)[];
}

// Keyed by a version that the caller has just read from the database, so no entry can be stale.
const menus = new LRUCache<string, StoredMenu>({
  maxSize: MAX_DISHES_AND_CHOICES_KEPT,
  sizeCalculation: ({ categories, items }) =>
    [...items.values()]
      .flatMap(({ optionGroups }) => optionGroups)
      .reduce((size, { choices }) => size + choices.length, 1 + categories.length + items.size),
});

export async function storedMenuOf(
  db: Db,
  { id, menuVersion }: RestaurantRow,
): Promise<StoredMenu> {
  const known = menus.get(menuVersion);
  if (known) return known;

  // Categories after dishes: a dish then never names a category that was made in between.
  const items = await listItems(db, id);
  const menu = {
    items: new Map(items.map((item) => [item.id, item])),
    categories: await listCategories(db, id),
    soldOutTimes: [...new Set(items.flatMap(({ soldOut }) => Object.values(soldOut)))].filter(
      (until) => until !== undefined,
    ),
  };
  menus.set(menuVersion, menu);
  return menu;
}
