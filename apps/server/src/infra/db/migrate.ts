import { type Migration, Migrator, sql } from 'kysely';
import { StartupError } from '../startup-error';
import type { Db } from './database';
import { describeFailure } from './describe-failure';
import { firstRelease } from './migrations/first-release';

const fromSql = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

const migrations = { '0001-first-release': fromSql(firstRelease) };

/** One transaction under an advisory lock, so instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw new StartupError(`Cannot prepare the database: ${describeFailure(error)}.`);
}
