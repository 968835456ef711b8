import type { Promotion } from '@food-delivery/contract';
import type { PromotionOffer } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';
import type { TransactionDb } from '../../infra/db/run-transaction';
import { usesLeft } from '../restaurants';

const customerUsesLeft = (customerId: string) => sql<number | null>`
  case when per_customer_limit is not null then per_customer_limit - (
    select count(*) from orders
    where customer_id = ${customerId} and promo_id = promotions.id
      and status not in ('rejected', 'cancelled')
  ) end`;

const usedUpBy = prepare((db, { customerId }: { customerId: string }) =>
  db
    .selectFrom('promotions')
    .select('id')
    .where(
      'id',
      'in',
      db.selectFrom('orders').select('promoId').where('customerId', '=', customerId),
    )
    .where(sql<boolean>`${customerUsesLeft(customerId)} <= 0`),
);

export async function listUsedUpPromotions(db: Db, customerId: string): Promise<string[]> {
  return (await usedUpBy.all(db, { customerId })).map(({ id }) => id);
}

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
