import { isRefusal, Problem, problem, type ProblemDocument } from '@food-delivery/contract';
import type { Insertable } from 'kysely';
import { DAY, MINUTE, secondsAfter } from './clock';
import { type Db, isDuplicate, type Tables } from './db/database';
import { prepare } from './db/prepare';
import type { Services } from './services';
import { transact, type Tx } from './transaction';

/** Longer than a phone plausibly stays offline with a checkout in doubt. */
const KEPT_SECONDS = 30 * DAY;

const SIGNED_OUT_KEPT_SECONDS = 10 * MINUTE;

/** Stands for the caller of a request that needs no account. */
export const SIGNED_OUT = '00000000-0000-0000-0000-000000000000';

export interface Idempotency {
  userId: string;
  /** A hash of the key that was sent. */
  key: Buffer;
  /** A hash of the request, to tell a repeat from a key that is used for something else. */
  fingerprint: Buffer;
  /** Whether a stored fingerprint is of this same request. */
  isRepeatOf: (fingerprint: Buffer) => boolean;
}

const insertOutcome = prepare((db, outcome: Insertable<Tables['idempotencyKeys']>) =>
  db.insertInto('idempotencyKeys').values(outcome),
);

const isRepeat = (error: unknown) => isDuplicate(error) && error.table === 'idempotency_keys';

interface Once<Result> {
  work: (tx: Tx) => Promise<Result>;
  /** Reads, for a repeat, what the first request made or changed, as it is now. */
  recall: (id: string) => Promise<Result>;
}

/**
 * Runs a transaction at most once for a key. The key keeps the outcome and an id, never a copy, so a
 * repeat is answered in today's shape, by today's rights, and holds nobody's details.
 *
 * The key is written last, with the commit: a first request costs one extra statement, and
 * a repeat is rolled back. Refusals are kept too, or a request that was delayed on the network
 * could succeed after its retry had told the customer that it failed.
 */
export async function transactOnce<Result extends { id: string }>(
  services: Services,
  idempotency: Idempotency | undefined,
  { work, recall }: Once<Result>,
): Promise<Result> {
  if (!idempotency) return transact(services, work);
  const { userId, key, fingerprint } = idempotency;
  if (userId === SIGNED_OUT) await forgetSignedOutOutcomes(services);
  try {
    return await transact(services, async (tx) => {
      const result = await work(tx);
      const outcome = { userId, key, fingerprint, resultId: result.id, createdAt: tx.now };
      tx.db.include(insertOutcome.all(tx.db, outcome));
      return result;
    });
  } catch (error) {
    if (isRefusal(error)) await recordRefusal(services, idempotency, error.document);
    else if (!isRepeat(error)) throw error;
    return recall(await firstResultId(services, idempotency));
  }
}

async function recordRefusal(
  { db, clock }: Services,
  { userId, key, fingerprint }: Idempotency,
  refusal: ProblemDocument,
) {
  await db
    .insertInto('idempotencyKeys')
    .values({ userId, key, fingerprint, refusal, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Throws the first request's refusal, if that was its outcome. */
async function firstResultId({ db }: Services, { userId, key, isRepeatOf }: Idempotency) {
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'resultId', 'refusal'])
    .where((row) => row.and({ userId, key }))
    .$narrowType<{ resultId: string }>()
    .executeTakeFirstOrThrow();
  if (!isRepeatOf(first.fingerprint)) {
    // With the id, a caller who has corrected a mistake since can change what was made.
    const isTheirs = !first.refusal && userId !== SIGNED_OUT;
    throw problem('idempotency-key-reused', isTheirs ? { resultId: first.resultId } : {});
  }
  if (first.refusal) throw new Problem(first.refusal);
  return first.resultId;
}

export async function forgetOutcomesOf(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where((row) =>
      row.or([row.and({ userId }), row.and({ userId: SIGNED_OUT, resultId: userId })]),
    )
    .execute();
}

const olderThan = ({ db, clock }: Services, seconds: number) =>
  db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', secondsAfter(clock.now(), -seconds).toISOString());

export async function forgetOldOutcomes(services: Services): Promise<void> {
  await olderThan(services, KEPT_SECONDS).execute();
}

export async function forgetSignedOutOutcomes(services: Services): Promise<void> {
  await olderThan(services, SIGNED_OUT_KEPT_SECONDS).where('userId', '=', SIGNED_OUT).execute();
}
