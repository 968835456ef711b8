import type { Config } from '../../infra/config';
import { createQuota } from '../../infra/quota';

const MAX_SILENT_SOCKETS = 2_000;

/** Those who are signed in have places of their own, which no number of other sockets can take. */
export function createPlaces(config: Config) {
  const silent = new Set<() => void>();

  /**
   * For a socket that has yet to say what it is. A kitchen's says so at once, so when there are too
   * many it is the oldest that is cut, and not the newest.
   */
  function whileSilent(cut: () => void): () => void {
    const [oldest] = silent.add(cut);
    if (oldest && silent.size > MAX_SILENT_SOCKETS) {
      silent.delete(oldest);
      oldest();
    }
    return () => void silent.delete(cut);
  }

  return {
    whileSilent,
    forAccount: createQuota({ total: config.MAX_SOCKETS, each: config.MAX_ACCOUNT_SOCKETS }),
    forAddress: createQuota({ total: config.MAX_GUEST_SOCKETS, each: config.MAX_ADDRESS_SOCKETS }),
  };
}

export type Places = ReturnType<typeof createPlaces>;
