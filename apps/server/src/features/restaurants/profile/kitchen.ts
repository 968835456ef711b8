import { type BusyInput, type Kitchen, type PauseInput, topics } from '@food-delivery/contract';
import {
  availabilityChangesAt,
  earliestOf,
  minutesAfter,
  nextMidnight,
  nextReopening,
  rushAt,
  withOffset,
} from '@food-delivery/domain';
import { found } from '../../../infra/http/found';
import type { Services } from '../../../infra/services';
import { publish, type Tx } from '../../../infra/transaction';
import {
  hasHadOrders,
  lockMenu,
  lockRestaurant,
  type RestaurantRow,
  updateRestaurant,
} from './restaurant-store';
import { availabilityOf } from './view-restaurant';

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

/** Open menus are sent the change itself, so that thousands of them need ask for nothing. */
export async function changeRush(
  tx: Tx,
  { id, menuVersion: from }: RestaurantRow,
  changes: Parameters<typeof updateRestaurant>[2],
): Promise<RestaurantRow> {
  await lockMenu(tx.db, id);
  const changed = await updateRestaurant(tx.db, id, changes);
  publish(tx, topics.restaurant(id), {
    type: 'rush',
    from,
    to: changed.menuVersion,
    ...availabilityOf(changed, tx.now),
    changesAt: availabilityChangesAt(changed, tx.now),
  });
  return changed;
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
  return changeRush(tx, restaurant, {
    isPaused,
    pausedUntil: isPaused ? end : null,
    autoPausedAt: null,
    missedOrderId: null,
  });
}

export async function setBusy(
  tx: Tx,
  id: string,
  { extraMinutes, forMinutes }: BusyInput,
): Promise<RestaurantRow> {
  const busyUntil = extraMinutes > 0 ? minutesAfter(tx.now, forMinutes) : null;
  const restaurant = found(await lockRestaurant(tx.db, id));
  return changeRush(tx, restaurant, { busyMinutes: extraMinutes, busyUntil });
}
