import type { Restaurant } from '@food-delivery/contract';
import { type Availability, availabilityAt } from '@food-delivery/domain';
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
    deals: await listDeals(db, [row.id], now),
  };
}
