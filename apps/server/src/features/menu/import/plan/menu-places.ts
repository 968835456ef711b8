import { randomUUID } from 'node:crypto';
import { MAX_CATEGORIES, MAX_ITEMS } from '@food-delivery/contract';
import { foldText } from '@food-delivery/domain';
import type { StoredDish, WholeMenu } from '../../whole-menu-store';

type Place = Pick<StoredDish, 'id' | 'categoryId' | 'sortOrder'>;

/** Finds room on a menu for one dish after another, adding categories as they are needed. */
export function menuPlaces({ categories, dishes }: WholeMenu) {
  const added: WholeMenu['categories'] = [];
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const exact = new Map(categories.map(({ id, name }) => [name, id]));
  const folded = new Map(categories.map(({ id, name }) => [foldText(name), id]));
  // Dishes come in menu order, so the last of each category is the one that stays.
  const lastPlaces = new Map(dishes.map(({ categoryId, sortOrder }) => [categoryId, sortOrder]));
  let dishCount = dishes.length;

  function addCategory(name: string) {
    if (names.size >= MAX_CATEGORIES) return undefined;
    const id = randomUUID();
    added.push({ id, name, sortOrder: ((added.at(-1) ?? categories.at(-1))?.sortOrder ?? -1) + 1 });
    names.set(id, name);
    folded.set(foldText(name), id);
    return id;
  }

  /** A new or moved dish goes to the end of its category. Null when the menu is full. */
  function place(category: string, stored: Place | undefined): Place | null {
    if (!stored && dishCount >= MAX_ITEMS) return null;
    const categoryId =
      exact.get(category) ?? folded.get(foldText(category)) ?? addCategory(category);
    if (!categoryId) return null;
    if (stored?.categoryId === categoryId) return stored;

    const sortOrder = (lastPlaces.get(categoryId) ?? -1) + 1;
    lastPlaces.set(categoryId, sortOrder);
    if (!stored) dishCount += 1;
    return { id: stored?.id ?? randomUUID(), categoryId, sortOrder };
  }

  const categoryOf = ({ categoryId }: Place) => names.get(categoryId) ?? '';
  return { added, place, categoryOf };
}
