import supertest from 'supertest';
import { newCustomer, PASSWORD } from '../../test/people';
import { setUpRace } from '../../test/race';
import { openShop } from '../../test/shop';

// Changes go through the first instance, and the second has already answered the same request.
const { first, second } = setUpRace();

const readAtSecond = (path: string, person?: { token: () => string }) =>
  supertest(second.url)
    .get(path)
    .auth(person?.token() ?? '', { type: 'bearer' });

test('a menu shows at once a new price, a deal, a pause, and a dish that sells out and comes back', async () => {
  const shop = await openShop(first);
  const itemPath = `${shop.path}/items/${shop.item.id}`;
  const menu = async () => (await readAtSecond(`${shop.path}/menu`).expect(200)).body;
  const dish = async () => (await menu()).categories[0].items[0];
  expect(await dish()).toMatchObject({ price: 25_000, available: true });

  await shop.owner.patch(itemPath, { price: 26_000 }).expect(200);
  expect((await dish()).price).toBe(26_000);

  await shop.addPromotion({ listed: true });
  expect((await menu()).restaurant.deals).toHaveLength(1);

  await shop.owner.put(`${shop.path}/pause`, { isPaused: true }).expect(200);
  expect((await menu()).restaurant.isOpen).toBe(false);

  await shop.owner
    .put(`${itemPath}/availability`, { available: false, untilNextOpening: true })
    .expect(200);
  const { available, soldOutUntil } = await dish();
  expect(available).toBe(false);

  second.clock.set(soldOutUntil);
  second.clock.advance(1);
  expect((await dish()).available).toBe(true);
});

test("a board shows at once an order's next step and its customer's deletion, and shuts out removed staff", async () => {
  const [shop, customer] = [await openShop(first), await newCustomer(first)];
  const cook = await shop.hire();
  const order = await shop.order(customer);
  const board = () => readAtSecond(`${shop.path}/orders`, cook);
  expect((await board()).body.items).toMatchObject([{ status: 'placed' }]);

  await shop.advance(order, 'reject');
  expect((await board()).body.items).toMatchObject([{ status: 'rejected' }]);

  await customer.delete('/me', { password: PASSWORD }).expect(204);
  expect((await board()).body.items).toMatchObject([{ customerName: '' }]);

  await shop.owner.delete(`${shop.path}/staff/${cook.staffId}`).expect(204);
  await board().expect(403);
});

test('Home shows at once a new fee and a pause', async () => {
  const place = { lat: 10.3, lng: 123.9 };
  const shop = await openShop(first, place);
  const listed = async () => (await readAtSecond('/restaurants').query(place)).body.items;
  expect(await listed()).toMatchObject([{ deliveryFee: 4900, isOpen: true }]);

  await shop.owner.patch(shop.path, { deliveryFee: 5900 }).expect(200);
  await shop.owner.put(`${shop.path}/pause`, { isPaused: true }).expect(200);

  expect(await listed()).toMatchObject([{ deliveryFee: 5900, isOpen: false }]);
});
