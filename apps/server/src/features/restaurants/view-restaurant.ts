import type { Restaurant } from '@food-delivery/contract';
import { availabilityAt } from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import { listDeals } from '../promotions';
import type { RestaurantRow } from './restaurant-store';

export async function viewRestaurant(
  { db, clock }: Services,
  row: RestaurantRow,
): Promise<Restaurant> {
  const now = clock.now();
  return { ...row, ...availabilityAt(row, now), deals: await listDeals(db, [row.id], now) };
}
