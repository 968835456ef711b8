import type { Promotion, PromotionInput } from '@food-delivery/contract';
import type { Db } from '../../infra/db/database';
import { type PageQuery, pastCursor, rowsToRead } from '../../infra/http/paging';

export function listPromotions(
  db: Db,
  restaurantId: string,
  page: PageQuery,
): Promise<Promotion[]> {
  return db
    .selectFrom('promotions')
    .selectAll()
    .where('restaurantId', '=', restaurantId)
    .where(pastCursor(page, 'promotions', 'createdAt'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(rowsToRead(page))
    .execute();
}

export interface PromotionKey {
  restaurantId: string;
  id: string;
}

const selectByKey = (db: Db, key: PromotionKey) =>
  db
    .selectFrom('promotions')
    .selectAll()
    .where((row) => row.and(key));

export const findPromotion = (db: Db, key: PromotionKey) => selectByKey(db, key).executeTakeFirst();

export const lockPromotion = (db: Db, key: PromotionKey) =>
  selectByKey(db, key).forNoKeyUpdate().executeTakeFirst();

export function insertPromotion(
  db: Db,
  restaurantId: string,
  input: PromotionInput,
  createdAt: Date,
) {
  return db
    .insertInto('promotions')
    .values({ ...input, restaurantId, createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updatePromotion(
  db: Db,
  id: string,
  input: PromotionInput & { isPaused: boolean },
): Promise<Promotion> {
  return db
    .updateTable('promotions')
    .set(input)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function countPromotions(db: Db, restaurantId: string): Promise<number> {
  const { count } = await db
    .selectFrom('promotions')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('restaurantId', '=', restaurantId)
    .executeTakeFirstOrThrow();
  return count;
}
