import { type Endpoint, endpoints, problem, systemEndpoints } from '@food-delivery/contract';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod } from 'fastify';
import { MINUTE, secondsAfter } from '../clock';
import type { Services } from '../services';
import { createLane, type Lane } from './lane';

const RETRY_AFTER_SECONDS = 2;

/** What a kitchen needs besides its commands, to stay signed in, see orders and slow them down. */
const KITCHEN_NEEDS: Endpoint[] = [
  endpoints.refreshSession,
  endpoints.listBoardOrders,
  endpoints.getKitchen,
  endpoints.pauseRestaurant,
  endpoints.setBusy,
  endpoints.setItemAvailability,
];

const isUrgent = (endpoint: Endpoint) =>
  (endpoint.idempotent === true && endpoint.access === 'order-party') ||
  KITCHEN_NEEDS.includes(endpoint);

/** These wait on a sender, a reader or another host, which must not be able to block a lane. */
const isSlowByNature = ({ upload, isLarge, mediaType }: Endpoint) =>
  Boolean(upload ?? isLarge ?? mediaType);

/** A busy server is a healthy one, and its supervisor must be able to see that. */
const NEVER_SHED: Endpoint[] = Object.values(systemEndpoints);

/**
 * Answers 503 to what would wait too long, before any of it is carried out. Commands to orders
 * that exist have a lane of their own, so they never wait behind browsing and new checkouts.
 * Call this before the routes are registered.
 */
export function shedLoad(app: FastifyInstance, { clock, log }: Services): void {
  const [urgent, ordinary] = [createLane(clock), createLane(clock)];
  const turns = new WeakMap<FastifyRequest, () => void>();
  let nextWarningAt = new Date(0);

  function overloaded() {
    if (clock.now() >= nextWarningAt) {
      log.warn('The server is overloaded, and is turning requests away');
      nextWarningAt = secondsAfter(clock.now(), MINUTE);
    }
    return problem('overloaded', { retryAfterSeconds: RETRY_AFTER_SECONDS });
  }

  const inLane = (
    lane: Lane,
    endpoint: Endpoint,
    handler: RouteHandlerMethod,
  ): RouteHandlerMethod =>
    async function (request, reply) {
      if (lane.isFull()) throw overloaded();
      const endTurn = await lane.takeTurn();
      if (isSlowByNature(endpoint)) endTurn();
      turns.set(request, endTurn);
      try {
        // Its sender has given up, and may be in this line again with the same request.
        if (request.socket.destroyed) throw overloaded();
        return await handler.call(this, request, reply);
      } finally {
        endTurn();
      }
    };

  // A handler lasts until its compressed reply has been read, and a turn must not wait for that.
  app.addHook('onSend', (request, _reply, payload, done) => {
    turns.get(request)?.();
    done(null, payload);
  });

  app.addHook('onRoute', (route) => {
    const method = route.method === 'HEAD' ? 'GET' : route.method;
    const endpoint = Object.values<Endpoint>(endpoints).find(
      (known) => known.path === route.url && known.method === method,
    );
    if (!endpoint || NEVER_SHED.includes(endpoint)) return;
    route.handler = inLane(isUrgent(endpoint) ? urgent : ordinary, endpoint, route.handler);
  });
}
