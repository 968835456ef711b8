import { categoriesOf, csv, dishesOf, upload } from '../../../../test/menu-file';
import { openShop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();

const FILE = csv(
  'Category,Name,Size,Price',
  'mains,Adobo,,260',
  'Drinks,Iced Tea,Large,65',
  'Drinks,Iced Tea,Small,45',
  'Drinks,Water,Regular,20',
);

test('a preview writes nothing, the import does what it showed, and a repeat changes nothing', async () => {
  const shop = await openShop(server);
  const before = await categoriesOf(shop);

  const { body: preview } = await upload(shop, FILE, { dryRun: true }).expect(200);
  expect(preview.changed).toMatchObject([
    { row: 2, before: { price: 25_000 }, dish: { price: 26_000 } },
  ]);
  expect(await categoriesOf(shop)).toEqual(before);

  await upload(shop, FILE).expect(200, { ...preview, isApplied: true });
  const after = await categoriesOf(shop);
  const choices = [
    { name: 'Large', priceDelta: 2000 },
    { name: 'Small', priceDelta: 0 },
  ];
  expect(after).toMatchObject([
    { name: 'Mains', items: [{ id: shop.item.id, price: 26_000 }] },
    {
      name: 'Drinks',
      items: [
        { price: 4500, available: true, optionGroups: [{ required: true, maxPick: 1, choices }] },
        { name: 'Water', price: 2000, optionGroups: [] },
      ],
    },
  ]);

  const { body } = await upload(shop, FILE).expect(200);
  expect(body).toMatchObject({ added: [], changed: [], unchangedCount: 3 });
  expect(await categoriesOf(shop)).toEqual(after);
});

test('two imports at once add each dish once', async () => {
  const shop = await openShop(server);
  await Promise.all([upload(shop, FILE).expect(200), upload(shop, FILE).expect(200)]);
  expect(await dishesOf(shop)).toHaveLength(3);
});

test('what the file does not mention stays, and so do the ids of choices', async () => {
  const shop = await openShop(server);
  const tea = await shop.addItem({
    name: 'Tea',
    description: 'Brewed daily',
    price: 4000,
    photoUrl: '/photos/abc.webp',
    available: false,
    optionGroups: [
      {
        name: 'Cup',
        required: true,
        choices: [{ name: 'Small' }, { name: 'Large', priceDelta: 2000 }],
      },
      { name: 'Extras', choices: [{ name: 'Pearls', priceDelta: 1000 }] },
    ],
  });

  await upload(shop, csv('Name,Description,Size,Price', 'Tea,,Small,50')).expect(200);

  const [cup, extras] = tea.optionGroups;
  const choices = [cup?.choices[0], { ...cup?.choices[1], priceDelta: 1000 }];
  expect(await dishesOf(shop)).toEqual([
    shop.item,
    { ...tea, price: 5000, optionGroups: [{ ...cup, choices }, extras] },
  ]);
});

test('a dish moves with its category, unless its name could mean two', async () => {
  const shop = await openShop(server);
  await upload(shop, csv('Category,Name,Price', 'Pork,Adobo,1', 'Chicken,Adobo,2')).expect(200);
  expect((await categoriesOf(shop)).map(({ items }) => items.length)).toEqual([0, 1, 1]);

  const { body } = await upload(shop, csv('Name,Price', 'Adobo,3'), { dryRun: true }).expect(200);
  expect(body.skipped).toMatchObject([{ row: 2, cause: 'several-matches' }]);
});

test('one wrong row stops everything, until the owner agrees to leave it out', async () => {
  const shop = await openShop(server);
  const file = csv(
    'Name,Price,Options',
    'Turon,30,',
    'Sisig,cheap,',
    'Rice,5,Less (pick 1): Half -9',
  );

  const { body } = await upload(shop, file).expect(422);
  expect(body.detail).toMatch(/^Row 3: "cheap" is not one price.*Row 4: its options/);
  expect(await categoriesOf(shop)).toMatchObject([{ items: [shop.item] }]);

  await upload(shop, file, { skipWrongRows: true }).expect(200);
  expect((await dishesOf(shop)).map(({ name }) => name)).toEqual(['Adobo', 'Turon']);
});

test('a dish without a price cannot be switched on until it has one, and then keeps it', async () => {
  const shop = await openShop(server);
  const file = csv('Name,Price,Available', 'Crab,market price,Yes');
  await upload(shop, file).expect(200);
  const [, crab] = await dishesOf(shop);
  const path = `${shop.path}/items/${crab?.id}`;
  expect(crab).toMatchObject({ priceNeeded: true, available: false });

  const cook = await shop.hire();
  const refused = await cook.put(`${path}/availability`, { available: true }).expect(422);
  expect(refused.body.code).toBe('price-needed');
  await shop.owner.patch(path, { description: 'Steamed' }).expect(200);
  await shop.owner.patch(path, { available: true }).expect(422);

  await shop.owner.patch(path, { price: 90_000, available: true }).expect(200);
  const { body } = await upload(shop, file).expect(200);
  expect(body).toMatchObject({ unchangedCount: 1, notes: [{ cause: 'price-kept' }] });
});

test('columns must be known before anything is written', async () => {
  const shop = await openShop(server);
  const file = csv('Luto,Bayad', 'Sisig,150');

  expect((await upload(shop, file).expect(422)).body.code).toBe('columns-missing');
  await upload(shop, file, { columns: '0:name,1:name' }).expect(400);
  await upload(shop, file, { columns: '0:name,1:price' }).expect(200);
  expect((await dishesOf(shop))[1]).toMatchObject({ name: 'Sisig', price: 15_000 });
});
