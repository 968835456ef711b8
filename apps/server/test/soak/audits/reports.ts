import { isDeepStrictEqual } from 'node:util';
import type { Cluster } from '../cluster';
import type { OpenShop } from '../open-town';
import { type Entry, groupBy, leftIn, ofKind, readBooks, sum, totalOf } from './read-books';

const DAY_MS = 86_400_000;
const dateIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

/** Each owner's report, ledger and holders, against the same figures added up order by order. */
export async function auditReports(cluster: Cluster, shops: OpenShop[]): Promise<string[]> {
  const { orders } = await cluster.inspect(readBooks);
  const faults = [];
  for (const shop of shops) {
    const reported = await readReport(shop);
    const expected = addUp(orders.filter(({ restaurantId }) => restaurantId === shop.id));
    if (!isDeepStrictEqual(reported, expected)) {
      faults.push(
        `A report says ${JSON.stringify(reported)}, and its orders ${JSON.stringify(expected)}`,
      );
    }
  }
  return faults;
}

async function readReport({ owner, params }: OpenShop): Promise<ReturnType<typeof addUp>> {
  const query = { from: dateIn(-2), to: dateIn(2) };
  const report = await owner.api.getReport({ params, query });
  const { totals } = await owner.api.getLedger({ params, query });
  const closing = await owner.api.getClosing({ params, query: {} });
  const holders = await owner.api.listCashHolders({ params });
  const { orderCount, foodSales, deliveryFees, discounts, voidCount, voidTotal, cash } = report;
  const returnedByHolders = cash.returned - cash.returnedFromTill;
  return {
    orderCount,
    gross: [
      report.grossSales,
      sum(report.salesByHour, ({ sales }) => sales),
      sum(report.salesByDay, ({ sales }) => sales),
      sum(report.byPaymentMethod, ({ sales }) => sales) + report.unpaid,
    ],
    foodSales,
    deliveryFees,
    discounts,
    dishes: sum(report.topItems, ({ qty }) => qty),
    voidCount,
    voidTotal,
    collected: [
      cash.collected,
      totals.cashIn,
      cash.held + cash.handedOver + cash.shortfall + cash.forgiven + returnedByHolders,
    ],
    held: [cash.held, sum(closing.holders, ({ amount }) => amount)],
    holders: Object.fromEntries(
      holders.items.flatMap(({ userId, amount }) => (amount === 0 ? [] : [[userId, amount]])),
    ),
    till: cash.handedOver - cash.returnedFromTill,
    short: cash.shortfall,
    inAccounts: totals.transferIn - totals.transferOut,
    refunded: [report.refunds.sent, totals.transferOut + totals.cashOut],
  };
}

function addUp(orders: Entry[]) {
  const delivered = orders.filter(({ status }) => status === 'delivered');
  const sales = delivered.filter(({ voidedAt }) => !voidedAt);
  const voids = delivered.filter(({ voidedAt }) => voidedAt);
  const movements = orders.flatMap((order) => order.movements);
  const pockets = [...groupBy(movements, ({ holderId }) => holderId)].map(
    ([holderId, own]) => [holderId, leftIn('pocket', own)] as const,
  );
  const refunded = totalOf(ofKind('refund', movements));
  const gross = sum(sales, ({ total }) => total);
  const collected = sum(orders, ({ paidCash }) => paidCash);
  const held = leftIn('pocket', movements);
  return {
    orderCount: sales.length,
    gross: [gross, gross, gross, gross],
    foodSales: sum(sales, ({ subtotal }) => subtotal),
    deliveryFees: sum(sales, ({ deliveryFee }) => deliveryFee),
    discounts: sum(sales, ({ discount }) => discount),
    dishes: sum(sales, ({ lines }) => sum(lines, ({ qty }) => qty)),
    voidCount: voids.length,
    voidTotal: sum(voids, ({ total }) => total),
    collected: [collected, collected, collected],
    held: [held, held],
    holders: Object.fromEntries(pockets.filter(([, amount]) => amount !== 0)),
    till: leftIn('till', movements),
    short: leftIn('short', movements),
    inAccounts: leftIn('account', movements),
    refunded: [refunded, refunded],
  };
}
