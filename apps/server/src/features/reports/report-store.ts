import type { Report } from '@food-delivery/contract';
import type { IdDiscount, IdSaving } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import type { Period } from './period';

const MISSING_RECEIPTS_LISTED = 3;
const VOIDS_LISTED = 50;

const delivered = (db: Db, { restaurantId, start, end }: Period, { isVoided = false } = {}) =>
  db
    .selectFrom('orders')
    .where('restaurantId', '=', restaurantId)
    .where(isVoided ? sql<boolean>`voided_at is not null` : orderRules.isSale)
    .where('placedAt', '>=', start)
    .where('placedAt', '<', end);

/** Every total comes from this one statement, so the figures of a report always add up. */
export function sumByHourAndMethod(db: Db, period: Period) {
  return delivered(db, period)
    .select(({ fn }) => [
      sql<number>`date_part('hour', placed_at at time zone ${period.timezone})`.as('hour'),
      'paymentMethod',
      'fulfilment',
      fn.countAll<number>().as('orderCount'),
      fn.sum<number>('total').as('sales'),
      fn.sum<number>('subtotal').as('foodSales'),
      fn.sum<number>('deliveryFee').as('deliveryFees'),
      fn.sum<number>('discount').as('discounts'),
      fn.sum<number>('paidOnline').as('paidOnline'),
      sql<number>`coalesce(sum(paid_online) filter (where payment_provider = 'test'), 0)`.as(
        'testSales',
      ),

      fn.countAll<number>().filterWhere('receiptIssued', '=', false).as('missingReceiptCount'),
    ])
    .groupBy(['hour', 'paymentMethod', 'fulfilment'])
    .execute();
}

export function sumIdDiscounts(db: Db, period: Period): Promise<Report['idDiscounts']> {
  const sumOf = (part: keyof IdSaving) =>
    sql<number>`coalesce(sum((id_discount ->> ${part})::bigint), 0)`;
  return delivered(db, period)
    .select([
      sql<number>`count(*)`.as('orderCount'),
      sumOf('vatRemoved').as('vatRemoved'),
      sumOf('amountOff').as('amountOff'),
    ])
    .where('idDiscount', 'is not', null)
    .where(sql<boolean>`id_discount ->> 'check' = 'confirmed'`)
    .executeTakeFirstOrThrow();
}

export function listMissingReceipts(db: Db, period: Period): Promise<Report['missingReceipts']> {
  return delivered(db, period)
    .select(['id', 'number', 'total', 'placedAt'])
    .where(orderRules.lacksReceipt)
    .orderBy('placedAt', 'desc')
    .limit(MISSING_RECEIPTS_LISTED)
    .execute();
}

export async function sumVoids(
  db: Db,
  period: Period,
): Promise<Pick<Report, 'voidCount' | 'voidTotal' | 'voids'>> {
  const voided = delivered(db, period, { isVoided: true });
  const sums = await voided
    .select([
      sql<number>`count(*)`.as('voidCount'),
      sql<number>`coalesce(sum(total), 0)`.as('voidTotal'),
    ])
    .executeTakeFirstOrThrow();
  const voids = await voided
    .select(['id', 'number', 'total', 'placedAt', 'voidReason', 'moneyOutcome'])
    .orderBy('placedAt', 'desc')
    .limit(VOIDS_LISTED)
    .execute();
  return { ...sums, voids };
}

export type Sale = Awaited<ReturnType<typeof listSales>>[number];

export interface SaleBatch {
  after: { placedAt: string; id: string } | undefined;
  limit: number;
}

const selectSales = (db: Db, period: Period, { after, limit }: SaleBatch, isVoided = false) =>
  delivered(db, period, { isVoided })
    .select([
      'id',
      'number',
      'placedAt',
      'fulfilment',
      'lines',
      'subtotal',
      'deliveryFee',
      'discount',
      'total',
    ])
    .select([
      'promoCode',
      'paymentMethod',
      'paymentProvider',
      'receiptIssued',
      'receiptNumber',
      'moneyOutcome',
    ])
    .select(
      sql<string>`to_char(placed_at at time zone ${period.timezone}, 'YYYY-MM-DD HH24:MI')`.as(
        'localTime',
      ),
    )
    .$if(after !== undefined, (query) =>
      query.where(
        sql<boolean>`(placed_at, id) > (${after?.placedAt}::timestamptz, ${after?.id}::uuid)`,
      ),
    )
    .orderBy('placedAt')
    .orderBy('id')
    .limit(limit);

/** Selects nothing about the customer, so nothing about them can reach the sales export. */
export function listSales(db: Db, period: Period, batch: SaleBatch, isVoided: boolean) {
  return selectSales(db, period, batch, isVoided).execute();
}

export function listIdSales(db: Db, period: Period, batch: SaleBatch) {
  return selectSales(db, period, batch)
    .select('idDiscount')
    .where('idDiscount', 'is not', null)
    .$narrowType<{ idDiscount: IdDiscount }>()
    .execute();
}
