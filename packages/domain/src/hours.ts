import { DateTime } from 'luxon';
import { offsetAt } from './local-time';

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

/** Dates, both included, on which these hours replace the weekly ones. No spans means closed. */
export interface SpecialHours {
  from: string;
  to: string;
  spans: HoursSpan[];
}

export interface Schedule {
  hours: WeeklyHours;
  specialHours: SpecialHours[];
  timezone: string;
}

// The arithmetic below counts minutes and days on the restaurant's wall clock, from 1 January 1970.
const MINUTE_MS = 60_000;
const DAY = 24 * 60;
const EPOCH_WEEKDAY = WEEKDAYS.indexOf('thu');
const DAYS_SEARCHED = 400;

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const dayOf = (date: string) => Date.parse(date) / MINUTE_MS / DAY;

/** Where special dates overlap, the shorter stretch is the more particular one and wins. */
function spansStartingOn({ hours, specialHours }: Omit<Schedule, 'timezone'>, day: number) {
  const [special] = specialHours
    .filter(({ from, to }) => dayOf(from) <= day && day <= dayOf(to))
    .sort((a, b) => dayOf(a.to) - dayOf(a.from) - (dayOf(b.to) - dayOf(b.from)));
  const spans = special?.spans ?? hours[WEEKDAYS[(day + EPOCH_WEEKDAY) % 7] ?? 'mon'];
  return spans.map(({ open, close }) => ({
    start: day * DAY + minuteOfDay(open),
    end: day * DAY + minuteOfDay(close) + (close < open ? DAY : 0),
  }));
}

/** Zero while open, and Infinity for a restaurant with no opening in sight. */
function minutesUntilOpen(schedule: Schedule, minute: number): number {
  const today = Math.floor(minute / DAY);
  for (let day = today - 1; day <= today + DAYS_SEARCHED; day += 1) {
    const starts = spansStartingOn(schedule, day).flatMap(({ start, end }) =>
      end > minute ? start : [],
    );
    if (starts.length > 0) return Math.max(0, Math.min(...starts) - minute);
  }
  return Infinity;
}

/** The first closed minute from this one on, or Infinity if that is more than a day away. */
function closingMinute(schedule: Schedule, minute: number): number {
  const today = Math.floor(minute / DAY);
  const closing = [today - 1, today, today + 1]
    .flatMap((day) => spansStartingOn(schedule, day))
    .sort((a, b) => a.start - b.start)
    .reduce(
      (reached, { start, end }) => (start <= reached ? Math.max(reached, end) : reached),
      minute,
    );
  return closing - minute > DAY ? Infinity : closing;
}

function instantOnWall(timezone: string, minute: number): Date {
  return DateTime.fromMillis(minute * MINUTE_MS, { zone: 'utc' })
    .setZone(timezone, { keepLocalTime: true })
    .toJSDate();
}

/** Hours follow the clock on the restaurant's wall, daylight saving included. */
export function isOpenAt(schedule: Schedule, now: Date): boolean {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  return minutesUntilOpen(schedule, minute + offsetAt(schedule.timezone, minute)) === 0;
}

/** The first open minute from `now` on. Null for a restaurant that never opens. */
export function nextOpening(schedule: Schedule, now: Date): Date | null {
  const { timezone } = schedule;
  let minute = Math.floor(now.getTime() / MINUTE_MS);
  for (;;) {
    const offset = offsetAt(timezone, minute);
    let step = minutesUntilOpen(schedule, minute + offset);
    if (step === 0) return new Date(minute * MINUTE_MS);
    if (step === Infinity) return null;
    // A change of the clocks makes the wait wrong, so creep up to it and look again.
    while (step > 1 && offsetAt(timezone, minute + step) !== offset) step = Math.floor(step / 2);
    minute += step;
  }
}

/**
 * When its doors next open or close, or null if that is not in sight. Every row of a list asks, so
 * this ignores a change of the clocks in between, and is right once that has passed.
 */
export function nextChangeOfHours(schedule: Schedule, now: Date): Date | null {
  const instant = Math.floor(now.getTime() / MINUTE_MS);
  const minute = instant + offsetAt(schedule.timezone, instant);
  const wait = minutesUntilOpen(schedule, minute) || closingMinute(schedule, minute) - minute;
  return wait === Infinity ? null : new Date((instant + wait) * MINUTE_MS);
}

/** When it next opens its doors, after closing if it is open now. Midnight, if it never does. */
export function nextReopening(schedule: Schedule, now: Date): Date {
  const instant = Math.floor(now.getTime() / MINUTE_MS);
  const minute = instant + offsetAt(schedule.timezone, instant);
  const closing = closingMinute(schedule, minute);
  const opening = closing === Infinity ? closing : closing + minutesUntilOpen(schedule, closing);
  return opening === Infinity
    ? nextMidnight(schedule.timezone, now)
    : instantOnWall(schedule.timezone, opening);
}

export function nextMidnight(timezone: string, now: Date): Date {
  const instant = Math.floor(now.getTime() / MINUTE_MS);
  const today = Math.floor((instant + offsetAt(timezone, instant)) / DAY);
  return instantOnWall(timezone, (today + 1) * DAY);
}

/** `02:00`, if the hours of the day before a date run until then on it. */
export function closingAfterMidnight(
  schedule: Omit<Schedule, 'timezone'>,
  date: string,
): string | null {
  const day = dayOf(date);
  const end = Math.max(...spansStartingOn(schedule, day - 1).map((span) => span.end));
  return end > day * DAY ? new Date(end * MINUTE_MS).toISOString().slice(11, 16) : null;
}

/** Keeps a date for a day after it ends in UTC, by when it has ended everywhere. */
export function comingSpecialHours(specialHours: SpecialHours[], now: Date): SpecialHours[] {
  return specialHours.filter(({ to }) => (dayOf(to) + 2) * DAY * MINUTE_MS > now.getTime());
}
