import { menuEndpoints } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { implement } from '../../infra/http/routes';
import { transactOnce } from '../../infra/idempotency';
import { shareReads } from '../../infra/share-reads';
import type { Services } from '../../infra/services';
import { transact, type Tx } from '../../infra/transaction';
import { findRestaurant, findRestaurantBySlug, lockMenu } from '../restaurants';
import { findCategory } from './category-store';
import {
  createCategory,
  deleteCategory,
  renameCategory,
  sortCategories,
  sortItems,
} from './edit-categories';
import { changeItem, createItem } from './edit-items';
import { findItems, updateItem } from './item-store';
import { reusableMenu } from './read-menu';
import { itemAt, setAvailability } from './sold-out';

type Edit<Result> = (tx: Tx) => Promise<Result>;

/** Edits to one menu take turns, so that no dish lands in a category that is being deleted. */
const inTurn =
  <Result>(restaurantId: string, edit: Edit<Result>) =>
  async (tx: Tx) => {
    found(await lockMenu(tx.db, restaurantId));
    return edit(tx);
  };

const editMenu = <Result>(services: Services, restaurantId: string, edit: Edit<Result>) =>
  transact(services, inTurn(restaurantId, edit));

const shareMenuRead = shareReads<Awaited<ReturnType<typeof reusableMenu>>>();

export const menuRoutes = implement(menuEndpoints, {
  getMenu: ({ params: { restaurantId } }, services) =>
    shareMenuRead(restaurantId, async () =>
      reusableMenu(services, found(await findRestaurant(services.db, restaurantId))),
    ),

  getLinkedMenu: async ({ params }, services) =>
    reusableMenu(
      services,
      found(await findRestaurantBySlug(services.db, params.slug.toLowerCase())),
    ),

  createCategory: ({ params: { restaurantId }, body, idempotency }, services) =>
    transactOnce(services, idempotency, {
      work: inTurn(restaurantId, (tx) => createCategory(tx, restaurantId, body.name)),
      recall: async (id) => found(await findCategory(services.db, { restaurantId, id })),
    }),

  renameCategory: ({ params: { restaurantId, categoryId: id }, body }, services) =>
    editMenu(services, restaurantId, (tx) => renameCategory(tx, { restaurantId, id }, body)),

  deleteCategory: ({ params: { restaurantId, categoryId: id }, query }, services) =>
    editMenu(services, restaurantId, (tx) =>
      deleteCategory(tx, { restaurantId, id }, query.moveTo),
    ),

  sortCategories: ({ params: { restaurantId }, body }, services) =>
    editMenu(services, restaurantId, (tx) => sortCategories(tx, restaurantId, body.ids)),

  sortItems: ({ params: { restaurantId, categoryId: id }, body }, services) =>
    editMenu(services, restaurantId, (tx) => sortItems(tx, { restaurantId, id }, body.ids)),

  async createItem({ params: { restaurantId }, body, idempotency }, services) {
    const item = await transactOnce(services, idempotency, {
      work: inTurn(restaurantId, (tx) => createItem(tx, restaurantId, body)),
      recall: async (id) => found((await findItems(services.db, restaurantId, [id]))[0]),
    });
    return itemAt(item, services.clock.now());
  },

  updateItem: ({ params: { restaurantId, itemId: id }, body }, services) =>
    editMenu(services, restaurantId, async (tx) =>
      itemAt(await changeItem(tx, { restaurantId, id }, body), tx.now),
    ),

  setItemAvailability: ({ params: { restaurantId, itemId }, body }, services) =>
    transact(services, (tx) => setAvailability(tx, restaurantId, itemId, body)),

  deleteItem: ({ params: { restaurantId, itemId: id } }, services) =>
    editMenu(services, restaurantId, async ({ db, now }) =>
      found(await updateItem(db, { restaurantId, id }, { deletedAt: now })),
    ),
});
