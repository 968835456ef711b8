import { id, label, list, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { changesTo } from '../core/seen';
import { availabilityInput, itemChanges, itemInput, menuItem } from './menu-item';
import { restaurant } from './restaurants';

export const MAX_CATEGORIES = 200;
export const MAX_ITEMS = 5_000;
/** Of all dishes together. Anyone can ask for a whole menu, so it must fit in memory many times. */
export const MAX_MENU_CHOICES = 50_000;

const categoryFields = {
  id: out.text,
  restaurantId: out.text,
  name: out.text,
  sortOrder: out.integer,
};
const category = shape(categoryFields);

const menu = shape({
  restaurant,
  categories: out.list(shape({ ...categoryFields, items: out.list(menuItem) })),
  /** Replaced by every change to its categories or dishes, and by a pause or busy mode. */
  menuVersion: out.text,
  /** When the clock alone next changes the restaurant, or brings back something sold out. */
  changesAt: out.time.nullable(),
});
export type Menu = InferType<typeof menu>;
export type MenuCategory = Menu['categories'][number];

const categoryName = { name: label(60) };
export const categoryInput = shape(categoryName);

export const menuEndpoints = defineEndpoints({
  getMenu: {
    summary: 'A restaurant and its menu, unavailable dishes included',
    method: 'GET',
    path: '/restaurants/:restaurantId/menu',
    access: 'anyone',
    output: menu,
  },
  getLinkedMenu: {
    summary: "The same, by the name in the restaurant's link",
    method: 'GET',
    path: '/restaurant-links/:slug',
    access: 'anyone',
    output: menu,
  },
  createCategory: {
    summary: 'Add a category at the end of the menu',
    method: 'POST',
    path: '/restaurants/:restaurantId/categories',
    touches: ['menu'],
    access: 'owner',
    idempotent: true,
    body: categoryInput,
    output: category,
    status: 201,
  },
  renameCategory: {
    summary: 'Rename a category',
    method: 'PATCH',
    path: '/restaurants/:restaurantId/categories/:categoryId',
    touches: ['menu'],
    access: 'owner',
    body: changesTo(categoryName),
    output: category,
  },
  deleteCategory: {
    summary: 'Delete a category; one that has dishes needs `moveTo`',
    method: 'DELETE',
    path: '/restaurants/:restaurantId/categories/:categoryId',
    touches: ['menu'],
    access: 'owner',
    query: shape({ moveTo: id().optional() }),
  },
  sortCategories: {
    summary: 'Put categories in this order; any left out go last',
    method: 'PUT',
    path: '/restaurants/:restaurantId/category-order',
    touches: ['menu'],
    access: 'owner',
    body: shape({ ids: list(id(), MAX_CATEGORIES) }),
  },
  sortItems: {
    summary: "Put a category's dishes in this order; any left out go last",
    method: 'PUT',
    path: '/restaurants/:restaurantId/categories/:categoryId/item-order',
    touches: ['menu'],
    access: 'owner',
    body: shape({ ids: list(id(), MAX_ITEMS) }),
  },
  createItem: {
    summary: 'Add a dish at the end of its category',
    method: 'POST',
    path: '/restaurants/:restaurantId/items',
    touches: ['menu'],
    access: 'owner',
    idempotent: true,
    body: itemInput,
    output: menuItem,
    status: 201,
  },
  updateItem: {
    summary: 'Change a dish',
    method: 'PATCH',
    path: '/restaurants/:restaurantId/items/:itemId',
    touches: ['menu'],
    access: 'owner',
    body: itemChanges,
    output: menuItem,
  },
  setItemAvailability: {
    summary: 'Mark a dish or one of its choices sold out, or back on',
    method: 'PUT',
    path: '/restaurants/:restaurantId/items/:itemId/availability',
    touches: ['stock', 'kitchen'],
    access: 'kitchen',
    body: availabilityInput,
    output: menuItem,
  },
  deleteItem: {
    summary: 'Take a dish off the menu; past orders keep it',
    method: 'DELETE',
    path: '/restaurants/:restaurantId/items/:itemId',
    touches: ['menu'],
    access: 'owner',
  },
});
