import type { Compilable } from 'kysely';
import type { Db } from './database';

/** Stands for one of a statement's values while its query is being built. */
class Slot {
  constructor(readonly key: string) {}
}

type Values = Record<string, unknown>;

let statementCount = 0;

/**
 * For the queries that most requests run: built once in a process and planned once on a connection.
 * Any other query is plain kysely. docs/performance.md says what this buys.
 *
 * `build` gets placeholders, so it may pass its values to the query and test them for `undefined`,
 * and nothing else. One plan then serves all values, so the query must have one clearly best plan.
 */
export function prepare<Given extends object, Row>(
  build: (db: Db, values: Given) => Compilable<Row>,
) {
  const statements = new Map<string, ReturnType<typeof compile>>();

  function compile(db: Db, keys: string[]) {
    const slots = Object.fromEntries(keys.map((key) => [key, new Slot(key)]));
    const { sql, parameters } = build(db, slots as Given).compile();
    statementCount += 1;
    return { id: statementCount, sql, parameters };
  }

  async function all(db: Db, given: Given): Promise<Row[]> {
    const values = given as Values;
    const keys = Object.keys(values).filter((key) => values[key] !== undefined);
    const shape = keys.join();
    const statement = statements.get(shape) ?? compile(db, keys);
    statements.set(shape, statement);
    const rows = await db.sendNamed(
      statement,
      statement.parameters.map((value) => (value instanceof Slot ? values[value.key] : value)),
    );
    return rows as Row[];
  }

  const first = async (db: Db, given: Given): Promise<Row | undefined> => (await all(db, given))[0];
  return { all, first };
}
