import { invalidField } from '@food-delivery/contract';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import { type NamedStatement, type Session, sessionOf } from './session';
import type { AccountTables } from './tables/accounts';
import type { InfraTables } from './tables/infra';
import type { LedgerTables } from './tables/ledger';
import type { OrderTables } from './tables/orders';
import type { PaymentTables } from './tables/payments';
import type { PlaceTables } from './tables/places';
import type { RestaurantTables } from './tables/restaurants';

export type Tables = AccountTables &
  InfraTables &
  LedgerTables &
  OrderTables &
  PaymentTables &
  PlaceTables &
  RestaurantTables;

/** The pool, or a transaction: a store works the same with either. */
export interface Db extends Kysely<Tables> {
  /** For `prepare`, whose statements need no query builder to run. */
  sendNamed: Session['sendNamed'];
  /** Absent in a transaction. */
  pool?: pg.Pool;
}

const CAMEL_CASE = new CamelCasePlugin({ maintainNestedObjectKeys: true });

const queryBuilderOn = (pool: PostgresPool) =>
  new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [CAMEL_CASE] });

export function createDb(pool: pg.Pool): Db {
  async function sendNamed(statement: NamedStatement, values: unknown[]) {
    const client = await pool.connect();
    return sessionOf(client)
      .sendNamed(statement, values)
      .finally(() => client.release());
  }
  return Object.assign(queryBuilderOn(pool), { pool, sendNamed });
}

/** A `Db` on one connection, which stays its lender's to release. */
export function dbOn(session: () => Session): Db {
  const lent = {
    query: (text: string, values: unknown[]) => session().send(text, values),
    release: () => undefined,
  } as unknown as PostgresPoolClient;
  const lender = { connect: () => Promise.resolve(lent), end: () => Promise.resolve() };
  const sendNamed: Db['sendNamed'] = async (...call) => session().sendNamed(...call);
  return Object.assign(queryBuilderOn(lender), { sendNamed });
}

const hasSqlState =
  (code: string) =>
  (error: unknown): error is pg.DatabaseError =>
    error instanceof pg.DatabaseError && error.code === code;

export const isDuplicate = hasSqlState('23505');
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
