import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

/**
 * Answers on loopback as Expo's documentation says that its push service does. Expo's library reads
 * the address once, when it loads, so start this before anything is pushed.
 */
export async function startExpoStandIn() {
  const state = {
    status: 200,
    authorization: '',
    batches: [] as Record<string, unknown>[][],
    /** By token: the error that its ticket, or its receipt, carries. */
    ticketErrors: {} as Record<string, string>,
    receiptErrors: {} as Record<string, string>,
  };
  const tokensByTicket = new Map<string, string>();
  const outcome = (error: string | undefined, ok: object) =>
    error ? { status: 'error', message: 'Refused', details: { error } } : { status: 'ok', ...ok };

  function tickets(messages: { to: string }[]) {
    state.batches.push(messages);
    return messages.map(({ to }) => {
      const id = randomUUID();
      tokensByTicket.set(id, to);
      return outcome(state.ticketErrors[to], { id });
    });
  }
  const receipts = ({ ids }: { ids: string[] }) =>
    Object.fromEntries(
      ids.map((id) => [id, outcome(state.receiptErrors[tokensByTicket.get(id) ?? ''], {})]),
    );

  const server = createServer((request, response) => {
    state.authorization = request.headers.authorization ?? '';
    void json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    ).then((body) => {
      if (state.status !== 200) return response.writeHead(state.status).end('Unavailable');
      const data = request.url?.startsWith('/--/api/v2/push/send')
        ? tickets(body as never)
        : receipts(body as never);
      return response
        .writeHead(200, { 'content-type': 'application/json' })
        .end(JSON.stringify({ data }));
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  process.env.EXPO_BASE_URL = url;
  return { url, state, stop: () => server.close().closeAllConnections() };
}
