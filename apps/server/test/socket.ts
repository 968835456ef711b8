import { once } from 'node:events';
import type { ServerMessage } from '@food-delivery/contract';
import WebSocket from 'ws';

/** A live connection that keeps all it hears. With no token, it stays signed out. */
export async function listen(
  server: { url: string },
  token: string | undefined,
  ...topics: string[]
) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  const heard: ServerMessage[] = [];
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data: Buffer) => heard.push(JSON.parse(data.toString())));
  await once(socket, 'open');

  async function next(type: ServerMessage['type'], count = 1) {
    const matching = () => heard.filter((message) => message.type === type);
    while (matching().length < count && socket.readyState === socket.OPEN)
      await Promise.race([once(socket, 'message'), closed]);
    return matching()[count - 1];
  }

  let pings = 0;
  /** Returns once the server has dealt with everything sent before. */
  async function settle() {
    socket.send('{"type":"ping"}');
    await next('pong', ++pings);
  }

  if (token !== undefined) socket.send(JSON.stringify({ type: 'auth', token }));
  for (const topic of topics) socket.send(JSON.stringify({ type: 'subscribe', topic }));
  await settle();
  return { socket, heard, closed, next, settle };
}
