import type { CallInput } from '@food-delivery/contract';
import type { Cast, Person } from './cast';

/** `restaurantId` in the path is the cast's restaurant unless `params` gives it. */
export interface Request extends Omit<CallInput, 'query'> {
  query?: Record<string, unknown>;
  file?: Buffer;
  headers?: Record<string, string>;
}

/** Sets the scene afresh for one request that would succeed for a caller who has the right. */
export type Examples = Record<string, (cast: Cast, caller: Person) => Request | Promise<Request>>;

export const plain = (names: string): Examples =>
  Object.fromEntries(names.split(/\s+/).map((name) => [name, () => ({})]));
