import type { Place } from '@food-delivery/domain';
import { type Insertable, sql } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';
import { type PageQuery, pastCursor, rowsToRead } from '../../../infra/http/paging';

/** The twin of the domain's `effectOn`. */
const sumIn = (place: Place) => sql<number>`coalesce(sum(case
  when to_place = ${sql.lit(place)} then amount when from_place = ${sql.lit(place)} then -amount end), 0)`;

const repaid = sql<number>`coalesce(sum(amount) filter (where kind = 'repayment'), 0)`;

const selectHandovers = (db: Db) =>
  db
    .selectFrom('handovers')
    .leftJoin('users', 'users.id', 'handovers.holderId')
    .crossJoinLateral((query) =>
      query
        .selectFrom('movements')
        .select([
          sql<number>`${sumIn('till')} - ${repaid}`.as('received'),
          repaid.as('repaid'),
          sumIn('written-off').as('forgiven'),
          sumIn('short').as('owed'),
        ])
        .whereRef('movements.handoverId', '=', 'handovers.id')
        .as('sums'),
    )
    .select(['handovers.id', 'holderId', 'orderCount', 'note', 'at', 'users.name as holderName'])
    .select(['received', 'repaid', 'forgiven', 'owed'])
    .select(sql<number>`repaid + forgiven + owed`.as('shortfall'));

export function findHandover(db: Db, restaurantId: string, id: string) {
  return selectHandovers(db)
    .where('restaurantId', '=', restaurantId)
    .where('handovers.id', '=', id)
    .executeTakeFirst();
}

const newestFirst = (db: Db, restaurantId: string, page: PageQuery) =>
  selectHandovers(db)
    .where('restaurantId', '=', restaurantId)
    .where(pastCursor(page, 'handovers', 'at'))
    .orderBy('at', 'desc')
    .orderBy('handovers.id', 'desc')
    .limit(rowsToRead(page));

export const listHandovers = (db: Db, restaurantId: string, page: PageQuery) =>
  newestFirst(db, restaurantId, page).execute();

/** Those that are still owed, and with `settledSince` those that were settled after it. */
export function listShortfalls(
  db: Db,
  restaurantId: string,
  { holderId, settledSince, ...page }: PageQuery & { holderId?: string; settledSince?: Date },
) {
  const short = db
    .selectFrom('movements')
    .select('handoverId')
    .where('restaurantId', '=', restaurantId)
    .where(sql<boolean>`(from_place = 'short' or to_place = 'short')`)
    .groupBy('handoverId')
    .having(sql<boolean>`${sumIn('short')} > 0 or max(at) > ${settledSince ?? null}::timestamptz`);
  return newestFirst(db, restaurantId, page)
    .where('handovers.id', '=', sql<string>`any(array${short})`)
    .where(sql<boolean>`repaid + forgiven + owed > 0`)
    .$if(holderId !== undefined, (query) => query.where('holderId', '=', holderId ?? null))
    .execute();
}

/** One person's, in the order of their ids. */
export function listHandoversOf(db: Db, holderId: string, after: string, limit: number) {
  return selectHandovers(db)
    .where('holderId', '=', holderId)
    .where('handovers.id', '>', after)
    .orderBy('handovers.id')
    .limit(limit)
    .execute();
}

export async function insertHandover(
  db: Db,
  handover: Insertable<Tables['handovers']>,
): Promise<string> {
  const { id } = await db
    .insertInto('handovers')
    .values(handover)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function forgetHandoverNotes(db: Db, userId: string): Promise<void> {
  await db.updateTable('handovers').set({ note: '' }).where('holderId', '=', userId).execute();
}
