import { isDeepStrictEqual } from 'node:util';
import type { Cluster } from '../cluster';
import type { OpenShop } from '../open-town';
import { type Entry, readBooks, sum } from './read-books';

const DAY_MS = 86_400_000;
const dateIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

/** Each owner's report, against the same figures added up order by order. */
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
  const report = await owner.api.getReport({ params, query: { from: dateIn(-2), to: dateIn(2) } });
  const holders = await owner.api.listCashHolders({ params });
  const { orderCount, foodSales, deliveryFees, discounts, voidCount, voidTotal, cash } = report;
  return {
    orderCount,
    gross: [
      report.grossSales,
      sum(report.salesByHour, ({ sales }) => sales),
      sum(report.byPaymentMethod, ({ sales }) => sales),
    ],
    foodSales,
    deliveryFees,
    discounts,
    dishes: sum(report.topItems, ({ qty }) => qty),
    voidCount,
    voidTotal,
    collected: [cash.collected, cash.held + cash.handedOver + cash.returned + cash.shortfall],
    held: [cash.held, sum(holders.items, ({ amount }) => amount)],
  };
}

function addUp(orders: Entry[]) {
  const delivered = orders.filter(({ status }) => status === 'delivered');
  const sales = delivered.filter(({ voidedAt }) => !voidedAt);
  const voids = delivered.filter(({ voidedAt }) => voidedAt);
  const paidInCash = orders.filter(
    ({ status, hasStrayCash, moneyOutcome }) =>
      (status === 'delivered' || hasStrayCash) && moneyOutcome !== 'never-taken',
  );
  const gross = sum(sales, ({ total }) => total);
  const collected = sum(paidInCash, ({ total, paidOnline }) => total - paidOnline);
  const held = sum(orders, ({ cash }) => (cash?.isHeld ? cash.amount : 0));
  return {
    orderCount: sales.length,
    gross: [gross, gross, gross],
    foodSales: sum(sales, ({ subtotal }) => subtotal),
    deliveryFees: sum(sales, ({ deliveryFee }) => deliveryFee),
    discounts: sum(sales, ({ discount }) => discount),
    dishes: sum(sales, ({ lines }) => sum(lines, ({ qty }) => qty)),
    voidCount: voids.length,
    voidTotal: sum(voids, ({ total }) => total),
    collected: [collected, collected],
    held: [held, held],
  };
}
