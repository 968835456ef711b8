import type { Fix } from './fix';

type LocationHandler = (fix: Fix) => Promise<'continue' | 'stop'>;

const REPORT_EVERY_MS = 10_000;

let handler: LocationHandler | undefined;
let lastReportAt = -Infinity;
let timesOpened = 0;
// Open at first: when the system launches the app to deliver a fix, nothing has called start.
let isOpen = true;

/** Call at the top level of a module, so that the handler also exists in a background launch. */
export function setLocationHandler(next: LocationHandler): void {
  handler = next;
}

export function openRelay(): void {
  isOpen = true;
  timesOpened += 1;
}

export function closeRelay(): void {
  isOpen = false;
  lastReportAt = -Infinity;
}

/** Passes a fix to the handler unless one went in the last ten seconds, and stops when told to. */
export async function relayFix(fix: Fix, stop: () => Promise<void>): Promise<void> {
  // The distance in either direction, so that a clock set back does not silence the rider.
  const isDue = Math.abs(Date.now() - lastReportAt) >= REPORT_EVERY_MS;
  if (!handler || !isOpen || !isDue) return;
  lastReportAt = Date.now();

  const openingAtReport = timesOpened;
  // A report lost to a weak signal is replaced by the next one.
  const verdict = await handler(fix).catch(() => 'continue');
  // A late "stop" for the last delivery must not end the sharing begun for the next.
  if (verdict === 'stop' && openingAtReport === timesOpened) await stop();
}
