import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
  type DishState,
  type MenuImport,
  messageAbout,
  type RowCause,
  type RowMessage,
} from '@food-delivery/contract';
import type { StoredDish, WholeMenu } from '../../whole-menu-store';
import type { FileDish, Reading } from '../reading';
import { matchDishes } from './match-dishes';
import { menuPlaces } from './menu-places';
import { mergeDish } from './merge-dish';

const DISHES_BETWEEN_PAUSES = 100;

type Outcome = Pick<MenuImport, 'added' | 'changed' | 'unchangedCount' | 'skipped' | 'notes'>;

const byRow = (a: RowMessage, b: RowMessage) => (a.row ?? 0) - (b.row ?? 0);

const givesPrice = (dish: FileDish) =>
  [dish, ...dish.sizes].some(({ price }) => price !== undefined);

/** What a file would do to a menu. The preview shows this, and the import writes it. */
export async function planImport(reading: Reading, menu: WholeMenu) {
  const { dishes, defaultCategory } = reading;
  const { place, categoryOf, added: categories } = menuPlaces(menu);
  const { matches, unclear } = matchDishes(dishes, menu.dishes, categoryOf, defaultCategory);
  const writes: WholeMenu = { categories, dishes: [] };
  const [skipped, notes] = [[...reading.skipped], [...reading.notes]];
  const outcome: Outcome = { added: [], changed: [], unchangedCount: 0, skipped, notes };

  const stateOf = (dish: StoredDish): DishState => ({
    name: dish.name,
    category: categoryOf(dish),
    description: dish.description,
    price: dish.priceNeeded ? null : dish.price,
    available: dish.available,
    options: dish.optionGroups,
  });

  function nextOf(dish: FileDish, stored: StoredDish | undefined): StoredDish | RowCause {
    if (unclear.has(dish)) return 'several-matches';
    const content = mergeDish(dish, stored);
    if (!content) return 'impossible-options';
    const placed = place(dish.category || (stored ? categoryOf(stored) : defaultCategory), stored);
    return placed ? { ...placed, ...content } : 'menu-full';
  }

  for (const [index, dish] of dishes.entries()) {
    if (index % DISHES_BETWEEN_PAUSES === 0) await setImmediate();
    const stored = matches.get(dish);
    const next = nextOf(dish, stored);
    if (typeof next === 'string') {
      skipped.push(messageAbout(dish, next));
      continue;
    }
    if (!givesPrice(dish)) {
      notes.push(messageAbout(dish, next.priceNeeded ? 'price-needed' : 'price-kept'));
    }
    if (isDeepStrictEqual(next, stored)) {
      outcome.unchangedCount += 1;
      continue;
    }
    writes.dishes.push(next);
    const entry = { row: dish.row, dish: stateOf(next) };
    if (stored) outcome.changed.push({ ...entry, before: stateOf(stored) });
    else outcome.added.push(entry);
  }
  skipped.sort(byRow);
  notes.sort(byRow);
  return { outcome, writes };
}
