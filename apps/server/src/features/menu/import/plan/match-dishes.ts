import { foldText } from '@food-delivery/domain';
import type { StoredDish } from '../../whole-menu-store';
import type { FileDish } from '../reading';

type Known = Pick<FileDish, 'id' | 'name' | 'category'>;

/** From the surest sign that two dishes are one to the weakest. */
const KEYS: ((dish: Known) => string)[] = [
  // A row that was copied to start a new dish still has the ID of the old one.
  ({ id, name }) => `${id}\n${name}`,
  ({ id }) => id,
  ({ name, category }) => `${name}\n${category}`,
  ({ name, category }) => foldText(`${name}\n${category}`),
];

/** Pairs each of a file's dishes with the one that it updates. No stored dish is paired twice. */
export function matchDishes(
  dishes: FileDish[],
  stored: StoredDish[],
  categoryOf: (dish: StoredDish) => string,
  defaultCategory: string,
) {
  const matches = new Map<FileDish, StoredDish>();
  const unclear = new Set<FileDish>();
  const unclaimed = new Set(stored);

  function pairBy(keyOf: (dish: Known) => string, { mustBeAlone = false } = {}) {
    const waiting = dishes.filter((dish) => !matches.has(dish));
    const candidates = new Map<string, StoredDish[]>();
    for (const dish of waiting.length > 0 ? unclaimed : []) {
      const key = keyOf({ id: dish.id, name: dish.name, category: categoryOf(dish) });
      if (!candidates.get(key)?.push(dish)) candidates.set(key, [dish]);
    }
    for (const dish of waiting) {
      const { id, name, category } = dish;
      const rivals =
        candidates.get(keyOf({ id, name, category: category || defaultCategory })) ?? [];
      if (mustBeAlone && rivals.length > 1) {
        if (!category) unclear.add(dish);
        continue;
      }
      const match = rivals.shift();
      if (match && unclaimed.delete(match)) matches.set(dish, match);
    }
  }

  for (const keyOf of KEYS) pairBy(keyOf);
  pairBy(({ name }) => foldText(name), { mustBeAlone: true });
  return { matches, unclear };
}
