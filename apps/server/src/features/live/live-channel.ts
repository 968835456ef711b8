import type { WebSocket } from '@fastify/websocket';
import {
  check,
  clientMessage,
  isProblem,
  isPublicTopic,
  LIVE_PATH,
  problem,
  type ServerMessage,
} from '@food-delivery/contract';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../infra/services';
import { createPlaces, type Places } from './places';
import { openPublicTopics } from './public-topics';
import { openSubscriber, type Subscriber } from './subscriber';

const AUTH_SECONDS = 10;
/** A signed-out socket has no token to run out, so it lasts for as long as it keeps sending. */
const GUEST_SILENCE_SECONDS = 150;
const MAX_WAITING_MESSAGES = 200;
/** A reader this far behind is better served by reconnecting and refetching. */
const MAX_UNSENT_BYTES = 256 * 1024;

const POLICY_VIOLATION = 1008;
const SERVER_ERROR = 1011;
const TRY_AGAIN_LATER = 1013;

export function registerLiveChannel(app: FastifyInstance, services: Services): void {
  const places = createPlaces(services.config);
  app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket, { ip }) =>
    serve(socket, ip, services, places),
  );
}

function serve(socket: WebSocket, address: string, services: Services, places: Places) {
  const line = { send, sendText, inTurn };
  const publicTopics = openPublicTopics(services, line);
  let releasePlace = places.whileSilent(() => socket.terminate());
  let subscriber: Subscriber | undefined;
  let isGuest = false;
  let turns = Promise.resolve();
  let waiting = 0;
  let deadline = endIn(AUTH_SECONDS);

  function sendText(text: string) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
  }

  function send(message: ServerMessage) {
    sendText(JSON.stringify(message));
  }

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

  function moveTo(place: (() => void) | undefined, seconds: number) {
    if (!place) throw problem('limit-reached');
    releasePlace();
    releasePlace = place;
    clearTimeout(deadline);
    deadline = endIn(seconds);
  }

  /** A socket lasts as long as its token, which also bounds the life of one that died silently. */
  async function authenticate(token: string) {
    if (subscriber) throw problem('bad-request');
    const claims = services.accessTokens.verify(token);
    if (!claims) throw problem('unauthenticated');
    moveTo(places.forAccount(claims.userId), claims.secondsLeft);
    isGuest = false;
    subscriber = await openSubscriber(services, claims.sessionId, line);
    send({ type: 'authenticated' });
  }

  function admitToPublicTopics() {
    if (subscriber || isGuest) return;
    moveTo(places.forAddress(address), GUEST_SILENCE_SECONDS);
    isGuest = true;
  }

  async function answer(data: Buffer) {
    const { type, token = '', topic = '' } = readMessage(data);
    if (isGuest) deadline.refresh();
    if (type === 'ping') send({ type: 'pong', now: services.clock.now().toISOString() });
    else if (type === 'auth') await authenticate(token);
    else if (isPublicTopic(topic)) {
      admitToPublicTopics();
      publicTopics[type](topic);
    } else if (!subscriber) throw problem('unauthenticated');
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
      publicTopics.close();
      releasePlace();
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
