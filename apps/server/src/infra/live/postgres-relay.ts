import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { RESYNC_TOPIC } from './hub';

const CHANNEL = 'live';
const BATCH_MS = 10;
const RECONNECT_MS = 1_000;
/** PostgreSQL refuses a payload of 8,000 bytes. */
const MAX_BATCH_BYTES = 7_500;

type Message = [topic: string, text: string];

/**
 * Carries live messages between the instances that share one PostgreSQL. They are sent in batches
 * and after commit, because transactions that notify must commit one at a time.
 */
export async function openPostgresRelay(
  pool: pg.Pool,
  log: FastifyBaseLogger,
  deliver: (...message: Message) => void,
) {
  const instance = randomUUID();
  const waiting: string[] = [];
  let flushing: Promise<void> | undefined;
  let listener: pg.Client | undefined;
  let reconnection: NodeJS.Timeout | undefined;

  async function listen() {
    const client = new pg.Client(pool.options);
    listener = client;
    client.on('notification', ({ payload = '[]' }) => {
      const [sender, ...messages] = JSON.parse(payload) as [string, ...Message[]];
      if (sender !== instance) for (const message of messages) deliver(...message);
    });
    client.on('error', (error) =>
      log.warn({ err: error }, 'The live listener lost its connection'),
    );
    client.once('end', () => {
      if (listener === client) reconnection = setTimeout(listenAgain, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function listenAgain() {
    listen().then(
      () => deliver(RESYNC_TOPIC, ''),
      () => listener?.end(),
    );
  }

  async function flush() {
    await new Promise((resolve) => setTimeout(resolve, BATCH_MS));
    while (waiting.length > 0) {
      const payload = `["${instance}",${takeBatch(waiting).join(',')}]`;
      await pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch((error: unknown) => {
        log.warn({ err: error }, 'Live messages did not reach the other instances');
      });
    }
    flushing = undefined;
  }

  await listen();
  return {
    send(...message: Message) {
      waiting.push(JSON.stringify(message));
      flushing ??= flush();
    },
    async close() {
      const client = listener;
      listener = undefined;
      clearTimeout(reconnection);
      await Promise.all([flushing, client?.end()]);
    },
  };
}

function takeBatch(waiting: string[]): string[] {
  let bytes = 0;
  const overflow = waiting.findIndex(
    (message) => (bytes += Buffer.byteLength(message) + 1) > MAX_BATCH_BYTES,
  );
  return waiting.splice(0, overflow === -1 ? waiting.length : Math.max(overflow, 1));
}
