import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_BYTES = 16 * 1024 * 1024;
/** A menu can show an owner's own phone, which should not outlast the account even in memory. */
const KEPT_MS = 5 * 60_000;

/**
 * A large reply that is the same for everyone, so only a public endpoint may give one. It is built
 * once for each `version`, which the handler reads from the database every time, so none is stale.
 */
export class Reusable<Output> {
  constructor(
    readonly version: string,
    readonly build: () => Output | Promise<Output>,
  ) {}
}

export function createReplyCache() {
  const byUrl = new LRUCache<string, { version: string; body: Buffer }>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ version, body }, url) => url.length + version.length + body.length,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  return async function send(reply: FastifyReply, { version, build }: Reusable<unknown>) {
    let known = byUrl.get(reply.request.url);
    if (known?.version !== version) {
      known = { version, body: Buffer.from(reply.serialize(await build()) as string) };
      byUrl.set(reply.request.url, known);
    }
    return reply.type('application/json; charset=utf-8').send(known.body);
  };
}
