import sharp from 'sharp';
import { button, field, fill, openTab, press, text } from './support/actions';
import { pressOn } from './support/press-on';
import { expect, PLAIN_SERVER, test } from './support/test';

test.use({ serverOptions: PLAIN_SERVER });

test('an owner adds a dish with a photo and options, arranges the menu and deletes a category', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const menu = async () => (await shop.owner.api.getMenu({ params: shop.params })).categories;
  const { page } = await openAs(shop.owner, 'tablet');
  await openTab(page, 'Menu');
  await press(page, 'Add category');
  await fill(page, { 'Category name': 'Drinks' });
  await press(page, 'Save');

  await press(page, 'Add a dish to Drinks');
  await fill(page, { 'Dish name': 'Buko Juice', Price: '₱ 1,250.5' });
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photo: Photo');
  const photo = sharp({ create: { width: 2000, height: 900, channels: 3, background: 'green' } });
  await (
    await chooser
  ).setFiles({ name: 'buko.jpg', mimeType: 'image/jpeg', buffer: await photo.jpeg().toBuffer() });
  await expect(button(page, 'Replace: Photo')).toBeVisible();
  await press(page, 'Add option group');
  await pressOn(page.getByRole('switch', { name: 'Customers must choose' }));
  await fill(page, { 'Group name': 'Size', 'Choice 1': 'Small', 'Extra price': '-10' });
  await press(page, 'Save');

  await expect(button(page, 'Edit Buko Juice')).toContainText('₱1,250.50');
  const dish = (await menu())[1]?.items[0];
  expect(dish?.optionGroups).toMatchObject([
    { name: 'Size', minPick: 1, choices: [{ priceDelta: -1000 }] },
  ]);
  const stored = await sharp(
    await (await page.request.get(dish?.photoUrl ?? '')).body(),
  ).metadata();
  expect([stored.width, stored.height]).toEqual([480, 480]);

  await press(page, 'Arrange');
  await press(page, 'Move Drinks up');
  await expect
    .poll(async () => (await menu()).map(({ name }) => name))
    .toEqual(['Drinks', 'Mains']);
  await press(page, 'Done');
  await press(page, 'Edit Drinks');
  await press(page, 'Delete category');
  await press(page, 'Move dishes and delete');
  await expect
    .poll(menu)
    .toMatchObject([{ name: 'Mains', items: [{ name: 'Adobo' }, { name: 'Buko Juice' }] }]);
});

test('a promotion shows in Deals and applies at checkout, until the owner ends it', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  const { page: owner } = await openAs(shop.owner, 'phone');
  await openTab(owner, 'More');
  await press(owner, 'Promotions');
  await press(owner, 'New promotion');
  await fill(owner, {
    Code: 'fiesta',
    'Percent off': '20',
    'Largest discount': '30',
    'Uses per customer': '1',
  });
  await press(owner, 'Save');
  await expect(button(owner, /^FIESTA/)).toContainText('Running');

  const { page } = await openAs(await town.newCustomer(), 'phone');
  await openTab(page, 'Deals');
  await press(page, 'Use FIESTA at Sample Kitchen');
  await press(page, /^Adobo/);
  await press(page, /^Add to cart/);
  await press(page, /^View cart/);
  await expect(button(page, /^Place order/)).toContainText('₱269.00');

  await press(owner, /^FIESTA/);
  await press(owner, 'End promotion');
  await press(owner, 'End it');
  await expect(button(owner, /^FIESTA/)).toContainText('Ended');
  await page.reload();
  await expect(text(page, 'This promotion has ended')).toBeVisible();
  await expect(button(page, /^Place order/)).toContainText('₱299.00');
});

test('an owner changes the hours as they would type them, and records a receipt', async ({
  town,
  openAs,
}) => {
  const shop = await town.openShop();
  await shop.advance(
    await shop.order(await town.newCustomer()),
    'accept',
    'ready',
    'dispatch',
    'deliver',
  );
  const { page } = await openAs(shop.owner, 'tablet');

  await expect(text(page, 'No receipt')).toBeVisible();
  await press(page, 'Open order 1');
  await fill(page, { 'Receipt number': '000123' });
  await press(page, 'Save number');
  await expect(text(page, 'Receipt details changed')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Receipt number')).toHaveValue('000123');
  await expect(text(page, 'No receipt')).toBeHidden();

  await page.goto('/app/kitchen/settings');
  await press(page, /^Friday/);
  await pressOn(page.getByRole('radio', { name: 'Open at set times' }));
  await fill(page, { Opens: '6pm', Closes: '2' });
  await expect(text(page, '2:00 AM the next day')).toBeVisible();
  await press(page, 'Done');
  await press(page, 'Save');
  await expect
    .poll(async () => (await shop.owner.api.getRestaurant({ params: shop.params })).hours.fri)
    .toEqual([{ open: '18:00', close: '02:00' }]);
});
