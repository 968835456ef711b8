import type { Db } from '../../../src/infra/db/database';

export type Books = Awaited<ReturnType<typeof readBooks>>;
export type Entry = Books['orders'][number];
export type Movement = Books['movements'][number];

/** The tables as they are, with no help from the product's own queries. */
export async function readBooks(db: Db) {
  const events = byOrder(
    await db.selectFrom('orderEvents').selectAll().orderBy('version').execute(),
  );
  const payments = byOrder(await db.selectFrom('payments').selectAll().execute());
  const claims = byOrder(await db.selectFrom('claims').selectAll().execute());
  const movements = await db
    .selectFrom('movements')
    .selectAll()
    .select(['fromPlace as from', 'toPlace as to'])
    .execute();
  const movementsByOrder = byOrder(movements);
  const orders = await db.selectFrom('orders').selectAll().execute();
  return {
    orders: orders.map((order) => ({
      ...order,
      events: events.get(order.id) ?? [],
      payments: payments.get(order.id) ?? [],
      claims: claims.get(order.id) ?? [],
      movements: movementsByOrder.get(order.id) ?? [],
    })),
    movements,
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

/** What these movements leave in a place. */
export const leftIn = (place: Movement['to'], movements: Movement[]) =>
  sum(
    movements,
    ({ from, to, amount }) => (to === place ? amount : 0) - (from === place ? amount : 0),
  );

export const ofKind = (kind: Movement['kind'], movements: Movement[]) =>
  movements.filter((movement) => movement.kind === kind);

export const totalOf = (movements: Movement[]) => sum(movements, ({ amount }) => amount);
