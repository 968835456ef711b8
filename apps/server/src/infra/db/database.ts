import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { InfraTables } from './tables/infra';
import type { OrderTables } from './tables/orders';
import type { PaymentTables } from './tables/payments';
import type { PlaceTables } from './tables/places';
import type { RestaurantTables } from './tables/restaurants';

export type Tables = AccountTables &
  InfraTables &
  OrderTables &
  PaymentTables &
  PlaceTables &
  RestaurantTables;

/** The pool, or a transaction: a store works the same with either. */
export type Db = Kysely<Tables>;

export function createDb(pool: pg.Pool): Db {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

const hasSqlState = (code: string) => (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === code;

export const isDuplicate = hasSqlState('23505');
export const isInvalidValue = hasSqlState('22023');

export async function ping(db: Db): Promise<void> {
  await db.selectNoFrom((query) => query.lit(1).as('one')).execute();
}
