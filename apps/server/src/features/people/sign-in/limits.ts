import { DAY, MINUTE } from '../../../infra/clock';
import type { RateLimit } from '../../../infra/rate-limit';

/** Generous, because a mobile carrier can put a whole town behind one IP address. */
export const TRIES_PER_IP: RateLimit = { name: 'ip', max: 2_000, windowSeconds: 10 * MINUTE };

export const PASSWORD_TRIES: RateLimit = { name: 'password', max: 20, windowSeconds: 15 * MINUTE };

export const CODES_SENT: RateLimit = { name: 'code-sent', max: 5, windowSeconds: 15 * MINUTE };
export const CODE_TRIES: RateLimit = { name: 'code', max: 5, windowSeconds: 15 * MINUTE };
/** One guess in a million must stay unlikely for someone who keeps at it for months. */
export const CODE_TRIES_A_DAY: RateLimit = { name: 'code-day', max: 30, windowSeconds: DAY };
