import { invalidField } from '@food-delivery/contract';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { CashTables } from './tables/cash';
import type { InfraTables } from './tables/infra';
import type { OrderTables } from './tables/orders';
import type { PaymentTables } from './tables/payments';
import type { PlaceTables } from './tables/places';
import type { RestaurantTables } from './tables/restaurants';

export type Tables = AccountTables &
  CashTables &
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

const isDuplicate = hasSqlState('23505');
export const isInvalidValue = hasSqlState('22023');

/** For a `catch`: blames a broken unique constraint on this field of the input. */
export const blameDuplicateOn =
  (field: string) =>
  (error: unknown): never => {
    throw isDuplicate(error) ? invalidField(field, 'taken') : error;
  };

export async function ping(db: Db): Promise<void> {
  await db.selectNoFrom((query) => query.lit(1).as('one')).execute();
}
