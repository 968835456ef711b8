import { createTestDatabase } from '../../../test/database';
import { connect } from './connect';
import { createPool } from './create-pool';
import { createDb } from './database';
import { migrate, MIGRATIONS, schemaVersionOf } from './migrate';

test("a migration may take longer than a request's statement may", async () => {
  const database = await createTestDatabase();
  const { pool, close } = await connect(database);
  const impatient = createPool({ connectionString: database.databaseUrl, statement_timeout: 1000 });
  try {
    await migrate(createDb(pool), { upTo: '0001-first-release' });
    const other = await pool.connect();
    await other.query('begin; lock table idempotency_keys');
    const delay = other.query('select pg_sleep(2); commit').finally(() => other.release());

    await Promise.all([migrate(createDb(impatient)), delay]);

    expect(await schemaVersionOf(createDb(pool))).toBe(Object.keys(MIGRATIONS).at(-1));
  } finally {
    await Promise.all([impatient.end(), close()]);
    await database.remove();
  }
});
