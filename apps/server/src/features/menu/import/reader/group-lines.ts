import type { Line } from './lines';

export type DishRows = [Line, ...Line[]];

/** Brings the rows of one dish together: its sizes, and any repeats. */
export function groupLines(lines: Line[]): DishRows[] {
  const groups = new Map<string, DishRows>();
  let above: DishRows | undefined;

  for (const line of lines) {
    const key = keyOf(line);
    const group = above && continues(line, above[0]) ? above : groups.get(key);
    group?.push(line);
    above = group ?? [line];
    if (!group) groups.set(key, above);
  }
  return [...groups.values()];
}

/** People write a dish's name and category once, and only its other sizes under it. */
function continues({ handle, size, name, category }: Line, first: Line) {
  if (handle || !size) return false;
  const agrees = (cell: string, given: string) => !cell || cell === given;
  return agrees(name, first.name) && agrees(category, first.category);
}

function keyOf({ row, handle, id, name, category, size }: Line) {
  if (handle) return JSON.stringify([handle]);
  if (!name) return String(row);
  // An ID tells two dishes of one name apart, but each size of a dish may have its own.
  return JSON.stringify([name.toLowerCase(), category.toLowerCase(), size ? '' : id]);
}
