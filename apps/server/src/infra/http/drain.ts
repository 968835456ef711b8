import type { FastifyInstance } from 'fastify';

const SERVICE_RESTART = 1012;
const SWEEP_MS = 50;

/** Stops listening and lets requests finish. Whatever is still open at the deadline is cut. */
export async function drain(app: FastifyInstance, deadlineMs: number): Promise<void> {
  const { server, websocketServer } = app;
  for (const socket of websocketServer.clients) socket.close(SERVICE_RESTART);

  // Node closes only the connections that are idle now, and would keep the rest alive afterwards.
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => {
    server.closeAllConnections();
    for (const socket of websocketServer.clients) socket.terminate();
  }, deadlineMs);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
