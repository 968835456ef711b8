import { createTestDatabase } from '../../../../test/database';
import { type ColumnFacts, readTableTypes } from '../../../../test/table-types';
import { connect } from '../connect';
import { createDb } from '../database';
import { migrate, MIGRATION_TABLES } from '../migrate';

/** How the pool reads each of PostgreSQL's types. */
const KINDS: Record<string, string[]> = {
  string: ['text', 'uuid', 'timestamptz', 'date', 'box'],
  number: ['int4', 'int8', 'float8', 'numeric'],
  boolean: ['bool'],
  bytes: ['bytea'],
  json: ['json', 'jsonb'],
};

const COLUMNS = `
  select table_name || '.' || column_name as name, udt_name as type, is_nullable = 'YES' as nullable,
    'YES' in (is_nullable, is_identity) or column_default is not null or is_generated = 'ALWAYS'
      as optional,
    (select pg_get_constraintdef(oid) from pg_constraint where conrelid = table_name::text::regclass
      and pg_get_constraintdef(oid) like 'CHECK ((' || column_name || ' = ANY (ARRAY[%') as list
  from information_schema.columns where table_schema = 'public' and table_name <> all($1)`;

const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

async function readSchema(): Promise<Record<string, ColumnFacts>> {
  const database = await createTestDatabase();
  const { pool, close } = await connect(database);
  try {
    await migrate(createDb(pool));
    const { rows } = await pool.query(COLUMNS, [MIGRATION_TABLES]);
    return Object.fromEntries(
      rows.map(({ name, type, nullable, optional, list }) => [
        camelCase(name),
        {
          kind: Object.keys(KINDS).find((kind) => KINDS[kind]?.includes(type)) ?? type,
          isNullable: nullable,
          isOptional: optional,
          values: list?.match(/(?<=')[^']*(?='::text)/g).sort(),
        },
      ]),
    );
  } finally {
    await close();
    await database.remove();
  }
}

function inWords(column: ColumnFacts | undefined) {
  if (!column) return 'no such column';
  const { kind, values, isNullable, isOptional } = column;
  return [kind, values?.join(' | '), isNullable && 'nullable', isOptional && 'optional']
    .filter(Boolean)
    .join(', ');
}

/** Where the types differ on purpose. Each is what the types say instead. */
const EXCEPTIONS: Record<string, Partial<ColumnFacts>> = {
  // Null only on a deleted dish whose category has gone too, and no such row is ever read.
  'menuItems.categoryId': { isNullable: false, isOptional: false },
  // The server makes the id, since an order's other rows are sent without waiting for this one.
  'orders.id': { isOptional: false },
};

test('the table types agree with the migrated schema, column by column', async () => {
  const [schema, types] = [await readSchema(), readTableTypes()];

  // The types may narrow a text column that the database leaves open.
  for (const [name, column] of Object.entries(schema)) column.values ??= types[name]?.values;
  for (const [name, instead] of Object.entries(EXCEPTIONS)) {
    expect(schema[name]).not.toMatchObject(instead);
    Object.assign(schema[name] ?? {}, instead);
  }

  const disagreements = Object.keys({ ...schema, ...types })
    .map((column) => ({ column, schema: inWords(schema[column]), types: inWords(types[column]) }))
    .filter((said) => said.schema !== said.types);
  expect(disagreements).toEqual([]);
  expect(inWords(types['orders.changeFor'])).toBe('number, nullable, optional');
}, 120_000);
