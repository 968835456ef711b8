import type { BodyOf, Endpoint, Endpoints, OutputOf, ParamsOf, QueryOf } from './endpoint';
import type { Page } from './outputs';
import { Problem, type ProblemDocument } from './problems';

/** No answer came from the server, so the request may or may not have taken effect. */
export class Unreachable extends Error {}

export interface CallInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  idempotencyKey?: string;
}

/** The app must give a key wherever one is taken. Other callers may leave it out. */
interface Keyed {
  idempotencyKey: string;
}

type InputOf<E extends Endpoint, Key> = ([keyof ParamsOf<E>] extends [never]
  ? unknown
  : { params: ParamsOf<E> }) &
  (E extends { query: unknown } ? { query: QueryOf<E> } : unknown) &
  (E extends { body: unknown } ? { body: BodyOf<E> } : unknown) &
  (E extends { upload: true } ? { body: FormData } : unknown) &
  (E extends { idempotent: true } ? Key : unknown);

type ReplyOf<E extends Endpoint> = E extends { mediaType: string } ? string : OutputOf<E>;

export type Client<Group extends Endpoints, Key = Keyed> = {
  [Name in keyof Group]: (
    ...input: unknown extends InputOf<Group[Name], Key> ? [] : [InputOf<Group[Name], Key>]
  ) => Promise<ReplyOf<Group[Name]>>;
};

/** One typed function for each endpoint, all going through `call`. */
export function createClient<Group extends Endpoints, Key = Keyed>(
  group: Group,
  call: (endpoint: Endpoint, input: CallInput) => Promise<unknown>,
): Client<Group, Key> {
  const functions = Object.entries(group).map(([name, endpoint]) => [
    name,
    (input: CallInput = {}) => call(endpoint, input),
  ]);
  return Object.fromEntries(functions) as Client<Group, Key>;
}

export function pathOf(endpoint: Endpoint, { params = {}, query = {} }: CallInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

interface Transport {
  serverUrl: string;
  accessToken?: string;
  headers?: Record<string, string>;
}

const TIMEOUT_MS = 10_000;
const LARGE_TIMEOUT_MS = 120_000;

/** Sends one request, once. Throws a `Problem` or `Unreachable`. */
export async function send(
  endpoint: Endpoint,
  input: CallInput,
  { serverUrl, accessToken, headers }: Transport,
): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    endpoint.upload || endpoint.isLarge ? LARGE_TIMEOUT_MS : TIMEOUT_MS,
  );
  try {
    const response = await fetch(serverUrl + pathOf(endpoint, input), {
      method: endpoint.method,
      signal: controller.signal,
      headers: {
        ...headers,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
        ...(endpoint.body && { 'content-type': 'application/json' }),
      },
      body: bodyOf(endpoint, input),
    });
    return await readReply(endpoint, response);
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Unreachable(`No answer to ${endpoint.method} ${endpoint.path}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** An endpoint that declares no body is sent none, whatever the input holds. */
function bodyOf(endpoint: Endpoint, { body }: CallInput) {
  if (endpoint.body) return JSON.stringify(body);
  return endpoint.upload ? (body as FormData) : undefined;
}

/** A proxy's error page or a Wi-Fi sign-in page is not the server's answer, whatever its status. */
async function readReply(endpoint: Endpoint, response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (type.startsWith('application/problem+json')) {
    throw new Problem((await response.json()) as ProblemDocument);
  }
  if (response.status === 204) return undefined;
  if (response.ok && type.startsWith(endpoint.mediaType ?? 'application/json')) {
    return endpoint.mediaType ? response.text() : response.json();
  }
  throw new Error(`Unexpected ${response.status} reply of type ${type}`);
}

export async function everyPage<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
