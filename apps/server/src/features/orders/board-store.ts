import { sql } from 'kysely';
import { type Db, lastWrite } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import { type PageQuery, rowsToRead } from '../../infra/http/paging';
import { isBefore } from './order-list-store';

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
    .$if(cursor !== undefined, (query) => query.where(isBefore(cursor)));
  const startOfDay = db
    .selectFrom('restaurants')
    .select(sql<string>`date_trunc('day', ${now}::timestamptz, timezone)`.as('start'))
    .where('id', '=', restaurantId);
  const open = shown
    .where('closedAt', 'is', null)
    .orderBy('placedAt', 'desc')
    .orderBy('id', 'desc');

  return (
    db
      .with('open', () => open.limit(rows))
      // Or PostgreSQL may walk the whole history, newest first, to save itself the sorting.
      .with(
        (name) => name('closed').materialized(),
        () => shown.where('closedAt', '>=', startOfDay),
      )
      .selectFrom(
        sql<{
          id: string;
          placedAt: string;
          lastWrite: string;
        }>`(table open union all table closed)`.as('board'),
      )
      .select(['id', 'lastWrite'])
      .orderBy('placedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(rows)
  );
});

/** Which orders are on a page of the board, each with a mark that changes whenever it does. */
export function listBoardRows(db: Db, restaurantId: string, now: Date, page: PageQuery) {
  return boardRows.all(db, { restaurantId, now, cursor: page.cursor, rows: rowsToRead(page) });
}
