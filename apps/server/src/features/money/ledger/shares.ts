import {
  amountIn,
  meansOf,
  type Place,
  type Share,
  type StoredOrder,
  sumOf,
} from '@food-delivery/domain';
import { groupBy } from '../../../infra/group-by';
import type { StoredMove } from './movement-store';

/** What these movements left in a place, order by order, oldest first. */
export function sharesIn(place: Place, moves: StoredMove[]): Share[] {
  return [...groupBy(moves, ({ orderId }) => orderId)]
    .map(([orderId, own]) => ({ orderId, amount: amountIn(place, own) }))
    .filter(({ amount }) => amount > 0);
}

/** Who took an order's cash and how much, apart from what waits for the kitchen to confirm it. */
export function collectorsOf({ id: orderId, roadReports }: StoredOrder, moves: StoredMove[]) {
  const taken = moves.filter((move) => meansOf(move) === 'cash' && move.kind !== 'refund');
  const reportedBy = (holderId: string | null) =>
    sumOf(roadReports.filter(({ riderId }) => riderId === holderId).map(({ cash }) => cash));
  return [...groupBy(taken, ({ holderId }) => holderId)]
    .map(([holderId, own]) => ({
      orderId,
      holderId,
      amount: -amountIn('customer', own) - reportedBy(holderId),
    }))
    .filter(({ amount }) => amount > 0);
}
