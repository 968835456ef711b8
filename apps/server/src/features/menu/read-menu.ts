import type { Menu, MenuItem } from '@food-delivery/contract';
import type { Services } from '../../infra/services';
import { type RestaurantRow, viewRestaurant } from '../restaurants';
import { storedMenuOf } from './menu-cache';
import { itemAt } from './sold-out';

export async function readMenu(services: Services, row: RestaurantRow): Promise<Menu> {
  const { categories, items } = await storedMenuOf(services.db, row);
  const now = services.clock.now();

  const sections = new Map(
    categories.map((category) => [category.id, { ...category, items: [] as MenuItem[] }]),
  );
  for (const item of items.values()) sections.get(item.categoryId)?.items.push(itemAt(item, now));
  return { restaurant: await viewRestaurant(services, row), categories: [...sections.values()] };
}
