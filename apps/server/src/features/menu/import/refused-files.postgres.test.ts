// These are refused before anything is stored, so the engine cannot matter.
import { setTimeout } from 'node:timers/promises';
import { MAX_MENU_FILE_BYTES } from '@food-delivery/contract';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { listOf, upload, workbook } from '../../../../test/menu-file';
import { openShop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();
const SHEET = 'xl/worksheets/sheet1.xml';

async function workbookWith(rows: string) {
  const parts = unzipSync(await workbook({ Menu: [['Name', 'Price']] }));
  const sheet = strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
  return Buffer.from(zipSync({ ...parts, [SHEET]: sheet }, { level: 1 }));
}

test.each<[string, string, () => string | Buffer | Promise<Buffer>]>([
  ['over 5 MB', 'too-large', () => 'x'.repeat(5 * 1024 * 1024 + 1)],
  ['of 5,001 rows', 'too-many-rows', () => listOf(5_001)],
  ['that unpacks to 40 MB', 'file-too-complex', () => workbookWith(' '.repeat(40_000_000))],
  [
    'with a cell in the last corner of a sheet',
    'file-too-complex',
    () => workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
  ['that is cut short', 'file-unreadable', async () => (await workbookWith('')).subarray(0, 200)],
  [
    'that is a picture',
    'file-unreadable',
    () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
  ],
  ['with nothing in it', 'file-empty', () => '\n\n'],
])('a file %s is refused as %s', async (_name, code, make) => {
  const { body } = await upload(await openShop(server), await make(), { dryRun: true });
  expect(body.code).toBe(code);
});

test('a file is refused, not cut short, when a pause in its upload falls on the limit', async () => {
  const shop = await openShop(server);
  async function* form() {
    yield Buffer.from(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="m"\r\n\r\n',
    );
    yield Buffer.from('Name,Price\nTuron,30\n'.padEnd(MAX_MENU_FILE_BYTES));
    await setTimeout(500);
    yield Buffer.from('\nSisig,150\r\n--edge--\r\n');
  }

  const { status } = await fetch(`${server.url}${shop.path}/menu/import`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.owner.token()}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    body: form(),
    duplex: 'half',
  });

  expect(status).toBe(413);
});
