import { isOpenAt, nextChangeOfHours, nextOpening, type Schedule } from './hours';
import { earliestOf, withOffset } from './local-time';

/** What the kitchen has switched on for a while. Each ends by itself when its time passes. */
export interface Rush {
  isPaused: boolean;
  /** Null for a pause that lasts until someone resumes. */
  pausedUntil: string | null;
  busyMinutes: number;
  busyUntil: string | null;
}

export const isStillOn = (until: string | null, now: Date) =>
  until === null || now < new Date(until);

export function rushAt({ isPaused, pausedUntil, busyMinutes, busyUntil }: Rush, now: Date): Rush {
  const isStillPaused = isPaused && isStillOn(pausedUntil, now);
  const isStillBusy = isStillOn(busyUntil, now);
  return {
    isPaused: isStillPaused,
    pausedUntil: isStillPaused ? pausedUntil : null,
    busyMinutes: isStillBusy ? busyMinutes : 0,
    busyUntil: isStillBusy ? busyUntil : null,
  };
}

export interface Availability {
  /** Taking orders now: within its hours and not paused. */
  isOpen: boolean;
  isPaused: boolean;
  /** When it takes orders again, if it does not now and that is known. */
  opensAt: string | null;
  /** Added to every estimate. */
  busyMinutes: number;
}

export function availabilityAt(restaurant: Schedule & Rush, now: Date): Availability {
  const { isPaused, pausedUntil, busyMinutes } = rushAt(restaurant, now);
  const isOpen = !isPaused && isOpenAt(restaurant, now);
  const isWaitKnown = !isOpen && !(isPaused && pausedUntil === null);
  const opening = isWaitKnown ? nextOpening(restaurant, new Date(pausedUntil ?? now)) : null;
  return {
    isOpen,
    isPaused,
    busyMinutes,
    opensAt: opening && withOffset(opening, restaurant.timezone),
  };
}

/** When `availabilityAt` may next give another answer, with nothing written meanwhile. */
export function availabilityChangesAt(restaurant: Schedule & Rush, now: Date): string | null {
  const { pausedUntil, busyUntil } = rushAt(restaurant, now);
  return earliestOf([pausedUntil, busyUntil, nextChangeOfHours(restaurant, now)]);
}
