import { createTestDatabase } from '../../../test/database';
import { connect, connectForTask } from '../db/connect';
import { closeAbandonedCursors } from '../db/embedded/maintenance';

test("maintenance frees a broken-off backup's copy, but not that of one that may still be running", async () => {
  const database = await createTestDatabase();
  const { pool, close } = await connect(database);
  const held = async () => (await pool.query('select from pg_cursors where is_holdable')).rowCount;
  try {
    const backup = await connectForTask(database);
    await backup.pool.query('declare left_behind cursor with hold for select 1');
    await backup.close();

    await closeAbandonedCursors(pool);
    expect(await held()).toBe(1);
    await closeAbandonedCursors(pool, '0 seconds');
    expect(await held()).toBe(0);
  } finally {
    await close();
    await database.remove();
  }
});
