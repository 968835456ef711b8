import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A way to the test's own PostgreSQL that can fail as a network does. */
export async function layCable(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isPlugged = true;

  const server = createServer((near) => {
    if (!isPlugged) return void near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function unplug() {
    isPlugged = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    unplug,
    plugIn: () => void (isPlugged = true),
    /** The connections that exist stay open and carry nothing. New ones work. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    async remove() {
      unplug();
      await once(server.close(), 'close');
    },
  };
}
