import type { Witness } from '../witness';
import { type Entry, leftIn, ofKind, totalOf } from './read-books';

const movementsOf = ({ movements }: Entry, id: string) =>
  movements.filter(({ paymentId }) => paymentId === id);

/** What the provider took is in the ledger, and went back whole unless the restaurant earned it. */
export function* auditPayments(order: Entry, witness: Witness) {
  if (order.paymentProvider !== 'test') return;
  for (const { id, externalId, amount } of order.payments) {
    const taken = witness.paid.has(externalId) ? amount : 0;
    const own = movementsOf(order, id);
    if (totalOf(ofKind('payment', own)) !== taken)
      yield `The provider took ${taken}, and the ledger disagrees`;
    if (![0, taken].includes(totalOf(ofKind('refund', own)))) yield 'A refund matches no payment';
  }
  const kept = leftIn(
    'account',
    order.payments.flatMap(({ id }) => movementsOf(order, id)),
  );
  const earned = isEarned(order) ? order.paidOnline : 0;
  if (kept !== earned) yield `The restaurant kept ${kept} of online payments, and earned ${earned}`;
}

/** A failed delivery that the owner has still to decide on leaves the money where it is. */
function isEarned({ status, voidedAt, moneyOutcome, refundDecision }: Entry) {
  if (status === 'delivered') return !voidedAt || moneyOutcome === 'kept';
  return refundDecision === 'declined' || refundDecision === 'undecided';
}

/** Each transfer brought what the kitchen or the owner said, and came into the ledger once. */
export function* auditClaims(order: Entry, { found }: Witness) {
  const { claims, events } = order;
  const made = events.filter(({ type }) => type === 'claimPayment' || type === 'claimLate');
  if (claims.length > made.length || (made.length > 0 && claims.length === 0))
    yield `${made.length} transfers were claimed, and ${claims.length} are on record`;

  for (const { id, status, amount } of claims) {
    const paidIn = movementsOf(order, id).filter(({ kind }) => kind !== 'refund');
    const [said, arrived] = [found.get(id) ?? amount, leftIn('account', paidIn)];
    if (said !== arrived) yield `A transfer that is ${status} brought ${said}, not ${arrived}`;
    if (!['received', 'refunded', 'no-money'].includes(status))
      yield `A transfer was left as ${status}`;
  }
}
