import { once } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import supertest from 'supertest';
import { startProcess } from '../../test/command';
import { signUp } from '../../test/people';
import { setUpServer } from '../../test/test-server';
import { until } from '../../test/until';
import { buildApp } from '../app';

// The requests go to a process of its own with a small heap, which ends if it holds what it refuses.
const server = setUpServer();
let capped: Awaited<ReturnType<typeof startProcess>>;
beforeAll(async () => {
  capped = await startProcess(server.database, { NODE_OPTIONS: '--max-old-space-size=192' });
});
afterEach(() => supertest(capped.url).get('/healthz').expect(200));
afterAll(() => capped.stop('SIGKILL'));

const MEGABYTE = 1024 * 1024;
const FORM = 'multipart/form-data; boundary=b';
const FILE_HEAD = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const newOwner = () => signUp(server, { role: 'owner' });

/** A request whose body is not finished, so any answer comes before the body has been read. */
function begin(path: string, type: string, token: string, start: string, length?: number) {
  const headers = { 'content-type': type, authorization: `Bearer ${token}` };
  const sending = request(capped.url + path, { method: 'POST', headers, agent: false });
  if (length) sending.setHeader('content-length', length);
  sending.on('error', () => undefined).write(start);
  return sending;
}

async function statusOf(sending: ClientRequest) {
  const [{ statusCode }] = (await once(sending, 'response')) as [IncomingMessage];
  sending.destroy();
  return statusCode;
}

const sendPhoto = (token: string, file: Buffer) =>
  supertest(capped.url)
    .post('/photos')
    .auth(token, { type: 'bearer' })
    .attach('file', file, 'a.png');

const pixel = () => sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });

test('a body that is too large is refused unread, whether or not it says its length', async () => {
  const signIn = (start: string, length?: number) =>
    statusOf(begin('/auth/signIn', 'application/json', '', start, length));

  expect(await signIn('{', 1024 * MEGABYTE)).toBe(413);
  expect(await signIn(' '.repeat(512 * 1024 + 1))).toBe(413);
});

test('the largest bodies that are read are refused as input, many at once', async () => {
  const bodies = [
    `{"name":"a${'\u0301\u0316'.repeat(130_000)}"}`,
    `{"name":${'['.repeat(250_000)}${']'.repeat(250_000)}}`,
    `{"email":"${'a@a.'.repeat(130_000)}"}`,
    `{${Array.from({ length: 40_000 }, (_unused, key) => `"${key}a":0`).join()}}`,
  ];
  const replies = await Promise.all(
    [...bodies, ...bodies, ...bodies].map((body) =>
      supertest(capped.url).post('/auth/signUp').type('json').send(body),
    ),
  );

  expect(new Set(replies.map(({ body }) => body.code))).toEqual(new Set(['invalid-input']));
});

test('a photo is refused for its bytes, for its pixels and for its format', async () => {
  const token = (await newOwner()).token();
  const png = await pixel().png().toBuffer();
  const vast = Buffer.from(png);
  vast.writeUInt32BE(8_001, 16);
  vast.writeUInt32BE(8_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script/></svg>';

  await sendPhoto(token, Buffer.concat([png], 10 * MEGABYTE)).expect(201);
  await sendPhoto(token, Buffer.concat([png], 10 * MEGABYTE + 1)).expect(413);
  expect((await sendPhoto(token, vast)).body).toMatchObject({ status: 413, limit: 64_000_000 });
  for (const file of [Buffer.from(svg), await pixel().tiff().toBuffer(), png.subarray(0, 40)])
    await sendPhoto(token, file).expect(400);
  for (const format of ['jpeg', 'webp'] as const)
    await sendPhoto(token, await pixel().toFormat(format).toBuffer()).expect(201);
});

test('an owner has 12 uploads at once and a server 24, until they end or break off', async () => {
  const [first, second, third] = await Promise.all([newOwner(), newOwner(), newOwner()]);
  const png = await pixel().png().toBuffer();
  const stalled: ClientRequest[] = [];
  function stall(count: number, { token }: typeof first) {
    const begun = Array.from({ length: count }, () => begin('/photos', FORM, token(), FILE_HEAD));
    stalled.push(...begun);
    return Promise.any(begun.map(statusOf));
  }

  expect(await stall(13, first)).toBe(429);
  await sendPhoto(third.token(), png).expect(201);
  expect(await stall(13, second)).toBe(429);
  await sendPhoto(third.token(), png).expect(429);

  for (const sending of stalled) sending.destroy();
  await until(async () => (await sendPhoto(first.token(), png)).status === 201);
});

test('a connection on which nothing moves is given two minutes', async () => {
  const app = await buildApp(server.services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const timeouts: (number | undefined)[] = [];
  app.server.on('request', ({ socket }) => timeouts.push(socket.timeout));

  await supertest(url).get('/places').expect(200);
  await app.close();

  expect(timeouts).toEqual([120_000]);
});
