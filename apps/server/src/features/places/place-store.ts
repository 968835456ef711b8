import type { Place } from '@food-delivery/contract';
import { type Selectable, sql } from 'kysely';
import type { Db, Tables } from '../../infra/db/database';

const ROWS_AN_INSERT = 2_000;

export type MapShape = Pick<Selectable<Tables['mapShapes']>, 'name' | 'kind' | 'points'>;

export interface Source {
  name: Tables['placeSources']['name'];
  credit: string;
  places: Place[];
  shapes: MapShape[];
}

export function listSources(db: Db) {
  return db.selectFrom('placeSources').selectAll().orderBy('name').execute();
}

/** A place that two sources both have is listed once. */
export function listPlaces(db: Db): Promise<Place[]> {
  return db
    .selectFrom('places')
    .select(['name', 'kind', 'area', 'city', 'lat', 'lng'])
    .distinctOn(['name', 'kind', sql`round(lat * 100)`, sql`round(lng * 100)`])
    .execute();
}

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

function boundsOf({ points }: MapShape): string {
  const corner = (pick: (a: number, b: number) => number) =>
    points.reduce(([x, y], [lng, lat]) => [pick(x, lng), pick(y, lat)]).join(',');
  return `(${corner(Math.min)}),(${corner(Math.max)})`;
}

function* batches<Row>(rows: Row[]) {
  for (let start = 0; start < rows.length; start += ROWS_AN_INSERT)
    yield rows.slice(start, start + ROWS_AN_INSERT);
}

/** Call it in a transaction. The lock makes two imports, or two first starts, take turns. */
export async function replaceSource(
  db: Db,
  { name: source, credit, places, shapes }: Source,
): Promise<void> {
  await sql`lock table place_sources in exclusive mode`.execute(db);
  await db.deleteFrom('placeSources').where('name', '=', source).execute();
  const middle = {
    lat: median(places.map(({ lat }) => lat)),
    lng: median(places.map(({ lng }) => lng)),
  };
  await db
    .insertInto('placeSources')
    .values({ name: source, credit, ...middle })
    .execute();

  for (const batch of batches(places)) {
    await db
      .insertInto('places')
      .values(batch.map((place) => ({ ...place, source })))
      .execute();
  }
  for (const batch of batches(shapes)) {
    const rows = batch.map((shape) => ({
      ...shape,
      source,
      points: JSON.stringify(shape.points),
      bounds: boundsOf(shape),
    }));
    await db.insertInto('mapShapes').values(rows).execute();
  }
}
