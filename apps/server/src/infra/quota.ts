/** Counts what is held at once in this process, in all and by each holder. */
export function createQuota(limits: { total: number; each: number }) {
  const counts = new Map<string, number>();
  let total = 0;

  function change(holder: string, by: number) {
    const count = (counts.get(holder) ?? 0) + by;
    if (count === 0) counts.delete(holder);
    else counts.set(holder, count);
    total += by;
  }

  /** Returns the function that gives the place back, or undefined when there is none to take. */
  return function take(holder: string): (() => void) | undefined {
    if (total >= limits.total || (counts.get(holder) ?? 0) >= limits.each) return undefined;
    change(holder, 1);
    return () => change(holder, -1);
  };
}
