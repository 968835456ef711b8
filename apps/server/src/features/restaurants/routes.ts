import {
  kitchenEndpoints,
  paymentAccountEndpoints,
  restaurantEndpoints,
} from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { implement } from '../../infra/http/routes';
import { transact } from '../../infra/transaction';
import { withProof } from '../auth';
import { changeRestaurant, registerRestaurant } from './edit-restaurant';
import { setBusy, setPause, viewKitchen } from './kitchen';
import { listNearby } from './list-nearby';
import { setPaymentAccounts, viewPaymentAccounts } from './payment-accounts';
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
});

export const kitchenRoutes = implement(kitchenEndpoints, {
  getKitchen: async ({ params }, { db, clock }) =>
    viewKitchen(found(await findRestaurant(db, params.restaurantId)), clock.now()),

  pauseRestaurant: ({ params, body }, services) =>
    transact(services, async (tx) =>
      viewKitchen(await setPause(tx, params.restaurantId, body), tx.now),
    ),

  setBusy: ({ params, body }, services) =>
    transact(services, async (tx) =>
      viewKitchen(await setBusy(tx, params.restaurantId, body), tx.now),
    ),
});

export const paymentAccountRoutes = implement(paymentAccountEndpoints, {
  getPaymentAccounts: async ({ params }, { db }) =>
    viewPaymentAccounts(found(await findRestaurant(db, params.restaurantId))),

  setPaymentAccounts: ({ caller, params, body }, services) =>
    withProof(services, caller, body, async (tx) =>
      viewPaymentAccounts(await setPaymentAccounts(tx, params.restaurantId, caller, body.accounts)),
    ),
});
