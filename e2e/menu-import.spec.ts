import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import writeXlsxFile from 'write-excel-file/node';
import { button, fill, openTab, press, text } from './support/actions';
import { pressOn } from './support/press-on';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

async function choose(page: Page, label: string, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, label);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('an owner imports a workbook, prices a dish, and exports a file that changes nothing', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const { page } = await openAs(shop.owner, 'phone');
  await openTab(page, 'Menu');
  await press(page, 'Import or export');
  const file = await writeXlsxFile([
    ['Our menu'],
    ['Section', 'Item', 'Size', 'Presyo'],
    ['Mains', 'Adobo', null, 260],
    ['Mains', 'Crab', null, 'market price'],
    ['Mains', 'Sisig', null, '150/280'],
    ['Drinks', 'Piña Shake', 'Small', '₱85.00'],
    ['Drinks', 'Piña Shake', 'Large', 110],
  ]).toBuffer();
  await choose(page, 'Choose a file', 'menu.xlsx', file);

  await expect(text(page, 'Row 5: Sisig')).toBeVisible();
  await openTab(page, 'New, 2');
  await expect(text(page, 'Size (pick 1): Small, Large +₱25.00')).toBeVisible();
  await press(page, 'Import 3 dishes');

  const crab = page.getByRole('switch', { name: 'Crab available' });
  await expect(button(page, 'Edit Crab')).toContainText('Price needed');
  await expect(crab).toBeDisabled();
  await press(page, 'Edit Crab');
  await fill(page, { Price: '900' });
  await press(page, 'Save');
  await pressOn(crab);
  await expect(button(page, 'Edit Crab')).toHaveText(/₱900.00$/);

  await press(page, 'Import or export');
  const download = page.waitForEvent('download');
  await press(page, 'Export menu');
  await choose(page, 'Choose a file', 'export.csv', await readFile(await (await download).path()));
  await expect(text(page, '3 dishes are already up to date.')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('an owner is told of an unreadable file, and corrects the columns of the next', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const { page, expectError } = await openAs(shop.owner, 'tablet');
  await page.goto('/app/kitchen/import');
  expectError({ status: 422, path: `/restaurants/${shop.id}/menu/import` });
  await choose(page, 'Choose a file', 'menu.pdf', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('Save it as CSV or .xlsx');

  await choose(page, 'Choose a file', 'menu.csv', 'Name;Price;Delivery\nTuron;30;35,50');
  await expect(text(page, '₱30.00')).toBeVisible();
  await press(page, 'Columns');
  await press(page, 'Delivery, Don’t import');
  await pressOn(page.getByRole('radio', { name: 'Price', exact: true }));
  await expect(button(page, 'Price, Don’t import')).toBeVisible();
  await press(page, 'Show preview');
  await press(page, 'Import 1 dish');

  await openTab(page, 'Menu');
  await expect(button(page, 'Edit Turon')).toContainText('₱35.50');
});
