import {
  invalidField,
  MAX_MENU_CHOICES,
  MAX_MENU_FILE_ROWS,
  messageAbout,
  missingColumns,
  problem,
} from '@food-delivery/contract';
import type { Reading, ReadRequest } from '../reading';
import { oneLine } from './cell-text';
import { findHeader } from './find-header';
import { linesOf } from './lines';
import { mapColumns, unreadColumnNotes } from './map-columns';
import { readCsv } from './read-csv';
import { readDishes } from './read-dishes';
import { isWorkbook, readWorkbook } from './read-workbook';
import { sourceOf } from './sources';

const DEFAULT_CATEGORY = 'Other';
const WHOLE_FILE = { row: null, name: '' };

/** The content decides how a file is read, since its name and stated type are often wrong. */
export async function readMenuFile(request: ReadRequest): Promise<Reading> {
  const { bytes, currency } = request;
  const sheets = (isWorkbook(bytes) ? await readWorkbook(bytes) : [readCsv(bytes)]).map(
    (sheet, index) => ({ ...sheet, ...findHeader(sheet.rows), index }),
  );
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw problem('file-empty');
  const menus = filled.filter(({ knownHeadings }) => knownHeadings > 0);
  const sheet = request.sheet === undefined ? (menus[0] ?? filled[0]) : sheets[request.sheet];
  if (!sheet) throw invalidField('sheet', 'unknown');

  const { headings, body } = sheet;
  if (body.length > MAX_MENU_FILE_ROWS) {
    throw problem('too-many-rows', { limit: MAX_MENU_FILE_ROWS });
  }
  const source = sourceOf(headings);
  const columns = mapColumns(headings, body, request.columns);
  const missing = missingColumns(columns);
  const lines = missing.length > 0 ? [] : linesOf({ source, headings, columns, body });
  const { dishes, skipped, notes } = readDishes(lines, source, currency);

  const choices = dishes.flatMap(({ options }) => options).flatMap((group) => group.choices);
  if (choices.length > MAX_MENU_CHOICES) throw problem('file-too-complex');
  const fileNotes = [
    ...(sheet.isEncodingAssumed ? [messageAbout(WHOLE_FILE, 'encoding-assumed')] : []),
    ...filled
      .filter((other) => other !== sheet)
      .map(({ name }) => messageAbout(WHOLE_FILE, 'sheet-unread', name)),
    ...unreadColumnNotes(columns, body),
  ];
  return {
    layout: {
      source,
      sheets: sheets.map(({ name }) => name).filter(Boolean),
      sheet: sheet.index,
      columns,
      missingColumns: missing,
    },
    dishes,
    // A workbook with several lists keeps a category on each sheet.
    defaultCategory: (menus.length > 1 && oneLine(sheet.name).slice(0, 60)) || DEFAULT_CATEGORY,
    skipped,
    notes: [...fileNotes, ...notes],
  };
}
