import type { Movement } from '@food-delivery/contract';
import { meansOf, referenceKey } from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';

const USES_LISTED = 20;

/** One restaurant's time between two instants: the start is included and the end is not. */
export interface Span {
  restaurantId: string;
  start: string;
  end: string;
}

/** Each of these is a line of its own in a wallet's history, and so has a reference of its own. */
const isWalletLine = (table: string) =>
  sql<boolean>`(${sql.ref(`${table}.referenceKey`)} <> '' and ${sql.ref(`${table}.kind`)} in ('payment', 'refund'))`;

const isRepeated = sql<boolean>`(${isWalletLine('movements')} and exists (
  select from movements as other
  where other.restaurant_id = movements.restaurant_id and other.reference_key = movements.reference_key
    and ${isWalletLine('other')} and other.id <> movements.id
    and not (other.kind = 'payment' and movements.kind = 'payment' and other.payment_id = movements.payment_id)
))`;

const correctedReference = sql<string>`coalesce((
  select reference from claims
  where movements.kind <> 'refund' and id = movements.payment_id and reference <> movements.reference
), '')`;

const nameOf = (column: string) =>
  sql<string | null>`(select name from users where id = ${sql.ref(`movements.${column}`)})`;

const selectMovements = (db: Db) =>
  db
    .selectFrom('movements')
    .select([
      'at',
      'countsAt',
      'kind',
      'amount',
      'fromPlace as from',
      'toPlace as to',
      'provider',
      'account',
    ])
    .select(['reference', 'orderId', 'isExtra', 'paymentId', 'handoverId', 'holderId'])
    .select([
      sql<string>`movements.id::text`.as('id'),
      sql<string>`(select number from orders where id = movements.order_id)`.as('orderNumber'),
      correctedReference.as('correctedReference'),
      isRepeated.as('isRepeated'),
      nameOf('holderId').as('holderName'),
      nameOf('recordedBy').as('recordedBy'),
    ]);

async function read<Row extends Omit<Movement, 'means'>>(query: { execute: () => Promise<Row[]> }) {
  return (await query.execute()).map((row) => Object.assign(row, { means: meansOf(row) }));
}

export type ListedMovement = Awaited<ReturnType<typeof listMovementsOf>>[number];

/** Oldest first, as are all the lists here. */
export const listMovementsOf = (db: Db, orderIds: string[]) =>
  read(
    selectMovements(db)
      .where('orderId', '=', sql<string>`any(${orderIds})`)
      .orderBy('movements.id'),
  );

const during = (db: Db, { restaurantId, start, end }: Span) =>
  selectMovements(db)
    .where('restaurantId', '=', restaurantId)
    .where('countsAt', '>=', start)
    .where('countsAt', '<', end)
    .orderBy('countsAt')
    .orderBy('movements.id');

export function listMovements(
  db: Db,
  span: Span,
  { after, limit }: { after?: number; limit: number },
) {
  const isPast = sql<boolean>`(counts_at, movements.id) > (select counts_at, id from movements where id = ${after})`;
  return read(
    during(db, span)
      .$if(after !== undefined, (query) => query.where(isPast))
      .limit(limit),
  );
}

/** What a wallet's own history should show, and any corrections of that. */
export const listWalletMovements = (db: Db, span: Span) =>
  read(
    during(db, span)
      .where(sql<boolean>`'account' in (from_place, to_place)`)
      .where('kind', '<>', 'carry'),
  );

export const listReferenceUses = (db: Db, restaurantId: string, reference: string) =>
  read(
    selectMovements(db)
      .where('restaurantId', '=', restaurantId)
      .where('referenceKey', '=', referenceKey(reference))
      .where(isWalletLine('movements'))
      .orderBy('movements.id')
      .limit(USES_LISTED),
  );
