import { type Entry, groupBy, leftIn, type Movement, ofKind, sum, totalOf } from './read-books';

const touching = (place: Movement['to'], movements: Movement[]) =>
  movements.filter(({ from, to }) => from === place || to === place);

/** The sums that an order keeps are those of its movements. */
export function* auditSums(order: Entry) {
  const { movements, total, writtenOff, roadReports, balance } = order;
  const paidIn = movements.filter(({ kind }) => kind !== 'refund');
  const paidTo = (place: Movement['to']) => -leftIn('customer', touching(place, paidIn));
  const sums = {
    online: [order.paidOnline + order.paidExtra, paidTo('account')],
    cash: [order.paidCash, paidTo('pocket') + paidTo('till')],
    'written off': [writtenOff, paidTo('written-off')],
    refunded: [order.refunded, totalOf(ofKind('refund', movements))],
  };
  for (const [name, [kept, moved]] of Object.entries(sums))
    if (kept !== moved) yield `An order has ${kept} as ${name}, and its movements ${moved}`;

  const settled = -leftIn('customer', movements) - sum(roadReports, ({ cash }) => cash);
  if (order.status === 'delivered' && !order.voidedAt && balance !== total - settled)
    yield `A sale of ${total} has ${settled} paid or written off, and a balance of ${balance}`;
}

/** No place holds what it cannot. */
export function* auditPlaces({ movements }: Entry) {
  for (const { amount, from, to, holderId } of movements) {
    if (amount <= 0 || from === to) yield `A movement of ${amount} goes from ${from} to ${to}`;
    if (!holderId && [from, to].some((place) => place === 'pocket' || place === 'short'))
      yield 'Cash is with nobody';
  }
  // A refund that was paid stays paid, even if what it was for is later said not to have come.
  const uncorrected = movements.filter(
    ({ kind, to }) => kind !== 'correction' || to !== 'customer',
  );
  if (leftIn('customer', uncorrected) > 0) yield 'A customer got back more than they paid';
  if (leftIn('written-off', movements) < 0) yield 'Less than nothing is written off';

  for (const own of groupBy(movements, ({ holderId }) => holderId).values()) {
    if (leftIn('short', own) < 0) yield 'Someone is short of less than nothing';
    // The restaurant owes a person only what they paid out, or handed over and had never taken.
    const mayBeOwed = totalOf([...ofKind('refund', own), ...ofKind('correction', own)]);
    if (leftIn('pocket', own) < -mayBeOwed) yield 'More left a pocket than went into it';
  }
}
