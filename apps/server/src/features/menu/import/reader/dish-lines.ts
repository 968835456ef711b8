import { messageAbout, type RowMessage } from '@food-delivery/contract';
import type { Source } from '../reading';
import { plain } from './headings';
import { hasPriceCell, type Line } from './lines';
import { isAnotherSystem } from './sources';

const COMMON_CATEGORY =
  /^(appetizers|starters|mains|main (dishes|courses?)|(\w+ )?meals|sides|soups|salads|noodles|desserts?|(\w+ )?drinks|beverages|snacks|extras|add ons|breakfast|specials|inumin|merienda|panghimagas)$/;
const SUM = /^(grand |sub ?)?totals?$/;
const REMARK = /^(#\s|\*|\/\/|notes?:)|^(all )?prices? (are|is|include|subject|may)/i;

const isUpperCase = (text: string) => text === text.toUpperCase() && text !== text.toLowerCase();

function isNoDish(line: Line, index: number, source: Source) {
  const { id, handle, name, size, price, category, filledCells } = line;
  if (!name) {
    const isSum = [id, handle, category].some((cell) => SUM.test(plain(cell)));
    return isSum || (!size && !hasPriceCell(line));
  }
  if (isAnotherSystem(source)) {
    // Grab's template explains each column in the row under the header.
    return source === 'grab' && index === 0 && /\p{L}{4}/u.test(price);
  }
  return !id && (SUM.test(plain(name)) || (filledCells === 1 && REMARK.test(name)));
}

/** A lone name is a dish without a price, unless it stands out as a heading does. */
function headingOf({ name, category, filledCells }: Line, hasCapitalHeadings: boolean) {
  if (filledCells > 1) return '';
  if (category) return category;
  const standsOut =
    name.endsWith(':') ||
    COMMON_CATEGORY.test(plain(name)) ||
    (hasCapitalHeadings && isUpperCase(name));
  return standsOut ? name.replace(/:$/, '') : '';
}

/** Merged cells, or a category typed only beside its first dish. */
function namesEachCategoryOnce(lines: Line[]) {
  const named = lines.map(({ category }) => category).filter(Boolean);
  const blanks = lines.filter(({ name, category }) => name && !category).length;
  return Boolean(lines[0]?.category) && new Set(named).size === named.length && blanks >= 2;
}

/** Sets aside what is no dish, and gives each dish the category that the layout implies. */
export function dishLines(all: Line[], source: Source) {
  const lines: Line[] = [];
  const skipped: RowMessage[] = [];
  const notes: RowMessage[] = [];
  const isTyped = !isAnotherSystem(source);
  const hasCapitalHeadings = all.some((line) => hasPriceCell(line) && !isUpperCase(line.name));
  const fillsDown = isTyped && !all.some(({ id }) => id) && namesEachCategoryOnce(all);
  let above = '';

  for (const [index, line] of all.entries()) {
    const isOverSomething = index < all.length - 1;
    const heading = isTyped && isOverSomething && headingOf(line, hasCapitalHeadings);
    if (line.damage) {
      lines.push(line);
    } else if (heading && !REMARK.test(heading)) {
      above = heading;
      notes.push(messageAbout({ ...line, name: heading }, 'heading'));
    } else if (line.isArchived || isNoDish(line, index, source)) {
      skipped.push(messageAbout(line, line.isArchived ? 'archived' : 'not-a-dish'));
    } else {
      if (fillsDown) above = line.category || above;
      lines.push({ ...line, category: line.category || above });
    }
  }
  if (fillsDown) notes.push(messageAbout({ row: null, name: '' }, 'categories-filled'));
  return { lines, skipped, notes };
}
