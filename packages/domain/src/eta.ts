import { distanceKm, type Point } from './distance';
import { minutesAfter } from './local-time';
import type { OrderState } from './order';

/** A motorbike in town traffic, measured against the straight line and not the road. */
const AVERAGE_SPEED_KMH = 18;

function travelMinutes(km: number): number {
  return Math.max(1, Math.ceil((km / AVERAGE_SPEED_KMH) * 60));
}

interface Kitchen {
  prepMinutes: number;
  busyMinutes: number;
}

export const kitchenMinutes = ({ prepMinutes, busyMinutes }: Kitchen) => prepMinutes + busyMinutes;

export function etaMinutes(kitchen: Kitchen, km: number): number {
  return kitchenMinutes(kitchen) + travelMinutes(km);
}

type TimedOrder = Pick<OrderState, 'fulfilment' | 'timeline' | 'readyBy'> & {
  distanceKm: number;
  addressSnapshot: Point | null;
};

/** Past this, "any moment now" would be a promise that nobody has made. */
const GRACE_MINUTES = 5;

/**
 * When a pickup is ready, or else the rest of the ride, counted from the latest thing known about
 * it. Null until accepted, and `overdue` once the time that was expected has passed.
 */
export function estimatedArrivalAt(
  order: TimedOrder,
  rider: (Point & { at: string }) | null,
  now: Date,
): Date | 'overdue' | null {
  const { timeline, readyBy, addressSnapshot: door } = order;
  const ride = order.fulfilment === 'pickup' ? 0 : travelMinutes(order.distanceKm);
  if (timeline.out) {
    const arrival =
      rider && door
        ? minutesAfter(rider.at, travelMinutes(distanceKm(rider, door)))
        : minutesAfter(timeline.out, ride);
    return now > minutesAfter(arrival.toISOString(), GRACE_MINUTES) ? 'overdue' : arrival;
  }

  const readyAt = timeline.ready ?? readyBy;
  if (!readyAt) return null;
  if (now >= minutesAfter(readyAt, ride)) return 'overdue';
  // Food that has not left yet still has its whole ride ahead.
  return minutesAfter(now > new Date(readyAt) ? now.toISOString() : readyAt, ride);
}
