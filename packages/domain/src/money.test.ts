import fc from 'fast-check';
import { formatAmount, formatMoney, parseMoney, percentOf } from './money';
import { parseTimeOfDay } from './time-of-day';

test.each([
  [9200, 10, 920],
  [105, 10, 11],
  [104, 10, 10],
  [10_000, 12.5, 1250],
  [999_999_999_999, 99.99, 999_899_999_999],
])('%d centavos at %d%% is %d', (amount, percent, expected) => {
  expect(percentOf(amount, percent)).toBe(expected);
});

test.each([
  [127_450, '₱1,274.50'],
  [5, '₱0.05'],
  [-2500, '−₱25.00'],
  [100_000_000, '₱1,000,000.00'],
])('%d centavos are written %s', (amount, text) => {
  expect(formatMoney(amount, 'PHP')).toBe(text);
});

test.each([
  ['1,250.50', 125_050],
  ['₱ 99', 9900],
  ['99.5', 9950],
  ['php 99', 9900],
  ['P99', 9900],
  ['99,50', 9950],
  ['.5', 50],
  ['-₱10', -1000],
  ['1.250', null],
  ['1 2', null],
  ['12,34,5', null],
  ['free', null],
  ['', null],
])('the typed amount "%s" is %p', (typed, amount) => {
  expect(parseMoney(typed, 'PHP')).toBe(amount);
});

test('whatever is written can be read back', () => {
  const isStable = (amount: number) =>
    parseMoney(formatMoney(amount, 'PHP'), 'PHP') === amount &&
    parseMoney(formatAmount(amount), 'PHP') === amount;
  fc.assert(fc.property(fc.integer(), isStable), { seed: 1 });
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9:30 PM', '21:30'],
  ['21.30', '21:30'],
  ['12 a.m.', '00:00'],
  ['12nn', '12:00'],
  ['24:00', '00:00'],
  ['13 pm', null],
  ['9:60', null],
  ['25', null],
  ['', null],
])('the typed time "%s" is %p', (typed, time) => {
  expect(parseTimeOfDay(typed)).toBe(time);
});
