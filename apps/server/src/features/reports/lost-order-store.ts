import type { LOSS_CAUSES } from '@food-delivery/contract';
import type { StoredOrder } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import type { Period } from './period';
import { type Batch, inBatch, placedIn } from './report-store';

const lost = (db: Db, period: Period) =>
  placedIn(db, period)
    .where(sql<boolean>`status in ('rejected', 'cancelled')`)
    .where(orderRules.isKnownToRestaurant);

/** One row for each cause and each of the restaurant's own reasons, the commonest first. */
export function sumLostOrders(db: Db, period: Period) {
  return lost(db, period)
    .select([
      sql<(typeof LOSS_CAUSES)[number]>`coalesce(cancel_reason, 'rejected')`.as('cause'),
      sql<string>`reject_reason || cancel_note`.as('reason'),
      sql<number>`count(*)`.as('orderCount'),
      sql<number>`sum(total)`.as('total'),
    ])
    .groupBy(['cause', 'reason'])
    .orderBy('orderCount', 'desc')
    .orderBy('reason')
    .execute();
}

const hadMoney = sql<boolean>`(paid_online > 0 or paid_cash > 0 or paid_extra > 0)`;

/** Also one that was paid after it ended, of which the restaurant never knew. */
export function listLostWithMoney(db: Db, period: Period, batch: Batch): Promise<StoredOrder[]> {
  const query = placedIn(db, period).where(sql<boolean>`status in ('rejected', 'cancelled')`);
  return inBatch(query.where(hadMoney), batch).selectAll().execute();
}

/** Voided and lost orders whose money may stay with the restaurant. */
export function listKeptWithoutSale(db: Db, period: Period): Promise<StoredOrder[]> {
  return placedIn(db, period)
    .selectAll()
    .where(sql<boolean>`(status in ('rejected', 'cancelled') or voided_at is not null)`)
    .where(sql<boolean>`(money_outcome = 'kept' or has_stray_cash or refund_decision is not null)`)
    .execute();
}
