import { followRiderPosition, freeDeliveries } from './features/delivery';
import { followClaims, followMoves, followRefunds } from './features/money';
import {
  followPhone,
  notifyOfChange,
  notifyOfNewOrder,
  publishChange,
  publishNewOrder,
} from './features/orders';
import { followPromotionUse } from './features/promotions';
import { followSale } from './features/reports';
import { followRating } from './features/restaurants';
import type { Followers } from './infra/services';

/** All that follows from a change, in this order and in the transaction of that change. */
export const followers: Followers = {
  orderPlaced: [notifyOfNewOrder, publishNewOrder],
  orderChanged: [
    followPromotionUse,
    followRiderPosition,
    followMoves,
    followClaims,
    followRefunds,
    followSale,
    followRating,
    notifyOfChange,
    publishChange,
  ],
  phoneChanged: [followPhone],
  riderStopped: [freeDeliveries],
};
