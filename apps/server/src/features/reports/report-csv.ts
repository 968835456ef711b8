import { formatAmount, type OrderLine } from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import { asNumberText, type Columns, csvTable, csvTitle, type ExportRange } from './csv-export';
import { listSales, type Sale } from './report-store';

const describeLine = ({ qty, name, options }: OrderLine) =>
  `${qty} × ${name}${options.length > 0 ? ` (${options.map((option) => option.name).join(', ')})` : ''}`;

function describePayment({ paymentMethod, paymentProvider }: Sale): string {
  if (paymentMethod === 'cod') return 'Cash on delivery';
  return paymentProvider === 'test' ? 'Online (test)' : 'Online';
}

const COLUMNS: Columns<Sale> = {
  Date: ({ localTime }) => localTime.slice(0, 10),
  Time: ({ localTime }) => localTime.slice(11),
  Order: ({ number }) => number,
  Items: ({ lines }) => lines.map(describeLine).join(' + '),
  Subtotal: ({ subtotal }) => formatAmount(subtotal),
  'Delivery fee': ({ deliveryFee }) => formatAmount(deliveryFee),
  Discount: ({ discount }) => formatAmount(discount),
  Total: ({ total }) => formatAmount(total),
  'Promo code': ({ promoCode }) => promoCode,
  Payment: describePayment,
  'Receipt issued': ({ receiptIssued }) => (receiptIssued ? 'Yes' : 'No'),
  'Receipt number': ({ receiptNumber }) => asNumberText(receiptNumber),
};

const MONEY_OUTCOMES = { 'never-taken': 'Never taken', returned: 'Returned', kept: 'Kept' };

/** None of these shares a column with the amounts above, so a column's sum is still the sales. */
const VOID_COLUMNS: Columns<Sale> = {
  'Voided orders, not counted above': ({ localTime }) => localTime,
  Order: ({ number }) => number,
  Total: ({ total }) => formatAmount(total),
  Money: ({ moneyOutcome }) => (moneyOutcome ? MONEY_OUTCOMES[moneyOutcome] : ''),
};

export async function* reportCsv(
  { db, installation }: Services,
  restaurantName: string,
  range: ExportRange,
): AsyncGenerator<string> {
  yield csvTitle('Delivered orders', restaurantName, range, installation.currency);
  yield* csvTable(COLUMNS, (batch) => listSales(db, range.period, batch, false));
  yield* csvTable(VOID_COLUMNS, (batch) => listSales(db, range.period, batch, true), {
    isOptional: true,
  });
}
