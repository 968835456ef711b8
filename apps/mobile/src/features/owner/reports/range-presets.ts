import { plainDate } from '@food-delivery/domain';
import { DateTime } from 'luxon';
import type { DateRange } from '../../../ui/range-calendar';

const day = (date: string) => DateTime.fromISO(date, { zone: 'utc' });

const between = (from: DateTime, to: DateTime): DateRange => ({
  from: plainDate(from),
  to: plainDate(to),
});

/** `today` is the restaurant's, as the server gave it: the owner's phone may be in another zone. */
export function presetsFor(today: string) {
  const now = day(today);
  const lastMonth = now.minus({ months: 1 });
  return [
    { name: 'today', range: between(now, now) },
    { name: 'yesterday', range: between(now.minus({ days: 1 }), now.minus({ days: 1 })) },
    { name: 'week', range: between(now.minus({ days: 6 }), now) },
    { name: 'month', range: between(now.minus({ days: 29 }), now) },
    { name: 'thisMonth', range: between(now.startOf('month'), now) },
    { name: 'lastMonth', range: between(lastMonth.startOf('month'), lastMonth.endOf('month')) },
    { name: 'thisYear', range: between(now.startOf('year'), now) },
  ] as const;
}

export const daysIn = ({ from, to }: DateRange) => day(to).diff(day(from), 'days').days + 1;
