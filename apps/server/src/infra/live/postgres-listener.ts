import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

export const CHANNEL = 'live';
export const LISTEN = `listen ${CHANNEL}`;

interface ListenerOptions {
  connection: pg.ClientConfig;
  log: FastifyBaseLogger;
  onPayload: (payload: string) => void;
  /** Called once it listens again. What was sent in between is gone. */
  onRecovered: () => void;
  heartbeatMs?: number;
}

const RECONNECT_MS = 1_000;

/** Keeps one connection listening. A failover or a firewall can cut it silently, so it is tested. */
export async function keepListening(options: ListenerOptions) {
  const { connection, log, onPayload, onRecovered, heartbeatMs = 5_000 } = options;
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isListening = false;

  async function listen() {
    const own = new pg.Client({ ...connection, pipeline: false, query_timeout: heartbeatMs });
    client = own;
    own.on('notification', ({ payload }) => onPayload(payload ?? ''));
    own.on('error', (error) => replace(own, error));
    await own.connect();
    await beat(own);
  }

  /** Listening a second time changes nothing, and shows that the connection answers. */
  async function beat(own: pg.Client) {
    await own.query(LISTEN);
    if (client !== own) return;
    isListening = true;
    timer = setTimeout(
      () => void beat(own).catch((error: unknown) => replace(own, error)),
      heartbeatMs,
    );
  }

  function replace(lost: pg.Client | undefined, error: unknown) {
    if (!lost || client !== lost) return;
    if (isListening) log.warn({ err: error }, 'The live listener lost its connection');
    close();
    timer = setTimeout(() => {
      const attempt = listen();
      const own = client;
      attempt.then(onRecovered, (cause: unknown) => replace(own, cause));
    }, RECONNECT_MS);
  }

  /** A polite goodbye would wait for ever on a dead connection. */
  function close() {
    clearTimeout(timer);
    isListening = false;
    const own = client;
    client = undefined;
    void own?.end();
    own?.connection.stream.destroy();
  }

  await listen().catch((error: unknown) => {
    close();
    throw error;
  });
  return { isListening: () => isListening, close };
}
