import type { ClientBase } from 'pg';
import { MIGRATION_TABLES } from '../db/migrate';

// Nothing here names a table of the product, so a new table or column is backed up unasked.

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

/** Leaves out what the database makes by itself: generated columns, and an extension's tables. */
export async function listTables(client: ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select t.relname as name, json_agg(json_build_object(
       'name', a.attname, 'type', format_type(a.atttypid, a.atttypmod)
     ) order by a.attnum) as columns
     from pg_class t join pg_attribute a on a.attrelid = t.oid
     where t.relnamespace = current_schema()::text::regnamespace and t.relkind = 'r'
       and t.relname <> all($1) and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
       and not exists (select from pg_depend
         where classid = 'pg_class'::regclass and objid = t.oid and deptype = 'e')
     group by t.relname order by t.relname`,
    [MIGRATION_TABLES],
  );
  return rows;
}

/** The last value of each sequence that has been used. */
export async function listSequences(client: ClientBase) {
  const { rows } = await client.query<{ name: string; value: string }>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = current_schema() and last_value is not null`,
  );
  return rows;
}

/** For each foreign key, the statement that removes it and the one that puts it back. */
export async function listForeignKeys(client: ClientBase) {
  const { rows } = await client.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s',
         conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint
     where contype = 'f' and connamespace = current_schema()::text::regnamespace`,
  );
  return rows;
}
