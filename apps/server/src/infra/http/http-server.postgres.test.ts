import { once } from 'node:events';
import { request } from 'node:http';
import { buildApp } from '../../app';
import { setUpServer } from '../../../test/test-server';
import { readConfig } from '../config';
import { drain } from './drain';

const server = setUpServer();

async function addressSeen(TRUSTED_PROXIES: string, peer: string, forwardedFor: string) {
  const app = await buildApp({ ...server.services, config: readConfig({ TRUSTED_PROXIES }) });
  app.get('/address', ({ ip }) => ip);
  const headers = { 'x-forwarded-for': forwardedFor };
  const { body } = await app.inject({ url: '/address', remoteAddress: peer, headers });
  await app.close();
  return body;
}

test.each([
  ['', '127.0.0.1', '203.0.113.7', '127.0.0.1'],
  ['127.0.0.1', '127.0.0.1', '203.0.113.7', '203.0.113.7'],
  ['127.0.0.1', '198.51.100.2', '203.0.113.7', '198.51.100.2'],
  ['::1, 10.0.0.0/24', '::1', '192.0.2.1, 203.0.113.7, 10.0.0.5', '203.0.113.7'],
])(
  'trusting "%s", a request from %s for "%s" counts against %s',
  async (list, peer, header, seen) => {
    expect(await addressSeen(list, peer, header)).toBe(seen);
  },
);

test.each(['true', '1', '0.0.0.0/0', '10.0.0.0/33', 'proxy.example.test', '127.0.0.1,*'])(
  'TRUSTED_PROXIES cannot be %s',
  (TRUSTED_PROXIES) => {
    expect(() => readConfig({ TRUSTED_PROXIES })).toThrow('must be IP addresses or ranges');
  },
);

test('a request that never finishes does not keep a stopping server alive', async () => {
  const app = await buildApp(server.services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const stalled = request(`${url}/auth/signIn`, { method: 'POST', headers });
  await once(stalled, 'continue');

  const [[error]] = await Promise.all([once(stalled, 'error'), drain(app, 100)]);

  expect(error).toMatchObject({ code: 'ECONNRESET' });
});
