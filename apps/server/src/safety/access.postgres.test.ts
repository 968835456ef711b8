import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints, isPublicTopic, problem, topics } from '@food-delivery/contract';
import type { FastifyInstance } from 'fastify';
import { assembleCast, CALLERS, type Cast } from '../../test/access/cast';
import { admittedTo, EXPECTED } from '../../test/access/expected-answers';
import { endpointOf, exampleOf, setUpStage } from '../../test/access/stage';
import { undeclaredFields } from '../../test/access/undeclared-fields';
import { listen } from '../../test/socket';

const served = new Set<string>();
function noteRoutes(message: unknown) {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') served.add(`${String(method)} ${url.replace(/\(.*\)/, '')}`);
  });
}
beforeAll(() => subscribe('fastify.initialization', noteRoutes));
afterAll(() => unsubscribe('fastify.initialization', noteRoutes));

const { server, call, takeWrites } = setUpStage();
let sharedCast: Cast;
beforeAll(async () => void (sharedCast = await assembleCast(server)));

const isTopic = ({ row }: { row: string }) => row.startsWith('topic:');
const LINE_MESSAGES = ['authenticated', 'subscribed', 'error', 'pong'];
const SECRETS = /\$argon2|hash"|secret"|"sessionId"|webhookToken/i;

test('every endpoint and topic has one row, and no other route answers', () => {
  const rows = EXPECTED.map(({ row }) => row);
  const names = [...Object.keys(endpoints), ...Object.keys(topics).map((name) => `topic:${name}`)];
  for (const { method, path } of Object.values(endpoints)) served.delete(`${method} ${path}`);

  expect(names.filter((name) => !rows.includes(name))).toEqual([]);
  expect(new Set(rows).size).toBe(rows.length);
  expect([...served].sort()).toEqual([
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /live',
    'GET /openapi.json',
    'GET /r/:slug',
    'GET /r/:slug/',
    'GET /r/:slug/preview.jpg',
  ]);
});

test.each(EXPECTED.filter((row) => !isTopic(row)))('$row', async ({ row, answers }) => {
  const endpoint = endpointOf(row);
  const cast = row === 'deleteMe' ? await assembleCast(server) : sharedCast;
  if (row === 'deleteMe') await endOrdersOf(cast);
  const admitted = admittedTo(answers);
  const given: Record<string, string> = {};

  const forbidden = await exampleOf(row, cast, cast.people[admitted[0] ?? 'owner']);
  await takeWrites();
  for (const name of CALLERS.filter((caller) => !admitted.includes(caller)))
    given[name] = String((await call(endpoint, forbidden, cast, cast.people[name])).status);
  const writtenByTheRefused = await takeWrites();

  for (const name of admitted) {
    const caller = cast.people[name];
    const request = await exampleOf(row, cast, caller);
    const { status, body, text } = await call(endpoint, request, cast, caller);
    given[name] = status < 300 ? 'ok' : `${status} ${text}`;
    expect(text).not.toMatch(SECRETS);
    if (endpoint.output && status < 300) {
      expect(undeclaredFields(endpoint.output.describe(), body)).toEqual([]);
      endpoint.output.validateSync(body, { strict: true });
    }
  }

  expect(given).toEqual(answers);
  expect(writtenByTheRefused).toEqual([]);
});

async function endOrdersOf({ otherCustomer }: Cast) {
  for (const { id } of (await otherCustomer.get('/orders')).body.items)
    await otherCustomer.post(`/orders/${id}/cancel`).expect(200);
}

test.each(EXPECTED.filter(isTopic))('$row', async ({ row, answers }) => {
  const { shop, customer, people, order } = sharedCast;
  const { orderId } = await order(['accept']);
  const topic = {
    'topic:board': topics.board(shop.id),
    'topic:offers': topics.offers(shop.id),
    'topic:owner': topics.owner(shop.id),
    'topic:restaurant': topics.restaurant(shop.id),
    'topic:invites': topics.invites(shop.id),
    'topic:town': topics.town(),
    'topic:dishes': topics.dishes(),
    'topic:rider': topics.rider(orderId),
    'topic:user': topics.user(customer.id),
  }[row];
  const lines = await Promise.all(
    CALLERS.map((name) => listen(server, people[name].token() || undefined, topic ?? '')),
  );

  await people.staff.post(`/orders/${orderId}/ready`).expect(200);
  await people.rider.post(`/orders/${orderId}/dispatch`).expect(200);
  await people.rider.post(`/orders/${orderId}/location`, { lat: 14.65, lng: 121.1 }).expect(200);
  await people.rider.post(`/orders/${orderId}/deliver`).expect(200);
  await shop.addPromotion({ code: `CODE${orderId.slice(0, 8)}` });
  await shop.addItem({ name: `Dish ${orderId}` });
  await shop.owner.post(`${shop.path}/staff`, { email: `${orderId}@example.test` }).expect(201);
  // A public topic gathers its hints, so they can come after the answer to a ping.
  if (isPublicTopic(topic ?? '')) await sleep(500);
  await Promise.all(lines.map(({ settle }) => settle()));

  const given = lines.map(({ heard }, at) => {
    const refusal = heard.find((message) => message.type === 'error');
    const hasHeard = heard.some(({ type }) => !LINE_MESSAGES.includes(type));
    return [CALLERS[at], hasHeard ? 'ok' : refusal && String(problem(refusal.code).status)];
  });
  expect(Object.fromEntries(given)).toEqual(answers);
});
