import {
  check,
  type Endpoint,
  type FieldError,
  hintsOf,
  isId,
  membershipOf,
  problem,
  WEBHOOK_TOKEN_HEADER,
} from '@food-delivery/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AnyObjectSchema } from 'yup';
import { isSameSecret } from '../digest';
import type { Services } from '../services';
import { idempotencyOf } from './idempotency-key';
import { createReplyCache, Reusable } from './reusable-replies';
import { routeSchema } from './route-schema';
import type { Caller, Route } from './routes';

const MAX_ERRORS_LISTED = 100;

type Identify = (services: Services, request: FastifyRequest) => Promise<Caller | undefined>;
type Params = Record<string, string>;

/** Every request passes through here: access rule, then input, then its handler, then its hints. */
export function registerRoutes(
  app: FastifyInstance,
  routes: Route[],
  services: Services,
  identify: Identify,
): void {
  // The schemas that fastify is given document and serialise; yup does the validating.
  app.setValidatorCompiler(() => () => true);

  const sendReusable = createReplyCache();

  async function admit(endpoint: Endpoint, request: FastifyRequest<{ Params: Params }>) {
    if (endpoint.access === 'anyone') return undefined;
    if (endpoint.access === 'optionally-signed-in' && !request.headers.authorization)
      return undefined;
    if (endpoint.access !== 'payment-provider') {
      return authorise(endpoint, request.params, await identify(services, request));
    }
    const token = String(request.headers[WEBHOOK_TOKEN_HEADER] ?? '');
    if (!isSameSecret(token, services.installation.webhookToken)) throw problem('unauthenticated');
    return undefined;
  }

  for (const { name, endpoint, handler } of routes) {
    app.route<{ Params: Params }>({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(name, endpoint),
      async handler(request, reply) {
        const { params } = request;
        const caller = await admit(endpoint, request);
        assertIdsWellFormed(params);
        const query = parse(endpoint.query, request.query);
        const body = parse(endpoint.body, request.body ?? {});
        const idempotency = endpoint.idempotent && idempotencyOf(request, caller?.id, body);

        reply.header('cache-control', 'no-store');
        const call = { params, query, body, caller, idempotency, request, reply };
        const result = await handler(call as never, services);
        if (endpoint.touches)
          services.live.hint(hintsOf(endpoint.touches, params.restaurantId, caller));
        if (result instanceof Reusable) return sendReusable(reply, result);
        if (endpoint.mediaType) return reply.type(endpoint.mediaType).send(result);
        return endpoint.output
          ? reply.code(endpoint.status ?? 200).send(result)
          : reply.code(204).send();
      },
    });
  }
}

/** `order-party` needs the order's row, so its handlers finish the check as they read that row. */
function authorise({ access }: Endpoint, { restaurantId }: Params, caller: Caller | undefined) {
  if (!caller) throw problem('unauthenticated');
  const membership = membershipOf(caller, restaurantId);
  if (access === 'owner' && !membership?.isOwner) throw problem('owner-only');
  if ((access === 'staff' || access === 'kitchen') && !membership) throw problem('staff-only');
  if (access === 'kitchen' && !membership?.isKitchen) throw problem('kitchen-only');
  return caller;
}

function assertIdsWellFormed(params: Params) {
  for (const [name, value] of Object.entries(params)) {
    if (name.endsWith('Id') ? !isId(value) : value.includes('\0')) throw problem('not-found');
  }
}

function parse(schema: AnyObjectSchema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const checked = check(schema, input);
  if (checked.errors) throw problem('invalid-input', { errors: firstOf(checked.errors) });
  return checked.value;
}

/** Of too many errors to list, that of a whole list must not be lost among those of its items. */
function firstOf(errors: FieldError[]): FieldError[] {
  if (errors.length <= MAX_ERRORS_LISTED) return errors;
  const depthOf = ({ field }: FieldError) => field.split('.').length;
  return errors.toSorted((a, b) => depthOf(a) - depthOf(b)).slice(0, MAX_ERRORS_LISTED);
}
