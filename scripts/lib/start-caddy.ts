import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, fetch as fetchWith, WebSocket } from 'undici';
import { findProgram } from './find-program';
import { ROOT } from './root';

const POLL_MS = 100;
const MAX_POLLS = 300;

// It listens on loopback alone, asks nobody for a certificate, and changes nothing on the machine.
const FOR_A_TEST = `{
  admin off
  local_certs
  skip_install_trust
  auto_https disable_redirects
  default_bind 127.0.0.1
}
`;

/** Runs the example Caddyfile, with only its host name and its instances changed. */
export async function startCaddy(port: number, instances: { url: string }[]) {
  const program = findProgram('caddy');
  if (!program) throw new Error('This check needs Caddy on PATH.');
  const folder = await mkdtemp(path.join(tmpdir(), 'food-delivery-caddy-'));
  const example = (await readFile(path.join(ROOT, 'deploy/Caddyfile'), 'utf8'))
    .replace('food.example.com', `localhost:${port}`)
    .replace('127.0.0.1:3000', instances.map(({ url }) => new URL(url).host).join(' '));
  await writeFile(path.join(folder, 'Caddyfile'), FOR_A_TEST + example);

  const env = { HOME: folder, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder };
  const caddy = spawn(program, ['run'], { cwd: folder, env, stdio: ['ignore', 'ignore', 'pipe'] });
  const closed = once(caddy, 'close');
  let output = '';
  caddy.stderr.setEncoding('utf8').on('data', (text: string) => (output += text));
  async function stop() {
    caddy.kill('SIGKILL');
    await closed;
    await rm(folder, { recursive: true });
  }

  const url = `https://localhost:${port}`;
  async function connect() {
    const ca = await readFile(path.join(folder, 'caddy/pki/authorities/local/root.crt'));
    const dispatcher = new Agent({ connect: { ca } });
    await fetchWith(`${url}/readyz`, { dispatcher });
    return dispatcher;
  }

  for (let polls = 0; polls < MAX_POLLS && caddy.exitCode === null; polls += 1) {
    const dispatcher = await connect().catch(() => sleep(POLL_MS));
    if (!dispatcher) continue;
    return {
      url,
      stop,
      fetch: ((address: string, init?: object) =>
        fetchWith(address, { ...init, dispatcher })) as unknown as typeof fetch,
      openSocket: (route: string) =>
        new WebSocket(`wss://localhost:${port}${route}`, { dispatcher }),
    };
  }
  await stop();
  throw new Error(`Caddy did not start. It printed:\n${output}`);
}
