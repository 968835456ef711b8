import fc from 'fast-check';
import { DateTime } from 'luxon';
import { availabilityAt, everyDay, isOpenAt, nextOpening, type Schedule, WEEKDAYS } from './hours';

const manila = (time: string) => new Date(`2027-01-${time}+08:00`);
const fridayNight = {
  hours: { ...everyDay([]), fri: [{ open: '18:00', close: '02:00' }] },
  timezone: 'Asia/Manila',
};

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

  expect(
    availabilityAt({ hours, timezone: 'Asia/Manila', isPaused: false }, manila('08T15:00')),
  ).toEqual({
    isOpen: false,
    isPaused: false,
    opensAt: '2027-01-08T17:00:00.000+08:00',
  });
});

test('with no hours it never opens', () => {
  expect(nextOpening({ ...fridayNight, hours: everyDay([]) }, manila('08T15:00'))).toBeNull();
});

test('an opening time that daylight saving skips takes effect when the clocks jump', () => {
  const schedule = {
    hours: everyDay([{ open: '02:30', close: '06:00' }]),
    timezone: 'America/New_York',
  };

  expect(nextOpening(schedule, new Date('2027-03-13T20:00-05:00'))).toEqual(
    new Date('2027-03-14T03:00-04:00'),
  );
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
        const schedule = { hours: week, timezone };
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
