import { isUtf8 } from 'node:buffer';
import { MAX_MENU_FILE_ROWS, problem } from '@food-delivery/contract';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { findHeader } from './find-header';
import { countFilled, isFilled, MAX_TITLE_ROWS, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const UTF_16_MARKS = ['fffe', 'feff'];
const MAX_CONTROL_SHARE = 0.02;

/** Excel saves text in these three. Short menus are too little text for statistical detection. */
function encodingOf(bytes: Buffer) {
  if (UTF_16_MARKS.includes(bytes.toString('hex', 0, 2))) return 'utf-16';
  return isUtf8(bytes) ? 'utf-8' : 'windows-1252';
}

export function readCsv(bytes: Buffer): Sheet {
  const encoding = encodingOf(bytes);
  const text = iconv.decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  if (!isText(text.slice(0, 4_096))) throw problem('file-unreadable');

  // One row past the limit is enough to refuse, however many there are.
  const rows = parse(text, delimiterOf(text), MAX_TITLE_ROWS + MAX_MENU_FILE_ROWS + 2);
  return { name: '', rows, isEncodingAssumed: encoding === 'windows-1252' };
}

function isText(start: string) {
  const controls = start.match(/[^\P{Cc}\t\n]/gu)?.length ?? 0;
  return !start.startsWith('%PDF') && controls <= 1 + start.length * MAX_CONTROL_SHARE;
}

/** The one that reveals a header, wherever under a title that is, or else splits the most rows. */
function delimiterOf(text: string) {
  const tried = DELIMITERS.map((delimiter) => {
    const rows = parse(text.slice(0, 100_000), delimiter, MAX_TITLE_ROWS);
    const split = rows.filter((row) => countFilled(row) > 1).length;
    return { delimiter, known: findHeader(rows).knownHeadings, split };
  });
  // A tie goes to the later one, since commas also occur inside prices and sentences.
  return tried.sort((a, b) => a.known - b.known || a.split - b.split).at(-1)?.delimiter;
}

function parse(text: string, delimiter: string | undefined, maxRows: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      number += 1;
      if (cells.some(isFilled)) rows.push({ number, cells, hasBrokenQuotes: errors.length > 0 });
      if (rows.length === maxRows) parser.abort();
    },
  });
  return rows;
}
