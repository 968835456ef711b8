import fastify, { type FastifyInstance } from 'fastify';
import { describeFailure } from '../../infra/db/describe-failure';
import type { Services } from '../../infra/services';
import { StartupError } from '../../infra/startup-error';
import { measure } from './measure';

/** Metrics have a port of their own, so that no proxy in front of the API can publish them. */
export async function serveMetrics(app: FastifyInstance, services: Services): Promise<void> {
  const { METRICS_HOST: host, METRICS_PORT: port } = services.config;
  if (port === undefined) return;

  const { report, contentType } = measure(app, services);
  const server = fastify({ forceCloseConnections: true });
  server.get('/metrics', async (_request, reply) => reply.type(contentType).send(await report()));
  app.addHook('onClose', () => server.close());
  await server.listen({ host, port }).catch((error: unknown) => {
    throw new StartupError(`Cannot serve metrics on METRICS_PORT: ${describeFailure(error)}.`);
  });
}
