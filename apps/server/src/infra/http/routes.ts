import type {
  BodyOf,
  Endpoint,
  Endpoints,
  OutputOf,
  ParamsOf,
  QueryOf,
  User,
} from '@food-delivery/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Idempotency } from '../idempotency';
import type { Services } from '../services';
import type { Reusable } from './reusable-replies';

/** The signed-in person, with the rights they hold at this moment. */
export interface Caller extends User {
  sessionId: string;
}

/** A request that has passed its endpoint's access rule and input schemas. */
export interface Call<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  caller: E['access'] extends 'anyone' | 'payment-provider'
    ? undefined
    : Caller | (E['access'] extends 'optionally-signed-in' ? undefined : never);
  idempotency: Idempotency | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Reply<E extends Endpoint> = E extends { mediaType: string }
  ? string | Buffer | NodeJS.ReadableStream
  : E extends { output: unknown }
    ? OutputOf<E> | (E['access'] extends 'anyone' ? Reusable<OutputOf<E>> : never)
    : unknown;

export type Handler<E extends Endpoint> = (
  call: Call<E>,
  services: Services,
) => Promise<Reply<E>> | Reply<E>;

export interface Route {
  name: string;
  endpoint: Endpoint;
  handler: (call: never, services: Services) => unknown;
}

/** Gives each endpoint of a group its handler. One that is missing or mistyped does not compile. */
export function implement<Group extends Endpoints>(
  group: Group,
  handlers: { [Name in keyof Group]: Handler<Group[Name]> },
): Route[] {
  return Object.entries(group).map(([name, endpoint]) => ({
    name,
    endpoint,
    handler: handlers[name as keyof Group],
  }));
}
