import type { Menu, MenuItem } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import type { Services } from '../../infra/services';
import { findRestaurant, viewRestaurant } from '../restaurants';
import { listCategories } from './category-store';
import { listItems } from './item-store';
import { itemAt } from './sold-out';

export async function readMenu(services: Services, restaurantId: string): Promise<Menu> {
  const { db } = services;
  const [restaurant, categories, items] = await Promise.all([
    findRestaurant(db, restaurantId).then((row) => viewRestaurant(services, found(row))),
    listCategories(db, restaurantId),
    listItems(db, restaurantId),
  ]);

  const sections = new Map(
    categories.map((category) => [category.id, { ...category, items: [] as MenuItem[] }]),
  );
  const now = services.clock.now();
  for (const item of items) sections.get(item.categoryId)?.items.push(itemAt(item, now));
  return { restaurant, categories: [...sections.values()] };
}
