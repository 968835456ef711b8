/** A customer's word that they sent a transfer. Every one ends as received, refunded, carried or no money. */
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
  'carried',
] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** Nobody has looked for these yet, and their orders no longer wait for them. */
const LOOSE = ['unanswered', 'overtaken', 'late'] as const;

/** Staff can overlook a transfer, so "not received" gets the owner's second look too. */
const IN_DOUBT = [...LOOSE, 'not-received'] as const;

/** On the owner's list. */
export const UNSETTLED_CLAIMS = [...IN_DOUBT, 'refund-due'] as const;

/** Only the customer's word stands behind these, so no money has moved. */
const UNCONFIRMED = [...IN_DOUBT, 'waiting', 'no-money'] as const;

const CONFIRMED = ['received', 'refund-due'] as const;

const CLAIM_RULES = {
  confirm: { from: UNCONFIRMED, to: 'received' },
  refuse: { from: ['waiting'], to: 'not-received' },
  repeat: { from: UNCONFIRMED, to: 'waiting' },
  repeatLate: { from: ['not-received', 'no-money'], to: 'late' },
  timeOut: { from: ['waiting'], to: 'unanswered' },
  overtake: { from: ['waiting'], to: 'overtaken' },
  owe: { from: ['received'], to: 'refund-due' },
  keep: { from: ['refund-due'], to: 'received' },
  recordRefund: { from: UNSETTLED_CLAIMS, to: 'refunded' },
  recordNoMoney: { from: IN_DOUBT, to: 'no-money' },
  unconfirm: { from: CONFIRMED, to: 'no-money' },
  carry: { from: [...UNSETTLED_CLAIMS, 'no-money'], to: 'carried' },
} as const satisfies Record<string, { from: readonly ClaimStatus[]; to: ClaimStatus }>;

export type ClaimEvent = keyof typeof CLAIM_RULES;

export const claimRule = (event: ClaimEvent): { from: readonly ClaimStatus[]; to: ClaimStatus } =>
  CLAIM_RULES[event];

export const canMoveClaim = (status: ClaimStatus, event: ClaimEvent) =>
  claimRule(event).from.includes(status);

const isAmong = (statuses: readonly ClaimStatus[]) => (status: ClaimStatus) =>
  statuses.includes(status);

export const isClaimLoose = isAmong(LOOSE);
export const isClaimUnconfirmed = isAmong(UNCONFIRMED);
export const isClaimUnsettled = isAmong(UNSETTLED_CLAIMS);

/** `Ref. No. 1234 567-890` and `1234567890` are one reference. */
export function normaliseReference(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/^REF(ERENCE)?\.?(\s*(NO|NUMBER|ID)\b\.?)?[\s:#.]+/, '')
    .replace(/[\s-]/g, '');
}

const FEWEST_DIGITS = 4;

/** References are compared by their digits, since people add or leave out the letters around them. */
export function referenceKey(reference: string): string {
  const digits = reference.replace(/\D/g, '');
  return digits.length >= FEWEST_DIGITS ? digits : reference;
}
