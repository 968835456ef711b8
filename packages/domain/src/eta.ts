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

type TimedOrder = Pick<OrderState, 'timeline' | 'readyBy'> & {
  distanceKm: number;
  addressSnapshot: Point | null;
};

/** The rest of the ride, counted from the latest thing known about it. Null until accepted. */
export function estimatedArrivalAt(
  order: TimedOrder,
  rider: (Point & { at: string }) | null,
): Date | null {
  if (rider && order.addressSnapshot) {
    return minutesAfter(rider.at, travelMinutes(distanceKm(rider, order.addressSnapshot)));
  }
  const departure = order.timeline.out ?? order.timeline.ready ?? order.readyBy;
  return departure ? minutesAfter(departure, travelMinutes(order.distanceKm)) : null;
}
