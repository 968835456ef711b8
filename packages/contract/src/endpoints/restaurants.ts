import { PAYMENT_PROVIDERS, prepMinutes } from '@food-delivery/domain';
import { decimal, flag, label, money, photoUrl, point, shape } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out } from '../core/outputs';
import { changesTo } from '../core/seen';
import { hours, specialHours } from './hours';
import { deal } from './promotions';

export const storefront = {
  id: out.text,
  name: out.text,
  /** The restaurant's link is `/r/` and this. It stays when the name changes. */
  slug: out.text,
  cuisine: out.text,
  logoUrl: out.text.nullable(),
  coverUrl: out.text.nullable(),
  lat: out.number,
  lng: out.number,
  radiusKm: out.number,
  deliveryFee: out.money,
  minOrder: out.money,
  offersPickup: out.flag,
  /** The average of its stars. Null until someone has rated it. */
  rating: out.number.nullable(),
  ratingCount: out.integer,
  /** The largest total that can be paid in cash. */
  maxCashOrder: out.money.nullable(),
  prepMinutes: out.integer,
  /** Added to every estimate while the kitchen is busy. */
  busyMinutes: out.integer,
  /** Taking orders now: within its hours and not paused. */
  isOpen: out.flag,
  isPaused: out.flag,
  /** With the restaurant's own offset. Null while it is open, or paused until further notice. */
  opensAt: out.time.nullable(),
  deals: out.list(deal),
  /** When the clock alone next changes any of this, as when a pause or a deal ends. */
  changesAt: out.time.nullable(),
};

export const restaurant = shape({
  ...storefront,
  ownerId: out.text.nullable(),
  phone: out.text,
  addressLine: out.text,
  hours,
  specialHours,
  timezone: out.text,
  isVatRegistered: out.flag,
  /** Null where only cash is taken. */
  onlinePayment: out.oneOfOrNull(PAYMENT_PROVIDERS),
  posNoticeAcceptedAt: out.time,
});
export type Restaurant = InferType<typeof restaurant>;

export const MAX_RADIUS_KM = 100;

const restaurantFields = {
  name: label(80),
  cuisine: label(40),
  phone: label(30),
  addressLine: label(200),
  logoUrl: photoUrl(),
  coverUrl: photoUrl(),
  ...point,
  radiusKm: decimal(0.1, MAX_RADIUS_KM),
  deliveryFee: money(),
  minOrder: money(),
  maxCashOrder: money().nullable(),
  prepMinutes,
  hours,
  specialHours,
  isVatRegistered: flag(),
  offersPickup: flag(),
  /** Taken from the pin when left out. */
  timezone: label(60).optional(),
};

export const restaurantInput = shape({
  ...restaurantFields,
  logoUrl: photoUrl().default(null),
  coverUrl: photoUrl().default(null),
  maxCashOrder: restaurantFields.maxCashOrder.default(null),
  prepMinutes: prepMinutes.default(20),
  specialHours: specialHours.default([]),
  isVatRegistered: flag().default(false),
  offersPickup: flag().default(false),
  posNoticeAccepted: flag()
    .default(false)
    .test({ message: 'acknowledgment-required', test: (isAccepted) => isAccepted }),
});
export type RestaurantInput = InferType<typeof restaurantInput>;

const restaurantChanges = changesTo(restaurantFields).shape({ isPaused: flag().optional() });
export type RestaurantChanges = InferType<typeof restaurantChanges>;

export const restaurantEndpoints = defineEndpoints({
  getRestaurant: {
    summary: 'One restaurant',
    method: 'GET',
    path: '/restaurants/:restaurantId',
    access: 'anyone',
    output: restaurant,
  },
  createRestaurant: {
    summary: 'Register a restaurant; for accounts with the role `owner`',
    method: 'POST',
    path: '/restaurants',
    touches: ['anyStorefront'],
    access: 'signed-in',
    idempotent: true,
    body: restaurantInput,
    output: restaurant,
    status: 201,
  },
  updateRestaurant: {
    summary: "Change a restaurant's profile or hours",
    method: 'PATCH',
    path: '/restaurants/:restaurantId',
    touches: ['kitchen', 'storefront', 'anyStorefront', 'staff', 'invites'],
    access: 'owner',
    body: restaurantChanges,
    output: restaurant,
  },
});
