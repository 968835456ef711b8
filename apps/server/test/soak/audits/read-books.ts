import type { Db } from '../../../src/infra/db/database';

export type Books = Awaited<ReturnType<typeof readBooks>>;
export type Entry = Books['orders'][number];

/** The tables as they are, with no help from the product's own queries. */
export async function readBooks(db: Db) {
  const events = byOrder(
    await db.selectFrom('orderEvents').selectAll().orderBy('version').execute(),
  );
  const payments = byOrder(await db.selectFrom('payments').selectAll().execute());
  const refunds = byOrder(await db.selectFrom('refunds').selectAll().execute());
  const claims = byOrder(await db.selectFrom('claims').selectAll().execute());
  const cash = byOrder(await db.selectFrom('cashRecords').selectAll().execute());
  const orders = await db.selectFrom('orders').selectAll().execute();
  return {
    orders: orders.map((order) => ({
      ...order,
      events: events.get(order.id) ?? [],
      payments: payments.get(order.id) ?? [],
      refunds: refunds.get(order.id) ?? [],
      claims: claims.get(order.id) ?? [],
      cash: cash.get(order.id)?.[0],
    })),
    promotions: await db.selectFrom('promotions').selectAll().execute(),
    handovers: await db.selectFrom('handovers').selectAll().execute(),
  };
}

const byOrder = <Row extends { orderId: string }>(rows: Row[]) =>
  groupBy(rows, ({ orderId }) => orderId);

export function groupBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    group.push(row);
    groups.set(keyOf(row), group);
  }
  return groups;
}

export const sum = <Row>(rows: Row[], amountOf: (row: Row) => number) =>
  rows.reduce((total, row) => total + amountOf(row), 0);
