import type { OrderFilter } from '@food-delivery/contract';
import { type StoredOrder, wordsOf } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { orderRules } from '../../infra/db/order-rules';
import type { PageQuery } from '../../infra/http/paging';
import { newestFirst } from './order-list-store';

const NEEDS = { receipt: orderRules.lacksReceipt, decision: orderRules.needsDecision };

/** No day has this many orders, so more digits are part of a phone number. */
const MAX_NUMBER_DIGITS = 3;

/** As `foldText` does it. Most names are plain ASCII, which needs far less work. */
const foldedName = sql`lower(case
  when octet_length(customer_name) = length(customer_name) then replace(customer_name, '''', '')
  else regexp_replace(normalize(customer_name, nfd), ${"[\u0300-\u036f'’]"}, '', 'g') end)`;

function matching(q: string) {
  const digits = /^[#+(\d][\d\s()-]*$/.test(q) ? q.replace(/\D/g, '') : '';
  if (!digits) {
    const words = wordsOf(q);
    if (words.length === 0) return sql<boolean>`false`;
    return sql<boolean>`(${sql.join(
      words.map((word) => sql`strpos(${foldedName}, ${word}) > 0`),
      sql` and `,
    )})`;
  }
  // A phone number is stored with its country code in place of the leading zero.
  const significant = digits.replace(/^0+/, '');
  return digits.length <= MAX_NUMBER_DIGITS || q.startsWith('#')
    ? sql<boolean>`number = ${significant}`
    : sql<boolean>`(number = ${significant} or strpos(customer_phone, ${significant || digits}) > 0)`;
}

export async function searchOrders(
  db: Db,
  restaurantId: string,
  { q, from, to, status, receiptNumber, isRated, needs, ...page }: OrderFilter & PageQuery,
): Promise<StoredOrder[]> {
  const { timezone } = await db
    .selectFrom('restaurants')
    .select('timezone')
    .where('id', '=', restaurantId)
    .executeTakeFirstOrThrow();
  const conditions = [
    q && matching(q),
    from && sql<boolean>`placed_at >= ${from}::date::timestamp at time zone ${timezone}`,
    to && sql<boolean>`placed_at < (${to}::date + 1)::timestamp at time zone ${timezone}`,
    status && sql<boolean>`status = ${status}`,
    receiptNumber &&
      sql<boolean>`receipt_number <> '' and lower(ltrim(receipt_number, '0')) = lower(ltrim(${receiptNumber}, '0'))`,
    isRated !== undefined && sql<boolean>`rating is ${sql.raw(isRated ? 'not null' : 'null')}`,
    needs && NEEDS[needs],
  ].flatMap((condition) => (typeof condition === 'object' ? condition : []));

  return newestFirst(db, page)
    .where('restaurantId', '=', restaurantId)
    .where(orderRules.isKnownToRestaurant)
    .where((row) => row.and(conditions))
    .execute();
}
