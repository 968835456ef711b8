export { countPromotionUse, findOffer, listDeals } from './offer-store';
export { promotionRoutes } from './routes';
export { createPromotion } from './edit-promotions';
