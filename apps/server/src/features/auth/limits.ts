import { MINUTE } from '../../infra/clock';
import type { RateLimit } from '../../infra/rate-limit';

/** Generous, because a mobile carrier can put a whole town behind one IP address. */
export const TRIES_PER_IP: RateLimit = { name: 'ip', max: 2_000, windowSeconds: 10 * MINUTE };

export const PASSWORD_TRIES: RateLimit = { name: 'password', max: 20, windowSeconds: 15 * MINUTE };
