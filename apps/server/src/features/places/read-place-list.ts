import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { type Place, PLACE_KINDS } from '@food-delivery/contract';
import Papa from 'papaparse';
import { assertWithinLimit, type Box, cleanName, ImportError, isInBox } from './import-limits';

const MAX_BYTES = 50 * 1024 * 1024;

const HEADERS = {
  name: ['name', 'place'],
  kind: ['kind', 'type'],
  area: ['area', 'barangay'],
  city: ['city', 'town', 'municipality'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
};
type Column = keyof typeof HEADERS;

const columnIn = (header: string[], column: Column) =>
  header.findIndex((cell) => HEADERS[column].includes(cleanName(cell).toLowerCase()));

const isHeader = (row: string[]) =>
  (['name', 'lat', 'lng'] as const).every((column) => columnIn(row, column) >= 0);

/** Reads a CSV of places. Any row that cannot be read stops the whole import. */
export async function readPlaceList(file: string, box: Box | undefined): Promise<Place[]> {
  const rows = await readRows(file);
  const headerIndex = rows.findIndex(isHeader);
  const header = rows[headerIndex] ?? [];
  const columns = new Map(
    Object.keys(HEADERS).map((name) => [name, columnIn(header, name as Column)]),
  );

  const places = rows.flatMap((row, index) => {
    if (index <= headerIndex || row.every((cell) => cleanName(cell) === '') || isHeader(row))
      return [];
    const fail = (cause: string) => new ImportError(`Row ${index + 1}: ${cause}.`);
    if (row.slice(header.length).some(cleanName)) throw fail('it has more cells than the header');
    const place = readPlace((column) => cleanName(row[columns.get(column) ?? -1] ?? ''), fail);
    return isInBox(place, box) ? [place] : [];
  });
  assertWithinLimit('places', places.length);
  return places;
}

async function readRows(file: string): Promise<string[][]> {
  if ((await stat(file)).size > MAX_BYTES)
    throw new ImportError('A place list can be 50 MB at most.');
  const bytes = await readFile(file);
  if (!isUtf8(bytes)) {
    throw new ImportError(
      'This file is not UTF-8, so its accents cannot be read. Save it as "CSV UTF-8".',
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');

  // The separator is the one that reveals the header, wherever under a title that may be.
  const delimiter = [',', ';', '\t', '|'].find((candidate) =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: 50 }).data.some(isHeader),
  );
  if (!delimiter)
    throw new ImportError('No header row with the columns name, lat and lng was found.');
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text, { delimiter });
  if (error) throw new ImportError(`Row ${(error.row ?? 0) + 1}: ${error.message}.`);
  return data;
}

function readPlace(cell: (column: Column) => string, fail: (cause: string) => Error): Place {
  function degrees(column: 'lat' | 'lng', limit: number) {
    // No coordinate reaches a thousand, so a comma in one can only be a decimal comma.
    const text = cell(column).replace(',', '.').replace('−', '-');
    if (/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(text) && Math.abs(Number(text)) <= limit)
      return Number(text);
    throw fail(`${column} is "${cell(column)}", but must be a number from -${limit} to ${limit}`);
  }

  if (!cell('name')) throw fail('the name is empty');
  const kind = PLACE_KINDS.find((known) => known === (cell('kind').toLowerCase() || 'landmark'));
  if (!kind) throw fail(`kind is "${cell('kind')}", but must be one of ${PLACE_KINDS.join(', ')}`);
  return {
    name: cell('name'),
    kind,
    area: cell('area'),
    city: cell('city'),
    lat: degrees('lat', 90),
    lng: degrees('lng', 180),
  };
}
