import { createTestDatabase } from '../../../../test/database';
import { signUp } from '../../../../test/people';
import { setUpServer, startTestServer } from '../../../../test/test-server';
import { startTomTomStandIn, TOMTOM_KEY } from '../../../../test/tomtom-stand-in';
import { transact } from '../../../infra/transaction';
import { replaceSource } from '../place-store';

const server = setUpServer();

test("the country's towns are built in, and an import changes the version and fills the tiles", async () => {
  const before = (await server.anonymous.get('/places').expect(200)).body;
  const street = { name: 'Invented Street', kind: 'street' } as const;
  await transact(server.services, ({ db }) =>
    replaceSource(db, {
      name: 'extract',
      credit: '© OpenStreetMap contributors',
      places: [{ ...street, area: 'Uno', city: 'Dos', lat: 14.65, lng: 121.1 }],
      shapes: [
        {
          ...street,
          points: [
            [121.1, 14.65],
            [121.101, 14.651],
          ],
        },
      ],
    }),
  );

  const after = (await server.anonymous.get('/places').expect(200)).body;
  const style = (await server.anonymous.get('/map/style.json').expect(200)).body;
  const tile = async (address: string) =>
    String(
      (
        await server.anonymous
          .get(`/map/streets/${after.version}/${address}`)
          .responseType('blob')
          .expect(200)
      ).body,
    );

  expect([before.credit, before.lines]).toEqual([
    'GeoNames (CC BY 4.0)',
    expect.stringContaining('Marikina'),
  ]);
  expect(after.version).not.toBe(before.version);
  expect(after.lines).toContain('Invented Street\t0\tUno\tDos\t14.65000\t121.10000');
  expect(style).toMatchObject({
    center: [121.1, 14.65],
    sources: { town: { attribution: expect.stringContaining('OpenStreetMap') } },
  });
  expect(await tile('14/13703/7517')).toContain('Invented Street');
  expect(await tile('14/13700/7517')).not.toContain('Invented Street');
  await server.anonymous.get('/map/streets/v/2/4/0').expect(404);
});

test("only the signed-in spend TomTom's quota, its refusals are passed on, and its key is not", async () => {
  const [tomtom, database] = [await startTomTomStandIn(), await createTestDatabase()];
  const keyed = await startTestServer(database, { ...tomtom.settings, LOG_LEVEL: 'silent' });
  try {
    await keyed.anonymous.get('/map/style.json').expect(401);
    await keyed.anonymous.get('/map/tomtom/1/0/0?pass=forged.pass').expect(401);
    expect(tomtom.state.paths).toEqual([]);

    const person = await signUp(keyed);
    const style = await person.get('/map/style.json?scheme=dark').expect(200);
    const tile = () =>
      keyed.anonymous.get(`/map/tomtom/3/6/3${new URL(style.body.sources.town.tiles[0]).search}`);
    await tile().expect(200).expect('cache-control', 'private, max-age=600');
    expect(tomtom.state.paths.at(-1)).toBe('/map/1/tile/basic/night/3/6/3.png');
    expect(style.text).not.toContain(TOMTOM_KEY);

    for (const status of [403, 429]) {
      tomtom.state.status = status;
      expect((await tile().expect(502)).text).not.toContain(TOMTOM_KEY);
    }
    await keyed.anonymous.post('/auth/signOut').send({ refreshToken: person.refreshToken });
    await tile().expect(401);
  } finally {
    tomtom.stop();
    await keyed.stop();
    await database.remove();
  }
});
