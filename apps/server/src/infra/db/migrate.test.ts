import { readFileSync } from 'node:fs';
import { createTestDatabase } from '../../../test/database';
import { migrationChecksums, releaseFile, releasesWith } from '../../../test/releases';
import { connect } from './connect';
import { createDb } from './database';
import { migrate } from './migrate';

/** One line for each thing in the schema, so that a failure names what differs. */
const DESCRIBE_SCHEMA = `
  with relations as (select * from pg_class where relnamespace = 'public'::regnamespace)
  select concat_ws(' ', 'relation', relname, relkind, relpersistence, reloptions) as line
    from relations
  union all select concat_ws(' ', 'column', relname, attname, format_type(atttypid, atttypmod),
      case when attnotnull then 'not null' end, 'default ' || pg_get_expr(adbin, adrelid),
      attidentity, attgenerated, nullif(attcollation, 0)::regcollation)
    from relations join pg_attribute on attrelid = relations.oid
    left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
    where relkind = 'r' and attnum > 0 and not attisdropped
  union all select concat_ws(' ', 'constraint', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select definition from pg_views where schemaname = 'public'
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  union all select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace
  union all select concat_ws(' ', 'sequence', sequencename, data_type, start_value, increment_by)
    from pg_sequences where schemaname = 'public'
  union all select 'migration ' || name from kysely_migration`;

async function schemaAfterMigrating(dump?: string) {
  const database = await createTestDatabase();
  const { pool, close } = await connect(database);
  try {
    if (dump) await pool.query(dump);
    await migrate(createDb(pool));
    const { rows } = await pool.query<{ line: string }>(DESCRIBE_SCHEMA);
    return rows.map(({ line }) => line).sort();
  } finally {
    await close();
    await database.remove();
  }
}

describe.each(releasesWith('schema.sql'))('release %s', (release) => {
  test('its migrations are as it ran them', () => {
    const released = JSON.parse(readFileSync(releaseFile(release, 'migrations.json'), 'utf8'));
    const today = migrationChecksums();

    const edited = Object.keys(released).filter((name) => today[name] !== released[name]);

    expect(
      edited.map(
        (name) =>
          `${name} has changed since ${release} ran it. Undo that, and add a new migration in migrate.ts.`,
      ),
    ).toEqual([]);
  });

  test('a database that it made ends with the same schema as a new one', async () => {
    const dump = readFileSync(releaseFile(release, 'schema.sql'), 'utf8');

    const [upgraded, fresh] = [await schemaAfterMigrating(dump), await schemaAfterMigrating()];

    expect(upgraded).toEqual(fresh);
    expect(fresh).toContainEqual(expect.stringMatching(/^column orders total bigint not null/));
  });
});
