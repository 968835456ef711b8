import { once } from 'node:events';
import { clientMessage, topics } from '@food-delivery/contract';
import WebSocket from 'ws';
import { placesIn, toJson, withValueAt, wrongValuesFor } from '../../test/access/wrong-values';
import { newCustomer, signUp } from '../../test/people';
import { openShop } from '../../test/shop';
import { listen } from '../../test/socket';
import { setUpServer } from '../../test/test-server';
import { until } from '../../test/until';

const server = setUpServer({ MAX_ACCOUNT_SOCKETS: '2', MAX_WAITING_ORDERS: '200' });
const small = setUpServer({
  MAX_SOCKETS: '1',
  MAX_GUEST_SOCKETS: '3',
  MAX_ADDRESS_SOCKETS: '2',
  TRUSTED_PROXIES: '127.0.0.1',
});
const CUT = 1006;

test('every message that breaks the contract gets an error, and the line stays up', async () => {
  const person = await signUp(server);
  const right = { body: { type: 'subscribe', topic: topics.user(person.id) } };
  const wrong = placesIn({ body: clientMessage }).flatMap((place) =>
    wrongValuesFor(place, right).map((value) =>
      toJson(withValueAt(right, place.path, value).body, 1_500),
    ),
  );
  const messages = [...wrong, '{', '[]', 'null', '7', '{"valueOf":1}', Buffer.from([0xff, 0])];
  const { socket, heard, settle } = await listen(server, person.token());

  for (const message of messages) socket.send(message);
  await settle();

  expect(heard.slice(2, -1)).toEqual(messages.map(() => ({ type: 'error', code: 'bad-request' })));
  expect(heard.at(-1)?.type).toBe('pong');
});

test("the server's own topics and malformed ones cannot be listened to", async () => {
  const { id, token } = await signUp(server);
  const names = [`rights:${id}`, 'resync', 'user:', `user:${id}:x`, "order:' or 1=1", 'rider:*'];

  const { heard } = await listen(server, token(), ...names);

  expect(heard.slice(1, -1)).toEqual(
    names.map((topic) => ({ type: 'error', code: 'not-found', topic })),
  );
});

test('a message over 4 KB ends the line, and so does a flood', async () => {
  const { id, token } = await signUp(server);
  const [long, flood] = [await listen(server, token()), await listen(server, token())];

  long.socket.send(JSON.stringify({ type: 'ping', more: 'x'.repeat(4_096) }));
  for (let sent = 0; sent < 1_000; sent += 1)
    flood.socket.send(JSON.stringify({ type: 'subscribe', topic: topics.user(id) }));
  await Promise.all([long.settle(), flood.settle()]);

  expect([long.socket.readyState, flood.socket.readyState]).not.toContain(WebSocket.OPEN);
  expect([await long.closed, await flood.closed]).toEqual([1009, CUT]);
});

test('a socket holds 100 topics', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const names = [];
  while (names.length <= 100) names.push(topics.rider((await shop.order(customer)).id));

  const { heard } = await listen(server, customer.token(), ...names);

  expect(heard.filter(({ type }) => type === 'error')).toEqual([
    { type: 'error', code: 'limit-reached', topic: names.at(-1) },
  ]);
});

test("an account's sockets are limited, which troubles nobody else", async () => {
  const [person, neighbour] = [await signUp(server), await signUp(server)];
  const firstAnswer = async ({ token }: typeof person) => (await listen(server, token())).heard[0];
  const { socket } = await listen(server, person.token());
  await listen(server, person.token());

  expect(await firstAnswer(person)).toEqual({ type: 'error', code: 'limit-reached' });
  expect(await firstAnswer(neighbour)).toEqual({ type: 'authenticated' });
  socket.close();
  await until(async () => (await firstAnswer(person))?.type === 'authenticated');
});

test('signed-out sockets are limited by address and in all, and never take a kitchen’s place', async () => {
  const { token } = await signUp(small);
  async function visitFrom(address: string) {
    const socket = new WebSocket(`${small.url.replace('http', 'ws')}/live`, {
      headers: { 'x-forwarded-for': address },
    });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'subscribe', topic: topics.town() }));
    const { type, code } = JSON.parse(String(await once(socket, 'message').then(([data]) => data)));
    return { socket, answer: code ?? type };
  }
  const visits = [];
  for (const host of [1, 1, 1, 2, 3]) visits.push(await visitFrom(`192.0.2.${host}`));
  const silent = new WebSocket(`${small.url.replace('http', 'ws')}/live`);
  await once(silent, 'open');

  const [kitchen, oneTooMany] = [await listen(small, token()), await listen(small, token())];

  expect(visits.map(({ answer }) => answer)).toEqual([
    'subscribed',
    'subscribed',
    'limit-reached',
    'subscribed',
    'limit-reached',
  ]);
  expect(kitchen.heard[0]).toEqual({ type: 'authenticated' });
  expect(await oneTooMany.closed).toBe(1013);
  visits[0]?.socket.close();
  await until(async () => (await visitFrom('192.0.2.3')).answer === 'subscribed');
});

test('a signed-out socket holds 20 topics', async () => {
  const names = Array.from({ length: 21 }, () => topics.restaurant(crypto.randomUUID()));

  const { heard } = await listen(server, undefined, ...names);

  expect(heard.filter(({ type }) => type === 'error')).toEqual([
    { type: 'error', code: 'limit-reached', topic: names.at(-1) },
  ]);
});

describe('a reader that stalls is cut off before 64 MB have been sent its way', () => {
  const MEGABYTES = 64;

  test('by events', async () => {
    const { id, token } = await signUp(server);
    const { socket, settle } = await listen(server, token(), topics.user(id));
    const event = JSON.stringify({ type: 'kitchen', padding: 'x'.repeat(1024 * 1024) });

    socket.pause();
    for (let sent = 0; sent < MEGABYTES; sent += 1)
      server.services.live.deliver(topics.user(id), event);
    socket.resume();
    await settle();

    expect(socket.readyState).not.toBe(WebSocket.OPEN);
  });

  test('by the answers to its own ping frames', async () => {
    const { socket } = await listen(server, (await signUp(server)).token());
    const frame = Buffer.alloc(125);
    const isOpen = () => socket.readyState === WebSocket.OPEN;

    socket.pause();
    for (let sent = 0; sent < MEGABYTES && isOpen(); sent += 1) {
      for (let frames = 1; frames < 8_192; frames += 1) socket.ping(frame);
      await new Promise((resolve) => socket.ping(frame, undefined, resolve));
    }

    const wasCut = !isOpen();
    socket.terminate();
    expect(wasCut).toBe(true);
  });
});
