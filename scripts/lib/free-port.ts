import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the ports that the system hands out by itself, to listeners and to outgoing connections. */
const [LOWEST, HIGHEST] = [20_000, 32_000];
const HOST = '127.0.0.1';

/**
 * A TCP port that stays free until a server takes it, and while that server restarts. The UDP port
 * of the same number is held as a claim, so that tests in other processes pass this one over.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(LOWEST, HIGHEST);
  const claim = createSocket('udp4').unref();
  try {
    await once(claim.bind(port, HOST), 'listening');
    const server = createServer().listen(port, HOST);
    await once(server, 'listening');
    await once(server.close(), 'close');
    return port;
  } catch (error) {
    claim.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort();
  }
}
