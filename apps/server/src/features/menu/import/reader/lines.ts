import { type ColumnRole, type FileColumn, isId } from '@food-delivery/contract';
import type { Source } from '../reading';
import { collapse, exactText, plainText } from './cell-text';
import { plain, sizeIn } from './headings';
import { countFilled, isFilled, type SheetRow } from './sheet';

/** A row's cells as tidy text, by what they mean. */
export interface Line extends Record<Exclude<ColumnRole, 'sizePrice'>, string> {
  row: number;
  sizePrices: { size: string; price: string }[];
  filledCells: number;
  isArchived: boolean;
  damage: 'broken-quotes' | 'extra-cells' | undefined;
}

interface Table {
  source: Source;
  headings: string[];
  columns: FileColumn[];
  body: SheetRow[];
}

export function linesOf({ source, headings, columns, body }: Table): Line[] {
  const used = columns.filter(({ role }) => role);
  const having = (wanted: ColumnRole) => used.filter(({ role }) => role === wanted);
  const placeOf = (role: ColumnRole) => having(role)[0]?.index ?? -1;
  const archived = columns.find(({ heading }) => plain(heading) === 'archived')?.index ?? -1;
  // A list that was pasted together from pages has its header on each.
  const isHeader = ({ cells }: SheetRow) =>
    used.every(({ index }) => cells[index]?.trim() === headings[index]?.trim());

  function lineOf(row: SheetRow): Line {
    const { cells } = row;
    const id = cells[placeOf('id')]?.trim() ?? '';
    const tidy = source === 'export' && isId(id) ? exactText : plainText;
    const texts = (role: ColumnRole) =>
      having(role)
        .map(({ index }) => tidy(cells[index] ?? ''))
        .filter(Boolean);
    const joined = (role: ColumnRole) => collapse(texts(role).join(' / '));
    const category = collapse(texts('category').at(-1) ?? '');
    return {
      row: row.number,
      id: joined('id'),
      handle: joined('handle'),
      name: joined('name'),
      // TastyIgniter lists all of a dish's categories, and here a dish has one.
      category: source === 'tastyigniter' ? firstOf(category) : category,
      description: texts('description').join(),
      price: joined('price'),
      size: joined('size'),
      sizeGroup: joined('sizeGroup'),
      sizePrices: having('sizePrice').map(({ index, heading }) => ({
        size: collapse(sizeIn(heading)) || `Size ${index + 1}`,
        price: collapse(tidy(cells[index] ?? '')),
      })),
      available: joined('available'),
      options: texts('options').join(),
      filledCells: countFilled(row),
      isArchived: /^y/i.test(cells[archived] ?? ''),
      damage: damageOf(row, headings.length, placeOf('price')),
    };
  }
  return body.filter((row) => !isHeader(row)).map(lineOf);
}

const firstOf = (list: string) => list.split('|').find(isFilled)?.trim() ?? '';

function damageOf({ cells, hasBrokenQuotes }: SheetRow, width: number, price: number) {
  if (hasBrokenQuotes) return 'broken-quotes';
  if (width === 0) return undefined;
  // An unquoted 1,250 falls into two cells, and may push only an empty one past the header.
  const pair = cells.slice(price, price + 2).join();
  const isPriceSplit = cells.length > width && /^\D*\d{1,3},\d{2,3}(\.\d+)?$/.test(pair);
  return isPriceSplit || cells.slice(width).some(isFilled) ? 'extra-cells' : undefined;
}

export const hasPriceCell = ({ price, sizePrices }: Line) =>
  price !== '' || sizePrices.some((cell) => cell.price !== '');
