import { sql } from 'kysely';
import { createTestDatabase } from '../../../test/database';
import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { listen } from '../../../test/socket';
import { startTestServer } from '../../../test/test-server';

test('instances start together on an empty database, share events, and resync after a lost listener', async () => {
  const database = await createTestDatabase();
  const start = () => startTestServer(database);
  const servers = await Promise.all([start(), start(), start()]);
  const [first, second] = servers;
  try {
    const [shop, customer] = [await openShop(first), await newCustomer(first)];
    const board = await listen(second, shop.owner.token(), `order:${shop.id}`);

    const { id } = await shop.order(customer);
    expect(await board.next('order')).toMatchObject({ orderId: id });

    const guest = await listen(second, undefined, `restaurant:${shop.id}`);
    await shop.owner.put(`${shop.path}/busy`, { extraMinutes: 10 }).expect(200);
    expect(await guest.next('rush')).toBeDefined();

    const resyncs = board.heard.filter(({ type }) => type === 'resync').length;
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen live'`.execute(first.services.db);
    await board.next('resync', resyncs + 1);
    expect(await guest.next('subscribed', 2)).toMatchObject({ quietMs: 0 });
    const later = await shop.order(customer);
    expect(await board.next('order', 2)).toMatchObject({ orderId: later.id });
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    await database.remove();
  }
});
