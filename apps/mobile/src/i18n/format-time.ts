import { DateTime } from 'luxon';
import { i18n } from '.';

/** A UTC time shows in the device's zone. One with an offset, such as an opening time, keeps it. */
function read(time: string | Date): DateTime {
  const parsed =
    typeof time === 'string'
      ? DateTime.fromISO(time, { setZone: !time.endsWith('Z') })
      : DateTime.fromJSDate(time);
  return parsed.setLocale(i18n.language);
}

/** `6:05 PM`. */
export const formatTime = (time: string | Date) => read(time).toFormat('h:mm a');

/** `Jan 6, 2027`. */
export const formatDate = (time: string | Date) => read(time).toFormat('LLL d, yyyy');

/** `Jan 6, 6:05 PM`. */
export const formatDateTime = (time: string | Date) => read(time).toFormat('LLL d, h:mm a');

/** `January 2027`. */
export const formatMonth = (date: string) => read(date).toFormat('LLLL yyyy');

/** `Wed`. */
export const formatWeekday = (date: string) => read(date).toFormat('ccc');

/** `6 PM`. */
export const formatHour = (hour: number) =>
  read('2000-01-01T00:00+00:00').set({ hour }).toFormat('h a');

/** `Jan 1 – Jan 6, 2027`. */
export function formatDateRange({ from, to }: { from: string; to: string }): string {
  if (from === to) return formatDate(to);
  const start = read(from).hasSame(read(to), 'year')
    ? read(from).toFormat('LLL d')
    : formatDate(from);
  return `${start} – ${formatDate(to)}`;
}

/** `5:00 PM`, or `Fri 5:00 PM` when that is not today. */
export function formatUpcoming(time: string, now: Date): string {
  const then = read(time);
  return then.toFormat(then.hasSame(read(now).setZone(then.zone), 'day') ? 'h:mm a' : 'ccc h:mm a');
}

/** `18:30` as `6:30 PM`. */
export const formatTimeOfDay = (time: string) => formatTime(`2000-01-01T${time}+00:00`);
