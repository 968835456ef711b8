/** A customer's word that they sent a transfer. Every one ends as received, refunded or no money. */
export const CLAIM_STATUSES = [
  'waiting',
  'received',
  'not-received',
  'unanswered',
  'overtaken',
  'late',
  'refund-due',
  'refunded',
  'no-money',
] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** As far as anyone knows, the restaurant has this money and no sale for it. */
const REFUNDABLE = ['unanswered', 'overtaken', 'late', 'refund-due'] as const;

/** On the owner's list. Staff can overlook a transfer, so "not received" gets a second look too. */
export const UNSETTLED_CLAIMS = [...REFUNDABLE, 'not-received'] as const;

const CLAIM_RULES = {
  confirm: { from: ['waiting'], to: 'received' },
  refuse: { from: ['waiting'], to: 'not-received' },
  repeat: { from: ['not-received', 'no-money'], to: 'waiting' },
  timeOut: { from: ['waiting'], to: 'unanswered' },
  overtake: { from: ['waiting'], to: 'overtaken' },
  loseSale: { from: ['received'], to: 'refund-due' },
  recordRefund: { from: UNSETTLED_CLAIMS, to: 'refunded' },
  recordNoMoney: { from: UNSETTLED_CLAIMS, to: 'no-money' },
} as const satisfies Record<string, { from: readonly ClaimStatus[]; to: ClaimStatus }>;

export type ClaimEvent = keyof typeof CLAIM_RULES;

export const claimRule = (event: ClaimEvent): { from: readonly ClaimStatus[]; to: ClaimStatus } =>
  CLAIM_RULES[event];

export function isUnsettled(status: ClaimStatus): status is (typeof UNSETTLED_CLAIMS)[number] {
  return UNSETTLED_CLAIMS.some((unsettled) => unsettled === status);
}

/** What an order says of its refunds, given all of its claims. */
export function refundStatusOf(statuses: readonly ClaimStatus[]): 'due' | 'done' | null {
  if (REFUNDABLE.some((status) => statuses.includes(status))) return 'due';
  return statuses.includes('refunded') ? 'done' : null;
}

/** `Ref. No. 1234 567-890` and `1234567890` are one reference. */
export function normaliseReference(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/^REF(ERENCE)?\.?(\s*(NO|NUMBER|ID)\b\.?)?[\s:#.]+/, '')
    .replace(/[\s-]/g, '');
}
