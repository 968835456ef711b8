import type { Report } from '@food-delivery/contract';
import {
  type IdDiscount,
  type IdSaving,
  isPretend,
  PAYMENT_PROVIDERS,
  type StoredOrder,
} from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import type { Period } from './period';

const MISSING_RECEIPTS_LISTED = 3;
const VOIDS_LISTED = 50;

export const placedIn = (db: Db, { restaurantId, start, end }: Period) =>
  db
    .selectFrom('orders')
    .where('restaurantId', '=', restaurantId)
    .where('placedAt', '>=', start)
    .where('placedAt', '<', end);

const sold = (db: Db, period: Period) => placedIn(db, period).where(orderRules.isSale);

const voided = (db: Db, period: Period) => placedIn(db, period).where('voidedAt', 'is not', null);

const headline = [
  sql<number>`count(*)`.as('orderCount'),
  sql<number>`coalesce(sum(total), 0)`.as('sales'),
] as const;

export const sumSales = (db: Db, period: Period) =>
  sold(db, period).select(headline).executeTakeFirstOrThrow();

/** Every total of sales but the days' comes from this one statement, so that they always add up. */
export function sumByHourAndMethod(db: Db, period: Period) {
  const paidOnline = sql`sum(least(paid_online, total))`;
  return sold(db, period)
    .select(headline)
    .select(({ fn }) => [
      sql<number>`date_part('hour', placed_at at time zone ${period.timezone})`.as('hour'),
      'paymentMethod',
      'fulfilment',
      fn.sum<number>('subtotal').as('foodSales'),
      fn.sum<number>('deliveryFee').as('deliveryFees'),
      fn.sum<number>('discount').as('discounts'),
      sql<number>`${paidOnline}`.as('paidOnline'),
      sql<number>`coalesce(${paidOnline} filter (
        where payment_provider = any(${PAYMENT_PROVIDERS.filter(isPretend)})), 0)`.as('testSales'),
      fn.countAll<number>().filterWhere('receiptIssued', '=', false).as('missingReceiptCount'),
    ])
    .groupBy(['hour', 'paymentMethod', 'fulfilment'])
    .execute();
}

/** Looking an order up among the days' first instants is quicker than converting its time. */
export function sumByDay(db: Db, period: Period, midnights: string[]) {
  return sold(db, period)
    .select(headline)
    .select(sql<number>`width_bucket(placed_at, ${midnights}::timestamptz[]) - 1`.as('day'))
    .groupBy('day')
    .execute();
}

export function listLeftUnpaid(db: Db, period: Period) {
  return sold(db, period)
    .select(['total', 'paidOnline', 'balance', 'writtenOff'])
    .where(sql<boolean>`(balance > 0 or written_off > 0)`)
    .execute();
}

export function sumIdDiscounts(db: Db, period: Period): Promise<Report['idDiscounts']> {
  const sumOf = (part: keyof IdSaving) =>
    sql<number>`coalesce(sum((id_discount ->> ${part})::bigint), 0)`;
  return sold(db, period)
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
  return sold(db, period)
    .select(['id', 'number', 'total', 'placedAt'])
    .where(orderRules.lacksReceipt)
    .orderBy('placedAt', 'desc')
    .limit(MISSING_RECEIPTS_LISTED)
    .execute();
}

export const sumVoids = (db: Db, period: Period) =>
  voided(db, period).select(headline).executeTakeFirstOrThrow();

export const listNewestVoids = (db: Db, period: Period): Promise<StoredOrder[]> =>
  voided(db, period).selectAll().orderBy('placedAt', 'desc').limit(VOIDS_LISTED).execute();

export interface Batch<Row = { placedAt: string; id: string }> {
  after: Row | undefined;
  limit: number;
}

export const inBatch = (orders: ReturnType<typeof placedIn>, { after, limit }: Batch) =>
  orders
    .$if(after !== undefined, (query) =>
      query.where(
        sql<boolean>`(placed_at, id) > (${after?.placedAt}::timestamptz, ${after?.id}::uuid)`,
      ),
    )
    .orderBy('placedAt')
    .orderBy('id')
    .limit(limit);

export type Sale = Awaited<ReturnType<typeof listSales>>[number];

const selectSales = (db: Db, period: Period, batch: Batch) =>
  inBatch(sold(db, period), batch)
    .select(['id', 'number', 'placedAt', 'fulfilment', 'lines', 'receiptIssued', 'receiptNumber'])
    .select(['subtotal', 'deliveryFee', 'discount', 'total', 'promoCode'])
    .select(['paymentMethod', 'paymentProvider', 'paidOnline', 'balance', 'writtenOff']);

/** Selects nothing about the customer, so nothing about them can reach the sales export. */
export const listSales = (db: Db, period: Period, batch: Batch) =>
  selectSales(db, period, batch).execute();

export const listVoids = (db: Db, period: Period, batch: Batch): Promise<StoredOrder[]> =>
  inBatch(voided(db, period), batch).selectAll().execute();

export function listIdSales(db: Db, period: Period, batch: Batch) {
  return selectSales(db, period, batch)
    .select('idDiscount')
    .where('idDiscount', 'is not', null)
    .$narrowType<{ idDiscount: IdDiscount }>()
    .execute();
}
