import { request } from 'node:http';
import { demoEndpoints, type Endpoint, endpoints } from '@food-delivery/contract';
import type supertest from 'supertest';
import { setUpServer } from '../test/test-server';
import { readConfig } from './infra/config';
import { loadInstallation } from './infra/installation';

const server = setUpServer();
const served: [string, Endpoint][] = Object.entries(endpoints).filter(
  ([name]) => !(name in demoEndpoints),
);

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

test('a POST in chunks with no type counts as having no body, unless it has one', async () => {
  const statusOf = (path: string, content = '') =>
    new Promise((resolve) => {
      const options = { method: 'POST', headers: { 'transfer-encoding': 'chunked' } };
      request(server.url + path, options, (reply) => resolve(reply.resume().statusCode)).end(
        content,
      );
    });

  expect(await statusOf('/auth/signOut')).toBe(
    (await server.anonymous.post('/auth/signOut')).status,
  );
  expect(await statusOf('/auth/signOut', '{}')).toBe(415);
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
    properties: {
      prepMinutes: { type: 'integer', minimum: 1, maximum: 240 },
      seen: expect.objectContaining({ type: 'object' }),
    },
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
