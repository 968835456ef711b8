import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../app';
import { registerLinkPages } from '../features/discovery';
import { serveMetrics } from '../features/system';
import type { Config } from '../infra/config';
import { describeFailure } from '../infra/db/describe-failure';
import { serveApiReference } from '../infra/http/api-reference';
import { drain } from '../infra/http/drain';
import type { Route } from '../infra/http/routes';
import { serveWebApp } from '../infra/http/serve-web-app';
import { type Routine, startRoutine } from '../infra/scheduler';
import type { Services } from '../infra/services';
import { StartupError } from '../infra/startup-error';
import { routines } from '../routines';

const LAST_REQUESTS_MS = 20_000;

/** Past Node's 511, a crowd that connects at once would each wait a second or more to try again. */
const WAITING_CONNECTIONS = 4_096;

interface ServerOptions {
  webRoot: string;
  extraRoutes?: Route[];
  extraRoutines?: Routine[];
  onReady: () => void;
}

/** Serves until the process is told to stop, and then finishes the work in hand. */
export async function runServer(
  services: Services,
  { webRoot, extraRoutes, extraRoutines = [], onReady }: ServerOptions,
): Promise<void> {
  const app = await buildApp(services, extraRoutes);
  await serveWebApp(app, webRoot);
  registerLinkPages(app, services, webRoot);
  await serveApiReference(app, path.join(webRoot, '../api-reference'));
  await serveMetrics(app, services);
  await app
    .listen({
      host: services.config.HOST,
      port: services.config.PORT,
      backlog: WAITING_CONNECTIONS,
    })
    .catch(async (error: unknown) => {
      await app.close();
      throw new StartupError(`Cannot listen on PORT: ${describeFailure(error)}.`);
    });
  const stops = [...routines, ...extraRoutines].map((routine) => startRoutine(routine, services));
  const told = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  onReady();

  await told;
  services.instance.isDraining = true;
  services.log.info('Stopping');
  // A load balancer goes on sending requests until it has seen that this instance is not ready.
  await sleep(services.config.DRAIN_SECONDS * 1000);
  await Promise.all(stops.map((stop) => stop()));
  await drain(app, LAST_REQUESTS_MS);
}

/** Fails at once, and not after the database has been opened or a town has been built. */
export async function assertCanListen({ HOST, PORT }: Config): Promise<void> {
  const probe = createServer((socket) => socket.destroy()).listen(PORT, HOST);
  try {
    await once(probe, 'listening');
  } catch (error) {
    const isBusy = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
    throw new StartupError(
      isBusy
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${describeFailure(error)}.`,
    );
  }
  await once(probe.close(), 'close');
}
