import { stringify } from 'csv-stringify/sync';
import { guardFormulas } from '../../infra/formula-guard';
import type { resolvePeriod } from './period';
import type { SaleBatch } from './report-store';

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
export async function* csvTable<Row extends NonNullable<SaleBatch['after']>>(
  columns: Columns<Row>,
  read: (batch: SaleBatch) => Promise<Row[]>,
  { isOptional = false } = {},
): AsyncGenerator<string> {
  let rows = await read({ after: undefined, limit: BATCH_SIZE });
  if (rows.length > 0 || !isOptional) yield toCsv([[], Object.keys(columns)]);
  while (rows.length > 0) {
    yield toCsv(rows.map((row) => Object.values(columns).map((cell) => cell(row))));
    rows = rows.length < BATCH_SIZE ? [] : await read({ after: rows.at(-1), limit: BATCH_SIZE });
  }
}
