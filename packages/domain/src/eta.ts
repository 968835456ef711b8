import type { OrderState } from './order';

/** A motorbike in town traffic, measured against the straight line and not the road. */
const AVERAGE_SPEED_KMH = 18;

const minutesAfter = (time: string, minutes: number) =>
  new Date(Date.parse(time) + minutes * 60_000);

function travelMinutes(distanceKm: number): number {
  return Math.max(1, Math.ceil((distanceKm / AVERAGE_SPEED_KMH) * 60));
}

export function etaMinutes(prepMinutes: number, distanceKm: number): number {
  return prepMinutes + travelMinutes(distanceKm);
}

type TimedOrder = Pick<OrderState, 'timeline' | 'prepMinutes'>;

/** When the kitchen promised the food. Null until the order is accepted. */
export function promisedReadyAt({ timeline, prepMinutes }: TimedOrder): Date | null {
  if (!timeline.accepted || prepMinutes === null) return null;
  return minutesAfter(timeline.accepted, prepMinutes);
}

/** The ride, counted from the latest thing known about its start. Null until accepted. */
export function estimatedArrivalAt(order: TimedOrder & { distanceKm: number }): Date | null {
  const { out, ready } = order.timeline;
  const departure = out ?? ready ?? promisedReadyAt(order)?.toISOString();
  return departure ? minutesAfter(departure, travelMinutes(order.distanceKm)) : null;
}
