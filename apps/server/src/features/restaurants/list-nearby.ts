import type { NearbyRestaurant, Page, QueryOf, restaurantEndpoints } from '@food-delivery/contract';
import {
  availabilityAt,
  deliversTo,
  distanceKm,
  etaMinutes,
  matchesSearch,
} from '@food-delivery/domain';
import { rowsToRead, toPage } from '../../infra/http/paging';
import type { Services } from '../../infra/services';
import { listDeals } from '../promotions';
import { listRestaurantsNear } from './restaurant-store';

export async function listNearby(
  { db, clock }: Services,
  query: QueryOf<typeof restaurantEndpoints.listRestaurants>,
): Promise<Page<NearbyRestaurant>> {
  const now = clock.now();
  const nearby = (await listRestaurantsNear(db, query))
    .filter((row) => deliversTo(row, query) && matchesSearch(row, query))
    .map((row) => ({ ...row, ...availabilityAt(row, now), distanceKm: distanceKm(row, query) }))
    .sort(
      (a, b) =>
        Number(b.isOpen) - Number(a.isOpen) ||
        a.distanceKm - b.distanceKm ||
        (a.id < b.id ? -1 : 1),
    );

  const start = nearby.findIndex(({ id }) => id === query.cursor) + 1;
  const { items, nextCursor } = toPage(nearby.slice(start, start + rowsToRead(query)), query);
  const deals = await listDeals(
    db,
    items.map(({ id }) => id),
    now,
  );
  return {
    items: items.map((restaurant) => ({
      ...restaurant,
      etaMinutes: etaMinutes(restaurant, restaurant.distanceKm),
      deals: deals.filter(({ restaurantId }) => restaurantId === restaurant.id),
    })),
    nextCursor,
  };
}
