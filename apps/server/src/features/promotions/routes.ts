import { promotionEndpoints } from '@food-delivery/contract';
import { found } from '../../infra/http/found';
import { onlyPage, toPage } from '../../infra/http/paging';
import { implement } from '../../infra/http/routes';
import { transactOnce } from '../../infra/idempotency';
import { transact } from '../../infra/transaction';
import { changePromotion, createPromotion } from './edit-promotions';
import { listUsedUpPromotions } from './offer-store';
import { findPromotion, listPromotions } from './promotion-store';

export const promotionRoutes = implement(promotionEndpoints, {
  listPromotions: async ({ params, query }, { db }) =>
    toPage(await listPromotions(db, params.restaurantId, query), query),

  listUsedUpPromotions: async ({ caller }, { db }) =>
    onlyPage(await listUsedUpPromotions(db, caller.id)),

  createPromotion: ({ params: { restaurantId }, body, idempotency }, services) =>
    transactOnce(services, idempotency, {
      work: (tx) => createPromotion(tx, restaurantId, body),
      recall: async (id) => found(await findPromotion(services.db, { restaurantId, id })),
    }),

  updatePromotion: ({ params: { restaurantId, promotionId }, body }, services) =>
    transact(services, (tx) => changePromotion(tx, { restaurantId, id: promotionId }, body)),
});
