import type { OrderChange } from '@food-delivery/domain';
import type { Tx } from '../../../infra/transaction';
import { addStars } from './restaurant-store';

export async function followRating({ db }: Tx, { command, after }: OrderChange): Promise<void> {
  if (command.type === 'rate') await addStars(db, after.restaurantId, command.stars);
}
