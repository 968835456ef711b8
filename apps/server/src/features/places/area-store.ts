import type { Point } from '@food-delivery/domain';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../infra/db/database';

/** In degrees: about 2 km, and about 20 km. */
const BARANGAY_REACH = 0.02;
const TOWN_REACH = 0.2;

/** The barangay of the nearest known place, or else the nearest town. It never names a street. */
export async function nameAreaAt(db: Db, { lat, lng }: Point): Promise<string> {
  const nearest = (reach: number, name: Expression<string | null>) => sql`(
    select ${name} from places
    where lat between ${lat - reach} and ${lat + reach} and lng between ${lng - reach} and ${lng + reach}
      and ${name} <> ''
    order by (lat - ${lat}) ^ 2 + (lng - ${lng}) ^ 2 limit 1
  )`;
  // A town's own `area` is its province.
  const barangay = sql<
    string | null
  >`case kind when 'barangay' then name when 'city' then null else area end`;
  const town = sql<string>`city`;

  const { area } = await db
    .selectNoFrom(
      sql<string>`coalesce(${nearest(BARANGAY_REACH, barangay)}, ${nearest(TOWN_REACH, town)}, '')`.as(
        'area',
      ),
    )
    .executeTakeFirstOrThrow();
  return area;
}
