import type { WebSocket } from '@fastify/websocket';
import {
  check,
  clientMessage,
  isProblem,
  LIVE_PATH,
  problem,
  type ServerMessage,
} from '@food-delivery/contract';
import type { FastifyInstance } from 'fastify';
import { createQuota, type Quota } from '../../infra/quota';
import type { Services } from '../../infra/services';
import { openSubscriber, type Subscriber } from './subscriber';

const AUTH_SECONDS = 10;
const MAX_WAITING_MESSAGES = 200;
/** A reader this far behind is better served by reconnecting and refetching. */
const MAX_UNSENT_BYTES = 256 * 1024;

const POLICY_VIOLATION = 1008;
const SERVER_ERROR = 1011;
const TRY_AGAIN_LATER = 1013;

export function registerLiveChannel(app: FastifyInstance, services: Services): void {
  const { MAX_SOCKETS, MAX_ACCOUNT_SOCKETS } = services.config;
  const takePlace = createQuota({ total: Infinity, each: MAX_ACCOUNT_SOCKETS });
  app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    // A closing handshake would let the other side hold the socket open.
    if (app.websocketServer.clients.size > MAX_SOCKETS) socket.terminate();
    else serve(socket, services, takePlace);
  });
}

function serve(socket: WebSocket, services: Services, takePlace: Quota) {
  let releasePlace: (() => void) | undefined;
  let subscriber: Subscriber | undefined;
  let turns = Promise.resolve();
  let waiting = 0;
  let deadline = endIn(AUTH_SECONDS);

  function sendText(text: string) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
  }
  const send = (message: ServerMessage) => sendText(JSON.stringify(message));

  function endIn(seconds: number) {
    return setTimeout(() => fail(problem('unauthenticated')), seconds * 1000);
  }

  function fail(error: unknown) {
    if (isProblem(error)) {
      send({ type: 'error', code: error.code });
      if (error.code === 'unauthenticated') socket.close(POLICY_VIOLATION);
      if (error.code === 'limit-reached') socket.close(TRY_AGAIN_LATER);
    } else {
      services.log.error({ err: error }, 'A live connection failed');
      socket.close(SERVER_ERROR);
    }
  }

  /** A client may send `subscribe` right behind `auth`, without waiting for the answer. */
  function inTurn(step: () => Promise<void>) {
    if (++waiting > MAX_WAITING_MESSAGES) socket.terminate();
    turns = turns
      .then(() => (socket.readyState === socket.OPEN ? step() : undefined))
      .catch(fail)
      .finally(() => (waiting -= 1));
  }

  /** A socket lasts as long as its token, which also bounds the life of one that died silently. */
  async function authenticate(token: string) {
    if (subscriber) throw problem('bad-request');
    const claims = services.accessTokens.verify(token);
    if (!claims) throw problem('unauthenticated');
    releasePlace = takePlace(claims.userId);
    if (!releasePlace) throw problem('limit-reached');
    subscriber = await openSubscriber(services, claims.sessionId, { send, sendText, inTurn });
    clearTimeout(deadline);
    deadline = endIn(claims.secondsLeft);
    send({ type: 'authenticated' });
  }

  async function answer(data: Buffer) {
    const { type, token = '', topic = '' } = readMessage(data);
    if (type === 'ping') send({ type: 'pong', now: services.clock.now().toISOString() });
    else if (type === 'auth') await authenticate(token);
    else if (!subscriber) throw problem('unauthenticated');
    else if (type === 'subscribe') await subscriber.subscribe(topic);
    else subscriber.unsubscribe(topic);
  }

  socket.on('message', (data: Buffer) => {
    // React Native on Android sends an empty message where others send a ping frame.
    if (data.length > 0) inTurn(() => answer(data));
  });
  socket.on('close', () => {
    void turns.then(() => {
      clearTimeout(deadline);
      subscriber?.close();
      releasePlace?.();
    });
  });
}

function readMessage(data: Buffer) {
  try {
    const checked = check(clientMessage, JSON.parse(data.toString()));
    if (!checked.errors) return checked.value;
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
  }
  throw problem('bad-request');
}
