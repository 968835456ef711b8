import sharp from 'sharp';
import { signUp } from '../../../test/people';
import { openShop, RESTAURANT } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

test.each([
  [{ posNoticeAccepted: false }, 'posNoticeAccepted', 'acknowledgment-required'],
  [{ posNoticeAccepted: undefined }, 'posNoticeAccepted', 'acknowledgment-required'],
  [{ deliveryFee: 49.5 }, 'deliveryFee', 'whole-number'],
  [{ minOrder: -1 }, 'minOrder', 'amount-negative'],
  [{ radiusKm: '1 2' }, 'radiusKm', 'invalid'],
  [{ name: ' ' }, 'name', 'required'],
  [{ name: 'a\u0000b' }, 'name', 'invalid'],
  [{ phone: '123' }, 'phone', 'invalid-phone'],
  [{ timezone: '+08:00' }, 'timezone', 'invalid-timezone'],
  [{ timezone: 'Canada/East-Saskatchewan' }, 'timezone', 'invalid-timezone'],
  [{ logoUrl: 'https://example.test/a.png' }, 'logoUrl', 'invalid'],
  [{ hours: { mon: [{ open: '09:00', close: '09:00' }] } }, 'hours.mon.0.close', 'empty-span'],
  [{ hours: { mon: [{ open: '25:00', close: '09:00' }] } }, 'hours.mon.0.open', 'invalid-time'],
])(
  'a restaurant with %j is refused by field and cause, and nothing is written',
  async (changes, field, code) => {
    const owner = await signUp(server, { role: 'owner' });

    const { body } = await owner.post('/restaurants', { ...RESTAURANT, ...changes }).expect(400);

    expect(body.errors).toMatchObject([{ field, code }]);
    expect((await owner.get('/me')).body.memberships).toEqual([]);
  },
);

test('the list has those that deliver there, open ones first, with their listed deals', async () => {
  const near = { lat: 10.3, lng: 123.9 };
  await openShop(server, { ...near, name: 'Closed Café', hours: {} });
  const open = await openShop(server, {
    ...near,
    lat: 10.32,
    name: 'Piña Grill',
    cuisine: 'Grill',
  });
  await openShop(server, { ...near, lng: 123.95, name: 'Too Far' });
  await open.addPromotion();
  await open.addPromotion({ code: 'SECRET', listed: false });
  const list = async (filter = '') =>
    (await server.anonymous.get(`/restaurants?lat=10.3&lng=123.9${filter}`).expect(200)).body.items;

  expect(await list()).toMatchObject([
    { name: 'Piña Grill', isOpen: true, etaMinutes: 28, deals: [{ code: 'SAVE10' }] },
    { name: 'Closed Café', isOpen: false },
  ]);
  expect(await list('&q=PINA')).toHaveLength(1);
  expect(await list('&cuisine=filipino')).toMatchObject([{ name: 'Closed Café' }]);
});

test('editing one field of a dish leaves the rest, and its choices keep their ids', async () => {
  const shop = await openShop(server);
  const optionGroups = [
    {
      name: 'Size',
      required: true,
      choices: [{ name: 'Small' }, { name: 'Large', priceDelta: 2000 }],
    },
  ];
  const item = await shop.addItem({ description: 'Tender', available: false, optionGroups });
  const path = `${shop.path}/items/${item.id}`;

  expect((await shop.owner.patch(path, { price: 100 }).expect(200)).body).toEqual({
    ...item,
    price: 100,
  });
  expect((await shop.owner.patch(path, { optionGroups }).expect(200)).body.optionGroups).toEqual(
    item.optionGroups,
  );
  expect(item.optionGroups).toMatchObject([{ minPick: 1, maxPick: 1 }]);
});

test.each([
  [{ name: 'G', choices: [{ name: 'A', priceDelta: -25_001 }] }, 'price'],
  [{ name: 'G', minPick: 2, maxPick: 3, choices: [{ name: 'A' }] }, 'optionGroups.0.minPick'],
  [{ name: 'G', choices: [{ name: 'A' }, { name: 'a' }] }, 'optionGroups.0.choices.1.name'],
])('the option group %j is refused at %s', async (group, field) => {
  const shop = await openShop(server);

  const { body } = await shop.owner
    .patch(`${shop.path}/items/${shop.item.id}`, { optionGroups: [group] })
    .expect(400);

  expect(body.errors).toMatchObject([{ field }]);
});

test("a category with dishes needs somewhere for them, and it cannot be another restaurant's", async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const path = `${shop.path}/categories/${shop.categoryId}`;

  await shop.owner.delete(path).expect(409);
  await shop.owner.delete(`${path}?moveTo=${other.categoryId}`).expect(400);
  await shop.owner.put(`${path}/item-order`, { ids: [other.item.id] }).expect(400);
  await shop.owner.patch(`${shop.path}/items/${other.item.id}`, { price: 1 }).expect(404);
  await shop.owner.delete(`${shop.path}/items/${shop.item.id}`).expect(204);
  await shop.owner.delete(path).expect(204);
});

test('a promotion is checked whole when one field changes, and its code is unique', async () => {
  const shop = await openShop(server);
  await shop.addPromotion();
  const path = `${shop.path}/promotions/${(await shop.addPromotion({ code: 'FIFTY', type: 'fixed', value: 5000 })).id}`;
  const errorOf = async (changes: object) =>
    (await shop.owner.patch(path, changes).expect(400)).body.errors[0].code;

  expect(await errorOf({ type: 'percent' })).toBe('invalid-percentage');
  expect(await errorOf({ endsAt: '2019-01-01T00:00:00Z' })).toBe('ends-before-start');
  expect(await errorOf({ code: ' save10 ' })).toBe('taken');
});

test('an invite is mailed, is for its address, works once and expires', async () => {
  const shop = await openShop(server);
  const [cook, stranger] = [await signUp(server), await signUp(server)];
  const invite = async () =>
    (await shop.owner.post(`${shop.path}/staff`, { email: cook.email }).expect(201)).body;

  const stale = await invite();
  server.clock.advance(7 * 86_400);
  await cook.post('/staff/join', stale).expect(404);
  const fresh = await invite();
  await stranger.post('/staff/join', fresh).expect(403);
  await cook.post('/staff/join', fresh).expect(200);
  await cook.post('/staff/join', fresh).expect(404);
  await server.runRoutines();

  expect((await cook.get('/me')).body.role).toBe('staff');
  expect(server.mail.at(-1)?.body).toContain(fresh.inviteUrl);
});

test('a photo is shrunk and loses its location; a drawing that is no photo is refused', async () => {
  const { owner } = await openShop(server);
  const original = await sharp({
    create: { width: 2400, height: 1200, channels: 3, background: 'red' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '14/1 39/1 0/1' } })
    .jpeg()
    .toBuffer();
  const upload = (content: Buffer) => owner.post('/photos').attach('file', content, 'dish.jpg');

  const { body } = await server.anonymous
    .get((await upload(original).expect(201)).body.url)
    .expect('cache-control', /immutable/);
  const stored = await sharp(body).metadata();

  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect([stored.width, stored.exif]).toEqual([1200, undefined]);
  await upload(
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ).expect(400);
  await upload(Buffer.alloc(11 * 1024 * 1024)).expect(413);
  await owner.post('/photos').type('multipart/form-data; boundary=x').send('broken').expect(400);
});
