import { hasParts, isSameValue } from '@food-delivery/contract';

interface Versions {
  /** What the person's edit started from. */
  seen: unknown;
  typed: unknown;
  newer: unknown;
}

const idsIn = (list: unknown[]) => list.map((item) => (hasParts(item) ? item.id : undefined));

/** Objects can be compared part by part, and so can lists that hold the same things in the same order. */
function areAlike(a: object, b: object): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return true;
  return a.length === b.length && idsIn(a).every((id, at) => id && id === idsIn(b)[at]);
}

/**
 * Lays a newer version under an edit. What the person has not touched follows it, and what they
 * typed stays. `clashes` are the paths, such as `hours.mon`, that both have changed.
 */
export function mergeNewer(
  { seen, typed, newer }: Versions,
  path: string,
): { value: unknown; clashes: string[] } {
  if (isSameValue(seen, newer) || isSameValue(typed, newer)) return { value: typed, clashes: [] };
  if (isSameValue(seen, typed)) return { value: newer, clashes: [] };
  const canSplit = hasParts(seen) && hasParts(typed) && hasParts(newer);
  if (!canSplit || !areAlike(seen, typed) || !areAlike(seen, newer))
    return { value: typed, clashes: [path] };

  const parts = Object.keys({ ...typed, ...newer }).map((name) => ({
    name,
    ...mergeNewer({ seen: seen[name], typed: typed[name], newer: newer[name] }, `${path}.${name}`),
  }));
  return {
    value: Array.isArray(typed)
      ? parts.map(({ value }) => value)
      : Object.fromEntries(parts.map(({ name, value }) => [name, value])),
    clashes: parts.flatMap(({ clashes }) => clashes),
  };
}

/** The fields of `values` that differ from those of any earlier version. */
export function changedFields<Values extends object>(
  values: Values,
  ...earlier: Record<string, unknown>[]
): Partial<Values> {
  const changed = Object.entries(values).filter(([name, value]) =>
    earlier.some((version) => !isSameValue(value, version[name])),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
