import { assertWithinLimit, LIMITS } from './import-limits';

const SCALE = 1e6;

/** Where each node is, in 20 bytes a node. Pages that are never written take no memory. */
export function createNodeIndex() {
  const ids = new Float64Array(LIMITS.nodes);
  const coordinates = new Int32Array(LIMITS.nodes * 2);
  let count = 0;
  let byId: Uint32Array | undefined;
  const idAt = (slot = 0) => ids[slot] ?? 0;

  function add(id: number, lng: number, lat: number) {
    assertWithinLimit('nodes', count + 1);
    ids[count] = id;
    coordinates[count * 2] = Math.round(lng * SCALE);
    coordinates[count * 2 + 1] = Math.round(lat * SCALE);
    count += 1;
  }

  /** Call it only after the last `add`. */
  function find(id: number): [lng: number, lat: number] | undefined {
    byId ??= Uint32Array.from({ length: count }, (_, slot) => slot).sort(
      (a, b) => idAt(a) - idAt(b),
    );
    let [low, high] = [0, count];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (idAt(byId[middle]) < id) low = middle + 1;
      else high = middle;
    }
    const slot = byId[low];
    if (slot === undefined || idAt(slot) !== id) return undefined;
    return [(coordinates[slot * 2] ?? 0) / SCALE, (coordinates[slot * 2 + 1] ?? 0) / SCALE];
  }

  return { add, find };
}
