import { type Centavos, percentOf } from './money';

export const PROMOTION_TYPES = ['percent', 'fixed', 'freeDelivery'] as const;

/** What decides how much a promotion takes off. */
export interface DiscountTerms {
  type: (typeof PROMOTION_TYPES)[number];
  /** A percentage for `percent`, centavos for `fixed`. */
  value: number;
  minSpend: Centavos;
  maxDiscount: Centavos | null;
}

export interface PromotionTerms extends DiscountTerms {
  startsAt: string;
  endsAt: string;
}

/** A promotion as it stands for one customer. */
export interface PromotionOffer extends PromotionTerms {
  active: boolean;
  /** Uses that are neither spent nor held by an unanswered order. Null is unlimited. */
  usesLeft: number | null;
  customerUsesLeft: number | null;
}

export const PROMOTION_PROBLEMS = [
  'promo-not-found',
  'promo-not-started',
  'promo-ended',
  'promo-used-up',
  'promo-already-used',
  'promo-min-spend',
  'promo-delivery-only',
] as const;
type PromotionProblem = (typeof PROMOTION_PROBLEMS)[number];

export function normalisePromoCode(typed: string): string {
  return typed.trim().toUpperCase();
}

export function promotionProblem(
  offer: PromotionOffer,
  subtotal: Centavos,
  now: Date,
): PromotionProblem | null {
  if (!offer.active || now > new Date(offer.endsAt)) return 'promo-ended';
  if (now < new Date(offer.startsAt)) return 'promo-not-started';
  if (offer.customerUsesLeft !== null && offer.customerUsesLeft <= 0) return 'promo-already-used';
  if (offer.usesLeft !== null && offer.usesLeft <= 0) return 'promo-used-up';
  if (subtotal < offer.minSpend) return 'promo-min-spend';
  return null;
}

export function discountFor(
  terms: DiscountTerms,
  subtotal: Centavos,
  deliveryFee: Centavos,
): Centavos {
  switch (terms.type) {
    case 'percent':
      return Math.min(percentOf(subtotal, terms.value), terms.maxDiscount ?? Infinity);
    case 'fixed':
      return Math.min(terms.value, subtotal);
    case 'freeDelivery':
      return deliveryFee;
  }
}
