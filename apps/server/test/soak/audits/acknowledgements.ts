import type { Ledger } from '../ledger';
import { type Books, groupBy } from './read-books';

/** The steps that a route logs, where they are not named after it. */
const STEPS_OF: Partial<Record<string, string[]>> = {
  orders: ['place'],
  cancel: ['cancel', 'callOff'],
  claim: ['claimPayment', 'claimLate'],
  fail: ['failDelivery'],
  receipt: ['recordReceipt'],
  settleCash: ['settleStrayCash'],
};

/** A person's steps that no keyed request is answered with. */
const UNKEYED_STEPS = ['noteStrayCash', 'settleClaim'];

/** One order for each checkout that was acknowledged, and none for one that was refused. */
export function* auditCheckouts({ orders }: Books, { checkouts }: Ledger) {
  const byNote = groupBy(orders, ({ note }) => note);
  for (const note of new Set([...checkouts.keys(), ...byNote.keys()])) {
    const stored = (byNote.get(note) ?? []).map(({ id }) => id).join();
    const told = checkouts.get(note)?.order?.id ?? '';
    if (stored !== told) yield `A checkout was answered with [${told}] and stored as [${stored}]`;
  }
}

/** Each acknowledged command is one step of its order, and nobody has a step beyond those. */
export function* auditSteps({ orders }: Books, { answers }: Ledger) {
  const acknowledged = groupBy(
    [...answers.values()].filter(({ order }) => order),
    ({ order }) => `${order?.id} version ${order?.version}`,
  );
  for (const { id, events } of orders) {
    for (const [index, { type, version, status, actorId }] of events.entries()) {
      const step = `${id} version ${version}`;
      const told = acknowledged.get(step) ?? [];
      acknowledged.delete(step);
      const isImplied = type === 'prepare' && events[index + 1]?.type === 'ready';
      if (told.length === 0 && (!actorId || isImplied || UNKEYED_STEPS.includes(type))) continue;

      const [only, ...others] = told;
      const isSame =
        only?.userId === actorId &&
        only.order?.status === status &&
        (STEPS_OF[only.action] ?? [only.action]).includes(type);
      if (!isSame || others.length > 0)
        yield `The step ${type} of ${step} was acknowledged as ${JSON.stringify(told)}`;
    }
  }
  for (const step of acknowledged.keys()) yield `An acknowledged step is lost: ${step}`;
}

/** No tap fell out of a queue, and none was sent under two keys. */
export function* auditTaps({ taps, answers }: Ledger) {
  const decided = groupBy(answers.values(), ({ userId }) => userId);
  for (const [userId, count] of taps) {
    const outcomes = decided.get(userId)?.length ?? 0;
    if (outcomes !== count)
      yield `Someone gave ${count} commands, and the server decided ${outcomes}`;
  }
}
