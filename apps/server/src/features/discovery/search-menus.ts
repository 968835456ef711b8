import { isOrderable } from '@food-delivery/domain';
import type { StoredItem } from '../../infra/db/tables/restaurants';
import type { Services } from '../../infra/services';
import { itemAt, type StoredMenu, storedMenuOf } from '../menu';
import type { RestaurantRow } from '../restaurants';
import { wordsOf, type WordTest, wordTests } from './word-matcher';

const DISHES_SHOWN = 3;

interface MenuWords {
  dishes: { item: StoredItem; words: string[] }[];
  /** Each word once, so that most menus are ruled out without looking at their dishes. */
  vocabulary: string[];
}

// A menu's words are worked out once, and go when the menu leaves the cache.
const wordsByMenu = new WeakMap<StoredMenu, MenuWords>();

function wordsOfMenu(menu: StoredMenu): MenuWords {
  const known = wordsByMenu.get(menu);
  if (known) return known;
  const dishes = [...menu.items.values()].map((item) => ({ item, words: wordsOf(item.name) }));
  const found = { dishes, vocabulary: [...new Set(dishes.flatMap(({ words }) => words))] };
  wordsByMenu.set(menu, found);
  return found;
}

/** Undefined when neither the restaurant nor any dish matches. "Kanto adobo" may name one of each. */
function matchingDishes(
  row: RestaurantRow,
  menu: MenuWords,
  tests: WordTest[],
  now: Date,
): StoredItem[] | undefined {
  const ownWords = wordsOf(`${row.name} ${row.cuisine}`);
  const unmet = tests.filter((test) => !test(ownWords));
  const wanted = unmet.length > 0 ? unmet : tests;

  const dishes: StoredItem[] = [];
  const mayMatch = wanted.every((test) => test(menu.vocabulary));
  for (const { item, words } of mayMatch ? menu.dishes : []) {
    if (wanted.every((test) => test(words)) && isOrderable(itemAt(item, now))) dishes.push(item);
    if (dishes.length === DISHES_SHOWN) break;
  }
  return dishes.length > 0 || unmet.length === 0 ? dishes : undefined;
}

/** Typos are forgiven only when nothing is spelt as typed, or "lugaw" would find "lugar" too. */
export async function searchMenus(
  { db, clock }: Services,
  rows: RestaurantRow[],
  q: string,
): Promise<{ row: RestaurantRow; dishes: StoredItem[] }[]> {
  if (q === '') return rows.map((row) => ({ row, dishes: [] }));
  if (wordsOf(q).length === 0) return [];
  const menus = await Promise.all(
    rows.map(async (row) => ({ row, menu: await storedMenuOf(db, row) })),
  );
  const now = clock.now();

  function search(tests: WordTest[]) {
    return menus.flatMap(({ row, menu }) => {
      const dishes = matchingDishes(row, wordsOfMenu(menu), tests, now);
      return dishes ? { row, dishes } : [];
    });
  }
  const exact = search(wordTests(q, { forgivesTypos: false }));
  return exact.length > 0 ? exact : search(wordTests(q, { forgivesTypos: true }));
}
