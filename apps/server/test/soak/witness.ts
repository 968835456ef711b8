import { isDeepStrictEqual } from 'node:util';
import type { Handover, Order, ProblemDocument, ShortfallInput } from '@food-delivery/contract';

/** What the server said to a request that carried an idempotency key. */
export interface Answer {
  userId: string;
  /** The last part of the path: `orders` for a checkout, or a command's name. */
  action: string;
  /** The order that a command was for. */
  orderId?: string;
  /** A checkout's note, which is different for each tap. */
  note?: string;
  /** A repeat is answered with the order as it is by then, so this is the earliest that was heard. */
  order?: Pick<Order, 'id' | 'version' | 'status' | 'total'>;
  /** A problem's code, or `reported` for a Delivered that was put before the kitchen. */
  refusal?: string;
}

type Settlement = ShortfallInput & { handoverId: string };

export type Counts = Record<string, number>;
export type Witness = ReturnType<typeof createWitness>;

/** What people did and what the server told them, kept outside the server for the audits. */
export function createWitness() {
  const answers = new Map<string, Answer>();
  const checkouts = new Map<string, Answer>();
  const handovers = new Map<string, Handover>();
  const shortfalls = new Map<string, Settlement>();
  const faults = new Set<string>();
  const counts: Counts = {};

  function hearKeyed(key: string, answer: Answer) {
    const known = answers.get(key) ?? answer;
    const outcome = [known, answer].toSorted((a, b) => distanceOf(a) - distanceOf(b))[0] ?? answer;
    answers.set(key, outcome);
    if (answer.note) checkouts.set(answer.note, outcome);
    if (!isSameOutcome(known, answer))
      faults.add(
        `One key had two outcomes: ${JSON.stringify(known)}, then ${JSON.stringify(answer)}`,
      );
  }

  /** Hears every reply, also those that the network then loses. */
  function hear(userId: string, path: string, init: RequestInit, status: number, text: string) {
    // A step that is refused for its form would pass every audit without ever being tested.
    // The kitchen can pick someone whose Rider has just been switched off, though.
    const action = path.split('/').at(-1) ?? '';
    const isNoRider = action === 'assign' && text.includes('"unknown"');
    // And a void can lift a shortfall while its hand-over is being counted again.
    const isLifted = action === 'received' && text.includes('"more-than-held"');
    if ((status === 400 && !isNoRider && !isLifted) || status === 415)
      faults.add(`A request was malformed: ${path} ${text}`);
    if (init.method === 'GET' || status >= 500 || status === 401) return;
    const sent = JSON.parse(typeof init.body === 'string' ? init.body : '{}');
    const key = new Headers(init.headers).get('idempotency-key');
    if (action === 'handovers') {
      const handover = JSON.parse(text) as Handover;
      if (status === 201) handovers.set(handover.id, handover);
    } else if (key && action === 'shortfall') {
      if (status === 200) shortfalls.set(key, { ...sent, handoverId: path.split('/').at(-2) });
    } else if (key) {
      const { note } = sent as Answer;
      const orderId = /^\/orders\/([^/]+)\//.exec(path)?.[1];
      hearKeyed(key, { userId, action, orderId, note, ...outcomeOf(status, text) });
    }
  }

  return {
    answers,
    /** By note. */
    checkouts,
    handovers,
    /** What the owners were told is repaid or forgiven, by key. */
    shortfalls,
    /** Each time that someone took a customer's cash, whatever the server then said. */
    doors: [] as { orderId: string; userId: string; cash: number }[],
    /** The keys of decisions that were made on what was known to be out of date. */
    stale: new Set<string>(),
    /** How many checkouts and commands each person has given. */
    taps: new Map<string, number>(),
    /** The attempts, by external id, for which the payment provider took money. */
    paid: new Set<string>(),
    /** How much the owner said that each doubtful transfer brought, by its id. */
    found: new Map<string, number>(),
    faults,
    counts,
    count: (name: string, by = 1) => void (counts[name] = (counts[name] ?? 0) + by),
    hear,
  };
}

/** A rider who has lost sight of an order is told this, whatever their command did. */
export const isOutOfSight = ({ orderId, refusal }: Answer) =>
  orderId !== undefined && refusal === 'not-found';

/** How far an answer may be from the one that the first request got. */
export const distanceOf = (answer: Answer) =>
  isOutOfSight(answer) ? Number.MAX_SAFE_INTEGER : (answer.order?.version ?? 0);

function isSameOutcome(a: Answer, b: Answer) {
  if (a.order && b.order)
    return (
      a.order.id === b.order.id && (a.order.version !== b.order.version || isDeepStrictEqual(a, b))
    );
  if (a.order ?? b.order) return isOutOfSight(a) || isOutOfSight(b);
  return a.refusal === b.refusal;
}

function outcomeOf(httpStatus: number, text: string) {
  if (httpStatus >= 400) {
    const { code, isReported } = JSON.parse(text) as ProblemDocument;
    return { refusal: isReported ? 'reported' : code };
  }
  const { id, version, status, total } = JSON.parse(text) as Order;
  return { order: { id, version, status, total } };
}
