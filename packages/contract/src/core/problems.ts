import type { QuoteProblem } from '@food-delivery/domain';
import { describeFieldError, type FieldError } from './field-errors';

/** Every way in which a request can fail: its stable code, HTTP status and title. */
const PROBLEMS = {
  'bad-request': [400, 'The request could not be read'],
  'invalid-input': [400, 'Some fields are not valid'],
  'app-too-old': [400, 'This version of the app is no longer served; update it'],
  unauthenticated: [401, 'Sign in first'],
  'wrong-credentials': [401, 'The email or password is wrong'],
  forbidden: [403, 'You are not allowed to do this'],
  'staff-only': [403, "Only this restaurant's staff can do this"],
  'kitchen-only': [403, "Only those who work in this restaurant's kitchen can do this"],
  'sign-in-again': [403, 'Sign in again with an email code first'],
  'owner-only': [403, 'Only the owner can do this'],
  'invite-for-another': [403, 'This invite is for another email address'],
  'not-found': [404, 'There is no such thing here'],
  'invite-invalid': [404, 'This invite was used, was withdrawn or has expired'],
  'reset-link-invalid': [404, 'This link was used, was replaced or has expired'],
  'email-taken': [409, 'An account with this email already exists'],
  'changed-meanwhile': [409, 'This has changed since it was read; `current` says how'],
  'order-conflict': [409, 'The order has changed, and this no longer applies'],
  'order-changed': [409, 'What this decision rests on is no longer what you saw'],
  'order-expired': [409, 'The time to accept this order has run out'],
  'rider-taken': [409, 'Another rider has this order'],
  'id-unchecked': [409, 'Say first whether the senior or PWD ID was shown'],
  'total-changed': [409, 'The total is not the one that was expected'],
  'cart-changed': [409, 'A dish, the fee or the address is not as it was seen'],
  'checkout-expired': [409, 'The order arrived too long after it was sent'],
  'orders-active': [409, 'Wait until your orders in progress have ended'],
  'cash-changed': [409, 'The cash that this person holds is not the amount expected'],
  'shortfall-changed': [409, 'The hand-over is not as you saw it'],
  'transfer-confirmed': [409, 'This transfer was confirmed; correct its amount instead'],
  'cash-held': [409, "Hand over the restaurant's cash first"],
  'refunds-owed': [409, 'Your restaurant still owes a refund'],
  'refund-on-its-way': [409, 'A refund is still due to you; send `despiteRefund` to go ahead'],
  'category-not-empty': [409, "Say which category this one's dishes move to"],
  'too-large': [413, 'The request is too large'],
  'unsupported-media-type': [415, 'This kind of body is not accepted here'],
  'idempotency-key-reused': [422, 'This Idempotency-Key was used for another request'],
  'limit-reached': [422, 'No more of these can be added'],
  'price-needed': [422, 'This dish needs a price before it can be available'],
  'file-unreadable': [422, 'This is not a CSV or XLSX file, or it is damaged or has a password'],
  'file-empty': [422, 'The file is empty'],
  'file-too-complex': [413, 'The file unpacks to far more than a menu needs'],
  'too-many-rows': [413, 'The file has more than 5,000 rows'],
  'columns-missing': [422, 'No name or no price column was found; name them with `columns`'],
  'wrong-rows': [422, 'Some rows are wrong; correct them, or send `skipWrongRows`'],
  'profile-incomplete': [422, 'Add your name and phone number first'],
  'too-many-waiting-orders': [422, 'Too many of your orders are unpaid or unanswered'],
  'too-many-claims': [422, 'Too many transfers were claimed for this order'],
  'payment-method-unavailable': [422, 'This way to pay is not offered'],
  'restaurant-paused': [422, 'The restaurant has paused orders'],
  'restaurant-closed': [422, 'The restaurant is closed'],
  'customer-blocked': [422, 'The restaurant takes no orders from this account'],
  'pickup-unavailable': [422, 'The restaurant does not offer pickup'],
  'address-required': [422, 'A delivery address is needed'],
  'out-of-range': [422, 'The address is outside the delivery area'],
  'item-unavailable': [422, 'A dish is no longer available'],
  'choice-unavailable': [422, "One of a dish's choices is sold out"],
  'invalid-options': [422, "A dish's options are not valid"],
  'below-minimum': [422, 'Minimum order not reached'],
  'over-cash-limit': [422, 'The total is over the limit for cash orders'],
  'promo-not-found': [422, 'There is no such promo code'],
  'promo-not-started': [422, 'The promotion has not started'],
  'promo-ended': [422, 'The promotion has ended'],
  'promo-used-up': [422, 'The promotion is used up'],
  'promo-already-used': [422, 'You have already used this promotion'],
  'promo-delivery-only': [422, 'The promotion is for deliveries'],
  'promo-min-spend': [422, 'Minimum spend not reached'],
  'rate-limited': [429, 'Too many tries; wait a little'],
  internal: [500, 'The server could not finish this'],
  'not-ready': [503, 'This server cannot take requests now'],
  'map-unavailable': [502, "The map's provider did not answer"],
  'payment-provider-unavailable': [502, 'The payment provider did not answer'],
  overloaded: [503, 'The server is too busy, and did nothing with this; send it again shortly'],
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

interface ProblemExtras {
  errors?: FieldError[];
  /** Everything that blocks a checkout; the problem's `code` is that of the first. */
  problems?: QuoteProblem[];
  /** The server's total, with `total-changed`. */
  total?: number;
  /** The stored values that differ from `seen`, with `changed-meanwhile`. */
  current?: Record<string, unknown>;
  /** What the key's first request made or changed, with `idempotency-key-reused`. */
  resultId?: string;
  /** Where a used or expired invite was from, with `invite-invalid`. */
  restaurantId?: string;
  /** On a refused Delivered: it is on record all the same, with its cash, for the kitchen to confirm. */
  isReported?: boolean;
  limit?: number;
  retryAfterSeconds?: number;
}

/** RFC 9457. Callers branch on `code`, never on wording. */
export interface ProblemDocument extends ProblemExtras {
  type: string;
  title: string;
  status: number;
  detail: string;
  code: ProblemCode;
}

export const problemTitle = (code: ProblemCode): string => PROBLEMS[code][1];

/** A refusal: thrown by the server's handlers, and thrown again by the client that receives it. */
export class Problem extends Error {
  readonly code: ProblemCode;
  readonly status: number;

  constructor(readonly document: ProblemDocument) {
    super(document.detail);
    this.code = document.code;
    this.status = document.status;
  }
}

export function problem(code: ProblemCode, extras: ProblemExtras = {}): Problem {
  const [status, title] = PROBLEMS[code];
  const detail = extras.errors?.map(describeFieldError).join('; ') ?? title;
  return new Problem({ type: `/problems/${code}`, title, status, detail, code, ...extras });
}

export function invalidField(field: string, code: FieldError['code'], limit?: number): Problem {
  return problem('invalid-input', { errors: [{ field, code, limit }] });
}

export function isProblem(error: unknown, ...codes: ProblemCode[]): error is Problem {
  return error instanceof Problem && (codes.length === 0 || codes.includes(error.code));
}

/** The server has decided against the request, so sending it again unchanged is pointless. */
export function isRefusal(error: unknown): error is Problem {
  if (!isProblem(error) || error.code === 'app-too-old') return false;
  return error.status < 500 && ![401, 429].includes(error.status);
}
