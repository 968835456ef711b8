import { restaurantEndpoints } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { implement } from '../../infra/http/routes';
import { transact } from '../../infra/transaction';
import { changeRestaurant, registerRestaurant } from './edit-restaurant';
import { listNearby } from './list-nearby';
import { findRestaurant } from './restaurant-store';
import { viewRestaurant } from './view-restaurant';

export const restaurantRoutes = implement(restaurantEndpoints, {
  listRestaurants: ({ query }, services) => listNearby(services, query),

  getRestaurant: async ({ params }, services) =>
    viewRestaurant(services, found(await findRestaurant(services.db, params.restaurantId))),

  createRestaurant: ({ caller, body }, services) =>
    transact(services, async (tx) =>
      viewRestaurant(tx, await registerRestaurant(tx, caller, body)),
    ),

  updateRestaurant: ({ params, body }, services) =>
    transact(services, async (tx) =>
      viewRestaurant(tx, await changeRestaurant(tx, params.restaurantId, body)),
    ),

  pauseRestaurant: ({ params, body }, services) =>
    transact(services, async (tx) =>
      viewRestaurant(tx, await changeRestaurant(tx, params.restaurantId, body)),
    ),
});
