import { randomUUID } from 'node:crypto';
import { demoEndpoints, type Endpoint, endpoints, pathOf } from '@food-delivery/contract';
import supertest from 'supertest';
import { newCustomer } from '../test/people';
import { openShop } from '../test/shop';
import { setUpServer } from '../test/test-server';
import { readConfig } from './infra/config';
import { loadInstallation } from './infra/installation';

const server = setUpServer();
const served: [string, Endpoint][] = Object.entries(endpoints).filter(
  ([name]) => !(name in demoEndpoints),
);

function call(endpoint: Endpoint, ids: object, token = '') {
  const params = new Proxy(ids as Record<string, string>, {
    get: (known, name: string) => known[name] ?? randomUUID(),
  });
  const method = endpoint.method.toLowerCase() as 'get';
  const request = supertest(server.url)[method](pathOf(endpoint, { params }));
  return request.auth(token, { type: 'bearer' });
}

test('each access rule turns away those whom it should', async () => {
  const [shop, other, customer] = [
    await openShop(server),
    await openShop(server),
    await newCustomer(server),
  ];
  const cook = await shop.hire();
  const ids = { restaurantId: shop.id, orderId: (await shop.order(customer)).id };
  const input = {
    prepMinutes: 5,
    reason: 'No',
    riderId: cook.id,
    receiptIssued: true,
    minutes: 5,
    money: 'kept',
    isRefunded: true,
    isShown: true,
    claimId: cook.id,
    reference: '1234',
    provider: 'a',
    accountName: 'a',
    accountNumber: 'a',
    lat: 1,
    lng: 1,
  };
  const outsiders = {
    owner: [403, cook, customer, other.owner],
    staff: [403, customer, other.owner],
    'order-party': [404, other.owner],
  } as const;

  for (const [name, endpoint] of served.filter(([, { access }]) => access !== 'anyone')) {
    expect([name, (await call(endpoint, ids, 'forged')).status]).toEqual([name, 401]);
    if (!(endpoint.access in outsiders)) continue;
    const [status, ...people] = outsiders[endpoint.access as keyof typeof outsiders];
    for (const person of people) {
      const reply = await call(endpoint, ids, person.token()).send(endpoint.body && input);
      expect([name, reply.status]).toEqual([name, status]);
    }
  }
});

test('no body, however wrong, gives anything but a problem or a success', async () => {
  const shop = await openShop(server);
  const ids = { restaurantId: shop.id, itemId: shop.item.id, categoryId: shop.categoryId };
  const junk = [
    null,
    true,
    -1,
    1e300,
    '',
    '\u0000',
    'x'.repeat(2000),
    [],
    [null],
    [[]],
    {},
    { mon: [null] },
    [{ choices: [null] }],
  ];

  for (const [name, endpoint] of served) {
    if (!endpoint.body) continue;
    const fields = Object.keys(endpoint.body.fields);
    const bodies = junk.map((value) =>
      JSON.stringify(Object.fromEntries(fields.map((field) => [field, value]))),
    );
    for (const body of [...bodies, '{', '[]', '"text"', '']) {
      const { status } = await call(endpoint, ids, shop.owner.token()).type('json').send(body);
      expect([name, body.slice(0, 60), status < 500]).toEqual([name, body.slice(0, 60), true]);
    }
  }
});

test('what the framework itself refuses is a problem document too', async () => {
  const codeOf = async (request: supertest.Test) =>
    (await request.expect('content-type', /problem\+json/)).body.code;
  const signIn = () => server.anonymous.post('/auth/signIn');

  expect(await codeOf(server.anonymous.get('/nowhere'))).toBe('not-found');
  expect(await codeOf(server.anonymous.get('/restaurants/not-an-id'))).toBe('not-found');
  expect(await codeOf(server.anonymous.get('/restaurants/%E0%A4%A'))).toBe('bad-request');
  expect(await codeOf(signIn().type('text').send('hello'))).toBe('unsupported-media-type');
  expect(await codeOf(signIn().send({ email: 'x'.repeat(600_000) }))).toBe('too-large');
});

test('the demo and the test pay page do not exist on a real server', async () => {
  await server.anonymous.post('/demo/signIn').send({ role: 'owner' }).expect(404);
  await server.anonymous.get('/pay/anything').expect(404);
  expect((await server.anonymous.get('/info')).body).toMatchObject({
    isDemo: false,
    payments: 'transfer',
  });
});

test('the OpenAPI document has every endpoint, with types, limits and nulls intact', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json').expect(200)).body;
  const names = Object.values<object>(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  const { requestBody, responses } = paths['/orders/{orderId}/accept'].post;

  expect(names.sort()).toEqual(served.map(([name]) => name).sort());
  expect(requestBody.content['application/json'].schema).toEqual({
    type: 'object',
    required: ['prepMinutes'],
    properties: { prepMinutes: { type: 'integer', minimum: 1, maximum: 240 } },
  });
  const { refundStatus } = responses[200].content['application/json'].schema.properties;
  expect([refundStatus.type.sort(), refundStatus.enum]).toEqual([
    ['null', 'string'],
    ['due', 'done', null],
  ]);
});

test.each([
  [{ PORT: '80a' }, 'The setting PORT must be a whole number from 1 to 65535.'],
  [{ COUNTRY: 'Philippines' }, 'The setting COUNTRY must be a two-letter country code such as PH.'],
  [
    { SMTP_URL: 'user:secret@mail' },
    'The setting SMTP_URL must be a URL that starts with smtp:// or smtps://.',
  ],
  [{ PAYMENTS: 'card' }, 'The setting PAYMENTS must be one of transfer, test.'],
])('the setting %j stops the start with one line', (settings, line) => {
  expect(() => readConfig(settings)).toThrow(new Error(line));
});

test("a database's currency cannot be changed after its first start", async () => {
  await expect(
    loadInstallation(server.services.db, readConfig({ CURRENCY: 'usd' })),
  ).rejects.toThrow('CURRENCY is USD, but this database was set up for PHP.');
});
