import { formatAmount, type IdDiscount, type IdPortion } from '@food-delivery/domain';
import type { Services } from '../../infra/services';
import {
  asNumberText,
  type Columns,
  csvTable,
  csvTitle,
  type ExportRange,
  timeColumns,
} from './csv-export';
import { listIdSales, type Sale } from './report-store';

type IdSale = Sale & { idDiscount: IdDiscount };

const granted = ({ idDiscount }: IdSale, amount: number) =>
  formatAmount(idDiscount.check === 'confirmed' ? amount : 0);

function describePortions({ lines, idDiscount }: IdSale): string {
  const describe = ({ lineIndex, qty, sharedBy }: IdPortion) =>
    `${qty} × ${lines[lineIndex]?.name ?? ''}${sharedBy > 1 ? ` shared by ${sharedBy}` : ''}`;
  return idDiscount.portions.map(describe).join(' + ');
}

const COLUMNS: Columns<IdSale> = {
  Order: ({ number }) => number,
  'Receipt number': ({ receiptNumber }) => asNumberText(receiptNumber),
  'ID type': ({ idDiscount }) => (idDiscount.type === 'senior' ? 'Senior citizen' : 'PWD'),
  Name: ({ idDiscount }) => idDiscount.name,
  'ID number': ({ idDiscount }) => asNumberText(idDiscount.number),
  'ID shown': ({ idDiscount }) => (idDiscount.check === 'confirmed' ? 'Yes' : 'No'),
  Portions: describePortions,
  'Menu price': ({ idDiscount }) => formatAmount(idDiscount.eligibleAmount),
  'VAT removed': (sale) => granted(sale, sale.idDiscount.vatRemoved),
  '20% discount': (sale) => granted(sale, sale.idDiscount.amountOff),
  'Order total': ({ total }) => formatAmount(total),
};

export async function* idDiscountCsv(
  { db, installation }: Services,
  restaurantName: string,
  range: ExportRange,
): AsyncGenerator<string> {
  yield csvTitle('Senior citizen and PWD discounts', restaurantName, range, installation.currency);
  const { Date } = timeColumns(range, ({ placedAt }: IdSale) => placedAt);
  yield* csvTable({ Date, ...COLUMNS }, (batch) => listIdSales(db, range.period, batch));
}
