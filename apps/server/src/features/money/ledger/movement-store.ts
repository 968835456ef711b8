import {
  type Move,
  type OrderMove,
  type PaymentProviderName,
  referenceKey,
  touches,
} from '@food-delivery/domain';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';
import { prepare } from '../../../infra/db/prepare';
import type { TransactionDb } from '../../../infra/db/run-transaction';

export interface NewMovement extends OrderMove {
  provider?: PaymentProviderName | null;
  handoverId?: string;
  /** For a correction: when the movement that it corrects was recorded. */
  countsAt?: string;
}

interface Batch {
  restaurantId: string;
  recordedBy: string | null;
  at: string;
}

/** The owner's pocket is the till, so their own cash needs no hand-over. */
const placeOf = (column: string) => sql`case
  when ${sql.ref(column)} = 'pocket' and "holderId" = restaurants.owner_id then 'till'
  else ${sql.ref(column)} end`;

const insertBatch = prepare(
  (db, { restaurantId, recordedBy, at, rows }: Batch & { rows: string }) => ({
    compile: () =>
      sql`
      with added as (
        insert into movements (restaurant_id, order_id, placed_at, at, counts_at, amount, kind, from_place, to_place, is_extra,
          provider, account, reference, reference_key, payment_id, handover_id, holder_id, recorded_by)
        select restaurants.id, "orderId", (select placed_at from orders where id = "orderId"), ${at}::timestamptz,
          coalesce("countsAt", ${at}::timestamptz),
          amount, kind, ${placeOf('from')}, ${placeOf('to')}, coalesce("isExtra", false), provider,
          coalesce(account, ''), coalesce(reference, ''), "referenceKey", "paymentId", "handoverId", "holderId",
          ${recordedBy}::uuid
        from restaurants, jsonb_to_recordset(${rows}::jsonb) as given ("orderId" uuid, amount bigint, kind text,
          "from" text, "to" text, "isExtra" boolean, provider text, account text, reference text,
          "referenceKey" text, "paymentId" uuid, "handoverId" uuid, "holderId" uuid, "countsAt" timestamptz)
        where restaurants.id = ${restaurantId}
        returning *
      )
      insert into held_cash (restaurant_id, holder_id, order_id, amount, collected_at)
      select restaurant_id, holder_id, order_id, sum(case to_place when 'pocket' then amount else -amount end), min(at)
      from added where holder_id is not null and 'pocket' in (from_place, to_place)
      group by 1, 2, 3
      on conflict (restaurant_id, holder_id, order_id) do update set amount = held_cash.amount + excluded.amount`.compile(
        db,
      ),
  }),
);

const forgetEmptied = prepare((db, { restaurantId }: { restaurantId: string }) =>
  db
    .deleteFrom('heldCash')
    .where('restaurantId', '=', restaurantId)
    .where('amount', '=', sql.lit(0)),
);

/** The ledger's one writer. It keeps `held_cash` equal to the pockets' sums in the same statement. */
export function insertMovements(db: TransactionDb, batch: Batch, movements: NewMovement[]): void {
  const rows = movements.map((move) => ({
    ...move,
    referenceKey: referenceKey(move.reference ?? ''),
  }));
  db.include(insertBatch.all(db, { ...batch, rows: JSON.stringify(rows) }));
  if (movements.some((move) => touches(move, 'pocket')))
    db.include(forgetEmptied.all(db, { restaurantId: batch.restaurantId }));
}

/** Makes hand-overs and corrections in one restaurant take turns. Deliveries do not wait for it. */
export async function lockCashOf(db: Db, restaurantId: string): Promise<void> {
  await db
    .selectFrom('restaurants')
    .select('id')
    .where('id', '=', restaurantId)
    .forNoKeyUpdate()
    .execute();
}

export type StoredMove = Awaited<ReturnType<typeof listMoves>>[number];

/** Oldest first. */
export function listMoves(db: Db, which: { orderId: string } | { handoverId: string }) {
  return db
    .selectFrom('movements')
    .select(['orderId', 'kind', 'amount', 'fromPlace as from', 'toPlace as to'])
    .select(['isExtra', 'paymentId', 'handoverId', 'holderId', 'countsAt'])
    .where((row) => row.and(which))
    .orderBy('id')
    .execute();
}

/** The latest movement by which a transfer came into this order, a correction among them. */
export const findArrival = async (db: Db, orderId: string, paymentId: Move['paymentId']) =>
  (await listMoves(db, { orderId })).findLast(
    (move) => move.paymentId === paymentId && move.to === 'account',
  );

/** When a transfer reached the account, which for a carried one was under an earlier order. */
export async function findArrivalTime(
  db: Db,
  { orderId, paymentId = null }: Pick<OrderMove, 'orderId' | 'paymentId'>,
): Promise<string | undefined> {
  const arrival = await db
    .selectFrom('movements')
    .select(['id', 'restaurantId', 'kind', 'countsAt'])
    .where((row) => row.and({ orderId, paymentId, toPlace: 'account' }))
    .where('kind', '<>', 'correction')
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (arrival?.kind !== 'carry') return arrival?.countsAt;

  // Work on a restaurant's transfers takes turns, so the carry just before is this one's other half.
  const departure = await db
    .selectFrom('movements')
    .select(['orderId', 'paymentId'])
    .where((row) => row.and({ restaurantId: arrival.restaurantId, kind: 'carry' }))
    .where('id', '<', arrival.id)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return findArrivalTime(db, departure);
}

/** A wallet's number is often its owner's own phone number. */
export async function forgetAccountNames(db: Db, restaurantIds: string[]): Promise<void> {
  await db
    .updateTable('movements')
    .set({ account: '' })
    .where('restaurantId', '=', sql<string>`any(${restaurantIds})`)
    .where('account', '<>', '')
    .execute();
}
