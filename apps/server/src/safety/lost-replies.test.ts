import { endpoints } from '@food-delivery/contract';
import { HOME, PASSWORD, signUp, uniqueEmail } from '../../test/people';
import { openShop, RESTAURANT } from '../../test/shop';
import { setUpServer } from '../../test/test-server';
import { MINUTE } from '../infra/clock';
import { sha256 } from '../infra/digest';

const server = setUpServer();

const ADDRESS = { label: 'Home', line: '12 Sampaguita Street', ...HOME };
const KEYED_ELSEWHERE = ['signUp', 'placeOrder', 'confirmHandover', 'sendSampleOrder'];

test('whatever is created twice with one key is the same thing', async () => {
  const { owner, path, categoryId } = await openShop(server);
  const dates = { startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
  const creates = {
    createAddress: ['/addresses', ADDRESS],
    createRestaurant: ['/restaurants', RESTAURANT],
    createCategory: [`${path}/categories`, { name: 'Drinks' }],
    createItem: [`${path}/items`, { categoryId, name: 'Turon', price: 3500 }],
    createPromotion: [`${path}/promotions`, { code: 'FREE', type: 'freeDelivery', ...dates }],
    inviteStaff: [`${path}/staff`, { email: uniqueEmail() }],
  } as const;

  for (const [name, [url, body]] of Object.entries(creates)) {
    const send = () => owner.post(url, body).set('Idempotency-Key', name).expect(201);
    expect((await send()).body).toEqual((await send()).body);
  }
  const all = Object.entries(endpoints).filter(([, one]) => 'status' in one && 'idempotent' in one);
  expect(all.map(([name]) => name).sort()).toEqual(
    [...Object.keys(creates), ...KEYED_ELSEWHERE].sort(),
  );
});

test('a corrected repeat makes nothing, and names what the first made', async () => {
  const person = await signUp(server);
  const save = (body: object) => person.post('/addresses', body).set('Idempotency-Key', 'home');
  const { id } = (await save(ADDRESS).expect(201)).body;

  const { body } = await save({ ...ADDRESS, line: '21 Sampaguita Street' }).expect(422);

  expect(body).toMatchObject({ code: 'idempotency-key-reused', resultId: id });
  expect((await person.get('/addresses')).body.items).toHaveLength(1);
});

test('a repeated invite gives the link that works now, and joining can be repeated', async () => {
  const [{ owner, path }, cook] = await Promise.all([openShop(server), signUp(server)]);
  const invite = (key: string) =>
    owner.post(`${path}/staff`, { email: cook.email }).set('Idempotency-Key', key);
  const first = (await invite('first').expect(201)).body;
  await invite('second').expect(201);
  const { inviteToken } = (await invite('first').expect(201)).body;

  await cook.post('/staff/join', { inviteToken: first.inviteToken }).expect(404);
  const join = () => cook.post('/staff/join', { inviteToken }).set('Idempotency-Key', 'join');
  expect((await join().expect(200)).body).toEqual((await join().expect(200)).body);
  const spent = await server.anonymous.get(`/staff/invites/${inviteToken}`).expect(404);
  expect(`/restaurants/${spent.body.restaurantId}`).toBe(path);
  await cook.post('/staff/join', { inviteToken }).expect(404);
  expect((await invite('first').expect(404)).body.code).toBe('invite-invalid');
});

test('a repeated sign-up is signed in for ten minutes, and only with its password', async () => {
  const key = uniqueEmail();
  const profile = { email: uniqueEmail(), name: 'Ana', phone: '0917 123 4567', role: 'customer' };
  const send = (password = PASSWORD) =>
    server.anonymous
      .post('/auth/signUp')
      .set('Idempotency-Key', key)
      .send({ ...profile, password });
  const { user } = (await send().expect(201)).body;

  const { accessToken } = (await send().expect(201)).body;
  const me = await server.anonymous.get('/me').auth(accessToken, { type: 'bearer' }).expect(200);
  expect(me.body.id).toBe(user.id);
  const { body } = await send('another-password').expect(422);
  expect(body).not.toHaveProperty('resultId');

  const kept = await server.services.db
    .selectFrom('idempotencyKeys')
    .select(['key', 'fingerprint'])
    .where('resultId', '=', user.id)
    .execute();
  const shortHash = (text: string) => Buffer.from(sha256(text), 'hex').subarray(0, 16);
  const fingerprint = shortHash(JSON.stringify(['/auth/signUp', profile]));
  expect(kept).toEqual([{ key: shortHash(key), fingerprint }]);

  server.clock.advance(11 * MINUTE);
  expect((await send().expect(409)).body.code).toBe('email-taken');
});
