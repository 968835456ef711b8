import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';
import type { Span } from './movement-list-store';

export type Flow = Awaited<ReturnType<typeof sumFlows>>[number];

/**
 * The ledger's amounts, added up by kind and direction. Every total of money is worked out from these,
 * by when the money moved or by when their orders were placed.
 */
export function sumFlows(
  db: Db,
  { restaurantId, start, end }: Span,
  time: 'countsAt' | 'placedAt',
) {
  return db
    .selectFrom('movements')
    .select(['kind', 'fromPlace as from', 'toPlace as to', sql<number>`sum(amount)`.as('amount')])
    .where('restaurantId', '=', restaurantId)
    .where(time, '>=', start)
    .where(time, '<', end)
    .groupBy(['kind', 'fromPlace', 'toPlace'])
    .execute();
}
