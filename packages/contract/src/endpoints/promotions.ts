import { normalisePromoCode, PROMOTION_TYPES } from '@food-delivery/domain';
import {
  decimal,
  flag,
  instant,
  integer,
  label,
  money,
  oneOf,
  pageQuery,
  shape,
  tidied,
} from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { changesTo } from '../core/seen';

export const promotionTerms = {
  code: out.text,
  type: oneOf(PROMOTION_TYPES),
  /** A percentage for `percent`, centavos for `fixed`. */
  value: out.number,
  minSpend: out.money,
  maxDiscount: out.money.nullable(),
  startsAt: out.time,
  endsAt: out.time,
};

const promotion = shape({
  id: out.text,
  restaurantId: out.text,
  ...promotionTerms,
  maxUses: out.integer.nullable(),
  perCustomerLimit: out.integer.nullable(),
  usedCount: out.integer,
  /** Whether it shows in Deals and on Home. An unlisted code works all the same. */
  listed: out.flag,
  active: out.flag,
  /** Not active, but only for a while: its owner has not ended it. */
  isPaused: out.flag,
});
export type Promotion = InferType<typeof promotion>;

/** A listed promotion as customers see it. */
export const deal = shape({
  id: out.text,
  ...promotionTerms,
  /** The date of `endsAt` at the restaurant. */
  lastDay: out.text,
});
export type Deal = InferType<typeof deal>;

const promotionFields = {
  code: label(24)
    .transform(tidied(normalisePromoCode))
    .matches(/^[\p{L}\d_-]*$/u, 'invalid-promo-code'),
  type: oneOf(PROMOTION_TYPES),
  value: decimal(0, Number.MAX_SAFE_INTEGER),
  minSpend: money(),
  maxDiscount: money().nullable(),
  startsAt: instant(),
  endsAt: instant(),
  maxUses: integer(1, 1_000_000).nullable(),
  perCustomerLimit: integer(1, 1_000).nullable(),
  listed: flag(),
  active: flag(),
};

const isPercentage = (value: number) => value <= 100 && Number(value.toFixed(2)) === value;

export const promotionInput = shape({
  ...promotionFields,
  value: promotionFields.value.default(0),
  minSpend: promotionFields.minSpend.default(0),
  maxDiscount: promotionFields.maxDiscount.default(null),
  maxUses: promotionFields.maxUses.default(null),
  perCustomerLimit: promotionFields.perCustomerLimit.default(null),
  listed: promotionFields.listed.default(true),
  active: promotionFields.active.default(true),
})
  .test(({ type, value }, { createError }) => {
    if (type === 'freeDelivery' || !Number.isFinite(value)) return true;
    if (value === 0) return createError({ path: 'value', message: 'required' });
    if (type === 'fixed') {
      return money().isValidSync(value) || createError({ path: 'value', message: 'invalid' });
    }
    return isPercentage(value) || createError({ path: 'value', message: 'invalid-percentage' });
  })
  // Only while it runs, so that one which is stored with such a cap can still be paused or ended.
  .test(
    ({ type, maxDiscount, active }, { createError }) =>
      !(active && type === 'percent' && maxDiscount === 0) ||
      createError({ path: 'maxDiscount', message: 'zero-cap' }),
  )
  .test(
    ({ startsAt, endsAt }, { createError }) =>
      !(Date.parse(endsAt) < Date.parse(startsAt)) ||
      createError({ path: 'endsAt', message: 'ends-before-start' }),
  );
export type PromotionInput = InferType<typeof promotionInput>;

const promotionChanges = changesTo(promotionFields).shape({ isPaused: flag().optional() });
export type PromotionChanges = InferType<typeof promotionChanges>;

export const promotionEndpoints = defineEndpoints({
  listPromotions: {
    summary: "A restaurant's promotions, newest first",
    method: 'GET',
    path: '/restaurants/:restaurantId/promotions',
    access: 'owner',
    query: shape(pageQuery),
    output: page(promotion),
  },
  listUsedUpPromotions: {
    summary: 'The ids of the promotions that the caller has used as often as one customer may',
    method: 'GET',
    path: '/me/used-up-promotions',
    access: 'signed-in',
    output: page(out.text),
  },
  createPromotion: {
    summary: 'Create a promotion',
    method: 'POST',
    path: '/restaurants/:restaurantId/promotions',
    touches: ['promotions', 'storefront'],
    access: 'owner',
    idempotent: true,
    body: promotionInput,
    output: promotion,
    status: 201,
  },
  updatePromotion: {
    summary:
      'Change a promotion, end it with `active: false`, or pause and resume it with `isPaused`',
    method: 'PATCH',
    path: '/restaurants/:restaurantId/promotions/:promotionId',
    touches: ['promotions', 'storefront'],
    access: 'owner',
    body: promotionChanges,
    output: promotion,
  },
});
