import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints } from '@food-delivery/contract';
import type { FastifyInstance } from 'fastify';
import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';
import { buildApp } from '../../app';
import { createHttpServer } from './create-http-server';
import { MAX_WAITING, RUNNING_AT_ONCE } from './lane';
import { shedLoad } from './shed-load';

const server = setUpServer();

/** Takes every connection to the database, until the returned function is called. */
async function stallDatabase() {
  let resume = () => undefined as unknown;
  const resumed = new Promise((resolve) => (resume = () => resolve(undefined)));
  const connections = server.database.databaseUrl ? 10 : 1;
  const hold = () =>
    new Promise<void>(
      (held) => void server.services.db.connection().execute(() => (held(), resumed)),
    );
  await Promise.all(Array.from({ length: connections }, hold));
  return resume;
}

test('a flooded server turns the excess away unstored, serves the kitchen first, and recovers', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const order = await shop.order(customer);
  const app = await buildApp(server.services);
  const send = (person: { token: () => string }, url: string, payload?: object) =>
    app.inject({
      method: payload ? 'POST' : 'GET',
      url,
      payload,
      headers: { authorization: `Bearer ${person.token()}`, 'idempotency-key': 'one-tap' },
    });
  const checkOut = () => send(customer, '/orders', shop.cart(customer));
  const resume = await stallDatabase();

  let served = 0;
  const room = RUNNING_AT_ONCE + MAX_WAITING;
  const flood = Array.from({ length: room + 50 }, async () => {
    const { statusCode } = await send(customer, '/me');
    if (statusCode === 200) served += 1;
    return statusCode;
  });
  await Promise.race(flood);
  const shed = await checkOut();
  const health = app.inject('/healthz').then(({ statusCode }) => statusCode);
  const accepting = send(shop.owner, `/orders/${order.id}/accept`, { prepMinutes: 20 });
  resume();

  expect([shed.statusCode, shed.headers['retry-after'], shed.json().code]).toEqual([
    503,
    '2',
    'overloaded',
  ]);
  expect((await accepting).json().status).toBe('accepted');
  expect(served).toBeLessThan(room / 2);
  expect(await health).toBe(200);
  expect((await Promise.all(flood)).sort()).toEqual([
    ...Array(room).fill(200),
    ...Array(50).fill(503),
  ]);
  expect((await customer.get('/orders')).body.items).toHaveLength(1);
  expect((await checkOut()).statusCode).toBe(201);
  await app.close();
});

describe('a lane is not kept', () => {
  let app: FastifyInstance;
  beforeEach(async () => {
    app = await createHttpServer(server.services);
    shedLoad(app, server.services);
  });
  afterEach(() => app.close());

  async function ask(path: string, count: number) {
    const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
    const sockets = Array.from({ length: count }, () => connect(Number(port), '127.0.0.1'));
    for (const socket of sockets) socket.write(`GET ${path} HTTP/1.1\r\nhost: test\r\n\r\n`);
    return sockets;
  }

  test('by phones that stop reading their replies', async () => {
    const moreThanSocketsBuffer = Buffer.alloc(32 * 1024 * 1024);
    app.get(endpoints.listMyOrders.path, async (_request, reply) =>
      // A stream, as a compressed reply is.
      reply.send(Readable.from([moreThanSocketsBuffer, moreThanSocketsBuffer])),
    );

    const sockets = await ask('/orders', RUNNING_AT_ONCE + 1);

    expect(await Promise.all(sockets.map((socket) => once(socket, 'readable')))).toHaveLength(
      RUNNING_AT_ONCE + 1,
    );
    for (const socket of sockets) socket.destroy();
  });

  test('by downloads that wait for something else', async () => {
    let waiting = 0;
    app.get(endpoints.getReportCsv.path, () => new Promise(() => (waiting += 1)));
    app.get(endpoints.getMe.path, () => 'served');

    const sockets = await ask('/restaurants/1/report.csv', RUNNING_AT_ONCE);
    while (waiting < RUNNING_AT_ONCE) await sleep(5);

    expect((await app.inject('/me')).body).toBe('served');
    for (const socket of sockets) socket.destroy();
  });
});
