import {
  array,
  boolean,
  type ISchema,
  number,
  object,
  type ObjectShape,
  type Schema,
  string,
} from 'yup';

// yup's own casts are loose: "1 2" becomes 12, and 7 becomes "7". Every input is built from these.

const MAX_AMOUNT = 100_000_000;
const PLAIN_NUMBER = /^-?\d+(\.\d+)?(e-\d+)?$/;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-](0\d|1[0-4]):\d\d)$/;

/** Control characters other than tabs and line breaks, and halves of a surrogate pair. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** They make what follows read backwards, an account's number included. Pasted contacts carry them. */
export const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

/** In place of yup's own message, which prints the value however large or deep it is. */
const WRONG_TYPE = 'invalid';

/** A rule that spans fields also sees the wrong ones, and can compare this with anything. */
const scalar = (value: unknown) => (typeof value === 'object' && value !== null ? NaN : value);

/** Drops yup's own casts, which also throw on `{ "toString": 0 }`. */
const uncast = <Kind extends Schema>(schema: Kind): Kind =>
  Object.assign(schema, { transforms: [scalar] }).typeError(WRONG_TYPE);

/** yup would take a key such as `valueOf` for a field of the schema, and throw. */
function withoutInheritedNames(value: unknown) {
  const isInherited = (key: string) => key in Object.prototype;
  if (typeof value !== 'object' || value === null || !Object.keys(value).some(isInherited))
    return value;
  return Object.fromEntries(Object.entries(value).filter(([key]) => !isInherited(key)));
}

/** An object that must be there: yup would otherwise make up an empty one. */
export const shape = <Fields extends ObjectShape>(fields: Fields) =>
  object(fields)
    .transform(withoutInheritedNames)
    .typeError(WRONG_TYPE)
    .default(undefined)
    .defined();

/** Text kept exactly as typed, such as a password. */
export const rawText = (maxLength: number) =>
  uncast(string())
    .defined()
    .max(maxLength, 'too-long')
    .test({ message: 'invalid', skipAbsent: true, test: (value) => !UNSTORABLE.test(value) });

export const tidied = (tidy: (value: string) => string) => (value: unknown) =>
  typeof value === 'string' ? tidy(value) : value;

/** May be empty, and may run over several lines. */
export const text = (maxLength: number) =>
  rawText(maxLength).transform(
    tidied((value) =>
      // Normalising a long run of accents takes quadratic time, and this much is refused anyway.
      value.length > 4 * maxLength + 100
        ? value
        : value.replace(DIRECTION_OVERRIDES, '').normalize().trim(),
    ),
  );

/** One line that is not empty. */
export const label = (maxLength: number) =>
  text(maxLength)
    .transform(tidied((value) => value.replace(/\s+/g, ' ')))
    .min(1, 'required');

const lowerCase = tidied((value) => value.toLowerCase());

export const email = () => label(254).transform(lowerCase).email('invalid-email');

export const id = () => label(36).transform(lowerCase).matches(UUID, 'invalid');

export const isId = (value: string) => UUID.test(value);

export const oneOf = <const Value extends string>(values: readonly Value[]) =>
  uncast(string<Value>()).oneOf(values).defined();

/** A query gives these as text. */
const FLAGS = new Map<unknown, boolean>([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

export const flag = () =>
  uncast(boolean())
    .transform((raw: unknown) => FLAGS.get(raw) ?? raw)
    .defined();

const numeric = () =>
  uncast(number())
    .transform((raw: unknown) =>
      typeof raw === 'string' && PLAIN_NUMBER.test(raw) ? Number(raw) : raw,
    )
    .defined();

export const decimal = (min: number, max: number) =>
  numeric().min(min, 'too-small').max(max, 'too-large');

export const integer = (min: number, max: number) => decimal(min, max).integer('whole-number');

export const signedMoney = () =>
  numeric()
    .integer('whole-number')
    .min(-MAX_AMOUNT, 'amount-too-large')
    .max(MAX_AMOUNT, 'amount-too-large');

export const money = () => signedMoney().min(0, 'amount-negative');

export const point = { lat: decimal(-90, 90), lng: decimal(-180, 180) };

/** `Date` would roll 30 February over into March. */
function isCalendarDate(date: string): boolean {
  const time = Date.parse(`${date}T00:00:00Z`);
  const isInRange = time >= 0 && date < '9999';
  return isInRange && new Date(time).toISOString().slice(0, 10) === date;
}

/** `2027-01-31`. */
export const localDate = () =>
  label(10).test({ message: 'invalid-date', skipAbsent: true, test: isCalendarDate });

/** ISO 8601 with an offset, since a time without one means something else in each zone. */
export const instant = () =>
  label(40).test({
    message: 'invalid-date',
    skipAbsent: true,
    test: (value) => isCalendarDate(INSTANT.exec(value)?.[1] ?? '') && !isNaN(Date.parse(value)),
  });

/** A picture that was uploaded to this server. No address elsewhere is ever stored or fetched. */
export const photoUrl = () =>
  label(100)
    .matches(/^\/photos\/[\da-f]+\.webp$/, 'invalid')
    .nullable();

export const list = <Item>(item: ISchema<Item>, maxLength: number) =>
  array(item)
    .typeError(WRONG_TYPE)
    // One item past the limit is enough to refuse, however many were sent.
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value))
    .defined()
    .max(maxLength, 'too-many');

export const pageQuery = { cursor: id().optional(), limit: integer(1, 200).optional() };
