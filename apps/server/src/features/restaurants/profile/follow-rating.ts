import type { OrderChange } from '@food-delivery/domain';
import { touch, type Tx } from '../../../infra/transaction';
import { addStars } from './restaurant-store';

export async function followRating(tx: Tx, { command, after }: OrderChange): Promise<void> {
  if (command.type !== 'rate') return;
  await addStars(tx.db, after.restaurantId, command.stars);
  touch(tx, after.restaurantId, 'storefront');
}
