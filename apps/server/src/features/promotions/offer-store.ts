import type { Promotion } from '@food-delivery/contract';
import type { PromotionOffer } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import type { TransactionDb } from '../../infra/db/run-transaction';

/**
 * An unanswered order holds one use. Holds are counted from the orders themselves, so there is
 * nothing to release when one is rejected or cancelled.
 */
const usesLeft = sql<number | null>`case when max_uses is not null then
  max_uses - used_count - (
    select count(*) from orders where promo_id = promotions.id and status = 'placed'
  ) end`;

const customerUsesLeft = (customerId: string) => sql<number | null>`
  case when per_customer_limit is not null then per_customer_limit - (
    select count(*) from orders
    where customer_id = ${customerId} and promo_id = promotions.id
      and status not in ('rejected', 'cancelled')
  ) end`;

interface OfferQuery {
  restaurantId: string;
  code: string;
  customerId: string;
  /** Makes checkouts for a code with limited uses take turns until they commit. */
  shouldHold: boolean;
}

const byCode = (db: Db, { restaurantId, code }: OfferQuery) =>
  db.selectFrom('promotions').where((row) => row.and({ restaurantId, code }));

const readOffer = prepare((db, query: OfferQuery) =>
  byCode(db, query)
    .selectAll()
    .select([usesLeft.as('usesLeft'), customerUsesLeft(query.customerId).as('customerUsesLeft')]),
);

export async function findOffer(
  db: Db,
  query: OfferQuery,
): Promise<(Promotion & PromotionOffer) | undefined> {
  const offer = await readOffer.first(db, query);
  if (!query.shouldHold || !offer?.maxUses) return offer;
  await byCode(db, query).select('id').forNoKeyUpdate().execute();
  // Only a statement that starts after the lock sees the orders of those who held it before.
  return readOffer.first(db, query);
}

const addUses = prepare((db, { id, uses }: { id: string; uses: number }) =>
  db
    .updateTable('promotions')
    .set((row) => ({ usedCount: row('usedCount', '+', uses) }))
    .where('id', '=', id),
);

export function countPromotionUse(db: TransactionDb, id: string, uses: number): void {
  db.include(addUses.all(db, { id, uses }));
}

/** They go to everyone who sees the restaurant in a list. */
const DEALS_SHOWN = 50;

const usableDeals = prepare(
  (db, { restaurantIds, now }: { restaurantIds: string[]; now: string }) => {
    const usable = db
      .selectFrom('promotions')
      .selectAll()
      .select(
        sql<number>`row_number() over (partition by restaurant_id order by created_at desc)`.as(
          'place',
        ),
      )
      .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
      .where((row) => row.and({ active: true, listed: true }))
      .where('startsAt', '<=', now)
      .where('endsAt', '>=', now)
      .where(sql<boolean>`coalesce(${usesLeft}, 1) > 0`);
    return db
      .selectFrom(usable.as('usable'))
      .selectAll()
      .where('place', '<=', DEALS_SHOWN)
      .orderBy('createdAt', 'desc');
  },
);

/** The listed promotions that a customer could use now, newest first. */
export function listDeals(db: Db, restaurantIds: string[], now: Date): Promise<Promotion[]> {
  return usableDeals.all(db, { restaurantIds, now: now.toISOString() });
}
