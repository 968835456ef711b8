export { countPromotionUse, findOffer, listDeals } from './offer-store';
export { promotionRoutes } from './routes';
