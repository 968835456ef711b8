import type { Report } from '@food-delivery/contract';
import type { IdDiscount, IdSaving } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import type { Period } from './period';

const TOP_ITEMS = 10;
const MISSING_RECEIPTS_LISTED = 3;
const VOIDS_LISTED = 50;

const delivered = (db: Db, { restaurantId, start, end }: Period, { isVoided = false } = {}) =>
  db
    .selectFrom('orders')
    .where('restaurantId', '=', restaurantId)
    .where('status', '=', sql.lit('delivered'))
    .where('voidedAt', isVoided ? 'is not' : 'is', null)
    .where('placedAt', '>=', start)
    .where('placedAt', '<', end);

const isIdConfirmed = sql`id_discount ->> 'check' = 'confirmed'`;
const sumOfIdDiscount = (part: keyof IdSaving) =>
  sql<number>`coalesce(sum((id_discount ->> ${part})::bigint) filter (where ${isIdConfirmed}), 0)`;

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
      sql<number>`count(*) filter (where ${isIdConfirmed})`.as('idOrderCount'),
      sumOfIdDiscount('vatRemoved').as('vatRemoved'),
      sumOfIdDiscount('amountOff').as('amountOff'),
      fn.countAll<number>().filterWhere('receiptIssued', '=', false).as('missingReceiptCount'),
    ])
    .groupBy(['hour', 'paymentMethod', 'fulfilment'])
    .execute();
}

/** Grouped by the dish's id and under its present name, so a renamed dish stays one row. */
export async function listTopItems(db: Db, period: Period): Promise<Report['topItems']> {
  const { rows } = await sql<Report['topItems'][number]>`
    select sold.*, menu_items.name
    from (
      select line."itemId" as item_id, sum(line.qty) as qty, sum(line."lineTotal") as sales
      from ${delivered(db, period).select('lines')} as orders,
        jsonb_to_recordset(orders.lines) as line ("itemId" uuid, qty integer, "lineTotal" bigint)
      group by 1
    ) as sold
    join menu_items on menu_items.id = sold.item_id
    order by sold.qty desc, sold.sales desc, menu_items.name
    limit ${TOP_ITEMS}`.execute(db);
  return rows;
}

export function listMissingReceipts(db: Db, period: Period): Promise<Report['missingReceipts']> {
  return delivered(db, period)
    .select(['id', 'number', 'total', 'placedAt'])
    .where('receiptIssued', '=', false)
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
