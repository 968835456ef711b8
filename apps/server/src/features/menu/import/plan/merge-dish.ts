import { isProblem, MAX_CHOICES, MAX_GROUPS } from '@food-delivery/contract';
import { lowestPrice } from '@food-delivery/domain';
import { resolveOptionGroups } from '../../option-groups';
import type { StoredDish } from '../../whole-menu-store';
import type { FileDish, FileGroup } from '../reading';
import { mergeGroups, mergeSizes } from './merge-options';

type DishContent = Omit<StoredDish, 'id' | 'categoryId' | 'sortOrder'>;

const NEW_DISH = {
  description: '',
  price: 0,
  priceNeeded: true,
  available: false,
  optionGroups: [],
};

/** The dish with what the file says laid over it, or null if its options could not be ordered. */
export function mergeDish(
  dish: FileDish,
  stored: Omit<DishContent, 'name'> = NEW_DISH,
): DishContent | null {
  const before = {
    price: stored.priceNeeded ? undefined : stored.price,
    groups: mergeGroups(stored.optionGroups, dish.options),
  };
  const { price, groups } = mergeSizes(before, dish);
  const optionGroups = withIds(groups, stored.optionGroups);
  if (!optionGroups || (price !== undefined && lowestPrice(price, optionGroups) < 0)) return null;

  // A line break typed on Windows is no change.
  const isSameText = dish.description === stored.description.replace(/\r+\n?/g, '\n');
  // A dish that was off only for want of a price comes on with one.
  const isOn = dish.available ?? (stored.priceNeeded || stored.available);
  return {
    name: dish.name,
    description: dish.description && !isSameText ? dish.description : stored.description,
    price: price ?? 0,
    priceNeeded: price === undefined,
    available: price !== undefined && isOn,
    optionGroups,
  };
}

function withIds(groups: FileGroup[], stored: StoredDish['optionGroups']) {
  const isTooMany =
    groups.length > MAX_GROUPS || groups.some(({ choices }) => choices.length > MAX_CHOICES);
  if (isTooMany) return null;
  try {
    const inputs = groups.map((group) => ({ ...group, required: group.minPick > 0 }));
    return resolveOptionGroups(inputs, stored);
  } catch (error) {
    if (isProblem(error, 'invalid-input')) return null;
    throw error;
  }
}
