import { label, list, shape, tidied } from '../core/fields';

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
