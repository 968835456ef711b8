import type { InferType, AnyObjectSchema } from 'yup';
import type { SubjectName } from './subjects';

/**
 * Who may call an endpoint. `staff` is any member of the restaurant in the path, and `kitchen` and
 * `owner` are those with that right; `order-party` is the customer or the staff of the order in the
 * path; `payment-provider` holds the webhook's token.
 */
export type Access =
  | 'anyone'
  | 'optionally-signed-in'
  | 'signed-in'
  | 'order-party'
  | 'staff'
  | 'kitchen'
  | 'owner'
  | 'payment-provider';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** What a request can change that a screen shows. Whoever is watching it is told after each success. */
  touches?: readonly SubjectName[];
  access: Access;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** The body is a multipart form with one field, `file`. */
  upload?: true;
  /** A JSON reply. With neither this nor `mediaType`, the reply is an empty 204. */
  output?: AnyObjectSchema;
  mediaType?: string;
  status?: 201;
  /** The reply may take long to arrive on a weak signal. */
  isLarge?: true;
  /** Takes an `Idempotency-Key` header, and takes effect once for that key. */
  idempotent?: true;
}

export type Endpoints = Record<string, Endpoint>;

/** A write that does not say what it touches does not compile. */
type Declared = Endpoint & ({ method: 'GET' } | Required<Pick<Endpoint, 'touches'>>);

export function defineEndpoints<const Group extends Record<string, Declared>>(group: Group): Group {
  return group;
}

type ParamName<Segment> = Segment extends `:${infer Name}` ? Name : never;
type ParamNames<Path> = Path extends `${infer Segment}/${infer Rest}`
  ? ParamName<Segment> | ParamNames<Rest>
  : ParamName<Path>;

type Inferred<E, Key extends string> =
  E extends Record<Key, infer S extends AnyObjectSchema> ? InferType<S> : undefined;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = Inferred<E, 'query'>;
export type BodyOf<E extends Endpoint> = Inferred<E, 'body'>;
export type OutputOf<E extends Endpoint> = Inferred<E, 'output'>;
