import { formatAmount, type OrderLine } from '@food-delivery/domain';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../../infra/db/database';
import type { Services } from '../../infra/services';
import type { Period, resolvePeriod } from './period';
import { listSales, type Sale } from './report-store';

const BATCH_SIZE = 500;
const NOTICE = 'Not an official receipt or registered invoice, and not from an accredited POS.';

const describeLine = ({ qty, name, options }: OrderLine) =>
  `${qty} × ${name}${options.length > 0 ? ` (${options.map((option) => option.name).join(', ')})` : ''}`;

const COLUMNS: Record<string, (sale: Sale) => string> = {
  Date: ({ localTime }) => localTime.slice(0, 10),
  Time: ({ localTime }) => localTime.slice(11),
  Order: ({ number }) => number,
  Items: ({ lines }) => lines.map(describeLine).join(' + '),
  Subtotal: ({ subtotal }) => formatAmount(subtotal),
  'Delivery fee': ({ deliveryFee }) => formatAmount(deliveryFee),
  Discount: ({ discount }) => formatAmount(discount),
  Total: ({ total }) => formatAmount(total),
  'Promo code': ({ promoCode }) => promoCode,
  Payment: ({ paymentMethod }) => (paymentMethod === 'cod' ? 'Cash on delivery' : 'Online'),
  'Receipt issued': ({ receiptIssued }) => (receiptIssued ? 'Yes' : 'No'),
  // Bare, a spreadsheet would read 000123 as a number and drop its zeros.
  'Receipt number': ({ receiptNumber }) => receiptNumber && `No. ${receiptNumber}`,
};

const MONEY_OUTCOMES = { 'never-taken': 'Never taken', returned: 'Returned', kept: 'Kept' };

/** None of these shares a column with the amounts above, so a column's sum is still the sales. */
const VOID_COLUMNS: typeof COLUMNS = {
  'Voided orders, not counted above': ({ localTime }) => localTime,
  Order: ({ number }) => number,
  Total: ({ total }) => formatAmount(total),
  Money: ({ moneyOutcome }) => (moneyOutcome ? MONEY_OUTCOMES[moneyOutcome] : ''),
};

/** Where a spreadsheet splits on semicolons or tabs, a cell can start in the middle of ours. */
const defuse = (cell: string) => cell.replace(/([;\t\r\n][\s"]*)(?=[=+\-@])/g, "$1'");

const toCsv = (rows: string[][], { bom = false } = {}) =>
  stringify(
    rows.map((row) => row.map(defuse)),
    { bom, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ },
  );

/** Reads in batches as the download proceeds, so memory stays flat and no transaction stays open. */
export async function* reportCsv(
  { db, installation }: Services,
  restaurantName: string,
  { from, to, period }: ReturnType<typeof resolvePeriod>,
): AsyncGenerator<string> {
  const scope = `Delivered orders, ${from} to ${to} (${period.timezone}), in ${installation.currency}`;
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  yield toCsv([['Order record'], [restaurantName], [scope], [NOTICE], [], Object.keys(COLUMNS)], {
    bom: true,
  });

  for await (const sales of batchesOf(db, period, false)) yield rowsOf(sales, COLUMNS);

  let heading = toCsv([[], Object.keys(VOID_COLUMNS)]);
  for await (const voids of batchesOf(db, period, true)) {
    yield heading + rowsOf(voids, VOID_COLUMNS);
    heading = '';
  }
}

const rowsOf = (sales: Sale[], columns: typeof COLUMNS) =>
  toCsv(sales.map((sale) => Object.values(columns).map((cell) => cell(sale))));

async function* batchesOf(db: Db, period: Period, isVoided: boolean): AsyncGenerator<Sale[]> {
  let sales: Sale[] = [];
  do {
    sales = await listSales(db, period, { after: sales.at(-1), limit: BATCH_SIZE, isVoided });
    if (sales.length > 0) yield sales;
  } while (sales.length === BATCH_SIZE);
}
