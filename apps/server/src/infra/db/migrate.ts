import { type Migration, Migrator, sql } from 'kysely';
import { StartupError } from '../startup-error';
import type { Db } from './database';
import { describeFailure } from './describe-failure';
import { firstRelease } from './migrations/first-release';
import { keysAndMembers } from './migrations/keys-and-members';
import { ledger } from './migrations/ledger';
import { pausedPromotions } from './migrations/paused-promotions';

/** The SQL of each migration. One that has been released is never edited: add the next instead. */
export const MIGRATIONS: Record<string, string> = {
  '0001-first-release': firstRelease,
  '0002-keys-and-members': keysAndMembers,
  '0003-paused-promotions': pausedPromotions,
  '0004-ledger': ledger,
};

const fromSql = (statements: string): Migration => ({
  async up(db) {
    // The limit is for requests. Held to it, a large town's upgrade would fail at every start.
    await sql`set local statement_timeout = 0`.execute(db);
    await sql.raw(statements).execute(db);
  },
});

const migrations = Object.fromEntries(
  Object.entries(MIGRATIONS).map(([name, statements]) => [name, fromSql(statements)]),
);

export const MIGRATION_TABLES = ['kysely_migration', 'kysely_migration_lock'];

export const isKnownMigration = (name: string) => Object.hasOwn(migrations, name);

/** The newest migration that has run, or undefined in a database that was never set up. */
export async function schemaVersionOf(db: Db): Promise<string | undefined> {
  const found = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (found.rows.length === 0) return undefined;
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration order by name desc limit 1`.execute(db);
  return rows[0]?.name;
}

interface MigrateOptions {
  /** Stops after this migration. */
  upTo?: string;
  /** The caller has begun a transaction on the only connection of `db`. */
  isInTransaction?: boolean;
}

/** One transaction under an advisory lock, so instances that start together take turns. */
export async function migrate(db: Db, { upTo, isInTransaction }: MigrateOptions = {}) {
  const version = await schemaVersionOf(db);
  if (version !== undefined && !isKnownMigration(version)) {
    throw new StartupError(
      `This database is from a newer release (schema ${version}). Upgrade food-delivery, or restore a backup that this release made.`,
    );
  }
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
    disableTransactions: isInTransaction,
  });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw new StartupError(`Cannot prepare the database: ${describeFailure(error)}.`);
}
