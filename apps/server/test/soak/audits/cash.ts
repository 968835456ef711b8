import type { Witness } from '../witness';
import { type Books, groupBy, leftIn, ofKind, sum, totalOf } from './read-books';

/** Every peso that someone took from a customer is in the ledger, once, under their name. */
export function* auditDoors({ movements }: Books, { doors }: Witness) {
  const taken = groupBy(doors, ({ orderId, userId }) => `order ${orderId} by ${userId}`);
  const recorded = groupBy(
    ofKind('collection', movements),
    ({ orderId, holderId }) => `order ${orderId} by ${holderId}`,
  );
  for (const door of new Set([...taken.keys(), ...recorded.keys()])) {
    const cash = sum(taken.get(door) ?? [], (visit) => visit.cash);
    const inLedger = totalOf(recorded.get(door) ?? []);
    if (cash !== inLedger) yield `${cash} was taken for ${door}, and the ledger has ${inLedger}`;
  }
}

export function* auditHandovers({ movements, handovers }: Books, witness: Witness) {
  const byHandover = groupBy(movements, ({ handoverId }) => handoverId);
  const settled = groupBy(witness.shortfalls.values(), ({ handoverId }) => handoverId);

  for (const { id, holderId } of handovers) {
    const own = byHandover.get(id) ?? [];
    if (own.some((movement) => movement.holderId !== holderId))
      yield `Hand-over ${id} covers someone else's cash`;
    if (leftIn('short', own) < 0) yield `More than the shortfall of hand-over ${id} was settled`;

    const told = witness.handovers.get(id);
    const received = leftIn('till', ofKind('hand-over', own));
    if (told?.received !== received)
      yield `Hand-over ${id} moved ${received}, and the owner gave ${told?.received}`;

    for (const [outcome, kind] of [
      ['repaid', 'repayment'],
      ['forgiven', 'write-off'],
    ] as const) {
      const said = sum(settled.get(id) ?? [], (word) =>
        word.outcome === outcome ? word.amount : 0,
      );
      const moved = totalOf(ofKind(kind, own));
      if (said !== moved)
        yield `Hand-over ${id} has ${moved} ${outcome}, and the owner said ${said}`;
    }
  }
  // Each tap has a note of its own.
  for (const [note, { length }] of groupBy(handovers, (handover) => handover.note)) {
    if (length > 1) yield `The hand-over noted ${note} was recorded ${length} times`;
  }
  const stored = new Set(handovers.map(({ id }) => id));
  for (const id of witness.handovers.keys())
    if (!stored.has(id)) yield `The acknowledged hand-over ${id} is lost`;
}
