// Where a spreadsheet splits on semicolons or tabs, a cell can start in the middle of ours.
const CELL_START = String.raw`(^"*|[;\t\r\n][\s"]*)`;
// Apostrophes that are already there count too, so that taking one off always restores the text.
const FORMULA = String.raw`(?='*[=+\-@＝＋－＠])`;

const UNGUARDED = new RegExp(CELL_START + FORMULA, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA}`, 'g');

/** Puts an apostrophe before whatever a spreadsheet would run as a formula. */
export const guardFormulas = (cell: string) => cell.replace(UNGUARDED, "$1'");

export const unguardFormulas = (cell: string) => cell.replace(GUARDED, '$1');
