import type { Place } from '@food-delivery/contract';
import { sql } from 'kysely';
import type { Db } from '../../../infra/db/database';
import type { MapShape } from '../place-store';
import type { boundsOfTile } from './tile-address';

/** More than a tile can show, and a bound on the work of one request. */
const MAX_FEATURES = 10_000;

type Bounds = ReturnType<typeof boundsOfTile>;

export function listShapesIn(
  db: Db,
  { west, south, east, north }: Bounds,
  kinds: string[],
): Promise<MapShape[]> {
  return db
    .selectFrom('mapShapes')
    .select(['name', 'kind', 'points'])
    .where(sql<boolean>`bounds && ${`(${west},${south}),(${east},${north})`}::box`)
    .where(sql<boolean>`kind = any(${kinds})`)
    .limit(MAX_FEATURES)
    .execute();
}

export function listPlacesIn(
  db: Db,
  { west, south, east, north }: Bounds,
  kinds: string[],
): Promise<Place[]> {
  return db
    .selectFrom('places')
    .selectAll()
    .where((row) => row.and([row.between('lat', south, north), row.between('lng', west, east)]))
    .where(sql<boolean>`kind = any(${kinds})`)
    .limit(MAX_FEATURES)
    .execute();
}
