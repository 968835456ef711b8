import type { Ledger } from '../ledger';
import { type Books, type Entry, groupBy, sum } from './read-books';

/** Cash is on record, once, for each order that was paid at the door, and is in exactly one place. */
export function* auditCash({
  cash,
  status,
  total,
  paidOnline,
  hasStrayCash,
  moneyOutcome,
  riderId,
}: Entry) {
  const due = status === 'delivered' || hasStrayCash ? total - paidOnline : 0;
  if ((cash?.amount ?? 0) !== due)
    yield `${due} was due in cash, and ${cash?.amount ?? 0} is on record`;
  if (!cash) return;

  if (cash.outcome !== (moneyOutcome ?? 'kept'))
    yield 'The cash record and the order disagree on what became of it';
  if (status === 'delivered' && cash.holderId !== riderId)
    yield 'The cash is not with the rider who took it';
  if (cash.isHeld !== (cash.outcome === 'kept' && cash.handoverId === null))
    yield 'Cash is in two places, or in none';
}

export function* auditHandovers({ orders, handovers }: Books, ledger: Ledger) {
  const records = groupBy(
    orders.flatMap(({ cash }) => cash ?? []),
    ({ handoverId }) => handoverId,
  );
  for (const { id, received, holderId } of handovers) {
    const covered = records.get(id) ?? [];
    const collected = sum(covered, ({ amount, outcome }) =>
      outcome === 'never-taken' ? 0 : amount,
    );
    const shortfall = sum(covered, (record) => record.shortfall);
    if (shortfall !== Math.max(0, collected - received))
      yield `Hand-over ${id} took ${received} of ${collected}, with ${shortfall} short`;
    if (covered.some((record) => record.holderId !== holderId))
      yield `Hand-over ${id} covers someone else's cash`;
    if (ledger.handovers.get(id)?.orderCount !== covered.length)
      yield `Hand-over ${id} is not what the owner was told`;
  }
  // Each tap has a note of its own.
  for (const [note, { length }] of groupBy(handovers, (handover) => handover.note)) {
    if (length > 1) yield `The hand-over noted ${note} was recorded ${length} times`;
  }
  const stored = new Set(handovers.map(({ id }) => id));
  for (const id of ledger.handovers.keys())
    if (!stored.has(id)) yield `The acknowledged hand-over ${id} is lost`;
}
