import type { Handover } from '@food-delivery/contract';
import { type Insertable, sql } from 'kysely';
import type { Db, Tables } from '../../../infra/db/database';
import { type PageQuery, pastCursor, rowsToRead } from '../../../infra/http/paging';
import { collected } from './cash-store';

const selectHandovers = (db: Db) =>
  db
    .selectFrom('handovers')
    .leftJoin('users', 'users.id', 'handovers.holderId')
    .select(['handovers.id', 'received', 'note', 'at', 'users.name as holderName'])
    .select([
      sql<number>`(select count(*) from cash_records where handover_id = handovers.id)`.as(
        'orderCount',
      ),
      sql<number>`(select sum(shortfall) from cash_records where handover_id = handovers.id)`.as(
        'shortfall',
      ),
    ]);

export function findHandover(db: Db, id: string): Promise<Handover> {
  return selectHandovers(db).where('handovers.id', '=', id).executeTakeFirstOrThrow();
}

export function listHandovers(db: Db, restaurantId: string, page: PageQuery): Promise<Handover[]> {
  return selectHandovers(db)
    .where('restaurantId', '=', restaurantId)
    .where(pastCursor(page, 'handovers', 'at'))
    .orderBy('at', 'desc')
    .orderBy('handovers.id', 'desc')
    .limit(rowsToRead(page))
    .execute();
}

/** The holder is looked up, so that an id that is nobody's is no different from someone with no cash. */
export async function insertHandover(
  db: Db,
  { holderId, ...handover }: Insertable<Tables['handovers']> & { holderId: string },
): Promise<string> {
  const { id } = await db
    .insertInto('handovers')
    .values({
      ...handover,
      holderId: db.selectFrom('users').select('id').where('id', '=', holderId),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the amounts that were taken. */
export async function takeHeldCash(
  db: Db,
  holder: { restaurantId: string; holderId: string },
  handoverId: string,
): Promise<number[]> {
  const records = await db
    .updateTable('cashRecords')
    .set({ isHeld: false, handoverId })
    .where((row) => row.and(holder))
    .where(sql<boolean>`is_held`)
    .returning('amount')
    .execute();
  return records.map(({ amount }) => amount);
}

/** Oldest first. */
export function listCollected(db: Db, handoverId: string) {
  return db
    .selectFrom('cashRecords')
    .select(['orderId', collected.as('collected')])
    .where('handoverId', '=', handoverId)
    .orderBy('collectedAt')
    .orderBy('orderId')
    .execute();
}

export async function saveShortfalls(
  db: Db,
  orderIds: string[],
  shortfalls: number[],
): Promise<void> {
  await sql`
    update cash_records set shortfall = shares.shortfall
    from unnest(${orderIds}::uuid[], ${shortfalls}::bigint[]) as shares (order_id, shortfall)
    where cash_records.order_id = shares.order_id and cash_records.shortfall <> shares.shortfall`.execute(
    db,
  );
}
