import { type Availability, earliestOf } from '@food-delivery/domain';
import type { Menu } from './endpoints/menu';
import type { MenuItem } from './endpoints/menu-item';

/** A change that is sent to open menus as it is. It took the menu from one version to the next. */
interface Step {
  from: string;
  to: string;
}

/** A pause or busy mode began or was ended. */
export interface RushChange extends Step, Availability {
  /** When the clock next changes this. */
  changesAt: string | null;
}

/** A dish or a choice sold out or came back. */
export interface StockChange extends Step {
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

export type MenuChange = ({ type: 'stock' } & StockChange) | ({ type: 'rush' } & RushChange);

function withStock(menu: Menu, change: StockChange): Menu {
  const { available, soldOutUntil } = change;
  return {
    ...menu,
    categories: withAvailability(menu.categories, change, { available, soldOutUntil }),
    changesAt: earliestOf([menu.changesAt, soldOutUntil]),
  };
}

function withRush(
  menu: Menu,
  { isOpen, isPaused, opensAt, busyMinutes, changesAt }: RushChange,
): Menu {
  const { restaurant } = menu;
  return {
    ...menu,
    restaurant: {
      ...restaurant,
      isOpen,
      isPaused,
      opensAt,
      busyMinutes,
      changesAt: earliestOf([restaurant.changesAt, changesAt]),
    },
    changesAt: earliestOf([menu.changesAt, changesAt]),
  };
}

/** The menu after the change. Undefined for a copy that has missed another, and must be fetched. */
export function withChange(menu: Menu, change: MenuChange): Menu | undefined {
  if (menu.menuVersion === change.to) return menu;
  if (menu.menuVersion !== change.from) return undefined;
  const changed = change.type === 'stock' ? withStock(menu, change) : withRush(menu, change);
  return { ...changed, menuVersion: change.to };
}
