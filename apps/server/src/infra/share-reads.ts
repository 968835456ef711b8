/**
 * Lets callers with the same key share one read. Each gets the result of a read that began after
 * it asked, never of one that was already under way, so sharing cannot make an answer stale.
 */
export function shareReads<Result>() {
  const reads = new Map<string, { current: Promise<Result>; next?: Promise<Result> }>();

  function start(key: string, read: () => Promise<Result>): Promise<Result> {
    const current = read().finally(() => {
      if (!reads.get(key)?.next) reads.delete(key);
    });
    reads.set(key, { current });
    return current;
  }

  return function share(key: string, read: () => Promise<Result>): Promise<Result> {
    const underWay = reads.get(key);
    if (!underWay) return start(key, read);
    const startNext = () => start(key, read);
    return (underWay.next ??= underWay.current.then(startNext, startNext));
  };
}
