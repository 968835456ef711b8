import type { FieldDef } from 'pg';

export type RowReader = ReturnType<typeof rowReaderFor>;

/** Gives a prepared statement's rows the camel-case names that the query builder's rows have. */
export function rowReaderFor(fields: FieldDef[]) {
  const names = fields.map(({ name }) =>
    name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
  );
  // Copies of one object share its layout, which makes them quicker to fill and read.
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));

  return (cells: unknown[]) => {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = cells[at]));
    return row;
  };
}
