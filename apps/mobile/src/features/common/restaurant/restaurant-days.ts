import { plainDate } from '@food-delivery/domain';
import { DateTime } from 'luxon';
import type { DateRange } from '../../../ui/range-calendar';

/** A phone that does not know the restaurant's zone is most likely in it. */
function inZone(time: string, zone: string): DateTime {
  const there = DateTime.fromISO(time, { zone });
  return there.isValid ? there : DateTime.fromISO(time);
}

/** The date on the restaurant's calendar, wherever the device is. */
export const dayIn = (zone: string, time: string) => plainDate(inZone(time, zone));

export const daysOf = (
  { startsAt, endsAt }: { startsAt: string; endsAt: string },
  zone: string,
): DateRange => ({ from: dayIn(zone, startsAt), to: dayIn(zone, endsAt) });

/** From the first moment of one day to the last of another, on the restaurant's clock. */
export function wholeDays({ from, to }: DateRange, zone: string) {
  return {
    startsAt: inZone(from, zone).startOf('day').toJSDate().toISOString(),
    endsAt: inZone(to, zone).endOf('day').toJSDate().toISOString(),
  };
}
