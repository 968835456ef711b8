import type { LiveEvent, Subject } from '@food-delivery/contract';

/** What every query says of itself, in its `meta`. `freshness.ts` does the rest. */
export interface QueryMeta extends Record<string, unknown> {
  /** It is fetched again when one of these changes. Empty only if nothing can change it. */
  dependsOn: Subject[];
  /** Returns true for an event that it has applied itself or that does not concern it. */
  absorb?: (event: LiveEvent) => boolean;
  /** `watched` is polled faster. So is `ringing`, which also follows while the app is not in front. */
  urgency?: 'watched' | 'ringing';
  /** For a reply that is good only for so long. */
  maxAgeMs?: number;
  /** It is never written to the device. */
  isTransient?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}
