import { dishesOf, listOf, upload } from '../../../../test/menu-file';
import { openShop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();

test('5,000 rows are read, and fill the menu no further than its limit', async () => {
  const shop = await openShop(server);

  const { body } = await upload(shop, listOf(5_000), { skipWrongRows: true }).expect(200);

  expect(body.skipped).toMatchObject([{ row: 5_001, cause: 'menu-full' }]);
  const dishes = await dishesOf(shop);
  expect([dishes.length, dishes.at(-1)?.name]).toEqual([5_000, 'Dish 4998']);
});

test('a file cannot add more categories than a menu holds', async () => {
  const file = listOf(200, (index) => `Category ${index},Dish,10`);
  const { body } = await upload(await openShop(server), file, { dryRun: true }).expect(200);
  expect(body.skipped).toMatchObject([{ row: 201, cause: 'menu-full' }]);
});
