import { promotionEndpoints } from '@food-delivery/contract';
import { onlyPage, toPage } from '../../infra/http/paging';
import { implement } from '../../infra/http/routes';
import { transact } from '../../infra/transaction';
import { changePromotion, createPromotion } from './edit-promotions';
import { listUsedUpPromotions } from './offer-store';
import { listPromotions } from './promotion-store';

export const promotionRoutes = implement(promotionEndpoints, {
  listPromotions: async ({ params, query }, { db }) =>
    toPage(await listPromotions(db, params.restaurantId, query), query),

  listUsedUpPromotions: async ({ caller }, { db }) =>
    onlyPage(await listUsedUpPromotions(db, caller.id)),

  createPromotion: ({ params, body }, services) =>
    transact(services, (tx) => createPromotion(tx, params.restaurantId, body)),

  updatePromotion: ({ params: { restaurantId, promotionId }, body }, services) =>
    transact(services, (tx) => changePromotion(tx, { restaurantId, id: promotionId }, body)),
});
