export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  hasBrokenQuotes?: boolean;
}

/** A CSV file, or one sheet of a workbook, without its empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  isEncodingAssumed?: boolean;
}

/** How many filled rows may stand above the header. */
export const MAX_TITLE_ROWS = 30;

export const isFilled = (cell: string | undefined) => /[^\s\p{Cc}\p{Cf}]/u.test(cell ?? '');

export const countFilled = ({ cells }: SheetRow) => cells.filter(isFilled).length;
