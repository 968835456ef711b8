import type { Endpoint } from '@food-delivery/contract';
import type { SchemaDescription, SchemaFieldDescription } from 'yup';

const NO_ID = '00000000-0000-0000-0000-000000000000';

/** One place in an input, such as `body.lines.0.qty`, with the rules that the contract gives it. */
export interface Place {
  path: string;
  type: string;
  isId: boolean;
  isRequired: boolean;
  isNullable: boolean;
  isChoice: boolean;
  isWhole: boolean;
  min?: number;
  max?: number;
}

export function placesIn({ query, body }: Pick<Endpoint, 'query' | 'body'>): Place[] {
  return Object.entries({ query, body }).flatMap(([name, schema]) =>
    schema ? placesUnder(name, schema.describe()).slice(1) : [],
  );
}

function placesUnder(path: string, field: SchemaFieldDescription): Place[] {
  const { type, tests, optional, nullable, oneOf, default: given } = field as SchemaDescription;
  const rules = Object.assign({}, ...tests.map(({ params }) => params));
  const place = {
    path,
    type,
    isId: rules.max === NO_ID.length && rules.regex?.test(NO_ID) === true,
    isRequired: !optional && given === undefined,
    isNullable: nullable,
    isChoice: oneOf.length > 0,
    isWhole: tests.some(({ name }) => name === 'integer'),
    min: rules.min,
    max: rules.max,
  };
  const parts = 'fields' in field ? field.fields : { 0: 'innerType' in field && field.innerType };
  return [
    place,
    ...Object.entries(parts).flatMap(([key, part]) =>
      // The week's days share one schema.
      part && !/^(tue|wed|thu|fri|sat|sun)$/.test(key)
        ? placesUnder(`${path}.${key}`, part as SchemaFieldDescription)
        : [],
    ),
  ];
}

const valueAt = (whole: unknown, path: string) =>
  path
    .split('.')
    .reduce((part, key) => (part as Record<string, unknown> | undefined)?.[key], whole);

/** A copy with one value replaced. Missing objects and lists on the way are made. */
export function withValueAt<Whole>(whole: Whole, path: string, value: unknown): Whole {
  const [key = '', ...rest] = path.split('.');
  const copy = Object.assign(key === '0' ? [] : {}, whole) as Record<string, unknown>;
  copy[key] = rest.length > 0 ? withValueAt(copy[key], rest.join('.'), value) : value;
  return copy as Whole;
}

/** Stands for lists nested too deep for `JSON.stringify`. See `toJson`. */
const DEEP = '(deeply nested)';

export const toJson = (body: unknown, depth = 10_000) =>
  JSON.stringify(body).replace(`"${DEEP}"`, '['.repeat(depth) + ']'.repeat(depth));

const UNPRINTABLE = { toString: 0, valueOf: 0 };

const WRONG_TYPES: Record<string, unknown[]> = {
  string: [7, true, ['text'], UNPRINTABLE, DEEP],
  number: ['1 2', '', true, [1], UNPRINTABLE, DEEP],
  boolean: ['maybe', 2, ['true'], UNPRINTABLE, DEEP],
  array: ['text', UNPRINTABLE],
  object: ['text', [], DEEP],
};

/** Values that break a place's rules, and so must be refused. */
export function wrongValuesFor(place: Place, right: unknown): unknown[] {
  const { type, min, max = 0 } = place;
  const item = valueAt(right, `${place.path}.0`) ?? NO_ID;
  const pastLimits: Record<string, () => unknown[]> = {
    string: () => ['x'.repeat(max + 1), 'a\u0000b', '\u001b[2J'],
    number: () => [max + 1, (min ?? 0) - 1, ...(place.isWhole ? [1.5] : [])],
    array: () => [Array<unknown>(max + 1).fill(item)],
  };
  const values = [
    ...(pastLimits[type]?.() ?? []),
    ...(place.isRequired && !place.path.endsWith('.0') ? [undefined] : []),
  ];
  if (place.path.startsWith('query')) return [...values, ['1', '2']];
  return [
    ...values,
    ...(WRONG_TYPES[type] ?? []),
    ...(type === 'string' ? ['\ud800'] : []),
    ...(place.isNullable ? [] : [null]),
  ];
}

const ODD_TIMES = [
  '1970-01-01T00:00:00+14:00',
  '2030-01-01T00:00:00+23:59',
  '2030-01-01T24:00:00.000Z',
  '2030-01-01T23:59:60Z',
  '9998-12-31T23:59:59.999999999-12:00',
];

/** Values at the edge of the rules, which the handlers and the database must cope with. */
export function oddValuesFor({ path, type, isId, isChoice, min = 0, max = 0 }: Place): unknown[] {
  if (isChoice) return [];
  if (isId) return [NO_ID];
  if (type === 'number') return [min, max, 5e-324];
  if (type === 'array') return [[]];
  if (type !== 'string') return [];
  if (/(At|Until)$/.test(path)) return ODD_TIMES;
  if (/\.(from|to)$/.test(path)) return ['1970-01-01', '9998-12-31', '2027-02-30'];
  if (path.endsWith('timezone')) return ['Etc/GMT+12', 'America/Coyhaique', 'Asia/..', 'utc'];
  return ['\u0301', `'"\\%_$1;--`, 'ﷺ'.repeat(max), 'ß'.repeat(max)];
}
