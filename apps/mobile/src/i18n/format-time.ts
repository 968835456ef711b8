import { DateTime } from 'luxon';
import { i18n } from '.';

/** A UTC time shows in the device's zone. One with an offset, such as an opening time, keeps it. */
function read(time: string | Date): DateTime {
  return typeof time === 'string'
    ? DateTime.fromISO(time, { setZone: !time.endsWith('Z') })
    : DateTime.fromJSDate(time);
}

/** Not through `toFormat`: outside English it needs `formatToParts`, and prints "null" on an iPhone. */
function nameOf({ year, month, day }: DateTime, part: Intl.DateTimeFormatOptions): string {
  return DateTime.local(year, month, day).toLocaleString(part, { locale: i18n.language });
}

const monthAndDay = (day: DateTime) => `${nameOf(day, { month: 'short' })} ${day.day}`;

/** `6:05 PM`. */
export const formatTime = (time: string | Date) => read(time).toFormat('h:mm a');

/** `Jan 6`. */
export const formatDay = (date: string) => monthAndDay(read(date));

/** `Jan 6, 2027`. */
export const formatDate = (time: string | Date) => `${monthAndDay(read(time))}, ${read(time).year}`;

/** `Jan 6, 6:05 PM`. */
export const formatDateTime = (time: string | Date) =>
  `${monthAndDay(read(time))}, ${formatTime(time)}`;

/** `January 2027`. */
export const formatMonth = (date: string) =>
  `${nameOf(read(date), { month: 'long' })} ${read(date).year}`;

/** `Wed`. */
export const formatWeekday = (date: string) => nameOf(read(date), { weekday: 'short' });

/** `6 PM`. */
export const formatHour = (hour: number) =>
  read('2000-01-01T00:00+00:00').set({ hour }).toFormat('h a');

/** `Jan 1 – Jan 6, 2027`. */
export function formatDateRange({ from, to }: { from: string; to: string }): string {
  if (from === to) return formatDate(to);
  const start = read(from).hasSame(read(to), 'year') ? monthAndDay(read(from)) : formatDate(from);
  return `${start} – ${formatDate(to)}`;
}

/** `5:00 PM`, or `Fri 5:00 PM` when that is not today. */
export function formatUpcoming(time: string, now: Date): string {
  const then = read(time);
  const isToday = then.hasSame(read(now).setZone(then.zone), 'day');
  return isToday ? formatTime(time) : `${formatWeekday(time)} ${formatTime(time)}`;
}

/** `18:30` as `6:30 PM`. */
export const formatTimeOfDay = (time: string) => formatTime(`2000-01-01T${time}+00:00`);
