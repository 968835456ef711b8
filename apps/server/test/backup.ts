import { sql } from 'kysely';
import { connectForTask } from '../src/infra/db/connect';
import { newCustomer } from './people';
import { uploadPhoto } from './photo';
import { openShop } from './shop';
import type { TestServer } from './test-server';
import { placeTransferOrder } from './transfer-order';

/** Values that a careless copy would change. */
const AWKWARD_TEXT = 'Niño\'s "lomi" \\N \\x00 🍜\ttab\nline\u2028null';

/** A town with orders, a photo, waiting mail and the kinds of column that only the map has. */
export async function fillTown(server: TestServer) {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const photoUrl = await uploadPhoto(server, shop.owner, 'tomato');
  await shop.addItem({ name: 'Lomi', photoUrl });
  await shop.addPromotion({ value: 12.34 });
  await shop.hire({ isRider: true });
  await shop.advance(await shop.order(customer, { promoCode: 'SAVE10' }), 'accept', 'ready');
  await customer.post('/orders', shop.cart(customer)).set('idempotency-key', 'k').expect(201);
  await (await placeTransferOrder(server)).claim().expect(200);

  const { db } = server.services;
  await sql`insert into place_sources (name, credit, lat, lng)
    values ('list', ${AWKWARD_TEXT}, 0.1::float8 + 0.2::float8, -1e-300)`.execute(db);
  await sql`insert into map_shapes values
    ('list', '', 'null', '[ [1.50, 2],[3,4] ]', box(point(1.5, 2), point(3, 4))),
    ('list', 'NULL', '', 'null', box(point(0, 0), point(0, 0)))`.execute(db);
  await sql`insert into places select 'list', 'Street ' || n, 'street', '', '', n / 7.0, 121
    from generate_series(1, 450) n`.execute(db);
  await sql`update users set created_at = '2026-01-02 03:04:05.678912+08'`.execute(db);
  return { shop, customer, photoUrl };
}

/** Every table's rows, the sequences and the foreign keys, read without the backup's own code. */
export async function contentsOf(database: { databaseUrl?: string; dataDir: string }) {
  const { pool, close } = await connectForTask(database);
  const column = async (query: string) =>
    (await pool.query<{ value: string }>(query)).rows.map(({ value }) => value).sort();
  try {
    const contents: Record<string, string[]> = {};
    const tables = await column(`select table_name as value from information_schema.tables
      where table_schema = 'public'`);
    for (const table of tables) {
      const row = table === 'kysely_migration' ? 'name' : 'whole::text';
      contents[table] = await column(`select ${row} as value from ${table} whole`);
    }
    contents['(sequences)'] = await column(`select sequencename || last_value as value
      from pg_sequences where last_value is not null`);
    contents['(foreign keys)'] = await column(`select conname || pg_get_constraintdef(oid) as value
      from pg_constraint where contype = 'f'`);
    return contents;
  } finally {
    await close();
  }
}
