import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { routeOf } from '../../infra/http/request-log';
import { countJobs } from '../../infra/outbox/outbox-store';
import type { Services } from '../../infra/services';

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** Starts measuring, and returns what writes the figures out. No label names a person or an order. */
export function measure(app: FastifyInstance, { db, clock, instance, log }: Services) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const named = (name: string, help: string) => ({
    name: `food_delivery_${name}`,
    help,
    registers: [registry],
  });
  const gauge = (name: string, help: string, ...labelNames: string[]) =>
    new Gauge({ ...named(name, help), labelNames });

  const requests = new Histogram({
    ...named('request_seconds', 'Time taken to answer a request.'),
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const sockets = gauge('live_sockets', 'Open live connections.');
  const listening = gauge('live_listening', '1 while this instance hears the others.');
  const databaseUp = gauge('database_up', '1 if the database answered this scrape.');
  const queue = gauge('database_queue', 'Queries that are waiting for a connection.');
  const jobs = gauge('outbox_jobs', 'Jobs that are waiting, or have failed.', 'kind', 'state');
  const jobAge = gauge('outbox_oldest_seconds', 'Age of the oldest waiting job.', 'kind');

  async function report() {
    sockets.set(app.websocketServer.clients.size);
    listening.set(Number(instance.isListening()));
    queue.set(instance.waitingQueries());
    const counts = await countJobs(db).catch((error: unknown) => {
      log.warn({ err: error }, 'The outbox could not be counted');
    });
    databaseUp.set(counts ? 1 : 0);
    jobs.reset();
    jobAge.reset();
    for (const { kind, waiting, failed, waitingSince } of counts ?? []) {
      jobs.set({ kind, state: 'waiting' }, waiting);
      jobs.set({ kind, state: 'failed' }, failed);
      if (waitingSince)
        jobAge.set({ kind }, (clock.now().getTime() - Date.parse(waitingSince)) / 1000);
    }
    return registry.metrics();
  }
  return { report, contentType: registry.contentType };
}
