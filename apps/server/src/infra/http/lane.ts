import pLimit from 'p-limit';
import type { Clock } from '../clock';

/** Twice PostgreSQL's pool: enough to keep the database busy, with no long line forming there. */
export const RUNNING_AT_ONCE = 20;
/** A line this short is never turned away, however slow the machine. */
export const ALWAYS_WAITING = 200;
/** The bound when nothing finishes at all, and so nothing says how long the wait is. */
export const MAX_WAITING = 2_000;
/** Well inside the ten seconds after which the app gives a request up. */
const MAX_EXPECTED_WAIT_MS = 2_000;
/** How much one turn moves the average. */
const SMOOTHING = 0.05;

export type Lane = ReturnType<typeof createLane>;

/** A line of requests, of which only a few run at a time. It knows when it is too long to join. */
export function createLane(clock: Clock) {
  const limit = pLimit(RUNNING_AT_ONCE);
  let averageTurnMs = 0;

  function isFull() {
    const waiting = limit.activeCount + limit.pendingCount - RUNNING_AT_ONCE;
    const expectedWaitMs = (waiting * averageTurnMs) / RUNNING_AT_ONCE;
    return (
      waiting >= MAX_WAITING || (waiting >= ALWAYS_WAITING && expectedWaitMs > MAX_EXPECTED_WAIT_MS)
    );
  }

  /** Waits for a turn, which lasts until the returned function is called. */
  function takeTurn(): Promise<() => void> {
    return new Promise((begin) => {
      void limit(async () => {
        const startedAt = clock.now().getTime();
        await new Promise<void>((end) => begin(end));
        averageTurnMs += (clock.now().getTime() - startedAt - averageTurnMs) * SMOOTHING;
      });
    });
  }

  return { isFull, takeTurn };
}
