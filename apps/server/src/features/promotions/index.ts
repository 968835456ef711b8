export { createPromotion } from './edit-promotions';
export { countPromotionUse, findOffer, listDeals } from './offer-store';
export { promotionRoutes } from './routes';
