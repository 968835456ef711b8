import fc from 'fast-check';
import { DateTime } from 'luxon';
import { availabilityAt } from './availability';
import {
  ALL_DAY,
  everyDay,
  isOpenAt,
  nextOpening,
  nextReopening,
  type Schedule,
  WEEKDAYS,
} from './hours';

const manila = (time: string) => new Date(`2027-01-${time}+08:00`);
const fridayNight = {
  hours: { ...everyDay([]), fri: [{ open: '18:00', close: '02:00' }] },
  specialHours: [],
  timezone: 'Asia/Manila',
};

const CALM = { isPaused: false, pausedUntil: null, busyMinutes: 0, busyUntil: null };

test.each([
  ['08T01:30', false],
  ['08T18:00', true],
  ['09T01:30', true],
  ['09T01:59:59', true],
  ['09T02:00', false],
])('Friday 18:00 to 02:00, on January %s, is open: %p', (time, isOpen) => {
  expect(isOpenAt(fridayNight, manila(time))).toBe(isOpen);
});

test('between two spans, it says when it opens on its own clock', () => {
  const hours = everyDay([
    { open: '11:00', close: '14:00' },
    { open: '17:00', close: '21:00' },
  ]);

  expect(availabilityAt({ ...fridayNight, ...CALM, hours }, manila('08T15:00'))).toEqual({
    isOpen: false,
    isPaused: false,
    busyMinutes: 0,
    opensAt: '2027-01-08T17:00:00.000+08:00',
  });
});

test('with no hours it never opens', () => {
  expect(nextOpening({ ...fridayNight, hours: everyDay([]) }, manila('08T15:00'))).toBeNull();
});

test('an opening time that daylight saving skips takes effect when the clocks jump', () => {
  const schedule = {
    hours: everyDay([{ open: '02:30', close: '06:00' }]),
    specialHours: [],
    timezone: 'America/New_York',
  };

  expect(nextOpening(schedule, new Date('2027-03-13T20:00-05:00'))).toEqual(
    new Date('2027-03-14T03:00-04:00'),
  );
});

const evenings = { ...fridayNight, hours: everyDay([{ open: '18:00', close: '02:00' }]) };

test.each([
  ['open late on Friday', evenings, '08T20:00', '09T18:00'],
  ['still open after midnight', evenings, '09T01:00', '09T18:00'],
  ['closed', evenings, '09T10:00', '09T18:00'],
  ['open all day, every day', { ...evenings, hours: everyDay([ALL_DAY]) }, '08T20:00', '09T00:00'],
  [
    'open in spans that touch',
    {
      ...evenings,
      hours: everyDay([
        { open: '14:00', close: '20:00' },
        { open: '08:00', close: '14:00' },
      ]),
    },
    '08T09:00',
    '09T08:00',
  ],
  [
    'before a holiday',
    { ...evenings, specialHours: [{ from: '2027-01-09', to: '2027-01-10', spans: [] }] },
    '08T20:00',
    '11T18:00',
  ],
])('%s, "until next opening" ends when the doors next open', (_when, schedule, now, opening) => {
  expect(nextReopening(schedule, manila(now))).toEqual(manila(opening));
});

test('special dates replace the weekly hours, and one day inside a longer closure wins', () => {
  const specialHours = [
    { from: '2027-01-09', to: '2027-01-15', spans: [] },
    { from: '2027-01-12', to: '2027-01-12', spans: [{ open: '08:00', close: '12:00' }] },
  ];
  const openAt = (time: string) => isOpenAt({ ...evenings, specialHours }, manila(time));

  expect(
    ['09T01:00', '09T19:00', '12T09:00', '12T19:00', '16T01:00', '16T19:00'].map(openAt),
  ).toEqual([true, false, true, false, false, true]);
});

test('a timed pause and busy mode end by themselves, and a pause past closing waits for the opening', () => {
  const until = manila('09T02:30').toISOString();
  const restaurant = {
    ...evenings,
    isPaused: true,
    pausedUntil: until,
    busyMinutes: 20,
    busyUntil: until,
  };

  expect(availabilityAt(restaurant, manila('09T01:50'))).toEqual({
    isOpen: false,
    isPaused: true,
    busyMinutes: 20,
    opensAt: '2027-01-09T18:00:00.000+08:00',
  });
  expect(availabilityAt(restaurant, manila('09T18:00'))).toEqual({
    isOpen: true,
    isPaused: false,
    busyMinutes: 0,
    opensAt: null,
  });
});

/** Reads the wall clock as a person would, with none of the arithmetic under test. */
function looksOpen({ hours, timezone }: Schedule, millis: number) {
  const wall = DateTime.fromMillis(millis, { zone: timezone });
  const time = wall.toFormat('HH:mm');
  const spansOn = (daysAgo: number) => hours[WEEKDAYS[(wall.weekday + 6 - daysAgo) % 7] ?? 'mon'];
  return (
    spansOn(0).some(({ open, close }) => time >= open && (time < close || close < open)) ||
    spansOn(1).some(({ open, close }) => close < open && time < close)
  );
}

test('around the changes of the clocks, it agrees with someone who looks every quarter hour', () => {
  const QUARTER = 15 * 60_000;
  const time = fc.nat(95).map((quarter) => new Date(quarter * QUARTER).toISOString().slice(11, 16));
  const span = fc.record({ open: time, close: time }).filter(({ open, close }) => open !== close);
  const day = fc.array(span, { maxLength: 2 });
  const hours = fc.record({
    mon: day,
    tue: day,
    wed: day,
    thu: day,
    fri: day,
    sat: day,
    sun: fc.tuple(span),
  });
  const change = fc.constantFrom(
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z'],
  );

  fc.assert(
    fc.property(
      hours,
      change,
      fc.integer({ min: -100, max: 12 }),
      (week, [timezone, at], quarters) => {
        const schedule = { hours: week, specialHours: [], timezone };
        const now = Date.parse(at) + quarters * QUARTER;
        let opening = now;
        while (!looksOpen(schedule, opening)) opening += QUARTER;

        expect(isOpenAt(schedule, new Date(now))).toBe(opening === now);
        expect(nextOpening(schedule, new Date(now))?.getTime()).toBe(opening);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
