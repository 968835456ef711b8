import type { NearbyQuery, NearbyRestaurant, Page } from '@food-delivery/contract';
import {
  compareRestaurants,
  deliversTo,
  distanceKm,
  etaMinutes,
  hasCuisine,
  kitchenMinutes,
} from '@food-delivery/domain';
import { rowsToRead, toPage } from '../../infra/http/paging';
import type { Services } from '../../infra/services';
import {
  availabilityOf,
  listDeals,
  listRestaurantsNear,
  ratingOf,
  type RestaurantRow,
  timelyPartsOf,
} from '../restaurants';
import { searchMenus } from './search-menus';

const PICKUP_REACH_KM = 15;

export async function listNearby(
  services: Services,
  query: NearbyQuery,
): Promise<Page<NearbyRestaurant>> {
  const { db, clock } = services;
  const { q = '', cuisine, sort = 'distance' } = query;
  const now = clock.now();
  const isPickup = query.fulfilment === 'pickup';
  const isInReach = (row: RestaurantRow) =>
    isPickup
      ? row.offersPickup && distanceKm(row, query) <= PICKUP_REACH_KM
      : deliversTo(row, query);

  const rows = await listRestaurantsNear(db, query, isPickup ? PICKUP_REACH_KM : undefined);
  const matches = await searchMenus(
    services,
    rows.filter((row) => isInReach(row) && hasCuisine(row, cuisine)),
    q,
  );
  // Only what the sort needs: a city has hundreds within reach, and a page shows a few of them.
  const nearby = matches
    .map(({ row, listDishes }) => {
      const availability = availabilityOf(row, now);
      const kitchen = { prepMinutes: row.prepMinutes, busyMinutes: availability.busyMinutes };
      const km = distanceKm(row, query);
      return {
        id: row.id,
        isOpen: availability.isOpen,
        deliveryFee: row.deliveryFee,
        rating: ratingOf(row),
        distanceKm: km,
        etaMinutes: isPickup ? kitchenMinutes(kitchen) : etaMinutes(kitchen, km),
        listDishes,
        row,
        availability,
      };
    })
    .sort(compareRestaurants(sort));

  const start = nearby.findIndex(({ id }) => id === query.cursor) + 1;
  const { items, nextCursor } = toPage(nearby.slice(start, start + rowsToRead(query)), query);
  const deals = await listDeals(
    db,
    items.map(({ id }) => id),
    now,
  );

  return {
    items: items.map(({ row, availability, listDishes, ...ranks }) => ({
      // Node adds a field to a copy far more slowly, so the new fields come first.
      dishes: listDishes(),
      ...timelyPartsOf(
        row,
        deals.filter(({ restaurantId }) => restaurantId === row.id),
        now,
      ),
      ...row,
      ...availability,
      ...ranks,
    })),
    nextCursor,
  };
}
