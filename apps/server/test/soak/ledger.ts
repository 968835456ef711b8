import type { Handover, Order, ProblemDocument } from '@food-delivery/contract';

/** What the server said to a request that carried an idempotency key. */
export interface Answer {
  userId: string;
  /** The last part of the path: `orders` for a checkout, or a command's name. */
  action: string;
  /** A checkout's note, which is different for each tap. */
  note?: string;
  order?: Pick<Order, 'id' | 'version' | 'status' | 'total'>;
  refusal?: string;
}

export type Counts = Record<string, number>;
export type Ledger = ReturnType<typeof createLedger>;

/** What people did and what the server told them, kept outside the server for the audits. */
export function createLedger() {
  const answers = new Map<string, Answer>();
  const checkouts = new Map<string, Answer>();
  const handovers = new Map<string, Handover>();
  const faults = new Set<string>();
  const counts: Counts = {};

  function hearKeyed(key: string, answer: Answer) {
    const first = answers.get(key) ?? answer;
    answers.set(key, first);
    if (answer.note) checkouts.set(answer.note, first);
    const [before, now] = [JSON.stringify(first), JSON.stringify(answer)];
    if (before !== now) faults.add(`One key had two outcomes: ${before}, then ${now}`);
  }

  /** Hears every reply, also those that the network then loses. */
  function hear(userId: string, path: string, init: RequestInit, status: number, text: string) {
    // A step that is refused for its form would pass every audit without ever being tested.
    if (status === 400 || status === 415) faults.add(`A request was malformed: ${path} ${text}`);
    if (init.method === 'GET' || status >= 500 || status === 401) return;
    const action = path.split('/').at(-1) ?? '';
    const key = new Headers(init.headers).get('idempotency-key');
    if (action === 'handovers') {
      const handover = JSON.parse(text) as Handover;
      if (status === 201) handovers.set(handover.id, handover);
    } else if (key) {
      const { note } = JSON.parse(typeof init.body === 'string' ? init.body : '{}') as Answer;
      hearKeyed(key, { userId, action, note, ...outcomeOf(status, text) });
    }
  }

  return {
    answers,
    /** By note. */
    checkouts,
    handovers,
    /** How many checkouts and commands each person has given. */
    taps: new Map<string, number>(),
    /** The attempts, by external id, for which the payment provider took money. */
    paid: new Set<string>(),
    /** How the owner settled each claim, by its id. */
    settled: new Map<string, string>(),
    faults,
    counts,
    count: (name: string, by = 1) => void (counts[name] = (counts[name] ?? 0) + by),
    hear,
  };
}

function outcomeOf(httpStatus: number, text: string) {
  if (httpStatus >= 400) return { refusal: (JSON.parse(text) as ProblemDocument).code };
  const { id, version, status, total } = JSON.parse(text) as Order;
  return { order: { id, version, status, total } };
}
