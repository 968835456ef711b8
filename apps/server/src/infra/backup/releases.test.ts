import { contentsOf } from '../../../test/backup';
import { createTestDatabase } from '../../../test/database';
import { PASSWORD } from '../../../test/people';
import { releaseFile, releasesWith } from '../../../test/releases';
import { startTestServer } from '../../../test/test-server';
import { connect } from '../db/connect';
import { readBackupFile } from './read-file';
import { restore } from './restore';

async function rowCountsIn(file: string) {
  const counts: Record<string, number> = {};
  for await (const entry of readBackupFile(file))
    if ('table' in entry) counts[entry.table] = (counts[entry.table] ?? 0) + entry.rows.length;
  return counts;
}

test.each(releasesWith('backup'))(
  'a backup by %s opens whole, and its town goes on working',
  async (release) => {
    const [file, database] = [releaseFile(release, 'backup'), await createTestDatabase()];

    const { leftOut } = await restore(file, () => connect(database));

    expect(leftOut).toEqual([]);
    const tables = Object.entries(await contentsOf(database));
    // These two became movements, whose sums the report below is made of.
    const { cash_records: collections = 0, refunds, ...kept } = await rowCountsIn(file);
    const counts = Object.fromEntries(tables.map(([table, rows]) => [table, rows.length]));
    expect(counts).toMatchObject(kept);
    expect(counts.movements).toBeGreaterThan(collections);

    const server = await startTestServer(database);
    async function signIn(email: string) {
      const { body } = await server.anonymous
        .post('/auth/signIn')
        .send({ email, password: PASSWORD })
        .expect(200);
      const call = (method: 'get' | 'post') => async (url: string) =>
        (await server.anonymous[method](url).auth(body.accessToken, { type: 'bearer' }).expect(200))
          .body;
      return { user: body.user, get: call('get'), post: call('post') };
    }
    try {
      const [owner, customer] = [
        await signIn('owner@example.test'),
        await signIn('customer@example.test'),
      ];
      const shop = `/restaurants/${owner.user.memberships[0].restaurantId}`;

      const [adobo, lomi] = (await customer.get(`${shop}/menu`)).categories[0].items;
      expect(adobo).toMatchObject({ name: 'Adobo', price: 25_000 });
      await server.anonymous.get(lomi.photoUrl).expect('content-type', 'image/webp');

      const { items: orders } = await customer.get('/orders');
      expect(orders).toContainEqual(
        expect.objectContaining({
          note: 'Walang sibuyas, Niño',
          total: 26_815,
          rating: expect.objectContaining({ stars: 5 }),
        }),
      );

      const report = () => owner.get(`${shop}/report?from=2027-01-05&to=2027-01-05`);
      expect(await report()).toMatchObject({
        orderCount: 2,
        grossSales: 56_715,
        cash: { held: 29_900, handedOver: 26_715, shortfall: 100 },
      });
      const onTheRoad = orders.find(({ status }: { status: string }) => status === 'out');
      await owner.post(`/orders/${onTheRoad.id}/deliver`);
      expect(await report()).toMatchObject({ orderCount: 3, grossSales: 86_615 });
    } finally {
      await server.stop();
      await database.remove();
    }
  },
  120_000,
);
