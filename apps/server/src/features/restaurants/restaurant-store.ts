import { MAX_RADIUS_KM } from '@food-delivery/contract';
import { KM_PER_DEGREE_OF_LATITUDE, type Point } from '@food-delivery/domain';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { type Db, isInvalidValue, type Tables } from '../../infra/db/database';

export type RestaurantRow = Selectable<Tables['restaurants']>;

type WithSpecialHours<Row> = Omit<Row, 'specialHours'> & Pick<RestaurantRow, 'specialHours'>;
export type RestaurantChanges = Partial<WithSpecialHours<Updateable<Tables['restaurants']>>>;

const selectListed = (db: Db) =>
  db.selectFrom('restaurants').selectAll().where('isListed', '=', true);

export function findRestaurant(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return selectListed(db).where('id', '=', id).executeTakeFirst();
}

/** Makes edits to one restaurant take turns. Checkouts do not wait for it. */
export function lockRestaurant(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return selectListed(db).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Keeps the restaurant from closing for good until a checkout commits. Edits do not wait for it. */
export function holdRestaurant(db: Db, id: string): Promise<RestaurantRow | undefined> {
  return selectListed(db).where('id', '=', id).forKeyShare().executeTakeFirst();
}

/** Waits for the checkouts that hold the restaurant, and keeps new ones out until commit. */
export async function stopCheckouts(db: Db, id: string): Promise<void> {
  await db.selectFrom('restaurants').select('id').where('id', '=', id).forUpdate().execute();
}

/** Those whose radius reaches the point's latitude: a superset of those that deliver there. */
export function listRestaurantsNear(db: Db, { lat }: Point): Promise<RestaurantRow[]> {
  const widest = MAX_RADIUS_KM / KM_PER_DEGREE_OF_LATITUDE;
  return selectListed(db)
    .where('suspendedAt', 'is', null)
    .where((row) => row.between('lat', lat - widest, lat + widest))
    .where(sql<boolean>`abs(lat - ${lat}) * ${KM_PER_DEGREE_OF_LATITUDE} <= radius_km`)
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

export function insertRestaurant(
  db: Db,
  restaurant: WithSpecialHours<Insertable<Tables['restaurants']>>,
) {
  return db
    .insertInto('restaurants')
    .values({ ...restaurant, specialHours: JSON.stringify(restaurant.specialHours) })
    .returningAll()
    .executeTakeFirstOrThrow();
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
