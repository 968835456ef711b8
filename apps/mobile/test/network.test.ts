import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { pickPhoto } from '../src/platform/photos';
import { photoForm } from '../src/platform/picked-photo';
import { device } from './device';

let requestCount = 0;
const echo = createServer((request, response) => {
  requestCount += 1;
  void buffer(request).then((body) => response.end(JSON.stringify({ body: body.toString() })));
});
let url = '';

beforeAll(async () => {
  await once(echo.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(echo.address() as AddressInfo).port}`;
});

afterAll(() => {
  echo.closeAllConnections();
  echo.close();
});

test('fetch reaches a real server only while the phone is online', async () => {
  const before = requestCount;
  device.goOffline();
  await expect(fetch(url)).rejects.toThrow('offline');
  expect(requestCount).toBe(before);

  device.goOnline();
  const response = await fetch(url, { method: 'POST', body: 'hello' });
  expect(await response.json()).toStrictEqual({ body: 'hello' });
});

test('a socket opened while offline closes abnormally', async () => {
  device.goOffline();
  const socket = new WebSocket(url.replace('http', 'ws'));
  const closed = await new Promise((resolve) => socket.addEventListener('close', resolve));
  expect(closed).toMatchObject({ code: 1006 });
});

test('a picked photo is uploaded as the file field of a form', async () => {
  device.setPhotoToPick(Buffer.from('the picture'));
  const photo = await new Promise((resolve) => pickPhoto({ width: 800, height: 600 }, resolve));
  if (typeof photo === 'string') throw new Error(photo);

  const response = await fetch(url, { method: 'POST', body: photoForm(photo) });
  const { body } = await response.json();
  expect(body).toMatch(
    /name="file"; filename=".+\.jpg"\r\nContent-Type: image\/jpeg\r\n\r\nthe picture/,
  );
});
