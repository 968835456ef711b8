import pg from 'pg';

type Cells = (string | null)[];

/**
 * A prepared statement whose rows stay as they arrived. `pg` would copy the query's settings and
 * work out how to read its rows on every run, which costs more than a short statement does.
 */
class NamedQuery extends pg.Query {
  name = '';
  columns: pg.FieldDef[] = [];
  cells: Cells[] = [];

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }) {
    this.columns = fields;
  }

  handleDataRow({ fields }: { fields: Cells }) {
    this.cells.push(fields);
  }
}

export function runNamed(client: pg.PoolClient, name: string, sql: string, values: unknown[]) {
  return new Promise<NamedQuery>((resolve, reject) => {
    const query = new NamedQuery(sql, values, (error) => (error ? reject(error) : resolve(query)));
    query.name = name;
    client.query(query);
  });
}

export type RowReader = ReturnType<typeof rowReaderFor>;

/** Gives the same objects as the query builder does: parsed values under camel-case names. */
export function rowReaderFor(client: pg.PoolClient, fields: pg.FieldDef[]) {
  const columns = fields.map(({ name, dataTypeID }) => ({
    name: name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- it takes any type's id, and its enum lists only some
    parse: client.getTypeParser(dataTypeID) as (text: string) => unknown,
  }));
  // Copies of one object share its layout, which makes them quicker to fill and read.
  const blank = Object.fromEntries<unknown>(columns.map(({ name }) => [name, null]));

  return (cells: Cells) => {
    const row = { ...blank };
    columns.forEach(({ name, parse }, at) => {
      const text = cells[at];
      if (typeof text === 'string') row[name] = parse(text);
    });
    return row;
  };
}
