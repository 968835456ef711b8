import { label, list, localDate, shape, tidied } from '@food-delivery/domain/fields';

export const MAX_SPANS_A_DAY = 6;

const timeOfDay = (pattern: RegExp) =>
  label(5)
    .transform(tidied((time) => time.replace(/^\d:/, '0$&')))
    .matches(pattern, 'invalid-time');

const span = shape({
  open: timeOfDay(/^([01]\d|2[0-3]):[0-5]\d$/),
  close: timeOfDay(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
}).test(
  ({ open, close }, { createError, path }) =>
    open !== close || createError({ path: `${path}.close`, message: 'empty-span' }),
);

/** A day that is left out is closed. */
const day = list(span, MAX_SPANS_A_DAY).default([]);

export const hours = shape({
  mon: day,
  tue: day,
  wed: day,
  thu: day,
  fri: day,
  sat: day,
  sun: day,
});

export const MAX_SPECIAL_HOURS = 60;

/** Dates in the restaurant's time zone, both included. With no spans it is closed on them. */
export const specialHours = list(
  shape({ from: localDate(), to: localDate(), spans: day }).test(
    ({ from, to }, { createError, path }) =>
      !(to < from) || createError({ path: `${path}.to`, message: 'ends-before-start' }),
  ),
  MAX_SPECIAL_HOURS,
);
