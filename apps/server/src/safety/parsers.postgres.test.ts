import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { check, isProblem, itemInput, packPlaces, unpackPlace } from '@food-delivery/contract';
import { formatAmount, formatMoney, parseMoney, parseTimeOfDay } from '@food-delivery/domain';
import fc from 'fast-check';
import { workbook } from '../../test/menu-file';
import { osmFile } from '../../test/osm-file';
import { readRefreshToken, writeRefreshToken } from '../features/people/sign-in/refresh-token';
import { formatOptions, parseGroup } from '../features/menu/import/options-text';
import { planImport } from '../features/menu/import/plan/plan-import';
import { readMenuFile } from '../features/menu/import/reader/read-menu-file';
import { readPrice } from '../features/menu/import/reader/read-price';
import { ImportError } from '../features/places/import-limits';
import { readExtract } from '../features/places/read-extract';
import { readPlaceList } from '../features/places/read-place-list';
import { guardFormulas, unguardFormulas } from '../infra/formula-guard';

const runs = (numRuns: number) => ({ seed: 1, numRuns });

/** Pieces that mean something to one of the parsers, with any other character between them. */
const PIECES = [
  ...[
    '0',
    '1',
    '9',
    '12',
    '250',
    '000',
    '1e9',
    '.',
    ',',
    ':',
    '-',
    '+',
    '−',
    ' ',
    '₱',
    'PHP',
    'pm',
  ],
  ...[
    '"',
    "'",
    ';',
    '|',
    '\\',
    '\t',
    '\n',
    '\r',
    '\0',
    '=',
    '@',
    '<b>',
    '</b>',
    '&#0;',
    '&#xd800;',
  ],
  ...[
    'Size (pick 1): ',
    ' (pick 0-2): ',
    'Adobo',
    'Large',
    'yes',
    'free',
    '__proto__',
    'constructor',
  ],
];
const piece = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...PIECES) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
);
const typed = fc.string({ unit: piece, maxLength: 8 });

const damaged = (file: Buffer) =>
  fc
    .array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
    .map((changes) => {
      const copy = Buffer.from(file);
      for (const [at, byte] of changes) copy[at] = byte;
      return copy;
    });

const quoted = (cell: string) => `"${cell.replaceAll('"', '""')}"`;

/** Rows of likely cells with a few wild ones, so that many get far into the reader. */
function table(columns: Record<string, string>) {
  const cells = Object.values(columns).map((usual) =>
    fc.oneof(
      { weight: 5, arbitrary: fc.constant(usual) },
      { weight: 2, arbitrary: typed.map(quoted) },
      { weight: 1, arbitrary: typed },
    ),
  );
  return fc
    .array(fc.tuple(...cells), { minLength: 1, maxLength: 3 })
    .map((rows) => Buffer.from([Object.keys(columns), ...rows].join('\n')));
}

test('a typed amount, price or time is read as a valid one or not at all', () => {
  const property = fc.property(typed, fc.nat(1e8), (text, amount) => {
    const price = readPrice(text, { currency: 'PHP', decimalMark: undefined });
    const read = 'amount' in price ? (price.amount ?? 0) : 0;

    expect(Number.isSafeInteger(parseMoney(text, 'PHP') ?? 0)).toBe(true);
    expect(Number.isInteger(read) && read >= 0 && read <= 1e8).toBe(true);
    expect(parseTimeOfDay(text) ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
    for (const written of [formatAmount(amount), formatMoney(amount, 'PHP')])
      expect(parseMoney(written, 'PHP')).toBe(amount);
  });
  fc.assert(property, runs(2_000));
});

test('options and guarded cells read back as they were written', () => {
  const name = typed.map((text) => text.replace(/\s+/g, ' ').trim()).filter(Boolean);
  const choice = fc.record({ name, priceDelta: fc.integer({ min: -2, max: 2 }) });
  const group = fc.record({ name, choices: fc.array(choice, { minLength: 1, maxLength: 3 }) });
  const property = fc.property(group, typed, (named, cell) => {
    const written = { ...named, minPick: 0, maxPick: 2 };

    expect(parseGroup(formatOptions([written]), 'PHP')).toEqual(written);
    expect(unguardFormulas(guardFormulas(cell))).toBe(cell);
  });
  fc.assert(property, runs(2_000));
});

test('a refresh token that is changed in any way is not read', () => {
  const token = writeRefreshToken({ sessionId: 'session', generation: 12 }, 'secret');
  const property = fc.property(fc.nat(token.length), fc.nat(2), typed, (at, cut, text) => {
    const changed = token.slice(0, at) + text + token.slice(at + cut);
    expect(readRefreshToken(changed, 'secret') === undefined).toBe(changed !== token);
  });
  fc.assert(property, runs(1_000));
});

test('a menu file is refused, or gives only dishes that the form would accept', async () => {
  const columns = {
    Category: 'Mains',
    Name: 'Adobo',
    Description: '',
    Size: '',
    Price: '95',
    Available: 'yes',
    Options: 'Add (pick 0-1): Egg +5',
  };
  const book = await workbook({ Menu: [Object.keys(columns), Object.values(columns)] });
  const files = fc.oneof(table(columns), table({ ...columns, 'Dish ID': '' }), damaged(book));
  let dishCount = 0;

  const property = fc.asyncProperty(files, async (bytes) => {
    const reading = await readMenuFile({ bytes, currency: 'PHP' }).catch((error: unknown) => {
      if (!isProblem(error)) throw error;
    });
    if (!reading) return;
    const { writes } = await planImport(reading, { categories: [], dishes: [] });
    for (const dish of writes.dishes) expect(check(itemInput, dish).errors).toBeUndefined();
    expect(JSON.stringify(writes.categories)).not.toMatch(/\\u0000|\\ud[89a-f]|"name":""/);
    dishCount += writes.dishes.length;
  });
  await fc.assert(property, runs(600));
  expect(dishCount).toBeGreaterThan(100);
});

test('a place file is refused in one line, or gives places that survive their packing', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'food-delivery-test-'));
  const file = path.join(folder, 'places');
  const list = table({ name: 'Plaza', kind: 'street', area: 'Centro', lat: '14.6', lng: '121.1' });
  const extract = osmFile(
    [
      [1, 14.6, 121.1, { name: 'Plaza', amenity: 'school' }],
      [2, 14.7, 121.2],
    ],
    [[[1, 2], { name: 'Main', highway: 'primary' }]],
  );
  const readOsm = async () =>
    (await readExtract(file, { box: undefined, towns: [], onProgress: () => undefined })).places;
  let placeCount = 0;

  const property = fc.asyncProperty(
    fc.oneof({ weight: 12, arbitrary: list }, damaged(extract)),
    async (bytes) => {
      await writeFile(file, bytes);
      const reading = bytes.includes('name,kind') ? readPlaceList(file, undefined) : readOsm();
      const places = await reading.catch((error: unknown) => {
        if (error instanceof ImportError) return [];
        throw error;
      });
      const unpacked = places.length > 0 ? packPlaces(places).split('\n').map(unpackPlace) : [];
      expect(unpacked).toMatchObject(places.map(({ name, kind, area }) => ({ name, kind, area })));
      placeCount += places.length;
    },
  );
  await fc.assert(property, runs(500)).finally(() => rm(folder, { recursive: true }));
  expect(placeCount).toBeGreaterThan(30);
});
