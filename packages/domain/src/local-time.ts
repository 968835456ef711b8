import { DateTime, IANAZone } from 'luxon';

/** `2027-01-31`. */
export const plainDate = (day: DateTime) => day.toFormat('yyyy-MM-dd');

const latestOffsets = new Map<string, { minute: number; offset: number }>();

/** Minutes ahead of UTC. Asking the system is slow, and a list asks the same for each restaurant. */
export function offsetAt(zone: string, minute: number): number {
  const latest = latestOffsets.get(zone);
  if (latest?.minute === minute) return latest.offset;
  const offset = IANAZone.create(zone).offset(minute * 60_000);
  latestOffsets.set(zone, { minute, offset });
  return offset;
}

export function localDateAt(instant: Date, zone: string): string {
  const offset = offsetAt(zone, Math.floor(instant.getTime() / 60_000));
  return minutesAfter(instant, offset).toISOString().slice(0, 10);
}

/** ISO 8601 with the zone's own offset, so that a phone shows it with no zone data. */
export function withOffset(instant: Date | string, zone: string): string {
  return DateTime.fromJSDate(new Date(instant), { zone }).toFormat("yyyy-MM-dd'T'HH:mm:ss.SSSZZ");
}

export const minutesAfter = (time: Date | string, minutes: number) =>
  new Date(new Date(time).getTime() + minutes * 60_000);

/** The first of these times, in UTC, or null if there is none. */
export function earliestOf(times: (Date | string | null | undefined)[]): string | null {
  const first = Math.min(...times.map((time) => (time ? new Date(time).getTime() : Infinity)));
  return first === Infinity ? null : new Date(first).toISOString();
}
