import type { ServerMessage, Subject } from '@food-delivery/contract';
import { earliestOf } from '@food-delivery/domain';
import { focusManager, type Query } from '@tanstack/react-query';
import { isHearing, listenTo } from './live';
import { queryClient } from './query-client';
import type { QueryMeta } from './query-meta';
import { serverNow } from './server-time';

const TICK_MS = 500;
/** A rush's hints are gathered into one request in this long. */
const GATHER_MS = 1_500;
/** Even a healthy socket can lose an event, so it only makes polls rare. */
const POLLS = {
  urgent: { hearing: 60_000, deaf: 4_000, spreadMs: 0 },
  ordinary: { hearing: 300_000, deaf: 10_000, spreadMs: 10_000 },
};

interface Standing {
  /** When its latest request left. Whatever changed before then is in the reply. */
  askedAt: number;
  dueAt: number;
  restsUntil: number;
  /** The `changesAt` that has been acted on. */
  passed?: string | null;
}

const standings = new WeakMap<object, Standing>();
const heardTopics = new Map<string, { stop: () => void; spreadMs: number }>();
let holds = 0;
let soon: ReturnType<typeof setTimeout> | undefined;

function standingOf(query: object): Standing {
  const standing = standings.get(query) ?? { askedAt: -Infinity, dueAt: Infinity, restsUntil: 0 };
  standings.set(query, standing);
  return standing;
}

interface Shown {
  query: Query;
  meta: QueryMeta;
  standing: Standing;
}

const shownQueries = (): Shown[] =>
  queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .flatMap((query) =>
      query.meta?.dependsOn.length ? { query, meta: query.meta, standing: standingOf(query) } : [],
    );

const dependentsOf = ({ topic, type }: { topic: string; type?: string }) =>
  shownQueries().filter(({ meta }) =>
    meta.dependsOn.some((each) => each.topic === topic && (type ?? each.type) === each.type),
  );

/** Phones that hear the same news must not all ask in the same moment. */
function outdate({ standing }: Shown, spreadMs: number) {
  if (standing.dueAt === Infinity) standing.dueAt = performance.now() + Math.random() * spreadMs;
}

function hear(message: ServerMessage) {
  if (!('topic' in message) || message.type === 'error') return;
  const { topic, spreadMs = 0, quietMs = 0 } = message;
  const heard = heardTopics.get(topic);
  if (heard) heard.spreadMs = spreadMs;
  const outdated =
    message.type === 'subscribed'
      ? dependentsOf({ topic }).filter(
          ({ standing }) => standing.askedAt <= performance.now() - quietMs,
        )
      : dependentsOf(message).filter(({ meta }) => !meta.absorb?.(message));
  for (const shown of outdated) outdate(shown, spreadMs);
  if (outdated.length > 0) reviewSoon();
}

function listenFor(shown: Shown[]) {
  const wanted = new Set(shown.flatMap(({ meta }) => meta.dependsOn.map(({ topic }) => topic)));
  for (const topic of wanted)
    if (!heardTopics.has(topic))
      heardTopics.set(topic, { stop: listenTo(topic, hear), spreadMs: 0 });
  for (const [topic, { stop }] of heardTopics)
    if (!wanted.has(topic) && heardTopics.delete(topic)) stop();
}

const spreadOn = ({ topic }: Subject) => heardTopics.get(topic)?.spreadMs ?? 0;

/** A reply, or any item of a list, may say when the clock will outdate it and all that it depends on. */
function followClock({ query, meta, standing }: Shown) {
  const replies = [query.state.data].flat() as ({ changesAt?: string | null } | null | undefined)[];
  const changesAt = earliestOf(replies.map((reply) => reply?.changesAt));
  const passed = changesAt && new Date(changesAt) < serverNow() ? changesAt : null;
  if (passed && passed !== standing.passed)
    for (const subject of meta.dependsOn)
      for (const shown of dependentsOf(subject)) outdate(shown, spreadOn(subject));
  standing.passed = passed;
}

function poll(shown: Shown) {
  const { query, meta, standing } = shown;
  const { hearing, deaf, spreadMs } = meta.urgency ? POLLS.urgent : POLLS.ordinary;
  const isTold = !query.state.error && meta.dependsOn.every(({ topic }) => isHearing(topic));
  const maxAgeMs = Math.min(isTold ? hearing : deaf, meta.maxAgeMs ?? Infinity);
  if (performance.now() - standing.askedAt >= maxAgeMs) outdate(shown, spreadMs);
}

function refetchIfDue({ query, meta, standing }: Shown) {
  const isRinging = meta.urgency === 'ringing';
  if (performance.now() < Math.max(standing.dueAt, isRinging ? 0 : standing.restsUntil)) return;
  // Coming to the front refetches everything.
  if (!isRinging && !focusManager.isFocused()) return;
  // An edit under the query's own key is shown ahead of its reply, and must not be drawn over.
  const { queryKey } = query;
  if (queryClient.isMutating({ mutationKey: queryKey, exact: true }) > 0) return;
  void queryClient.refetchQueries({ queryKey, exact: true }).then(() => {
    standing.restsUntil = performance.now() + Math.max(GATHER_MS, ...meta.dependsOn.map(spreadOn));
  });
}

function review() {
  const shown = shownQueries();
  listenFor(shown);
  if (holds > 0) return;
  // A request under way may predate the news, so another follows it.
  const idle = shown.filter(({ query }) => query.state.fetchStatus === 'idle');
  idle.forEach(followClock);
  idle.forEach(poll);
  idle.forEach(refetchIfDue);
}

function reviewSoon() {
  clearTimeout(soon);
  soon = setTimeout(review);
}

// From the start, since a screen's first request leaves before its parents' effects run.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'fetch' || event.action.meta?.fetchMore)
    return;
  Object.assign(standingOf(event.query), { askedAt: performance.now(), dueAt: Infinity });
  // Its topic may be open already for another listener, and then no `subscribed` makes up for lost news.
  reviewSoon();
});

/** This device's own write shows at once, whatever has become of the socket. */
export function followOwnWrite(touched: Subject[]): void {
  const dependents = touched.flatMap(dependentsOf);
  for (const { standing } of dependents) Object.assign(standing, { dueAt: 0, restsUntil: 0 });
  if (dependents.length > 0) reviewSoon();
}

/** Nothing is refetched until this work has ended. */
export async function holdRefetchesFor(work: Promise<unknown>): Promise<void> {
  holds += 1;
  await work.finally(() => {
    holds -= 1;
    reviewSoon();
  });
}

/** Keeps every query that is on screen current, until the returned function is called. */
export function keepQueriesFresh(): () => void {
  const timer = setInterval(review, TICK_MS);
  return () => {
    clearInterval(timer);
    clearTimeout(soon);
    listenFor([]);
  };
}
