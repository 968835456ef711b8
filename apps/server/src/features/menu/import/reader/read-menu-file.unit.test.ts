import iconv from 'iconv-lite';
import { csv, workbook } from '../../../../../test/menu-file';
import { readMenuFile } from './read-menu-file';

async function read(content: string | Buffer, choices = {}) {
  const reading = await readMenuFile({ bytes: Buffer.from(content), currency: 'PHP', ...choices });
  const causes = (messages: typeof reading.notes) => messages.map(({ row, cause }) => [row, cause]);
  return {
    ...reading,
    menu: reading.dishes.map(({ category, name, price, sizes }) => [
      category,
      name,
      sizes.length > 0 ? sizes.map((size) => `${size.name} ${size.price}`).join() : price,
    ]),
    skipped: causes(reading.skipped),
    notes: causes(reading.notes),
  };
}

const CLEAN = csv('Category,Name,Price', 'Mains,Piña’s Lechon,1250', 'Drinks,Café,95.5');
const MENU = [
  ['Mains', 'Piña’s Lechon', 125_000],
  ['Drinks', 'Café', 9550],
];

test.each<[string, string | Buffer]>([
  ['a clean file', CLEAN],
  ['semicolons', csv('Category;Name;Price', 'Mains;Piña’s Lechon;1.250,00', 'Drinks;Café;95,50')],
  ['UTF-16 with tabs', iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf-16')],
  ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  ['decomposed accents', `\ufeff${CLEAN.normalize('NFD')}`],
  [
    'a title, empty rows, other headings and a total',
    csv(
      'Menu; prices; 2027',
      '',
      'No.,SECTION, item_name ,Cost,Presyo (₱)',
      '1,Mains,Piña’s Lechon,800,"₱1,250.00"',
      ',,,,',
      '2,Drinks, Café ,20,P95.50',
      ',,TOTAL,820,1345.50',
    ),
  ],
  [
    'headings between dishes',
    csv('Dish,Price', 'Mains:,', 'Piña’s Lechon,1250', 'Drinks,', 'Café,95.5'),
  ],
])('%s gives the same menu', async (_name, content) => {
  expect((await read(content)).menu).toEqual(MENU);
});

test('a workbook is read from the sheet that holds a menu, or the one that is chosen', async () => {
  const file = await workbook({
    Cover: [['Our menu']],
    Food: [
      ['Category', 'Name', 'Price'],
      [],
      ['Mains', 'Piña’s Lechon', 1250],
      ['Drinks', 'Café', 95.49999999999],
    ],
    Sweets: [
      ['Name', 'Price'],
      ['Turon', 1.255],
    ],
  });

  expect(await read(file)).toMatchObject({ menu: MENU, layout: { sheet: 1 } });
  expect(await read(file, { sheet: 2 })).toMatchObject({
    menu: [['', 'Turon', 126]],
    defaultCategory: 'Sweets',
  });
});

test('sizes may be rows under one name, or columns', async () => {
  const menu = [
    ['', 'Milk Tea', 'Small 8000,22oz 11000'],
    ['', 'Water', 'Small 2000'],
  ];

  const inRows = csv('Name,Size,Price', 'Milk Tea,Small,80', ',22oz,110', 'Water,Small,20');
  expect((await read(inRows)).menu).toEqual(menu);
  const inColumns = csv('Name,Price (Small),22oz', 'Milk Tea,80,110', 'Water,20,-');
  expect((await read(inColumns)).menu).toEqual(menu);
});

test('merged category cells are filled down, and a lone name is a dish without a price', async () => {
  const merged = await read(csv('Category,Name,Price', 'Rice,A,1', ',B,2', 'Soup,C,3', ',D,4'));
  expect(merged.dishes.map(({ category }) => category)).toEqual(['Rice', 'Rice', 'Soup', 'Soup']);
  expect(merged.notes).toEqual([[null, 'categories-filled']]);

  const { menu } = await read(csv('Name,Price', 'Lapu-Lapu,', 'Water,0'));
  expect(menu).toEqual([
    ['', 'Lapu-Lapu', undefined],
    ['', 'Water', 0],
  ]);
});

test.each([
  'Handle,SKU,Name,Category,Description,Sold by weight,Option 1 name,Option 1 value,Option 2 name,Option 2 value,Option 3 name,Option 3 value,Cost,Available for sale [Tindahan],Price [Tindahan]',
  'Uchwyt,Kod,Nazwa,Kategoria,Opis,Na wagę,Opcja 1 nazwa,Opcja 1 wartość,Opcja 2 nazwa,Opcja 2 wartość,Opcja 3 nazwa,Opcja 3 wartość,Koszt,Dostępny [Tindahan],Cena [Tindahan]',
])('a Loyverse export is read in any language', async (header) => {
  const { menu, dishes, layout } = await read(
    csv(
      header,
      'tea,1,Te\u001da,Drinks,"<p>Black &amp; <a href=""https://example.test"">sweet</a><img src=""x""></p><p>Iced</p>",N,Cup,Big,,,,,9,Y,60.00',
      'tea,2,,,,,,Small,,,,,7,Y,45.00',
      'fish,3,Fish,,,N,,,,,,,90,Y,variable',
      'bag,4,Bag,,,N,,,,,,,1,N,0.00',
    ),
  );

  expect(layout.source).toBe('loyverse');
  expect(menu).toEqual([
    ['Drinks', 'Tea', 'Big 6000,Small 4500'],
    ['', 'Fish', undefined],
    ['', 'Bag', undefined],
  ]);
  expect(dishes[0]).toMatchObject({ description: 'Black & sweet\nIced', sizeGroup: 'Cup' });
});

test("Square's variations share a name, and archived items stay out", async () => {
  const { menu, skipped, notes } = await read(
    csv(
      'Reference Handle,Token,Item Name,Variation Name,Categories,Price,Archived,Price Annex,Modifier Set - Milk',
      '#pie-slice,T1,Buko Pie,Slice,Pies,60.00,N,65.00,N',
      '#old,T2,Old Pie,,Pies,50.00,Y,,N',
      '#pie-whole,T3,Buko Pie,Whole,Pies,400.00,N,,Y',
    ),
  );

  expect(menu).toEqual([['Pies', 'Buko Pie', 'Slice 6000,Whole 40000']]);
  expect(skipped).toEqual([[3, 'archived']]);
  expect(notes).toEqual([
    [null, 'column-unused'],
    [null, 'modifiers-unread'],
  ]);
});

test("TastyIgniter's dishes take their first category, and one without a name comes in off", async () => {
  const { menu, dishes } = await read(
    csv(
      'ID,Name,Price,"Minimum Quantity",Category,Status',
      '1,Lumpia,4.5000,1,Sides|Fried,0',
      '7,,3.0000,1,,1',
    ),
  );

  expect(menu).toEqual([
    ['Sides', 'Lumpia', 450],
    ['', 'Unnamed dish 7', 300],
  ]);
  expect(dishes.map(({ available }) => available)).toEqual([false, false]);
});

test.each([
  [',,50', 'no-name'],
  ['Sisig,,cheap', 'bad-price'],
  ['Sisig,,1.250', 'ambiguous-price'],
  ['Sisig,,50,Yes,,more', 'extra-cells'],
  ['Sisig,,1,250.00,,', 'extra-cells'],
  ['Sisig,,50,maybe', 'bad-availability'],
  ['Sisig,,50,,Egg or rice', 'bad-options'],
  ['"Sisig,,50', 'broken-quotes'],
  [`${'x'.repeat(101)},,50`, 'name-too-long'],
  ['tea,Small,99', 'conflict'],
  ['Tea,,99', 'size-missing'],
  ['Tea,Small,40', 'repeated'],
])('the row %s is skipped with its number and cause', async (row, cause) => {
  const { skipped } = await read(csv('Name,Size,Price,Available,Options', 'Tea,Small,40', '', row));
  expect(skipped).toEqual([[4, cause]]);
});

test('columns with unknown headings, or none, are read once they are named', async () => {
  for (const file of [csv('Luto,Bayad', 'Sisig,150'), 'Sisig,150']) {
    expect(await read(file)).toMatchObject({
      menu: [],
      layout: { missingColumns: ['name', 'price'] },
    });
    expect((await read(file, { columns: '0:name,1:price' })).menu).toEqual([['', 'Sisig', 15_000]]);
  }
});
