import type { Deal, Restaurant } from '@food-delivery/contract';
import {
  type Availability,
  availabilityAt,
  availabilityChangesAt,
  earliestOf,
} from '@food-delivery/domain';
import type { Services } from '../../../infra/services';
import { listDeals } from './deal-store';
import { onlinePaymentOf } from './payment-accounts';
import type { RestaurantRow } from './restaurant-store';

/** To customers, a suspended restaurant is one that is paused until further notice. */
export function availabilityOf(row: RestaurantRow, now: Date): Availability {
  return availabilityAt(row.suspendedAt ? { ...row, isPaused: true, pausedUntil: null } : row, now);
}

export function ratingOf({ starTotal, ratingCount }: RestaurantRow): number | null {
  return ratingCount === 0 ? null : Math.round((starTotal / ratingCount) * 10) / 10;
}

/** Of a restaurant's deals, those that have started, and when the clock next changes its storefront. */
export function timelyPartsOf(row: RestaurantRow, deals: Deal[], now: Date) {
  const hasStarted = ({ startsAt }: Deal) => new Date(startsAt) <= now;
  return {
    deals: deals.filter(hasStarted),
    changesAt: earliestOf([
      availabilityChangesAt(row, now),
      ...deals.map((deal) => (hasStarted(deal) ? deal.endsAt : deal.startsAt)),
    ]),
  };
}

export async function viewRestaurant(
  { db, clock, payments }: Services,
  row: RestaurantRow,
): Promise<Restaurant> {
  const now = clock.now();
  return {
    ...row,
    ...availabilityOf(row, now),
    rating: ratingOf(row),
    onlinePayment: onlinePaymentOf(row, payments),
    ...timelyPartsOf(row, await listDeals(db, [row.id], now), now),
  };
}
