import type { LOSS_CAUSES } from '@food-delivery/contract';
import {
  formatAmount,
  isPretend,
  isUnsettled,
  keptOf,
  type OrderLine,
  refundDue,
  splitOf,
  type StoredOrder,
} from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import {
  asNumberText,
  type Columns,
  csvTable,
  csvTitle,
  type ExportRange,
  localClock,
  timeColumns,
} from './csv-export';
import { outcomeOf } from './losses';
import { listLostWithMoney } from './lost-order-store';
import { listSales, listVoids, type Sale } from './report-store';

const describeLine = ({ qty, name, options }: OrderLine) =>
  `${qty} × ${name}${options.length > 0 ? ` (${options.map((option) => option.name).join(', ')})` : ''}`;

function describePayment(sale: Sale): string {
  const { online, cash } = splitOf(sale);
  if (online === 0 && (cash > 0 || sale.paymentMethod === 'cod'))
    return sale.fulfilment === 'pickup' ? 'Cash at pickup' : 'Cash on delivery';
  const name = isPretend(sale.paymentProvider) ? 'Online (test)' : 'Online';
  return cash > 0 ? `${name} and cash` : name;
}

const describeFulfilment = ({ fulfilment }: Pick<Sale, 'fulfilment'>) =>
  fulfilment === 'pickup' ? 'Pickup' : 'Delivery';

const COLUMNS: Columns<Sale> = {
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
  'Delivery or pickup': describeFulfilment,
  'Paid online': (sale) => formatAmount(splitOf(sale).online),
  'Paid in cash': (sale) => formatAmount(splitOf(sale).cash),
  Unpaid: (sale) => formatAmount(splitOf(sale).unpaid),
};

const OUTCOMES = {
  'never-taken': 'Never taken',
  returned: 'Returned',
  kept: 'Kept',
  'refund-due': 'Refund due',
};

function describeMoney(order: StoredOrder): string {
  const outcome = outcomeOf(order);
  if (isUnsettled(order) && outcome !== 'refund-due') return 'To settle';
  return OUTCOMES[outcome ?? (order.refunded > 0 ? 'returned' : 'kept')];
}

const CAUSES: Record<(typeof LOSS_CAUSES)[number], string> = {
  rejected: 'Rejected',
  customer: 'Cancelled by the customer',
  unanswered: 'Not answered in time',
  unpaid: 'Not paid in time',
  unconfirmed: 'Transfer not confirmed in time',
  restaurant: 'Cancelled by the restaurant',
  'failed-delivery': 'Failed delivery',
};

/** No amount here shares a column with an amount of the sales, so a column's sum is still the sales. */
const NO_SALE_COLUMNS: Columns<StoredOrder> = {
  Order: ({ number }) => number,
  Total: ({ total }) => formatAmount(total),
  Money: describeMoney,
  'Receipt number': ({ receiptNumber }) => asNumberText(receiptNumber),
  'Receipt issued': ({ receiptIssued }) => (receiptIssued ? 'Yes' : 'No'),
  Cause: ({ voidedAt, cancelReason }) => (voidedAt ? 'Voided' : CAUSES[cancelReason ?? 'rejected']),
  'Delivery or pickup': describeFulfilment,
  Refunded: ({ refunded }) => formatAmount(refunded),
  'Still to refund': (order) => formatAmount(refundDue(order)),
  'Amount kept': (order) => formatAmount(keptOf(order)),
};

export async function* reportCsv(
  { db, installation }: Services,
  restaurantName: string,
  range: ExportRange,
): AsyncGenerator<string> {
  const clock = localClock(range);
  const noSales = (title: string, list: typeof listVoids) =>
    csvTable<StoredOrder>(
      { [title]: ({ placedAt }) => clock(placedAt), ...NO_SALE_COLUMNS },
      (batch) => list(db, range.period, batch),
      { isOptional: true },
    );

  yield csvTitle('Delivered orders', restaurantName, range, installation.currency);
  yield* csvTable(
    { ...timeColumns(range, ({ placedAt }: Sale) => placedAt), ...COLUMNS },
    (batch) => listSales(db, range.period, batch),
  );
  yield* noSales('Voided orders, not counted above', listVoids);
  yield* noSales('Lost orders that had money, not counted above', listLostWithMoney);
}
