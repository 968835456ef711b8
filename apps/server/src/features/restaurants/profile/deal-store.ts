import type { Deal, Promotion } from '@food-delivery/contract';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';
import { prepare } from '../../../infra/db/prepare';

/**
 * An unanswered order holds one use. Holds are counted from the orders themselves, so there is
 * nothing to release when one is rejected or cancelled.
 */
export const usesLeft = sql<number | null>`case when max_uses is not null then
  max_uses - used_count - (
    select count(*) from orders where promo_id = promotions.id and status = 'placed'
  ) end`;

/** They go to everyone who sees the restaurant in a list. */
const DEALS_SHOWN = 50;

const lastDay = sql<string>`to_char(
  ends_at at time zone (select timezone from restaurants where id = usable.restaurant_id),
  'YYYY-MM-DD'
)`;

const usableDeals = prepare(
  (db, { restaurantIds, now }: { restaurantIds: string[]; now: string }) => {
    const usable = db
      .selectFrom('promotions')
      .selectAll()
      .select(
        sql<number>`row_number() over (
          partition by restaurant_id, starts_at > ${now}
          order by greatest(starts_at, ${now}), created_at desc
        )`.as('place'),
      )
      .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
      .where((row) => row.and({ active: true, listed: true }))
      .where(sql<boolean>`(type <> 'percent' or max_discount is distinct from 0)`)
      .where('endsAt', '>=', now)
      .where(sql<boolean>`coalesce(${usesLeft}, 1) > 0`);
    return db
      .selectFrom(usable.as('usable'))
      .selectAll()
      .select(lastDay.as('lastDay'))
      .where('place', '<=', DEALS_SHOWN)
      .orderBy('createdAt', 'desc');
  },
);

/** The listed promotions that a customer could use now or later, newest first. */
export function listDeals(
  db: Db,
  restaurantIds: string[],
  now: Date,
): Promise<(Promotion & Deal)[]> {
  return usableDeals.all(db, { restaurantIds, now: now.toISOString() });
}
