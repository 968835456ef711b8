import { type Answer, distanceOf, isOutOfSight, type Witness } from '../witness';
import { type Books, type Entry, groupBy } from './read-books';

/** The steps that a route logs, where they are not named after it. */
const STEPS_OF: Partial<Record<string, string[]>> = {
  orders: ['place'],
  cancel: ['cancel', 'callOff'],
  claim: ['claimPayment', 'claimLate', 'correctClaim'],
  fail: ['failDelivery'],
  receipt: ['recordReceipt'],
  settleCash: ['settleStrayCash'],
  collect: ['collectBalance'],
  writeOff: ['writeOffBalance'],
};

const REPORT_STEPS = ['reportDelivery', 'noteStrayCash'];

/** A person's steps that are not answered with the order. */
const UNKEYED_STEPS = [...REPORT_STEPS, 'settleClaim'];

/** One order for each checkout that was acknowledged, and none for one that was refused. */
export function* auditCheckouts({ orders }: Books, { checkouts }: Witness) {
  const byNote = groupBy(orders, ({ note }) => note);
  for (const note of new Set([...checkouts.keys(), ...byNote.keys()])) {
    const stored = (byNote.get(note) ?? []).map(({ id }) => id).join();
    const told = checkouts.get(note)?.order?.id ?? '';
    if (stored !== told) yield `A checkout was answered with [${told}] and stored as [${stored}]`;
  }
}

/** Each acknowledged command is one step of its order, and nobody has a step beyond those. */
export function* auditSteps({ orders }: Books, { answers }: Witness) {
  const byOrder = groupBy(
    [...answers.values()].filter((answer) => answer.order ?? isOutOfSight(answer)),
    ({ order, orderId }) => order?.id ?? orderId,
  );
  for (const entry of orders) {
    yield* matchSteps(entry, byOrder.get(entry.id) ?? []);
    byOrder.delete(entry.id);
  }
  for (const orderId of byOrder.keys()) yield `An acknowledged order is lost: ${orderId}`;
}

/** Pairs each step with the earliest answer that can be its own: at its version, or a repeat's later one. */
function* matchSteps({ id, events }: Entry, answers: Answer[]) {
  for (const { order } of answers) {
    if (
      order &&
      !events.some(({ version, status }) => version === order.version && status === order.status)
    )
      yield `An answer showed a state that order ${id} was never in: ${JSON.stringify(order)}`;
  }

  const unmatched = new Set(answers.toSorted((a, b) => distanceOf(a) - distanceOf(b)));
  for (const [index, { type, version, actorId, at }] of events.entries()) {
    // Saying who returned the cash records its refund in the same request.
    const earlier = events[index - 1];
    if (type === 'refund' && earlier?.at === at && earlier.actorId === actorId) continue;
    const own = [...unmatched].find(
      (answer) =>
        answer.userId === actorId &&
        (STEPS_OF[answer.action] ?? [answer.action]).includes(type) &&
        distanceOf(answer) >= version,
    );
    const isImplied = type === 'prepare' && events[index + 1]?.type === 'ready';
    if (own) unmatched.delete(own);
    else if (actorId && !isImplied && !UNKEYED_STEPS.includes(type))
      yield `The step ${type} of ${id} version ${version} was never acknowledged`;
  }
  for (const answer of unmatched)
    if (answer.order) yield `An acknowledged step is lost: ${JSON.stringify(answer)}`;
}

/** No tap fell out of a queue, and none was sent under two keys. */
export function* auditTaps({ taps, answers }: Witness) {
  const decided = groupBy(answers.values(), ({ userId }) => userId);
  for (const [userId, count] of taps) {
    const outcomes = decided.get(userId)?.length ?? 0;
    if (outcomes !== count)
      yield `Someone gave ${count} commands, and the server decided ${outcomes}`;
  }
}

/** Each Delivered that was said to be reported is before the kitchen once, and no other is. */
export function* auditRoadReports({ orders }: Books, { answers }: Witness) {
  const reported = [...answers.values()].filter(({ refusal }) => refusal === 'reported');
  const byOrder = groupBy(reported, ({ orderId }) => orderId);
  for (const { id, events } of orders) {
    const told = (byOrder.get(id) ?? []).map(({ userId }) => userId);
    const stored = events.filter(({ type }) => REPORT_STEPS.includes(type));
    if (
      told.sort().join() !==
      stored
        .map(({ actorId }) => actorId)
        .sort()
        .join()
    )
      yield `Order ${id} has ${stored.length} reports from the road, and riders were told of ${told.length}`;
  }
}

/** That a refused decision changed nothing follows from the audit of steps. */
export function* auditStaleDecisions({ stale, answers }: Witness) {
  for (const answer of [...stale].map((key) => answers.get(key)))
    if (!answer?.refusal) yield `A decision on an old sight was taken: ${JSON.stringify(answer)}`;
}
