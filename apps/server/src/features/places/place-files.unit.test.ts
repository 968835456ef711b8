import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { osmFile } from '../../../test/osm-file';
import type { Box } from './import-limits';
import { readExtract } from './read-extract';
import { readPlaceList } from './read-place-list';

const folder = mkdtempSync(path.join(tmpdir(), 'places-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(content: string | Buffer) {
  const file = path.join(folder, randomUUID());
  writeFileSync(file, content);
  return file;
}

const HEADER = 'name,kind,area,city,lat,lng\n';
const PLACE = {
  name: 'Peñafrancia St, Ext.',
  kind: 'street',
  area: 'Uno',
  city: 'Dos',
  lat: 14.65,
  lng: 121.1,
};

test.each([
  `${HEADER}"Peñafrancia St, Ext.",street,Uno,Dos,14.65,121.1`,
  '\ufeffOur places\r\n\r\nLongitude;Latitude; Name ;Type;Barangay;Town\r\n121,1;14,65;Peñafrancia St, Ext.;Street;Uno;Dos\r\n;;;;;\r\n',
  `${HEADER.replaceAll(',', '\t')}Pen\u0303afrancia  St, Ext.\tstreet\tUno\tDos\t14.65\t121.1\n`,
])('the list %j has the same one place', async (text) => {
  expect(await readPlaceList(saved(text), undefined)).toEqual([PLACE]);
});

test.each([
  [
    `${HEADER}A,street,,,14,121\nB,street,,,121,14`,
    'Row 3: lat is "121", but must be a number from -90 to 90.',
  ],
  [`${HEADER}A,street,,,,121`, 'Row 2: lat is ""'],
  [`${HEADER}A,street,,,14,65,121,1`, 'Row 2: it has more cells than the header.'],
  [`${HEADER}A,mall,,,14,121`, 'Row 2: kind is "mall"'],
  ['street,city\nA,B', 'No header row'],
  [Buffer.from(`${HEADER}Peña,street,,,14,121`, 'latin1'), 'not UTF-8'],
])('the list %j is refused with its row and cause', async (content, message) => {
  await expect(readPlaceList(saved(content), undefined)).rejects.toThrow(message);
});

const EXTRACT = osmFile(
  [
    [9_000_000_003, 14.651, 121.1],
    [1, 14.65, 121.1, { place: 'quarter', name: 'Uno' }],
    [2, 14.652, 121.1, { amenity: 'school', name: 'Uno School' }],
    [4, 14.9, 121.1],
  ],
  [
    [[1, 9_000_000_003], { highway: 'residential', name: 'Long Street' }],
    [[9_000_000_003, 2, 4, 404], { highway: 'primary', name: 'Long Street' }],
  ],
);

const read = (content: Buffer, box?: Box) =>
  readExtract(saved(content), {
    box,
    towns: [{ ...PLACE, name: 'Dos', kind: 'city' }],
    onProgress: () => undefined,
  });

test('an extract gives each street once, with its area and city, and is cut at the box', async () => {
  const { places, shapes } = await read(EXTRACT, {
    west: 121,
    south: 14.6,
    east: 121.2,
    north: 14.7,
  });

  expect(places).toMatchObject([
    { name: 'Uno', kind: 'barangay', city: 'Dos' },
    { name: 'Uno School', kind: 'landmark', area: 'Uno', city: 'Dos' },
    { name: 'Long Street', kind: 'street', area: 'Uno', city: 'Dos' },
  ]);
  expect(shapes[1]).toEqual({
    name: 'Long Street',
    kind: 'main',
    points: [
      [121.1, 14.651],
      [121.1, 14.652],
    ],
  });
  expect((await read(EXTRACT)).shapes[1]?.points).toHaveLength(3);
});

test.each([
  ['cut short', EXTRACT.subarray(0, -10)],
  ['damaged', Buffer.concat([EXTRACT.subarray(0, -20), Buffer.alloc(20)])],
  ['something else', Buffer.from(HEADER)],
])('an extract that is %s is refused', async (_fault, content) => {
  await expect(read(content)).rejects.toThrow(
    'This is not an .osm.pbf file, or it is damaged or cut short.',
  );
});
