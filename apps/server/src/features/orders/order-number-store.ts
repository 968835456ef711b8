import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';
import { prepare } from '../../infra/db/prepare';

/** More than can be under way at once, on all instances together. */
const NUMBERS_TRIED = 1_000;

interface Day {
  restaurantId: string;
  day: string;
}

const claimNext = prepare((db, { restaurantId, day }: Day) =>
  db
    .insertInto('orderNumbers')
    .columns(['restaurantId', 'day', 'number'])
    .expression(
      sql`select ${restaurantId}, ${day}, number
        from (
          select generate_series(1, ${sql.lit(NUMBERS_TRIED)}) + coalesce((
            select number from order_numbers
            where restaurant_id = ${restaurantId} and day = ${day}
            order by number desc limit 1
          ), 0) as number
        ) as free
        where pg_try_advisory_xact_lock(hashtext(${restaurantId}), number)
        limit 1`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('number'),
);

/**
 * The day's next number that no checkout under way holds. A counter would make a restaurant's
 * checkouts wait for each other's commits, one flush of the disk at a time.
 */
export async function takeOrderNumber(db: Db, day: Day): Promise<string> {
  for (;;) {
    // Nothing comes back when the number's holder committed while the statement ran.
    const claimed = await claimNext.first(db, day);
    if (claimed) return String(claimed.number);
  }
}
