import { isRefusal, Problem, problem, type ProblemDocument } from '@food-delivery/contract';
import { type Insertable, sql } from 'kysely';
import { DAY, secondsAfter } from './clock';
import { type Db, isDuplicate, type Tables } from './db/database';
import { prepare } from './db/prepare';
import type { Services } from './services';
import { transact, type Tx } from './transaction';

/** Longer than a phone plausibly stays offline with a checkout in doubt. */
const KEPT_SECONDS = 30 * DAY;

export interface Idempotency {
  userId: string;
  key: string;
  /** A hash of the request, to tell a repeat from a key that is used for something else. */
  fingerprint: string;
}

const insertOutcome = prepare((db, outcome: Insertable<Tables['idempotencyKeys']>) =>
  db.insertInto('idempotencyKeys').values(outcome),
);

const isRepeat = (error: unknown) => isDuplicate(error) && error.table === 'idempotency_keys';

/**
 * Runs an order's transaction at most once for a key, and repeats that outcome ever after.
 *
 * The key is written last, with the commit: a first request costs one extra statement, and
 * a repeat is rolled back. Refusals are kept too, or a request that was delayed on the network
 * could succeed after its retry had told the customer that it failed.
 */
export async function transactOnce<Reply extends { id: string }>(
  services: Services,
  idempotency: Idempotency | undefined,
  work: (tx: Tx) => Promise<Reply>,
): Promise<Reply> {
  if (!idempotency) return transact(services, work);
  try {
    return await transact(services, async (tx) => {
      const reply = await work(tx);
      const outcome = { ...idempotency, orderId: reply.id, reply, createdAt: tx.now };
      tx.db.include(insertOutcome.all(tx.db, outcome));
      return reply;
    });
  } catch (error) {
    if (isRepeat(error)) return firstOutcome(services, idempotency);
    // Someone who can no longer see an order must not be shown its stored copy either.
    if (!isRefusal(error) || error.code === 'not-found') throw error;
    await recordRefusal(services, idempotency, error.document);
    return firstOutcome(services, idempotency);
  }
}

async function recordRefusal(
  { db, clock }: Services,
  idempotency: Idempotency,
  refusal: ProblemDocument,
) {
  await db
    .insertInto('idempotencyKeys')
    .values({ ...idempotency, refusal, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function firstOutcome<Reply>({ db }: Services, { userId, key, fingerprint }: Idempotency) {
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'reply', 'refusal'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) throw problem('idempotency-key-reused');
  if (first.refusal) throw new Problem(first.refusal);
  return first.reply as Reply;
}

/** Stored replies are whole orders, and so hold people's details. */
export async function forgetOutcomesOf(db: Db, userId: string, orderIds: string[]): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where(sql<boolean>`user_id = ${userId} or order_id = any(${orderIds})`)
    .execute();
}

/** The keys stay, since they are other people's. A reply may name a rider who was later replaced. */
export async function forgetRiderInOutcomes(db: Db, riderId: string): Promise<void> {
  const blank = { riderId: null, riderName: '', cancelNote: '', voidReason: '' };
  await db
    .updateTable('idempotencyKeys')
    .set({ reply: sql`(reply::jsonb || ${JSON.stringify(blank)}::jsonb)::json` })
    .where(sql<boolean>`strpos(reply::text, ${riderId}) > 0 and reply ->> 'riderId' = ${riderId}`)
    .execute();
}

export async function forgetOldOutcomes({ db, clock }: Services): Promise<void> {
  const cutoff = secondsAfter(clock.now(), -KEPT_SECONDS);
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<', cutoff.toISOString()).execute();
}
