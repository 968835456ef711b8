import type { Report } from '@food-delivery/contract';
import { keptOf, refundDue, type StoredOrder, sumOf } from '@food-delivery/domain';
import type { Db } from '../../infra/db/database';
import { groupBy } from '../../infra/group-by';
import { listAllToSettle } from '../money';
import { listKeptWithoutSale, sumLostOrders } from './lost-order-store';
import type { Period } from './period';
import { listNewestVoids, sumVoids } from './report-store';

const REASONS_LISTED = 3;

/** The owner's word, except that nothing is returned until it has been sent. */
export const outcomeOf = (order: StoredOrder) =>
  refundDue(order) > 0 ? ('refund-due' as const) : order.moneyOutcome;

async function lostOrdersOf(db: Db, period: Period): Promise<Report['lostOrders']> {
  const byCause = groupBy(await sumLostOrders(db, period), ({ cause }) => cause);
  return [...byCause]
    .map(([cause, rows]) => ({
      cause,
      orderCount: sumOf(rows.map(({ orderCount }) => orderCount)),
      total: sumOf(rows.map(({ total }) => total)),
      reasons: rows.filter(({ reason }) => reason !== '').slice(0, REASONS_LISTED),
    }))
    .sort((a, b) => b.total - a.total);
}

/** The part of a report that is about orders and money that came to no sale. */
export async function reportLosses(db: Db, period: Period) {
  const [lostOrders, voids, newestVoids, toSettle, kept] = await Promise.all([
    lostOrdersOf(db, period),
    sumVoids(db, period),
    listNewestVoids(db, period),
    listAllToSettle(db, period.restaurantId),
    listKeptWithoutSale(db, period),
  ]);
  const due = toSettle.filter(({ placedAt }) => placedAt >= period.start && placedAt < period.end);
  return {
    lostOrders,
    refunds: {
      due: sumOf(due.map(refundDue)),
      keptWithoutSale: sumOf(kept.map(keptOf)),
    },
    voidCount: voids.orderCount,
    voidTotal: voids.sales,
    voids: newestVoids.map((order) => ({
      ...order,
      moneyOutcome: outcomeOf(order),
      refundDue: refundDue(order),
    })),
  };
}
