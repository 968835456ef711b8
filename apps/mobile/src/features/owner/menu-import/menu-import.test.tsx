import { screen } from '@testing-library/react-native';
import { fill, newTown, openApp, openTab, press, see, until } from '../../../../test/app';
import { device } from '../../../../test/device';

async function openImport() {
  const shop = await newTown().openShop();
  await openApp(shop.owner);
  await openTab('Menu');
  await press('Import or export');
  const dishes = async () =>
    (await shop.owner.api.getMenu({ params: shop.params })).categories.flatMap(
      ({ items }) => items,
    );
  return { dishes };
}

test('an owner names a column, sees what will change, imports, and prices what had no price', async () => {
  const { dishes } = await openImport();
  device.setFileToPick('menu.csv', 'Dish,Bayad\nAdobo,260\nCrab,variable\nSisig,cheap');
  await press('Choose a file');
  await press('Bayad, Don’t import');
  await press('Price', 'radio');
  await press('Show preview');

  expect(await see('Row 4: Sisig')).toBeVisible();
  await press('Changed, 1', 'tab');
  expect(await see('Price: ₱250.00 → ₱260.00')).toBeVisible();
  expect(await dishes()).toMatchObject([{ price: 25_000 }]);
  await press('Import 2 dishes');

  expect(await screen.findByRole('switch', { name: 'Crab available' })).toBeDisabled();
  await press('Edit Crab');
  await fill('Price', '900');
  await press('Available', 'switch');
  await press('Save');
  await screen.findByRole('switch', { name: 'Crab available', checked: true });
  expect(await dishes()).toMatchObject([{ price: 26_000 }, { price: 90_000, priceNeeded: false }]);
});

test('a file that is too large is not sent, and the shared export has nothing to import', async () => {
  await openImport();
  device.setFileToPick('big.csv', 'x'.repeat(6_000_000));
  await press('Choose a file');
  expect(await see(/over 5 MB/)).toBeVisible();

  await press('Export menu');
  await until(() => expect(device.sharedFiles()).toHaveLength(1));
  const { name = '', text = '' } = device.sharedFiles()[0] ?? {};
  expect(text).toMatch(/^\ufeffCategory,Name/);
  device.setFileToPick(name, text);
  await press('Choose a file');

  expect(await see('1 dish is already up to date.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});
