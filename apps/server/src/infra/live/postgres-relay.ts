import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { RESYNC_TOPIC } from './hub';
import { CHANNEL, keepListening } from './postgres-listener';

const BATCH_MS = 10;
const RETRY_MS = 1_000;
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
  let retry: NodeJS.Timeout | undefined;

  const listener = await keepListening({
    connection: pool.options,
    log,
    onPayload(payload) {
      const [sender, ...messages] = JSON.parse(payload) as [string, ...Message[]];
      if (sender !== instance) for (const message of messages) deliver(...message);
    },
    onRecovered: () => deliver(RESYNC_TOPIC, ''),
  });

  function send(...message: Message) {
    waiting.push(JSON.stringify(message));
    flushing ??= flush();
  }

  async function flush() {
    await new Promise((resolve) => setTimeout(resolve, BATCH_MS));
    while (waiting.length > 0) {
      const payload = `["${instance}",${takeBatch(waiting).join(',')}]`;
      await pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(giveUpOnBacklog);
    }
    flushing = undefined;
  }

  /** The others cannot know that they missed something, so their clients are told to refetch. */
  function giveUpOnBacklog(error: unknown) {
    log.warn({ err: error }, 'Live messages did not reach the other instances');
    waiting.length = 0;
    clearTimeout(retry);
    retry = setTimeout(() => send(RESYNC_TOPIC, ''), RETRY_MS);
  }

  return {
    send,
    isListening: listener.isListening,
    async close() {
      listener.close();
      await flushing;
      clearTimeout(retry);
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
