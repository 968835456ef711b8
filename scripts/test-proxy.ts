// Runs deploy/Caddyfile in front of two instances on loopback, with a certificate of Caddy's own.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { PASSWORD, createTown } from '../packages/contract/test/town';
import { buildStale } from './build/build-stale';
import { freePort } from './lib/free-port';
import { runScript } from './lib/run-script';
import { startCaddy } from './lib/start-caddy';
import { startPostgres } from './lib/start-postgres';
import { startServer } from './lib/start-server';

/** Stopping the next instance before the proxy has seen this one return would leave it none. */
const PROXY_NOTICES_MS = 5_000;

runScript(async () => {
  await buildStale();
  const port = await freePort();
  const settings = {
    DATABASE_URL: await startPostgres(),
    PUBLIC_URL: `https://localhost:${port}`,
    TRUSTED_PROXIES: '127.0.0.1',
    DRAIN_SECONDS: '5',
  };
  const start = () => startServer({ command: 'serve', settings });
  const servers = await Promise.all([start(), start()]);
  try {
    const proxy = await startCaddy(port, servers);
    await check(proxy, servers).finally(proxy.stop);
  } finally {
    await Promise.all(servers.map((server) => server.remove()));
  }
});

async function check(
  proxy: Awaited<ReturnType<typeof startCaddy>>,
  servers: Awaited<ReturnType<typeof startServer>>[],
) {
  const town = createTown(proxy.url, proxy.fetch);
  const [shop, customer] = [await town.openShop(), await town.newCustomer()];
  assert.equal((await proxy.fetch(`${proxy.url}/app/`)).status, 200);

  const signIn = await proxy.fetch(`${proxy.url}/auth/signIn`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-session-transport': 'cookie' },
    body: JSON.stringify({ email: shop.owner.email, password: PASSWORD }),
  });
  assert.match(signIn.headers.get('set-cookie') ?? '', /; Secure/);
  console.log('ok   HTTPS serves the app, and its cookie is Secure');

  const socket = proxy.openSocket('/live');
  async function hear(type: string) {
    const signal = AbortSignal.timeout(30_000);
    while (!heard.some((message) => message.includes(`"type":"${type}"`)))
      await once(socket, 'message', { signal });
  }
  const heard: string[] = [];
  socket.addEventListener('message', ({ data }) => heard.push(String(data)));
  await once(socket, 'open');
  const { accessToken: token } = (await signIn.json()) as { accessToken: string };
  socket.send(JSON.stringify({ type: 'auth', token }));
  socket.send(JSON.stringify({ type: 'subscribe', topic: `order:${shop.id}` }));
  await hear('subscribed');
  await shop.order(customer);
  await hear('order');
  console.log('ok   an order reaches the board over a WebSocket');

  let orders = 0;
  for (const server of servers) {
    const progress = { isRestarted: false };
    const restart = server
      .restart()
      .then(() => sleep(PROXY_NOTICES_MS))
      .finally(() => (progress.isRestarted = true));
    for (; !progress.isRestarted; orders += 1)
      await shop.advance(await shop.order(customer), 'reject');
    await restart;
  }
  console.log(`ok   no request failed in ${orders} orders while each instance restarted`);
}
