import { FULFILMENTS, RESTAURANT_SORTS } from '@food-delivery/domain';
import { oneOf, pageQuery, point, shape, text } from '@food-delivery/domain/fields';
import type { InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { out, page } from '../core/outputs';
import { storefront } from './restaurants';

const nearbyRestaurant = shape({
  ...storefront,
  distanceKm: out.number,
  etaMinutes: out.integer,
  /** The first few of its dishes that `q` found. */
  dishes: out.list(shape({ id: out.text, name: out.text, price: out.money })),
});
export type NearbyRestaurant = InferType<typeof nearbyRestaurant>;

const nearbyQuery = shape({
  ...point,
  /** Finds restaurants and dishes. Accents and small typos are forgiven. */
  q: text(80).optional(),
  cuisine: text(40).optional(),
  sort: oneOf(RESTAURANT_SORTS).optional(),
  /** With `pickup`, those within 15 km that offer it, whether or not they deliver that far. */
  fulfilment: oneOf(FULFILMENTS).optional(),
  ...pageQuery,
});
export type NearbyQuery = InferType<typeof nearbyQuery>;

export const discoveryEndpoints = defineEndpoints({
  listRestaurants: {
    summary: 'The restaurants that deliver to a point: open ones first, then the nearest',
    method: 'GET',
    path: '/restaurants',
    access: 'anyone',
    query: nearbyQuery,
    output: page(nearbyRestaurant),
  },
  listFavourites: {
    summary: "The ids of the caller's favourite restaurants",
    method: 'GET',
    path: '/favourites',
    access: 'signed-in',
    output: page(out.text),
  },
  addFavourite: {
    summary: 'Make a restaurant a favourite',
    method: 'PUT',
    path: '/favourites/:restaurantId',
    touches: ['favourites'],
    access: 'signed-in',
  },
  removeFavourite: {
    summary: 'Take a restaurant out of the favourites',
    method: 'DELETE',
    path: '/favourites/:restaurantId',
    touches: ['favourites'],
    access: 'signed-in',
  },
});
