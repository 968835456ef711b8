import {
  type ColumnRole,
  type FileColumn,
  messageAbout,
  parseColumnRoles,
  problem,
  type RowMessage,
} from '@food-delivery/contract';
import { oneLine } from './cell-text';
import { guessRole, plain } from './headings';
import { isFilled, type SheetRow } from './sheet';
import { loyverseRolesByPlace } from './sources';

const MAX_COLUMNS = 1_000;
const SHOWN_LENGTH = 80;
/** Columns that are read together with a likelier one of their role. */
const COMPANIONS = /^(option \d (name|value)|option name \d|reporting category)$/;

function guessRoles(headings: string[]): (ColumnRole | undefined)[] {
  const guesses = headings.map(guessRole);
  const roles = guesses.map((guess, index) => {
    if (!guess || guess.role === 'sizePrice') return guess?.role;
    const isOutranked = guesses.some(
      (rival, place) =>
        rival?.role === guess.role && (rival.rank - guess.rank || place - index) < 0,
    );
    return isOutranked && !COMPANIONS.test(plain(headings[index] ?? '')) ? undefined : guess.role;
  });
  // Beside a price, `Hot` or `Single` may as well be a tick box as a size.
  return roles.includes('price')
    ? roles.map((role) => (role === 'sizePrice' ? undefined : role))
    : roles;
}

/** Each column that has a heading or a cell, with the role that was chosen or is guessed for it. */
export function mapColumns(headings: string[], body: SheetRow[], chosen?: string): FileColumn[] {
  const width = Math.max(
    ...[headings, ...body.map(({ cells }) => cells)].map((row) => row.findLastIndex(isFilled) + 1),
  );
  if (width > MAX_COLUMNS) throw problem('file-too-complex');
  const named = headings.slice(0, width);
  const roles =
    chosen === undefined
      ? (loyverseRolesByPlace(named) ?? guessRoles(named))
      : parseColumnRoles(chosen);

  const shown = (cell = '') => oneLine(cell).slice(0, SHOWN_LENGTH);
  return Array.from({ length: width }, (_, index) => ({
    index,
    heading: shown(headings[index]),
    sample: shown(body.find(({ cells }) => isFilled(cells[index]))?.cells[index]),
    role: roles[index] ?? null,
  })).filter(({ heading, sample }) => heading || sample);
}

/** Tells of other names and prices, such as a second store's, and of modifiers without choices. */
export function unreadColumnNotes(columns: FileColumn[], body: SheetRow[]): RowMessage[] {
  const file = { row: null, name: '' };
  const unread = columns.filter(({ role, sample }) => !role && sample);
  const rivals = unread.filter(({ heading, index }) => {
    const guessed = guessRole(heading)?.role;
    if (guessed !== 'name' && guessed !== 'price') return guessed === 'sizePrice';
    const used = columns.find(({ role }) => role === guessed)?.index ?? index;
    return body.some(({ cells }) => isFilled(cells[index]) && cells[index] !== cells[used]);
  });
  const hasModifiers = unread.some(({ heading }) => /^modifi/i.test(heading));
  return [
    ...rivals.map(({ heading }) => messageAbout(file, 'column-unused', heading)),
    ...(hasModifiers ? [messageAbout(file, 'modifiers-unread')] : []),
  ];
}
