import supertest from 'supertest';
import { newCustomer, PASSWORD, signUp, uniqueEmail } from '../../test/people';
import { openShop } from '../../test/shop';
import { setUpServer } from '../../test/test-server';
import { placeTransferOrder } from '../../test/transfer-order';

const server = setUpServer({ PUBLIC_URL: 'https://food.example.test' });
const asBearer = (method: 'get' | 'post', path: string, token: string) =>
  supertest(server.url)[method](path).auth(token, { type: 'bearer' });

test('a token is good only as it was issued, and only for its own purpose', async () => {
  const [person, other] = [await signUp(server), await signUp(server)];
  const [head, claims, signature] = person.token().split('.');
  const unsigned = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
  const tokens = [
    `${head}.${other.token().split('.')[1]}.${signature}`,
    `${unsigned}.${claims}.`,
    `${head}.${claims}.`,
    'bnVsbA.bnVsbA.bnVsbA',
    '..',
    person.refreshToken,
  ];
  const refresh = (refreshToken: string) =>
    server.anonymous.post('/auth/refresh').send({ refreshToken });

  for (const token of tokens) await asBearer('get', '/me', token).expect(401);
  await server.anonymous.get(`/me?access_token=${person.token()}`).expect(401);
  await refresh(person.refreshToken.replace('.0.', '.1.')).expect(401);
  await refresh(person.refreshToken).expect(200);
});

test('a field that the contract does not name changes nothing', async () => {
  const { owner, path } = await openShop(server);
  const given = { isEmailVerified: true, emailVerifiedAt: '2020-01-01T00:00:00Z', email: 'a@b.c' };

  expect((await owner.patch('/me', given)).body).toMatchObject({
    isEmailVerified: false,
    email: owner.email,
  });
  await owner
    .patch(path, { approvedAt: given.emailVerifiedAt, starTotal: 5, ratingCount: 1 })
    .expect(200);
  expect((await owner.get(path)).body.rating).toBeNull();
  expect((await owner.get(`${path}/payment-accounts`)).body.isApproved).toBe(false);
});

test('another site cannot use the refresh cookie', async () => {
  const { email } = await signUp(server);
  const transport = { 'x-session-transport': 'cookie' };
  const { headers } = await server.anonymous
    .post('/auth/signIn')
    .set(transport)
    .send({ email, password: PASSWORD });
  const [cookie = '', ...attributes] = headers['set-cookie']?.[0]?.split('; ') ?? [];
  const elsewhere = { cookie, origin: 'https://other.example.test' };

  expect(attributes).toEqual(
    expect.arrayContaining(['Path=/auth', 'HttpOnly', 'Secure', 'SameSite=Strict']),
  );
  // All that a browser sends for another site without asking first.
  for (const path of ['/auth/signOut', '/auth/refresh', '/auth/signIn']) {
    for (const type of ['text/plain', 'application/x-www-form-urlencoded'])
      await server.anonymous.post(path).set(elsewhere).type(type).send('{}').expect(415);
    expect((await server.anonymous.post(path).set(elsewhere)).text).not.toContain('accessToken');
    const asking = await server.anonymous
      .options(path)
      .set({ ...elsewhere, 'access-control-request-method': 'POST' });
    expect(Object.keys(asking.headers).filter((name) => name.startsWith('access-control'))).toEqual(
      [],
    );
  }
  await server.anonymous
    .get('/me')
    .set({ cookie, ...transport })
    .expect(401);
  await server.anonymous
    .post('/auth/refresh')
    .set({ cookie, ...transport })
    .expect(200);
});

test('a first password, which unlocks grave changes, needs a sign-in of the last 15 minutes', async () => {
  const email = uniqueEmail();
  async function signInByCode() {
    await server.anonymous.post('/auth/code').send({ email }).expect(200);
    await server.runRoutines();
    const code = /\d{6}/.exec(server.mail.findLast(({ to }) => to === email)?.body ?? '')?.[0];
    return (await server.anonymous.post('/auth/code').send({ email, code }).expect(200)).body;
  }
  const setPassword = ({ accessToken }: { accessToken: string }) =>
    asBearer('post', '/me/password', accessToken).send({ password: PASSWORD });
  const { refreshToken } = await signInByCode();

  server.clock.advance(15 * 60 + 1);
  const renewed = await server.anonymous.post('/auth/refresh').send({ refreshToken });

  expect((await setPassword(renewed.body)).body.code).toBe('sign-in-again');
  await setPassword(await signInByCode()).expect(204);
});

test('someone who was removed cannot read an order again by repeating a command', async () => {
  const shop = await openShop(server);
  const [cook, order] = [await shop.hire(), await shop.order(await newCustomer(server))];
  const accept = () =>
    cook.post(`/orders/${order.id}/accept`, { prepMinutes: 5 }).set('idempotency-key', 'once');
  await accept().expect(200);
  await accept().expect(200);

  await shop.owner.delete(`${shop.path}/staff/${cook.staffId}`).expect(204);

  await accept().expect(404);
});

test('nobody is asked to send money to a restaurant that has been suspended', async () => {
  const { shop, customer, path } = await placeTransferOrder(server);
  const accounts = async () => (await customer.get(`${path}/transfer`).expect(200)).body.accounts;
  expect(await accounts()).toHaveLength(1);

  await server.services.db
    .updateTable('restaurants')
    .set({ suspendedAt: new Date() })
    .where('id', '=', shop.id)
    .execute();

  expect(await accounts()).toEqual([]);
});
