import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { type Db, isInvalidValue, type Tables } from '../../../infra/db/database';
import { prepare } from '../../../infra/db/prepare';

export type RestaurantRow = Selectable<Tables['restaurants']>;

type WithSpecialHours<Row> = Omit<Row, 'specialHours'> & Pick<RestaurantRow, 'specialHours'>;
export type RestaurantChanges = Partial<WithSpecialHours<Updateable<Tables['restaurants']>>>;

const selectListed = (db: Db) =>
  db.selectFrom('restaurants').selectAll().where('isListed', '=', true);

const selectById = (db: Db, { id }: { id: string }) => selectListed(db).where('id', '=', id);
const readById = prepare(selectById);
const holdById = prepare((db, key: { id: string }) => selectById(db, key).forKeyShare());

export function findRestaurant(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return readById.first(db, { id });
}

/** Makes edits to one restaurant take turns. Checkouts do not wait for it. */
export function lockRestaurant(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return selectById(db, { id }).forNoKeyUpdate().executeTakeFirst();
}

/** Keeps the restaurant from closing for good until a checkout commits. Edits do not wait for it. */
export function holdRestaurant(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return holdById.first(db, { id });
}

/** Waits for the checkouts that hold the restaurant, and keeps new ones out until commit. */
export async function stopCheckouts(db: Db, id: string): Promise<void> {
  await db.selectFrom('restaurants').select('id').where('id', '=', id).forUpdate().execute();
}

export function findRestaurantBySlug(db: Db, slug: string): Promise<RestaurantRow | undefined> {
  return selectListed(db).where('slug', '=', slug).executeTakeFirst();
}

/** Like `lockRestaurant`, and also outdates every copy of the menu that any instance holds. */
export function lockMenu(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return db
    .updateTable('restaurants')
    .set({ menuVersion: sql`gen_random_uuid()` })
    .where('id', '=', id)
    .where('isListed', '=', true)
    .returningAll()
    .executeTakeFirst();
}

export async function listSlugsLike(db: Db, stem: string): Promise<string[]> {
  const rows = await db
    .selectFrom('restaurants')
    .select('slug')
    .where('slug', '^@', stem)
    .execute();
  return rows.map(({ slug }) => slug);
}

export async function hasHadOrders(db: Db, id: string): Promise<boolean> {
  return (
    (await db
      .selectFrom('orderNumbers')
      .select('day')
      .where('restaurantId', '=', id)
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}

export async function addStars(db: Db, id: string, stars: number): Promise<void> {
  await db
    .updateTable('restaurants')
    .set((row) => ({
      starTotal: row('starTotal', '+', stars),
      ratingCount: row('ratingCount', '+', 1),
    }))
    .where('id', '=', id)
    .execute();
}

export function listRestaurantsWithOwners(db: Db) {
  return db
    .selectFrom('restaurants')
    .innerJoin('users', 'users.id', 'restaurants.ownerId')
    .selectAll('restaurants')
    .select('users.email as ownerEmail')
    .orderBy('restaurants.name')
    .execute();
}

/** Undefined when the slug is taken. */
export function insertRestaurant(
  db: Db,
  restaurant: WithSpecialHours<Insertable<Tables['restaurants']>>,
) {
  return db
    .insertInto('restaurants')
    .values({ ...restaurant, specialHours: JSON.stringify(restaurant.specialHours) })
    .onConflict((conflict) => conflict.column('slug').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateRestaurant(
  db: Db,
  id: string,
  { specialHours, ...changes }: RestaurantChanges,
) {
  return db
    .updateTable('restaurants')
    .set({ ...changes, specialHours: specialHours && JSON.stringify(specialHours), id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A "no" spoils the transaction that it was asked in, which must then be given up. */
export function knowsTimezone(db: Db, name: string): Promise<boolean> {
  return sql`select now() at time zone ${name}`.execute(db).then(
    () => true,
    (error: unknown) => {
      if (isInvalidValue(error)) return false;
      throw error;
    },
  );
}
