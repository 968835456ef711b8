import {
  kitchenEndpoints,
  paymentAccountEndpoints,
  restaurantEndpoints,
} from '@food-delivery/contract';
import { DAY } from '../../../infra/clock';
import { found } from '../../../infra/http/found';
import { implement } from '../../../infra/http/routes';
import { transactOnce } from '../../../infra/idempotency';
import { spendTry } from '../../../infra/rate-limit';
import { transact } from '../../../infra/transaction';
import { withProof } from '../../people';
import { changeRestaurant, registerRestaurant } from './edit-restaurant';
import { setBusy, setPause, viewKitchen } from './kitchen';
import { setPaymentAccounts, viewPaymentAccounts } from './payment-accounts';
import { findRestaurant } from './restaurant-store';
import { viewRestaurant } from './view-restaurant';

export const restaurantRoutes = implement(restaurantEndpoints, {
  getRestaurant: async ({ params }, services) =>
    viewRestaurant(services, found(await findRestaurant(services.db, params.restaurantId))),

  async createRestaurant({ caller, body, idempotency }, services) {
    const restaurant = await transactOnce(services, idempotency, {
      work: (tx) => registerRestaurant(tx, caller, body),
      recall: async (id) => found(await findRestaurant(services.db, id)),
    });
    return viewRestaurant(services, restaurant);
  },

  updateRestaurant: ({ params, body }, services) =>
    transact(services, async (tx) =>
      viewRestaurant(tx, await changeRestaurant(tx, params.restaurantId, body)),
    ),
});

export const kitchenRoutes = implement(kitchenEndpoints, {
  getKitchen: async ({ params }, services) =>
    viewKitchen(services, found(await findRestaurant(services.db, params.restaurantId))),

  pauseRestaurant: ({ params, body }, services) =>
    transact(services, async (tx) =>
      viewKitchen(tx, await setPause(tx, params.restaurantId, body)),
    ),

  setBusy: ({ params, body }, services) =>
    transact(services, async (tx) => viewKitchen(tx, await setBusy(tx, params.restaurantId, body))),
});

/** Each change sends a mail, to an address that may never have been confirmed. */
const ACCOUNT_CHANGES = { name: 'payment-accounts', max: 200, windowSeconds: DAY };

export const paymentAccountRoutes = implement(paymentAccountEndpoints, {
  getPaymentAccounts: async ({ params }, { db }) =>
    viewPaymentAccounts(found(await findRestaurant(db, params.restaurantId))),

  async setPaymentAccounts({ caller, params, body }, services) {
    await spendTry(services, ACCOUNT_CHANGES, caller.id);
    return withProof(services, caller, body, async (tx) =>
      viewPaymentAccounts(await setPaymentAccounts(tx, params.restaurantId, caller, body)),
    );
  },
});
