import Papa from 'papaparse';
import { categoriesOf, csv, dishesOf, upload } from '../../../../test/menu-file';
import { openShop, type Shop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();

const AWKWARD = [
  '=1+1',
  "'=quoted",
  '"@home"',
  'a;-b,"c"',
  'Total',
  'Buy 1 +1',
  'x (pick 1): y | z \\',
  '<b>Fish</b> &amp; chips',
  'Piña 🍍',
];

const exportOf = async (shop: Shop) =>
  (await shop.owner.get(`${shop.path}/menu/export`).expect(200)).text;

async function awkwardShop() {
  const shop = await openShop(server);
  await shop.addItem({ price: 0, available: false });
  for (const name of AWKWARD) {
    const choices = AWKWARD.map((choice, index) => ({
      name: choice,
      priceDelta: (index - 5) * 50,
    }));
    await shop.addItem({
      name,
      description: `${name}\n- second  line\t=A1`,
      optionGroups: [
        { name, required: true, choices },
        { name: 'Extras', maxPick: 3, choices },
      ],
    });
  }
  await upload(shop, csv('Category,Name,Price', '+Specials,Crab,')).expect(200);
  return shop;
}

test('an export imports back unchanged, and copies the menu to another restaurant', async () => {
  const [shop, other] = [await awkwardShop(), await openShop(server)];
  const [before, file] = [await categoriesOf(shop), await exportOf(shop)];

  const { body } = await upload(shop, file).expect(200);
  expect(body).toMatchObject({ added: [], changed: [], skipped: [], unchangedCount: 12 });

  await upload(other, file).expect(200);
  const withoutIds = (menu: object) =>
    JSON.stringify(menu, (key, value) => (/^id$|Id$/.test(key) ? undefined : value));
  expect(withoutIds(await categoriesOf(other))).toBe(withoutIds(before));
  expect(await categoriesOf(shop)).toEqual(before);
});

test('no cell of an export is a formula, however a spreadsheet splits it', async () => {
  const file = await exportOf(await awkwardShop());

  for (const delimiter of [',', ';', '\t']) {
    const cells = Papa.parse<string[]>(file, { delimiter }).data.flat();
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  }
});

test('in an edited export, a renamed row renames its dish and a copied row adds one', async () => {
  const shop = await openShop(server);
  const [header = '', row = ''] = (await exportOf(shop)).split('\r\n');

  await upload(shop, csv(header, row.replace('Adobo', 'Sisig'), row)).expect(200);
  await upload(shop, csv(header, row.replace('Adobo', 'Pork Adobo'))).expect(200);

  expect(await dishesOf(shop)).toMatchObject([
    { id: shop.item.id, name: 'Pork Adobo' },
    { name: 'Sisig' },
  ]);
});
