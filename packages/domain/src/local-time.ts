import { DateTime } from 'luxon';

/** `2027-01-31`. */
export const plainDate = (day: DateTime) => day.toFormat('yyyy-MM-dd');

export function localDateAt(instant: Date, zone: string): string {
  return plainDate(DateTime.fromJSDate(instant, { zone }));
}

/** ISO 8601 with the zone's own offset, so that a phone shows it with no zone data. */
export function withOffset(instant: Date | string, zone: string): string {
  return DateTime.fromJSDate(new Date(instant), { zone }).toFormat("yyyy-MM-dd'T'HH:mm:ss.SSSZZ");
}

export const minutesAfter = (time: Date | string, minutes: number) =>
  new Date(new Date(time).getTime() + minutes * 60_000);
