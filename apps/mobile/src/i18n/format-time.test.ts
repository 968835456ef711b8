import { i18n } from '.';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatMonth,
  formatUpcoming,
  formatWeekday,
} from './format-time';

const EVENING = '2027-01-06T18:05:00+08:00';

// Hermes on iOS labels a month or a weekday that stands alone as a literal.
beforeAll(() => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (
    this: Intl.DateTimeFormat,
    date,
  ) {
    return [{ type: 'literal', value: this.format(date) }];
  });
});

test.each([
  ['en', 'Jan', 'January', 'Wed'],
  ['fil', 'Ene', 'Enero', 'Miy'],
])('names months and weekdays in "%s" on an iPhone', async (language, short, long, weekday) => {
  await i18n.changeLanguage(language);

  expect(formatDate(EVENING)).toBe(`${short} 6, 2027`);
  expect(formatDateTime(EVENING)).toBe(`${short} 6, 6:05 PM`);
  expect(formatMonth('2027-01-31')).toBe(`${long} 2027`);
  expect(formatWeekday('2027-01-06')).toBe(weekday);
  expect(formatDateRange({ from: '2027-01-01', to: '2027-01-06' })).toBe(
    `${short} 1 – ${short} 6, 2027`,
  );
  expect(formatUpcoming(EVENING, new Date('2027-01-05T10:00Z'))).toBe(`${weekday} 6:05 PM`);
});
