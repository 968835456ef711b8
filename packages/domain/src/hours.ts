import { DateTime, IANAZone } from 'luxon';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `HH:mm`, start included and end excluded. A close before its open runs into the next day. */
export interface HoursSpan {
  open: string;
  close: string;
}

export type WeeklyHours = Record<Weekday, HoursSpan[]>;

export const ALL_DAY: HoursSpan = { open: '00:00', close: '24:00' };

export const isAllDay = ({ open, close }: HoursSpan) =>
  open === ALL_DAY.open && close === ALL_DAY.close;

export function everyDay(spans: HoursSpan[]): WeeklyHours {
  return { mon: spans, tue: spans, wed: spans, thu: spans, fri: spans, sat: spans, sun: spans };
}

export interface Schedule {
  hours: WeeklyHours;
  timezone: string;
}

const MINUTE_MS = 60_000;
const DAY = 24 * 60;
const WEEK = 7 * DAY;
const EPOCH_WEEKDAY = WEEKDAYS.indexOf('thu');

const withinWeek = (minutes: number) => ((minutes % WEEK) + WEEK) % WEEK;
const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Zero while open, and Infinity for a restaurant with no hours at all. */
function minutesUntilOpen(hours: WeeklyHours, wallClockMinute: number): number {
  const waits = WEEKDAYS.flatMap((weekday, dayIndex) =>
    hours[weekday].map(({ open, close }) => {
      const start = (dayIndex - EPOCH_WEEKDAY) * DAY + minuteOfDay(open);
      const length = minuteOfDay(close) - minuteOfDay(open) + (close < open ? DAY : 0);
      const sinceStart = withinWeek(wallClockMinute - start);
      return sinceStart < length ? 0 : WEEK - sinceStart;
    }),
  );
  return Math.min(...waits);
}

const offsetAt = (timezone: string, minute: number) =>
  IANAZone.create(timezone).offset(minute * MINUTE_MS);

/** Hours follow the clock on the restaurant's wall, daylight saving included. */
export function isOpenAt({ hours, timezone }: Schedule, now: Date): boolean {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  return minutesUntilOpen(hours, minute + offsetAt(timezone, minute)) === 0;
}

/** The first open minute from `now` on. Null for a restaurant that never opens. */
export function nextOpening({ hours, timezone }: Schedule, now: Date): Date | null {
  let minute = Math.floor(now.getTime() / MINUTE_MS);
  for (;;) {
    const offset = offsetAt(timezone, minute);
    let step = minutesUntilOpen(hours, minute + offset);
    if (step === 0) return new Date(minute * MINUTE_MS);
    if (step === Infinity) return null;
    // A change of the clocks makes the wait wrong, so creep up to it and look again.
    while (step > 1 && offsetAt(timezone, minute + step) !== offset) step = Math.floor(step / 2);
    minute += step;
  }
}

export interface Availability {
  /** Taking orders now: within its hours and not paused. */
  isOpen: boolean;
  isPaused: boolean;
  /** Set while its hours keep it closed. It has the restaurant's offset: no phone needs zone data. */
  opensAt: string | null;
}

export function availabilityAt(
  restaurant: Schedule & { isPaused: boolean },
  now: Date,
): Availability {
  if (restaurant.isPaused) return { isOpen: false, isPaused: true, opensAt: null };
  if (isOpenAt(restaurant, now)) return { isOpen: true, isPaused: false, opensAt: null };
  const opening = nextOpening(restaurant, now);
  const opensAt = opening && DateTime.fromJSDate(opening, { zone: restaurant.timezone }).toISO();
  return { isOpen: false, isPaused: false, opensAt };
}
