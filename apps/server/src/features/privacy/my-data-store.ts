import { orderAs } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { listHandoversOf } from '../money';

/** The short lists. None has another person's details, a secret or a hash of one. */
export async function readBelongings(db: Db, userId: string) {
  return {
    addresses: await db
      .selectFrom('addresses')
      .select(['label', 'line', 'notes', 'lat', 'lng', 'createdAt'])
      .where('userId', '=', userId)
      .execute(),
    favourites: await db
      .selectFrom('favourites')
      .innerJoin('restaurants', 'restaurants.id', 'restaurantId')
      .select('name')
      .where('userId', '=', userId)
      .execute(),
    blockedBy: await db
      .selectFrom('blocks')
      .innerJoin('restaurants', 'restaurants.id', 'restaurantId')
      .select(['name', 'createdAt'])
      .where('customerId', '=', userId)
      .execute(),
    signIns: await db
      .selectFrom('sessions')
      .leftJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
      .select(['createdAt', 'expiresAt', 'platform as pushPlatform', 'language as pushLanguage'])
      .where('sessions.userId', '=', userId)
      .execute(),
    restaurants: await db
      .selectFrom('restaurants')
      .select(['name', 'phone', 'addressLine', 'lat', 'lng', 'paymentAccounts'])
      .where('ownerId', '=', userId)
      .execute(),
  };
}

const BATCH_SIZE = 200;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

/** The lists that grow with the years. Each reads the batch that follows an id. */
export function historiesOf(db: Db, userId: string) {
  const movementsAfter = (id: string) =>
    db
      .selectFrom('movements')
      .select([sql<string>`id::text`.as('id'), 'orderId', 'at', 'kind', 'amount', 'reference'])
      .select(['fromPlace as from', 'toPlace as to'])
      .where('movements.id', '>', Number(id))
      .orderBy('movements.id')
      .limit(BATCH_SIZE);

  return {
    orders: (after = BEFORE_EVERY_ID) =>
      db
        .selectFrom('orders')
        .selectAll()
        .where('customerId', '=', userId)
        .where('id', '>', after)
        .orderBy('id')
        .limit(BATCH_SIZE)
        .execute()
        .then((orders) => orders.map((order) => orderAs('customer', order))),
    transfers: (after = BEFORE_EVERY_ID) =>
      db
        .selectFrom('claims')
        .innerJoin('orders', 'orders.id', 'orderId')
        .select([
          'claims.id',
          'orderId',
          'claims.status',
          'amount',
          'reference',
          'refundAccount',
          'refundReference',
          'createdAt',
        ])
        .where('customerId', '=', userId)
        .where('claims.id', '>', after)
        .orderBy('claims.id')
        .limit(BATCH_SIZE)
        .execute(),
    deliveries: (after = BEFORE_EVERY_ID) =>
      db
        .selectFrom('orders')
        .select(['id', 'number', 'status', 'total', 'paidOnline', 'placedAt', 'closedAt'])
        .where('riderId', '=', userId)
        .where('id', '>', after)
        .orderBy('id')
        .limit(BATCH_SIZE)
        .execute(),
    payments: (after = '0') =>
      movementsAfter(after)
        .where(
          'orderId',
          'in',
          db.selectFrom('orders').select('id').where('customerId', '=', userId),
        )
        .where(sql<boolean>`'customer' in (from_place, to_place)`)
        .execute(),
    cash: (after = '0') => movementsAfter(after).where('holderId', '=', userId).execute(),
    handovers: (after = BEFORE_EVERY_ID) => listHandoversOf(db, userId, after, BATCH_SIZE),
  };
}
