import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

async function scene(restaurant: object = {}) {
  const [shop, customer] = [await openShop(server, restaurant), await newCustomer(server)];
  const place = (changes: object = {}) => customer.post('/orders', shop.cart(customer, changes));
  const orderCount = async () => (await customer.get('/orders')).body.items.length;
  return { shop, customer, place, orderCount };
}

const daily = (...spans: [string, string][]) => ({
  hours: { fri: spans.map(([open, close]) => ({ open, close })) },
});

test('every role sees one total, and the order keeps its names and prices', async () => {
  const { shop, customer } = await scene();
  const item = await shop.addItem({
    price: 10_000,
    optionGroups: [{ name: 'Extra', choices: [{ name: 'Egg', priceDelta: 1500 }] }],
  });
  const lines = [{ itemId: item.id, qty: 2, choiceIds: [item.optionGroups[0]?.choices[0]?.id] }];
  const { id } = await shop.order(customer, { lines });
  await shop.owner.delete(`${shop.path}/items/${item.id}`).expect(204);

  for (const person of [
    customer,
    shop.owner,
    await shop.hire(),
    await shop.hire({ isKitchen: true, isRider: true }),
  ]) {
    const { body } = await person.get(`/orders/${id}`).expect(200);
    expect(body).toMatchObject({
      total: 27_900,
      lines: [{ name: 'Adobo', options: [{ name: 'Egg' }] }],
    });
  }
});

test.each([
  [
    '15:00:00',
    daily(['11:00', '14:00'], ['17:00', '21:00']),
    { code: 'restaurant-closed', opensAt: '2027-01-08T17:00:00.000+08:00' },
  ],
  ['22:00:01', daily(['10:00', '22:00']), { code: 'restaurant-closed' }],
  ['12:00:00', { radiusKm: 1 }, { code: 'out-of-range' }],
  ['12:00:00', { minOrder: 25_001 }, { code: 'below-minimum', minimum: 25_001 }],
])('on Friday at %s, %j blocks the order with its cause', async (time, restaurant, problem) => {
  server.clock.set(`2027-01-08T${time}+08:00`);
  const { place, orderCount } = await scene(restaurant);

  const { body } = await place()
    .expect('content-type', /problem\+json/)
    .expect(422);

  expect(body).toMatchObject({ code: problem.code, problems: [problem] });
  expect(await orderCount()).toBe(0);
});

test("a pause, a sold-out dish and another restaurant's dish all block it", async () => {
  const { shop, place } = await scene();
  const cook = await shop.hire();
  const lines = [shop.item, (await openShop(server)).item].map(({ id }) => ({
    itemId: id,
    qty: 1,
  }));
  await cook.put(`${shop.path}/pause`, { isPaused: true }).expect(200);
  await cook
    .put(`${shop.path}/items/${shop.item.id}/availability`, { available: false })
    .expect(200);

  expect((await place({ lines }).expect(422)).body.problems).toMatchObject([
    { code: 'restaurant-paused' },
    { code: 'item-unavailable', lineIndex: 0 },
    { code: 'item-unavailable', lineIndex: 1 },
  ]);
});

test('a dish, a fee or an address that is not as it was seen is refused, though the total is', async () => {
  const { shop, customer, place, orderCount } = await scene();
  const [{ line, lat, lng }] = (await customer.get('/addresses')).body.items;
  const dish = { name: shop.item.name, each: 25_000, options: [] };
  const seen = { lines: [dish], deliveryFee: 4_900, address: { line, lat, lng } };

  for (const earlier of [
    { lines: [{ ...dish, name: 'Sisig' }] },
    { lines: [{ ...dish, options: ['Large'] }] },
    { lines: [{ ...dish, each: 24_000 }], deliveryFee: 5_900 },
    { address: { ...seen.address, line: '1 Other Street' } },
    { address: { ...seen.address, lat: Number(lat) + 0.001 } },
  ]) {
    const { body } = await place({ expectedTotal: 29_900, seen: { ...seen, ...earlier } });
    expect(body).toMatchObject({ status: 409, code: 'cart-changed' });
  }

  expect(await orderCount()).toBe(0);
  await place({ expectedTotal: 29_900, seen }).expect(201);
});

test("a total that the customer did not see, a stale request or another's address is refused", async () => {
  const { shop, customer, place, orderCount } = await scene();
  const { validUntil } = (await customer.post('/quotes', shop.cart(customer)).expect(200)).body;

  expect((await place({ expectedTotal: 27_400 }).expect(409)).body).toMatchObject({
    code: 'total-changed',
    total: 29_900,
  });
  expect(
    (await place({ addressId: (await newCustomer(server)).addressId }).expect(400)).body.errors[0]
      .field,
  ).toBe('addressId');
  expect((await place({ paymentMethod: 'online' }).expect(422)).body.code).toBe(
    'payment-method-unavailable',
  );
  server.clock.advance(601);
  expect((await place({ validUntil }).expect(409)).body.code).toBe('checkout-expired');
  expect(await orderCount()).toBe(0);
});

test('a customer can have only five orders waiting, however fast they come', async () => {
  const { place } = await scene();

  const replies = await Promise.all(Array.from({ length: 8 }, () => place()));

  expect(replies.map(({ body }) => body.number ?? body.code).sort()).toEqual([
    ...['1', '2', '3', '4', '5'],
    ...Array<string>(3).fill('too-many-waiting-orders'),
  ]);
});

describe('promotions', () => {
  test('a use is held from placing, and counted at acceptance', async () => {
    const { shop, customer, place } = await scene();
    await shop.addPromotion({ perCustomerLimit: 1 });
    const usedCount = async () =>
      (await shop.owner.get(`${shop.path}/promotions`)).body.items[0].usedCount;

    const order = await shop.order(customer, { promoCode: 'SAVE10' });
    expect((await place({ promoCode: 'SAVE10' }).expect(422)).body.code).toBe('promo-already-used');
    expect(await usedCount()).toBe(0);
    await shop.advance(order, 'accept');
    expect(await usedCount()).toBe(1);
  });

  test('a customer is told which promotions they have used up, and a rejection gives one back', async () => {
    const { shop, customer } = await scene();
    const once = await shop.addPromotion({ perCustomerLimit: 1 });
    await shop.addPromotion({ code: 'TWICE', perCustomerLimit: 2 });
    const usedUpBy = async (person) => (await person.get('/me/used-up-promotions')).body.items;

    const order = await shop.order(customer, { promoCode: 'SAVE10' });
    await shop.order(customer, { promoCode: 'TWICE' });

    expect(await usedUpBy(customer)).toEqual([once.id]);
    expect(await usedUpBy(await newCustomer(server))).toEqual([]);
    await shop.advance(order, 'reject');
    expect(await usedUpBy(customer)).toEqual([]);
  });

  test('a cap of zero is refused, and one that is stored is no deal but can be paused or ended', async () => {
    const { shop, customer } = await scene();
    const { id } = await shop.addPromotion();
    const path = `${shop.path}/promotions/${id}`;

    const { body } = await shop.owner.patch(path, { maxDiscount: 0 }).expect(400);
    expect(body.errors).toMatchObject([{ field: 'maxDiscount', code: 'zero-cap' }]);

    await server.services.db
      .updateTable('promotions')
      .set({ maxDiscount: 0 })
      .where('id', '=', id)
      .execute();
    expect((await customer.get(`${shop.path}/menu`)).body.restaurant.deals).toEqual([]);
    await shop.owner.patch(path, { isPaused: true }).expect(200);
    await shop.owner.patch(path, { isPaused: false }).expect(400);
    await shop.owner.patch(path, { active: false }).expect(200);
  });

  test("of many checkouts for a code's last use, one gets it", async () => {
    const shop = await openShop(server);
    await shop.addPromotion({ maxUses: 1 });
    const customers = await Promise.all(Array.from({ length: 10 }, () => newCustomer(server)));

    const replies = await Promise.all(
      customers.map((customer) =>
        customer.post('/orders', shop.cart(customer, { promoCode: 'SAVE10' })),
      ),
    );

    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(replies.filter(({ body }) => body.code === 'promo-used-up')).toHaveLength(9);
  });
});

describe('an idempotency key', () => {
  test('sent many times at once gives one order, and with another body is refused', async () => {
    const { place, orderCount } = await scene();

    const replies = await Promise.all(
      Array.from({ length: 8 }, () => place().set('idempotency-key', 'k').expect(201)),
    );
    const reused = await place({ note: 'Other' }).set('idempotency-key', 'k').expect(422);

    for (const { body } of replies) expect(body).toEqual(replies[0]?.body);
    expect(reused.body.code).toBe('idempotency-key-reused');
    expect(await orderCount()).toBe(1);
  });

  test('repeats a success after the shop has closed, and a refusal after it has opened', async () => {
    const { shop, place, orderCount } = await scene();
    const pause = (isPaused: boolean) =>
      shop.owner.put(`${shop.path}/pause`, { isPaused }).expect(200);

    await place().set('idempotency-key', 'placed').expect(201);
    await pause(true);
    await place().set('idempotency-key', 'placed').expect(201);
    await place().set('idempotency-key', 'refused').expect(422);
    await pause(false);
    await place().set('idempotency-key', 'refused').expect(422);

    expect(await orderCount()).toBe(1);
  });
});
