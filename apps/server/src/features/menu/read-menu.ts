import type { Menu, MenuItem } from '@food-delivery/contract';
import { earliestOf, isStillOn } from '@food-delivery/domain';
import { Reusable } from '../../infra/http/reusable-replies';
import type { Services } from '../../infra/services';
import { type RestaurantRow, viewRestaurant } from '../restaurants';
import { type StoredMenu, storedMenuOf } from './menu-cache';
import { itemAt } from './sold-out';

function sectionsAt({ categories, items }: StoredMenu, now: Date): Menu['categories'] {
  const sections = new Map(
    categories.map((category) => [category.id, { ...category, items: [] as MenuItem[] }]),
  );
  for (const item of items.values()) sections.get(item.categoryId)?.items.push(itemAt(item, now));
  return [...sections.values()];
}

export async function reusableMenu(services: Services, row: RestaurantRow) {
  const menu = await storedMenuOf(services.db, row);
  const restaurant = await viewRestaurant(services, row);
  const now = services.clock.now();
  const stillSoldOut = menu.soldOutTimes.filter((until) => isStillOn(until, now));
  return new Reusable<Menu>(JSON.stringify([row.menuVersion, restaurant, stillSoldOut]), () => ({
    restaurant,
    categories: sectionsAt(menu, now),
    menuVersion: row.menuVersion,
    changesAt: earliestOf([restaurant.changesAt, ...stillSoldOut]),
  }));
}

export async function readMenu(services: Services, row: RestaurantRow): Promise<Menu> {
  return (await reusableMenu(services, row)).build();
}
