import { invalidField, type ReportQuery } from '@food-delivery/contract';
import { localDateAt, plainDate } from '@food-delivery/domain';
import { DateTime } from 'luxon';

const MAX_DAYS = 3_660;

/** One restaurant's orders between two instants: the start is included and the end is not. */
export interface Period {
  restaurantId: string;
  timezone: string;
  start: string;
  end: string;
}

/** Turns local dates into instants. A day is as long as the clocks there make it. */
export function resolvePeriod(
  { id: restaurantId, timezone }: { id: string; timezone: string },
  query: ReportQuery,
  now: Date,
) {
  const today = localDateAt(now, timezone);
  const { to = today, from = to } = query;
  const first = DateTime.fromISO(from, { zone: 'utc' });
  const days = DateTime.fromISO(to, { zone: 'utc' }).diff(first, 'days').days + 1;
  if (days < 1) throw invalidField('to', 'ends-before-start');
  if (days > MAX_DAYS) throw invalidField('to', 'range-too-long', MAX_DAYS);

  const midnight = (daysAfterFirst: number) =>
    DateTime.fromISO(plainDate(first.plus({ days: daysAfterFirst })), { zone: timezone })
      .toJSDate()
      .toISOString();
  const period: Period = { restaurantId, timezone, start: midnight(0), end: midnight(days) };
  return {
    from,
    to,
    today,
    period,
    days: () =>
      Array.from({ length: days }, (_, day) => ({
        date: plainDate(first.plus({ days: day })),
        start: midnight(day),
      })),
    previous: { ...period, start: midnight(-days), end: period.start },
  };
}
