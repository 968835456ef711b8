import { hasParts, invalidField } from '@food-delivery/contract';
import type { FastifyRequest } from 'fastify';
import { sha256 } from '../digest';
import { type Idempotency, SIGNED_OUT } from '../idempotency';

const MAX_KEY_LENGTH = 200;

/** Every step of an order stores two, and 16 bytes are plenty to tell one person's requests apart. */
const shortHash = (text: string) => Buffer.from(sha256(text), 'hex').subarray(0, 16);

/** The request's `Idempotency-Key`, if it has one. `body` is its checked input. */
export function idempotencyOf(
  request: FastifyRequest,
  userId: string | undefined,
  body: unknown,
): Idempotency | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw invalidField('Idempotency-Key', 'too-long', MAX_KEY_LENGTH);

  const compared = withoutPassword(body);
  const hashOf = (sent: unknown) =>
    shortHash(JSON.stringify([request.url, partSent(compared, sent)]));
  const fingerprint = hashOf(request.body ?? {});
  // The keys that 0.1.0 stored were hashed with the defaults filled in, or for a route that had no body.
  const isEmpty = hasParts(body) && Object.keys(body).length === 0;
  const isRepeatOf = (stored: Buffer) =>
    stored.equals(fingerprint) ||
    stored.equals(hashOf(body)) ||
    (isEmpty && stored.equals(shortHash(JSON.stringify([request.url, null]))));
  return { userId: userId ?? SIGNED_OUT, key: shortHash(key), fingerprint, isRepeatOf };
}

/** A fast hash of a password is as good as the password. Whoever answers a repeat checks it anew. */
function withoutPassword(body: unknown): unknown {
  if (!hasParts(body)) return body;
  const { password, ...rest } = body;
  return rest;
}

/**
 * A checked value without the defaults that checking added, so that a field which a later release
 * adds does not turn a repeat into another request. Nor does the order of the fields.
 */
function partSent(checked: unknown, sent: unknown): unknown {
  if (!hasParts(checked) || !hasParts(sent)) return checked;
  if (Array.isArray(checked)) return checked.map((item, index) => partSent(item, sent[index]));
  const names = Object.keys(checked).filter((name) => name in sent);
  return Object.fromEntries(
    names.sort().map((name) => [name, partSent(checked[name], sent[name])]),
  );
}
