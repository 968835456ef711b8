import {
  isOrderable,
  phraseOf,
  searchedTextOf,
  searchWords,
  type WordTest,
} from '@food-delivery/domain';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import type { Services } from '../../infra/services';
import { itemAt, type StoredMenu, storedMenuOf } from '../menu';
import type { RestaurantRow } from '../restaurants';

const DISHES_SHOWN = 3;

interface Match {
  row: RestaurantRow;
  /** Worked out only for the restaurants that a page shows. */
  listDishes: () => StoredItem[];
}

/** Works something out once for a cached object, and lets it go when the object leaves its cache. */
function oncePer<Key extends object, Value>(work: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? work(key);
    values.set(key, value);
    return value;
  };
}

const ownPhraseOf = oncePer((row: RestaurantRow) => phraseOf(searchedTextOf(row)));

const phrasesOf = oncePer(({ items }: StoredMenu) => {
  const dishes = [...items.values()].map((item) => ({ item, phrase: phraseOf(item.name) }));
  return { dishes, vocabulary: phraseOf(...dishes.map(({ item }) => item.name)) };
});

function findDishes(menu: StoredMenu, tests: WordTest[], now: Date, limit: number): StoredItem[] {
  const { dishes, vocabulary } = phrasesOf(menu);
  if (!tests.every((test) => test(vocabulary))) return [];
  const found: StoredItem[] = [];
  for (const { item, phrase } of dishes) {
    if (tests.every((test) => test(phrase)) && isOrderable(itemAt(item, now))) found.push(item);
    if (found.length === limit) break;
  }
  return found;
}

/** Undefined when neither the restaurant nor any dish matches. "Kanto adobo" may name one of each. */
function match(
  row: RestaurantRow,
  menu: StoredMenu,
  tests: WordTest[],
  now: Date,
): Match | undefined {
  const unmet = tests.filter((test) => !test(ownPhraseOf(row)));
  if (unmet.length > 0 && findDishes(menu, unmet, now, 1).length === 0) return undefined;
  return {
    row,
    listDishes: () => findDishes(menu, unmet.length > 0 ? unmet : tests, now, DISHES_SHOWN),
  };
}

export async function searchMenus(
  { db, clock }: Services,
  rows: RestaurantRow[],
  q: string,
): Promise<Match[]> {
  if (q === '') return rows.map((row) => ({ row, listDishes: () => [] }));
  const menus = await Promise.all(
    rows.map(async (row) => ({ row, menu: await storedMenuOf(db, row) })),
  );
  const now = clock.now();

  return searchWords(q, (tests) =>
    menus.flatMap(({ row, menu }) => match(row, menu, tests, now) ?? []),
  );
}
