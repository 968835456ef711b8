import { sql } from 'kysely';
import { type Db, lastWrite } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import { type PageQuery, pastCursor, rowsToRead } from '../../infra/http/paging';

interface BoardQuery {
  restaurantId: string;
  now: Date;
  cursor: string | undefined;
  rows: number;
}

/** Open orders and today's closed ones each have an index, so neither read grows with the history. */
const boardRows = prepare((db, { restaurantId, now, cursor, rows }: BoardQuery) => {
  const shown = db
    .selectFrom('orders')
    .select(['id', 'placedAt', lastWrite])
    .where('restaurantId', '=', restaurantId)
    .where((row) => row.or([row('submittedAt', 'is not', null), row('claim', 'is not', null)]))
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

  return db
    .with('open', () => open.limit(rows))
    .with(
      (name) => name('closed').materialized(),
      () => closed,
    )
    .selectFrom((query) =>
      query
        .selectFrom('open')
        .selectAll()
        .unionAll(query.selectFrom('closed').selectAll())
        .as('board'),
    )
    .select(['id', 'lastWrite'])
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rows);
});

/** Which orders are on a page of the board, each with a mark that changes whenever it does. */
export function listBoardRows(db: Db, restaurantId: string, now: Date, page: PageQuery) {
  return boardRows.all(db, { restaurantId, now, cursor: page.cursor, rows: rowsToRead(page) });
}
