import { stringify } from 'csv-stringify/sync';
import { guardFormulas } from '../../infra/formula-guard';
import type { resolvePeriod } from './period';
import type { Batch } from './report-store';

const BATCH_SIZE = 500;
const NOTICE = 'Not an official receipt or registered invoice, and not from an accredited POS.';

export type Columns<Row> = Record<string, (row: Row) => string>;
export type ExportRange = ReturnType<typeof resolvePeriod>;

const toCsv = (rows: string[][], { bom = false } = {}) =>
  stringify(
    rows.map((row) => row.map(guardFormulas)),
    { bom, record_delimiter: 'windows', quoted_match: /[\r\n]/ },
  );

/** Bare, a spreadsheet would read 000123 as a number and drop its zeros. */
export const asNumberText = (number: string) => number && `No. ${number}`;

/** Gives `2027-01-31 18:05` for an instant, on the restaurant's clock. */
export function localClock({ period }: ExportRange) {
  // Sweden writes dates as ISO 8601 does.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: period.timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instant: string) => format.format(Date.parse(instant));
}

export function timeColumns<Row>(range: ExportRange, instantOf: (row: Row) => string) {
  const clock = localClock(range);
  return {
    Date: (row: Row) => clock(instantOf(row)).slice(0, 10),
    Time: (row: Row) => clock(instantOf(row)).slice(11),
  };
}

export function csvTitle(
  subject: string,
  restaurantName: string,
  { from, to, period }: ExportRange,
  currency: string,
): string {
  const scope = `${subject}, ${from} to ${to} (${period.timezone}), in ${currency}`;
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  return toCsv([['Order record'], [restaurantName], [scope], [NOTICE]], { bom: true });
}

/** Reads in batches as the download proceeds, so memory stays flat and no transaction stays open. */
export async function* csvTable<Row>(
  columns: Columns<Row>,
  read: (batch: Batch<Row>) => Promise<Row[]>,
  { isOptional = false } = {},
): AsyncGenerator<string> {
  let rows = await read({ after: undefined, limit: BATCH_SIZE });
  if (rows.length > 0 || !isOptional) yield toCsv([[], Object.keys(columns)]);
  while (rows.length > 0) {
    yield toCsv(rows.map((row) => Object.values(columns).map((cell) => cell(row))));
    rows = rows.length < BATCH_SIZE ? [] : await read({ after: rows.at(-1), limit: BATCH_SIZE });
  }
}
