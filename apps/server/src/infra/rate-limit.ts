import { problem } from '@food-delivery/contract';
import { sql } from 'kysely';
import { secondsAfter } from './clock';
import { sha256 } from './digest';
import type { Services } from './services';

export interface RateLimit {
  name: string;
  max: number;
  windowSeconds: number;
}

/** Hashed, so that the table holds no email or IP address. */
const keyOf = ({ name }: RateLimit, subject: string) => sha256(`${name}:${subject}`);

/**
 * Counts one try, and refuses past the limit. The count is in the database so that every instance
 * shares it. Call this outside a transaction, or a failed try would be rolled back uncounted.
 */
export async function spendTry({ db, clock }: Services, limit: RateLimit, subject: string) {
  const now = clock.now();
  const isCurrent = sql`rate_limits.resets_at > ${now}`;
  const { tries, resetsAt } = await db
    .insertInto('rateLimits')
    .values({
      key: keyOf(limit, subject),
      tries: 1,
      resetsAt: secondsAfter(now, limit.windowSeconds),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        tries: sql`case when ${isCurrent} then rate_limits.tries + 1 else 1 end`,
        resetsAt: sql`case when ${isCurrent} then rate_limits.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['tries', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (tries <= limit.max) return;
  const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - now.getTime()) / 1000);
  throw problem('rate-limited', { retryAfterSeconds });
}

export async function forgiveTries({ db }: Services, limit: RateLimit, subject: string) {
  await db.deleteFrom('rateLimits').where('key', '=', keyOf(limit, subject)).execute();
}

export async function forgetOldTries({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<', clock.now().toISOString()).execute();
}
