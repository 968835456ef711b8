import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();
let towns = 0;

/** Far enough from every other test's town that none of its restaurants shows. */
function newTown() {
  const centre = { lat: 7 + (towns += 1), lng: 125 };
  const find = async (query: object) =>
    (
      await server.anonymous
        .get('/restaurants')
        .query({ ...centre, ...query })
        .expect(200)
    ).body.items;
  return {
    centre,
    find,
    open: (fields: object) => openShop(server, { ...centre, ...fields }),
    names: async (query: object) => (await find(query)).map(({ name }: { name: string }) => name),
  };
}

test('search finds restaurants and dishes, whatever the accents and with small typos', async () => {
  const town = newTown();
  const [nena, lugar] = [
    await town.open({ name: 'Aling Neña’s' }),
    await town.open({ name: 'Lugar Grill', cuisine: 'Barbecue' }),
  ];
  for (const name of ['Crème Brûlée', 'Lugaw', 'Sinigang na Baboy']) await nena.addItem({ name });
  await lugar.addItem({ name: 'Kare-Kare' });

  for (const [q, found] of Object.entries({
    nenas: [['Aling Neña’s']],
    'creme brulee': [['Aling Neña’s', 'Crème Brûlée']],
    lugaw: [['Aling Neña’s', 'Lugaw']],
    sinigng: [['Aling Neña’s', 'Sinigang na Baboy']],
    lguaw: [['Aling Neña’s', 'Lugaw']],
    barbeque: [['Lugar Grill']],
    'kare kare': [['Lugar Grill', 'Kare-Kare']],
    'grill adobo': [['Lugar Grill', 'Adobo']],
    pizza: [],
    '%': [],
  })) {
    const items: { name: string; dishes: { name: string }[] }[] = await town.find({ q });
    expect([
      q,
      items.map(({ name, dishes }) => [name, ...dishes.map((dish) => dish.name)]),
    ]).toEqual([q, found]);
  }
});

test('search, menu and checkout all follow an edit at once', async () => {
  const town = newTown();
  const [shop, customer] = [await town.open({}), await newCustomer(server, town.centre)];
  const path = `${shop.path}/items/${shop.item.id}`;
  const prices = async () => [
    (await town.find({ q: 'adobo' }))[0]?.dishes[0].price,
    (await customer.get(`${shop.path}/menu`)).body.categories[0].items[0]?.price,
    (await customer.post('/quotes', shop.cart(customer))).body.subtotal,
  ];

  expect(await prices()).toEqual([25_000, 25_000, 25_000]);
  await shop.owner.patch(path, { price: 100 }).expect(200);
  expect(await prices()).toEqual([100, 100, 100]);
  await shop.owner
    .post(`${shop.path}/menu/import`)
    .attach('file', Buffer.from('Name,Price\nAdobo,2'), 'menu.csv')
    .expect(200);
  expect(await prices()).toEqual([200, 200, 200]);
  await shop.owner.put(`${path}/availability`, { available: false }).expect(200);
  expect(await town.find({ q: 'adobo' })).toEqual([]);
  await shop.owner.delete(path).expect(204);
  expect(await prices()).toEqual([undefined, undefined, 0]);
});

test('one rating for each delivered order makes the average, by which the list can be sorted', async () => {
  const town = newTown();
  const near = await town.open({ name: 'Near', prepMinutes: 40 });
  await town.open({ name: 'Cheap', lat: town.centre.lat + 0.01, deliveryFee: 0, prepMinutes: 30 });
  const loved = await town.open({ name: 'Loved', lat: town.centre.lat + 0.02, prepMinutes: 10 });
  const customer = await newCustomer(server, town.centre);
  const rate = ({ id }: { id: string }, stars: number) =>
    customer.post(`/orders/${id}/rate`, { stars, comment: 'Too salty' });

  for (const [shop, stars] of [
    [near, 3],
    [loved, 5],
    [loved, 4],
  ] as const) {
    const order = await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch');
    await rate(order, stars).expect(409);
    await shop.advance(order, 'deliver');
    await shop.owner.post(`/orders/${order.id}/rate`, { stars: 5 }).expect(403);
    expect(
      (await Promise.all([rate(order, stars), rate(order, stars)]))
        .map(({ status }) => status)
        .sort(),
    ).toEqual([200, 409]);
  }

  expect(await town.find({ sort: 'rating' })).toMatchObject([
    { name: 'Loved', rating: 4.5, ratingCount: 2 },
    { rating: 3 },
    { rating: null },
  ]);
  expect([
    await town.names({}),
    await town.names({ sort: 'eta' }),
    await town.names({ sort: 'fee' }),
  ]).toEqual([
    ['Near', 'Cheap', 'Loved'],
    ['Loved', 'Cheap', 'Near'],
    ['Cheap', 'Near', 'Loved'],
  ]);
  expect((await customer.get(`${loved.path}/menu`)).text).not.toContain('salty');
  expect(
    (await loved.owner.get(`${loved.path}/order-search?isRated=true`)).body.items,
  ).toMatchObject([{ rating: { stars: 4, comment: 'Too salty' } }, { rating: { stars: 5 } }]);
});

test("favourites are each person's own", async () => {
  const [shop, customer, other] = [
    await newTown().open({}),
    await newCustomer(server),
    await newCustomer(server),
  ];
  for (let times = 0; times < 2; times += 1)
    await customer.put(`/favourites/${shop.id}`).expect(204);
  await other.delete(`/favourites/${shop.id}`).expect(204);

  expect([
    (await customer.get('/favourites')).body.items,
    (await other.get('/favourites')).body.items,
  ]).toEqual([[shop.id], []]);
  await customer.put(`/favourites/${shop.item.id}`).expect(404);
});

describe('pickup', () => {
  test('has no fee, radius, address or rider, is handed over from Ready, and shows in reports', async () => {
    const town = newTown();
    const shop = await town.open({ offersPickup: true, lat: town.centre.lat + 0.1 });
    const customer = await newCustomer(server, town.centre);
    expect([await town.names({}), await town.find({ fulfilment: 'pickup' })]).toMatchObject([
      [],
      [{ etaMinutes: 20 }],
    ]);

    const order = await shop.advance(
      await shop.order(customer, { fulfilment: 'pickup' }),
      'accept',
      'ready',
    );
    expect(order).toMatchObject({ deliveryFee: 0, total: 25_000, addressSnapshot: null });
    await shop.owner.post(`/orders/${order.id}/assign`, { riderId: shop.owner.id }).expect(409);
    await shop.owner.post(`/orders/${order.id}/dispatch`).expect(409);
    expect(await shop.advance(order, 'deliver')).toMatchObject({
      status: 'delivered',
      paymentStatus: 'collected',
    });

    expect((await shop.owner.get(`${shop.path}/report`)).body.byFulfilment).toEqual([
      { fulfilment: 'delivery', orderCount: 0, sales: 0 },
      { fulfilment: 'pickup', orderCount: 1, sales: 25_000 },
    ]);
    expect((await shop.owner.get(`${shop.path}/report.csv`)).text).toContain(
      'Cash at pickup,No,,Pickup',
    );
  });

  test('is refused where it is not offered, and does not use up a free delivery', async () => {
    const town = newTown();
    const [shop, customer] = [await town.open({}), await newCustomer(server, town.centre)];
    await shop.addPromotion({ type: 'freeDelivery' });

    const { body } = await customer
      .post('/orders', shop.cart(customer, { fulfilment: 'pickup', promoCode: 'SAVE10' }))
      .expect(422);

    expect(body.problems).toEqual([
      { code: 'pickup-unavailable' },
      { code: 'promo-delivery-only' },
    ]);
    await shop.owner
      .post(
        `/orders/${(await shop.advance(await shop.order(customer), 'accept', 'ready')).id}/deliver`,
      )
      .expect(409);
  });
});

test("a link's name comes from the restaurant's, is never shared, and outlasts a renaming", async () => {
  const town = newTown();
  const shops = await Promise.all(
    ['Niño’s Tapsi & Grill', 'NINOS tapsi and grill!', '中華'].map((name) => town.open({ name })),
  );
  await shops[0]?.owner.patch(shops[0].path, { name: 'Another' }).expect(200);

  expect((await town.find({})).map(({ slug }: { slug: string }) => slug).sort()).toEqual([
    'ninos-tapsi-and-grill',
    'ninos-tapsi-and-grill-2',
    'restaurant',
  ]);
  await server.anonymous.get('/restaurant-links/Ninos-Tapsi-and-Grill').expect(200);
});
