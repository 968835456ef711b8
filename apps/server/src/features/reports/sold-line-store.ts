import type { Report } from '@food-delivery/contract';
import { isSale, type OrderChange } from '@food-delivery/domain';
import type { Db } from '../../infra/db/database';
import type { Tx } from '../../infra/transaction';

const TOP_ITEMS = 10;

/** Keeps the sold lines in step with an order: they come with its delivery, and go with a void. */
export async function followSale({ db }: Tx, { before, after }: OrderChange): Promise<void> {
  if (isSale(before) === isSale(after)) return;
  const sale = { orderId: after.id, restaurantId: after.restaurantId, placedAt: after.placedAt };
  const lines = after.lines.map(({ itemId, qty, lineTotal }) => ({
    ...sale,
    itemId,
    qty,
    sales: lineTotal,
  }));
  if (isSale(after)) await db.insertInto('soldLines').values(lines).execute();
  else
    await db
      .deleteFrom('soldLines')
      .where((row) => row.and(sale))
      .execute();
}

/** Grouped by the dish's id and under its present name, so a renamed dish stays one row. */
export function listTopItems(
  db: Db,
  { restaurantId, start, end }: { restaurantId: string; start: string; end: string },
): Promise<Report['topItems']> {
  const sold = db
    .selectFrom('soldLines')
    .select(({ fn }) => [
      'itemId',
      fn.sum<number>('qty').as('qty'),
      fn.sum<number>('sales').as('sales'),
    ])
    .where('restaurantId', '=', restaurantId)
    .where('placedAt', '>=', start)
    .where('placedAt', '<', end)
    .groupBy('itemId');
  return db
    .selectFrom(sold.as('sold'))
    .innerJoin('menuItems', 'menuItems.id', 'sold.itemId')
    .select(['itemId', 'qty', 'sales', 'name'])
    .orderBy('qty', 'desc')
    .orderBy('sales', 'desc')
    .orderBy('name')
    .limit(TOP_ITEMS)
    .execute();
}
