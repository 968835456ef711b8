import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { type ServerMessage, topics } from '@food-delivery/contract';

type Listener = (text: string) => void;

/** Other requests get a turn between slices. */
const SLICE = 100;
/** Hints that repeat within this time go out as one. */
const REST_MS = 250;
const MAX_WAITING_MESSAGES = 10;
/** Stands in for messages that were missed or dropped: a listener refetches after it. */
const GAP = JSON.stringify({ type: 'subscribed', quietMs: 0 });

/** Holds the refetches that one topic causes on an instance to 333 menus or 200 lists a second. */
const spreadMsOf = (topic: string, listeners: number) =>
  listeners * (topic === topics.town() || topic === topics.dishes() ? 5 : 3);

/** The listeners of the public topics, who are too many to be told all at once or to ask all at once. */
export function createCrowds() {
  const crowds = new Map<string, Set<Listener>>();
  const waitingByTopic = new Map<string, Set<string>>();
  const lastNewsAt = new Map<string, number>();
  let lastGapAt = performance.now();

  function adviceOn(topic: string) {
    return { topic, spreadMs: spreadMsOf(topic, crowds.get(topic)?.size ?? 0) };
  }

  async function tellAll(topic: string, waiting: Set<string>) {
    while (waiting.size > 0) {
      const texts = [...waiting].map((text) =>
        JSON.stringify({ ...(JSON.parse(text) as ServerMessage), ...adviceOn(topic) }),
      );
      waiting.clear();
      let told = 0;
      for (const listener of crowds.get(topic) ?? []) {
        for (const text of texts) listener(text);
        if (++told % SLICE === 0) await nextTurn();
      }
      await sleep(REST_MS, undefined, { ref: false });
    }
    waitingByTopic.delete(topic);
  }

  function deliver(topic: string, text: string) {
    lastNewsAt.set(topic, performance.now());
    if (!crowds.has(topic)) return;
    const waiting = waitingByTopic.get(topic);
    if (!waiting) {
      const first = new Set([text]);
      waitingByTopic.set(topic, first);
      void tellAll(topic, first);
    } else if (waiting.add(text).size > MAX_WAITING_MESSAGES) {
      waiting.clear();
      waiting.add(GAP);
    }
  }

  /** Answers the listener with `subscribed`. */
  function join(topic: string, listener: Listener): () => void {
    const crowd = crowds.get(topic) ?? new Set();
    crowds.set(topic, crowd.add(listener));
    const quietSince = Math.max(lastNewsAt.get(topic) ?? 0, lastGapAt);
    const quietMs = Math.floor(performance.now() - quietSince);
    listener(JSON.stringify({ type: 'subscribed', ...adviceOn(topic), quietMs }));
    return () => {
      if (crowd.delete(listener) && crowd.size === 0) crowds.delete(topic);
    };
  }

  /** For when this instance may have missed what the others published. */
  function reportGap() {
    lastGapAt = performance.now();
    for (const topic of crowds.keys()) deliver(topic, GAP);
  }

  return { deliver, join, reportGap };
}
