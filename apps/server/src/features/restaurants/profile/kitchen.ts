import type { BusyInput, Kitchen, PauseInput } from '@food-delivery/contract';
import {
  earliestOf,
  minutesAfter,
  nextMidnight,
  nextReopening,
  rushAt,
  withOffset,
} from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import type { Tx } from '../../../infra/transaction';
import {
  hasHadOrders,
  lockRestaurant,
  type RestaurantRow,
  updateRestaurant,
} from './restaurant-store';

export async function viewKitchen(
  { db, clock }: Services,
  restaurant: RestaurantRow,
): Promise<Kitchen> {
  const now = clock.now();
  const { timezone, autoPausedAt } = restaurant;
  const { pausedUntil, busyUntil, ...rush } = rushAt(restaurant, now);
  const nextOpeningAt = nextReopening(restaurant, now);
  const local = (time: string | null) => time && withOffset(time, timezone);
  return {
    ...rush,
    hasHadOrders: await hasHadOrders(db, restaurant.id),
    isSuspended: restaurant.suspendedAt !== null,
    pausedUntil: local(pausedUntil),
    autoPausedAt: local(autoPausedAt),
    busyUntil: local(busyUntil),
    nextOpeningAt: withOffset(nextOpeningAt, timezone),
    changesAt: local(
      earliestOf([pausedUntil, busyUntil, nextOpeningAt, nextMidnight(timezone, now)]),
    ),
  };
}

/** Whoever pauses or resumes is at the board, so the count of missed orders starts again. */
export async function setPause(
  tx: Tx,
  id: string,
  { isPaused, minutes, untilNextOpening }: PauseInput,
): Promise<RestaurantRow> {
  const restaurant = found(await lockRestaurant(tx.db, id));
  const timedEnd = minutes ? minutesAfter(tx.now, minutes) : null;
  const end = untilNextOpening ? nextReopening(restaurant, tx.now) : timedEnd;
  return updateRestaurant(tx.db, id, {
    isPaused,
    pausedUntil: isPaused ? end : null,
    autoPausedAt: null,
    missedOrderId: null,
  });
}

export function setBusy(
  tx: Tx,
  id: string,
  { extraMinutes, forMinutes }: BusyInput,
): Promise<RestaurantRow> {
  const busyUntil = extraMinutes > 0 ? minutesAfter(tx.now, forMinutes) : null;
  return updateRestaurant(tx.db, id, { busyMinutes: extraMinutes, busyUntil });
}
