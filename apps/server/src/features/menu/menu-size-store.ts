import { MAX_MENU_CHOICES, problem } from '@food-delivery/contract';
import { sql } from 'kysely';
import type { Db } from '../../infra/db/database';

/** Call after the change, in its transaction. */
export async function assertChoicesFit(db: Db, restaurantId: string): Promise<void> {
  const choices = sql`jsonb_array_length(jsonb_path_query_array(option_groups, '$[*].choices[*].id'))`;
  const { count } = await db
    .selectFrom('menuItems')
    .select(sql<number>`coalesce(sum(${choices}), 0)`.as('count'))
    .where('restaurantId', '=', restaurantId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (count > MAX_MENU_CHOICES) throw problem('limit-reached', { limit: MAX_MENU_CHOICES });
}
