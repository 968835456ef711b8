import type { StoredOrder } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import { prepare } from '../../infra/db/prepare';
import { type PageQuery, pastCursor, rowsToRead } from '../../infra/http/paging';

interface BoardQuery {
  restaurantId: string;
  now: Date;
  cursor: string | undefined;
  rows: number;
}

/** Open orders, today's closed ones and older ones with a report each have an index, so no read grows. */
const boardRows = prepare((db, { restaurantId, now, cursor, rows }: BoardQuery) => {
  const shown = db
    .selectFrom('orders')
    .select(['id', 'placedAt'])
    .where('restaurantId', '=', restaurantId)
    .where(orderRules.isOnBoard)
    .where(pastCursor({ cursor }, 'orders', 'placedAt'));
  const startOfDay = db
    .selectFrom('restaurants')
    .select(sql<string>`date_trunc('day', ${now}::timestamptz, timezone)`.as('start'))
    .where('id', '=', restaurantId);
  const open = shown
    .where('closedAt', 'is', null)
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc');
  // With no upper bound, PostgreSQL expects a third of all orders and may read the whole table.
  const closed = shown.where(sql<boolean>`closed_at between ${startOfDay} and 'infinity'`);
  const reported = shown.where(orderRules.hasRoadReports).where('closedAt', '<', startOfDay);

  const onPage = db
    .with('open', () => open.limit(rows))
    .with(
      (name) => name('closed').materialized(),
      () => closed.unionAll(reported),
    )
    .selectFrom((query) =>
      query
        .selectFrom('open')
        .selectAll()
        .unionAll(query.selectFrom('closed').selectAll())
        .as('board'),
    )
    .select('id')
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rows);

  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', sql<string>`any(array${onPage})`)
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc');
});

/** A page of the board, newest first. */
export function listBoardOrders(
  db: Db,
  restaurantId: string,
  now: Date,
  page: PageQuery,
): Promise<StoredOrder[]> {
  return boardRows.all(db, { restaurantId, now, cursor: page.cursor, rows: rowsToRead(page) });
}
