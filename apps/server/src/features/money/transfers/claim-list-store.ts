import type { FlaggedClaim } from '@food-delivery/contract';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';
import { type PageQuery, pastCursor, rowsToRead } from '../../../infra/http/paging';
import { unsettledClaims } from './claim-store';

/** A reference that was confirmed still counts after its customer has changed it. */
const repeats = sql<(FlaggedClaim['repeats'][number] & { claimId: string })[]>`(
  select coalesce(json_agg(json_build_object(
    'claimId', other.id, 'orderId', other.order_id, 'status', other.status,
    'number', (select number from orders where id = other.order_id)
  ) order by other.created_at), '[]')
  from claims as other
  where other.id <> claims.id and other.status <> 'carried' and other.id = any(array(
    select id from claims as same
    where same.restaurant_id = claims.restaurant_id and same.reference_key = claims.reference_key
    union
    select payment_id from movements
    where restaurant_id = claims.restaurant_id and reference_key = claims.reference_key
      and reference_key <> '' and to_place = 'account'
  ))
)`;

const wasRefundsReference = sql<boolean>`exists (
  select from movements
  where restaurant_id = claims.restaurant_id and reference_key = claims.reference_key
    and reference_key <> '' and kind = 'refund'
)`;

const flags = [repeats.as('repeats'), wasRefundsReference.as('wasRefundsReference')] as const;

type Flags = Pick<FlaggedClaim, 'status' | 'repeats'> & { wasRefundsReference: boolean };

const flagged = <Row extends Flags>(row: Row) => ({
  ...row,
  isRepeated: row.status !== 'carried' && (row.repeats.length > 0 || row.wasRefundsReference),
});

/** Oldest first. */
export async function listFlaggedClaims(db: Db, orderIds: string[]) {
  const rows = await db
    .selectFrom('claims')
    .selectAll()
    .select(flags)
    .where('orderId', '=', sql<string>`any(${orderIds})`)
    .orderBy('createdAt')
    .execute();
  return rows.map(flagged);
}

export async function listUnsettledClaims(db: Db, restaurantId: string, page: PageQuery) {
  const rows = await unsettledClaims(db)
    .selectAll()
    .select(flags)
    .where('restaurantId', '=', restaurantId)
    .where(pastCursor(page, 'claims', 'createdAt', 'asc'))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(rowsToRead(page))
    .execute();
  return rows.map(flagged);
}
