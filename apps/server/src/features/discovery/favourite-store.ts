import type { Db, Tables } from '../../infra/db/database';

type Favourite = Tables['favourites'];

export async function listFavourites(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('favourites')
    .select('restaurantId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ restaurantId }) => restaurantId);
}

export async function insertFavourite(db: Db, favourite: Favourite): Promise<void> {
  await db
    .insertInto('favourites')
    .values(favourite)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFavourite(db: Db, favourite: Favourite): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where((row) => row.and(favourite))
    .execute();
}
