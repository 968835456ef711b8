import type { Ledger } from '../ledger';
import { type Entry, sum } from './read-books';

/** The money that came in, less what went back, is what the restaurant has a right to keep. */
export function* auditPayments(order: Entry, ledger: Ledger) {
  const { payments, refunds } = order;
  const paid = payments.filter(({ status }) => status === 'paid');
  const kept = sum(paid, ({ amount }) => amount) - sum(refunds, ({ amount }) => amount);
  const earned = isEarned(order) ? order.paidOnline : 0;
  if (kept !== earned) yield `The restaurant kept ${kept} of online payments, and earned ${earned}`;

  for (const { provider, externalId, status } of payments) {
    if (provider === 'test' && ledger.paid.has(externalId) !== (status === 'paid'))
      yield `The provider disagrees with a payment that is ${status}`;
  }
  for (const { paymentId, amount, completedAt } of refunds) {
    if (paid.find(({ id }) => id === paymentId)?.amount !== amount)
      yield 'A refund matches no payment';
    if (!completedAt) yield 'A refund was never made';
  }
  const refundStatus = refunds.length > 0 ? 'done' : null;
  if (order.refundStatus !== refundStatus)
    yield `An order with ${refunds.length} refunds says that they are ${order.refundStatus}`;
}

/** A void or a failed delivery that the owner has still to decide on leaves the money where it is. */
function isEarned({ status, moneyOutcome, refundDecision }: Entry) {
  if (status === 'delivered') return moneyOutcome !== 'returned';
  return refundDecision === 'declined' || refundDecision === 'undecided';
}

export function* auditClaims({ claims, events, payments, refunds }: Entry, { settled }: Ledger) {
  const made = events.filter(({ type }) => type === 'claimPayment' || type === 'claimLate');
  if (claims.length !== made.length)
    yield `${made.length} transfers were claimed, and ${claims.length} are on record`;

  for (const { id, status } of claims) {
    if (status !== (settled.get(id) ?? 'received'))
      yield `A claim ended as ${status}, which the owner did not say`;
    const isPaid = payments.some((payment) => payment.id === id && payment.status === 'paid');
    const isRefunded = refunds.some(({ paymentId }) => paymentId === id);
    if (isPaid === (status === 'no-money') || isRefunded !== (status === 'refunded'))
      yield `A claim that is ${status} disagrees with its payment`;
  }
}
