import { screen } from '@testing-library/react-native';
import { fill, newTown, openApp, openTab, press, see } from '../../../../test/app';
import { device } from '../../../../test/device';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

test('a dish is saved with its photo, and the photos are asked for only then', async () => {
  const shop = await newTown().openShop();
  device.setPhotoToPick(Buffer.from(ONE_PIXEL_PNG, 'base64'));
  await openApp(shop.owner);
  await openTab('Menu');
  await press('Add dish');
  await fill('Dish name', 'Turon');
  await fill('Price', 'cheap');
  await press('Save');
  expect(await see('This doesn’t look right')).toBeVisible();
  expect(device.permission('photos')).toBe('undetermined');

  await fill('Price', '₱ 35');
  await press('Add photo: Photo');
  await screen.findByRole('button', { name: 'Replace: Photo' });
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Edit Turon' })).toBeVisible();
  const { categories } = await shop.owner.api.getMenu({ params: shop.params });
  expect(categories[0]?.items[1]).toMatchObject({
    price: 3500,
    photoUrl: expect.stringMatching(/webp$/),
  });
});

test('staff can only switch a dish off, and a switch that fails goes back', async () => {
  const shop = await newTown().openShop();
  await openApp(await shop.hire());
  await openTab('Menu');
  const isOn = (checked: boolean) =>
    screen.findByRole('switch', { name: 'Adobo available', checked });
  await isOn(true);
  expect(screen.queryByRole('button', { name: /Edit|Add/ })).toBeNull();

  device.goOffline();
  await see('Offline');
  await press('Adobo available', 'switch');

  await see(/^Can’t reach/);
  expect(await isOn(true)).toBeVisible();
});
