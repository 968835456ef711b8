import { discoveryEndpoints } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { onlyPage } from '../../infra/http/paging';
import { implement } from '../../infra/http/routes';
import { findRestaurant } from '../restaurants';
import { deleteFavourite, insertFavourite, listFavourites } from './favourite-store';
import { listNearby } from './list-nearby';

export const discoveryRoutes = implement(discoveryEndpoints, {
  listRestaurants: ({ query }, services) => listNearby(services, query),

  listFavourites: async ({ caller }, { db }) => onlyPage(await listFavourites(db, caller.id)),

  async addFavourite({ caller, params: { restaurantId } }, { db }) {
    found(await findRestaurant(db, restaurantId));
    await insertFavourite(db, { userId: caller.id, restaurantId });
  },

  removeFavourite: ({ caller, params: { restaurantId } }, { db }) =>
    deleteFavourite(db, { userId: caller.id, restaurantId }),
});
