export { createPromotion } from './edit-promotions';
export { followPromotionUse } from './follow-promotion-use';
export { findOffer } from './offer-store';
export { promotionRoutes } from './routes';
