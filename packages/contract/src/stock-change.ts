import { earliestOf } from '@food-delivery/domain';
import type { Menu } from './endpoints/menu';
import type { MenuItem } from './endpoints/menu-item';

/** A dish or a choice sold out or came back, which took the menu from one version to the next. */
export interface StockChange {
  from: string;
  to: string;
  itemId: string;
  choiceId?: string;
  available: boolean;
  soldOutUntil: string | null;
}

/** Sets the stock of one dish, or of one of its choices. */
export function withAvailability(
  categories: Menu['categories'],
  { itemId, choiceId }: Pick<StockChange, 'itemId' | 'choiceId'>,
  stock: Partial<Pick<StockChange, 'available' | 'soldOutUntil'>>,
): Menu['categories'] {
  function change(item: MenuItem): MenuItem {
    if (!choiceId) return { ...item, ...stock };
    const optionGroups = item.optionGroups.map((group) => ({
      ...group,
      choices: group.choices.map((each) => (each.id === choiceId ? { ...each, ...stock } : each)),
    }));
    return { ...item, optionGroups };
  }
  return categories.map((category) => ({
    ...category,
    items: category.items.map((item) => (item.id === itemId ? change(item) : item)),
  }));
}

/** The menu after the change. Undefined for a copy that has missed another, and must be fetched. */
export function withStock(menu: Menu, change: StockChange): Menu | undefined {
  const { from, to, available, soldOutUntil } = change;
  if (menu.menuVersion === to) return menu;
  if (menu.menuVersion !== from) return undefined;
  return {
    ...menu,
    categories: withAvailability(menu.categories, change, { available, soldOutUntil }),
    menuVersion: to,
    changesAt: earliestOf([menu.changesAt, soldOutUntil]),
  };
}
