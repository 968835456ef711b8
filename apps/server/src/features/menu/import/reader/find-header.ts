import { guessRole } from './headings';
import { countFilled, MAX_TITLE_ROWS, type SheetRow } from './sheet';

const AMOUNT = /^\D{0,4}\d[\d.,\s]*$/;
const MAX_SCANNED_CELLS = 100;

interface Header {
  /** Empty for a list that has no header. */
  headings: string[];
  knownHeadings: number;
  body: SheetRow[];
}

const hasAmount = ({ cells }: SheetRow) => cells.some((cell) => AMOUNT.test(cell.trim()));

function countKnown(row: SheetRow) {
  const cells = row.cells.slice(0, MAX_SCANNED_CELLS);
  const roles = new Set(cells.flatMap((cell) => guessRole(cell)?.role ?? []));
  // A dish's row can hold such words too: Food, Large, Available.
  return hasAmount(row) && !roles.has('price') ? 0 : roles.size;
}

/** The row with the most known headings, or else the one above the first row with an amount. */
export function findHeader(rows: SheetRow[]): Header {
  const top = rows.slice(0, MAX_TITLE_ROWS + 1);
  const known = top.map(countKnown);
  const knownHeadings = Math.max(0, ...known);
  const under = (index: number) => ({
    headings: rows[index]?.cells ?? [],
    body: rows.slice(index + 1),
  });
  if (knownHeadings >= 2) return { ...under(known.indexOf(knownHeadings)), knownHeadings };

  const firstDish = top.findIndex((row) => countFilled(row) > 1 && hasAmount(row));
  if (firstDish === -1) return { ...under(0), knownHeadings: 0 };
  const above = top.slice(0, firstDish).map(countFilled);
  const widest = Math.max(0, ...above);
  return { ...under(widest > 1 ? above.indexOf(widest) : -1), knownHeadings: 0 };
}
