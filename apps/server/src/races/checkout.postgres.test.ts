import supertest from 'supertest';
import { type Customer, newCustomer, PASSWORD } from '../../test/people';
import { outcomeOf, setUpRace } from '../../test/race';
import { openShop, type Shop } from '../../test/shop';

const { first, second, atFirst, atSecond, overlap, stampede } = setUpRace();

const atEither = (index: number) => (index % 2 ? atFirst : atSecond);
const copies = <Item>(count: number, item: Item) => Array<Item>(count).fill(item);
const checkOut = (shop: Shop, customer: Customer) =>
  atFirst(customer, '/orders', shop.cart(customer));

const deletion = (person: { token: () => string }) => () =>
  supertest(second.url)
    .delete('/me')
    .auth(person.token(), { type: 'bearer' })
    .send({ password: PASSWORD });

const ordersAt = ({ id }: Shop) =>
  first.services.db.selectFrom('orders').selectAll().where('restaurantId', '=', id).execute();

test("of fifty checkouts for a code's last use, one gets it", async () => {
  const shop = await openShop(first);
  const { code: promoCode } = await shop.addPromotion({ maxUses: 3 });
  const regular = await newCustomer(first);
  await shop.advance(await shop.order(regular, { promoCode }), 'accept');
  await shop.order(regular, { promoCode });
  const crowd = await Promise.all(copies(50, first).map((server) => newCustomer(server)));

  const replies = await stampede(
    crowd.map((customer, index) =>
      atEither(index)(customer, '/orders', shop.cart(customer, { promoCode })),
    ),
  );

  expect(replies.map(outcomeOf).sort()).toEqual([201, ...copies(49, 'promo-used-up')]);
  expect(await ordersAt(shop)).toHaveLength(3);
});

test.each([
  ['a code for one use each', { promoCode: 'SAVE10' }, 1, 'promo-already-used'],
  ['the limit on waiting orders', {}, 5, 'too-many-waiting-orders'],
])(
  "one customer's simultaneous checkouts do not pass %s",
  async (_limit, changes, allowed, refusal) => {
    const [shop, customer] = [await openShop(first), await newCustomer(first)];
    await shop.addPromotion({ perCustomerLimit: 1 });

    const replies = await stampede(
      copies(12, shop.cart(customer, changes)).map((cart, index) =>
        atEither(index)(customer, '/orders', cart),
      ),
    );

    expect(replies.map(outcomeOf).sort()).toEqual([
      ...copies(allowed, 201),
      ...copies(12 - allowed, refusal),
    ]);
  },
);

test('one checkout sent thirty times at once makes one order, and all get its reply', async () => {
  const [shop, customer] = [await openShop(first), await newCustomer(first)];
  const key = crypto.randomUUID();

  const replies = await stampede(
    copies(30, shop.cart(customer)).map((cart, index) =>
      atEither(index)(customer, '/orders', cart, key),
    ),
  );

  expect(replies.map(outcomeOf)).toEqual(copies(30, 201));
  expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
  expect(await ordersAt(shop)).toMatchObject([{ id: replies[0]?.body.id, number: '1' }]);
});

test('a checkout that overlaps its dish selling out is whole, and its repeat is not refused', async () => {
  const [shop, early, late] = [
    await openShop(first),
    await newCustomer(first),
    await newCustomer(first),
  ];
  const sellOut = () =>
    shop.owner.put(`${shop.path}/items/${shop.item.id}/availability`, { available: false });
  const overlapping = checkOut(shop, early);

  const [placed, soldOut] = await overlap(overlapping, sellOut);

  expect([placed?.status, soldOut?.status]).toEqual([201, 200]);
  expect((await overlapping()).body).toEqual(placed?.body);
  expect(outcomeOf(await checkOut(shop, late)())).toBe('item-unavailable');
  expect(await ordersAt(shop)).toMatchObject([
    { total: 29_900, lines: [{ itemId: shop.item.id }] },
  ]);
});

test('a refused checkout stays refused when a delayed copy arrives after the dish is back', async () => {
  const [shop, customer] = [await openShop(first), await newCustomer(first)];
  const setAvailable = (available: boolean) =>
    shop.owner.put(`${shop.path}/items/${shop.item.id}/availability`, { available });
  const request = checkOut(shop, customer);
  await setAvailable(false);
  await request();

  await setAvailable(true);

  expect(outcomeOf(await request())).toBe('item-unavailable');
  expect(await ordersAt(shop)).toEqual([]);
});

describe.each(['customer', 'owner'] as const)("the %s's account is being deleted", (who) => {
  async function setScene() {
    const [shop, customer] = [await openShop(first), await newCustomer(first)];
    return {
      shop,
      order: checkOut(shop, customer),
      leave: deletion({ customer, owner: shop.owner }[who]),
    };
  }

  test('a checkout that came first keeps the account', async () => {
    const { shop, order, leave } = await setScene();

    expect((await overlap(order, leave)).map(outcomeOf)).toEqual([201, 'orders-active']);
    expect(await ordersAt(shop)).toHaveLength(1);
  });

  test('a checkout that came second is refused', async () => {
    const { shop, order, leave } = await setScene();
    const refusal = { customer: 'unauthenticated', owner: 'invalid-input' }[who];

    expect((await overlap(leave, order)).map(outcomeOf)).toEqual([204, refusal]);
    expect(await ordersAt(shop)).toEqual([]);
  });
});

test("a restaurant's simultaneous orders get numbers with no repeat and no gap", async () => {
  const shop = await openShop(first);
  const crowd = await Promise.all(copies(30, first).map((server) => newCustomer(server)));

  const replies = await stampede(
    crowd.map((customer, index) => atEither(index)(customer, '/orders', shop.cart(customer))),
  );

  const numbers = replies.map(({ body }) => Number(body.number)).sort((a, b) => a - b);
  expect(numbers).toEqual(crowd.map((_customer, index) => index + 1));
});
