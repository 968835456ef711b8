import { once } from 'node:events';
import { Agent, request } from 'node:http';
import supertest from 'supertest';
import { createTown, PASSWORD } from '../../../../packages/contract/test/town';
import { startProcess } from '../../test/command';
import { createTestDatabase } from '../../test/database';
import { startMailServer } from '../../test/mail-server';
import { listen } from '../../test/socket';
import { until } from '../../test/until';

type Process = Awaited<ReturnType<typeof startProcess>>;

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let smtp: Awaited<ReturnType<typeof startMailServer>>;
let first: Process;
let second: Process;

beforeAll(async () => {
  [database, smtp] = await Promise.all([createTestDatabase(), startMailServer()]);
  const start = () => startProcess(database, { SMTP_URL: smtp.url });
  [first, second] = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all([first.stop('SIGKILL'), second.stop('SIGKILL')]);
  await Promise.all([database.remove(), smtp.stop()]);
});

const signIn = ({ url }: Process, email: string, password = PASSWORD) =>
  supertest(url).post('/auth/signIn').send({ email, password });

const tokenOf = async (server: Process, { email }: { email: string }) =>
  (await signIn(server, email).expect(200)).body.accessToken as string;

test('a customer on one server sees staff act on the other, with tokens from either', async () => {
  const [onFirst, onSecond] = [createTown(first.url), createTown(second.url)];
  const customer = await onFirst.newCustomer();
  const shop = await onSecond.openShop(onFirst.centre);
  const board = await listen(second, await tokenOf(first, shop.owner), `order:${shop.id}`);
  const tracking = await listen(first, await tokenOf(second, customer), `user:${customer.id}`);

  const order = await shop.order(customer);
  expect(await board.next('order')).toMatchObject({ orderId: order.id, status: 'placed' });
  await shop.advance(order, 'accept');

  expect(await tracking.next('order', 2)).toMatchObject({ orderId: order.id, status: 'accepted' });
  expect(await tracking.next('notification')).toMatchObject({ orderId: order.id });
});

test('wrong passwords are counted across servers', async () => {
  const { email } = await createTown(first.url).signUp();
  for (let tries = 0; tries < 10; tries += 1)
    await Promise.all([first, second].map((server) => signIn(server, email, 'no').expect(401)));

  await signIn(first, email).expect(429);
  await signIn(second, email).expect(429);
});

test('each mail is sent by one server only', async () => {
  const addresses = Array.from({ length: 20 }, (_, index) => `person${index}@example.test`);
  await Promise.all(
    addresses.map((email, index) =>
      supertest((index % 2 ? first : second).url)
        .post('/auth/code')
        .send({ email })
        .expect(200),
    ),
  );

  const recipients = () => smtp.inbox.accepted.map((mail) => /^To: (\S+)/m.exec(mail)?.[1]);
  await until(() => new Set(recipients()).size === addresses.length);
  expect(recipients().sort()).toEqual(addresses.sort());
});

test('a server that is told to stop finishes its request and ends, and another times its order out', async () => {
  const leaving = await startProcess(database, { DRAIN_SECONDS: '2', ACCEPT_TIMEOUT_SECONDS: '3' });
  const town = createTown(leaving.url);
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  const token = await tokenOf(leaving, customer);
  const here = await listen(leaving, token, `user:${customer.id}`);
  const elsewhere = await listen(first, token, `user:${customer.id}`);
  const unfinished = request(`${leaving.url}/auth/signIn`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(unfinished, 'continue');
  const order = await shop.order(customer);

  const ended = leaving.stop('SIGTERM');
  await until(async () => (await supertest(leaving.url).get('/readyz')).status === 503);
  expect(await here.closed).toBe(1012);
  unfinished.end(JSON.stringify({ email: customer.email, password: PASSWORD }));

  const [response] = await once(unfinished, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toEqual({ status: 0, output: expect.not.stringContaining('error') });
  expect(await elsewhere.next('order', 2)).toMatchObject({
    orderId: order.id,
    status: 'cancelled',
  });
});
