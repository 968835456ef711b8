import { MAX_RADIUS_KM } from '@food-delivery/contract';
import { KM_PER_DEGREE_OF_LATITUDE, type Point } from '@food-delivery/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../../infra/db/database';
import { prepare } from '../../../infra/db/prepare';
import type { RestaurantRow } from './restaurant-store';

const MAX_ROWS_KEPT = 5_000;
/** A row can hold an owner's own phone and address, which should not outlast the account. */
const KEPT_MS = 60 * 60_000;

/** A mark that PostgreSQL changes with every write to a row, whoever makes it. */
const lastWrite = sql<string>`xmin::text`.as('lastWrite');

// Reading every row whole would make a search cost more than twice as much: see docs/performance.md.
const rowsById = new LRUCache<string, RestaurantRow & { lastWrite: string }>({
  max: MAX_ROWS_KEPT,
  ttl: KEPT_MS,
  ttlAutopurge: true,
});

const marksNear = prepare((db, { lat, lng, reachKm }: Point & { reachKm: number | undefined }) => {
  const reach = sql`${reachKm ?? sql.ref('radiusKm')} / ${sql.lit(KM_PER_DEGREE_OF_LATITUDE)}::float`;
  const widest = sql.lit(MAX_RADIUS_KM / KM_PER_DEGREE_OF_LATITUDE);
  return db
    .selectFrom('restaurants')
    .select(['id', lastWrite])
    .where(sql<boolean>`is_listed and suspended_at is null`)
    .where(sql<boolean>`lat between ${lat}::float - ${widest} and ${lat}::float + ${widest}`)
    .where(sql<boolean>`abs(lat - ${lat}) <= ${reach}`)
    .where(sql<boolean>`degrees(abs(sind(lng - ${lng})) * cosd(lat)) <= ${reach}`);
});

const rowsWithIds = prepare((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('restaurants')
    .selectAll()
    .select(lastWrite)
    .where('id', '=', sql<string>`any(${ids})`),
);

/**
 * Those that reach the point's parallel and its meridian, by their radius or by `reachKm`: a
 * superset of those that reach the point. Only rows that have changed are read whole.
 */
export async function listRestaurantsNear(
  db: Db,
  { lat, lng }: Point,
  reachKm?: number,
): Promise<RestaurantRow[]> {
  const unchanged: RestaurantRow[] = [];
  const ids: string[] = [];
  for (const { id, lastWrite: mark } of await marksNear.all(db, { lat, lng, reachKm })) {
    const known = rowsById.get(id);
    if (known?.lastWrite === mark) unchanged.push(known);
    else ids.push(id);
  }
  const changed = ids.length > 0 ? await rowsWithIds.all(db, { ids }) : [];
  for (const row of changed) rowsById.set(row.id, row);
  return [...unchanged, ...changed];
}
