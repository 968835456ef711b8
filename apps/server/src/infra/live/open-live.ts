import type { FastifyBaseLogger } from 'fastify';
import type { Connection } from '../db/connect';
import { createLiveHub } from './hub';
import { openPostgresRelay } from './postgres-relay';

/** The embedded database serves one instance, so it needs no relay. */
export async function openLive({ engine, pool }: Connection, log: FastifyBaseLogger) {
  const hub = createLiveHub((topic, text) => relay?.send(topic, text));
  const relay: Awaited<ReturnType<typeof openPostgresRelay>> | undefined =
    engine === 'postgres' ? await openPostgresRelay(pool, log, hub.deliver) : undefined;
  return {
    hub,
    isListening: () => relay?.isListening() ?? true,
    close: async () => relay?.close(),
  };
}
