import { topics } from '@food-delivery/contract';
import { newCustomer, uniqueEmail } from '../../../../test/people';
import { openShop } from '../../../../test/shop';
import { listen } from '../../../../test/socket';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();

test.each([
  [{}, { isKitchen: true, isRider: false }],
  [{ isRider: true }, { isKitchen: false, isRider: true }],
  [
    { isKitchen: true, isRider: true },
    { isKitchen: true, isRider: true },
  ],
])('an invite with %j gives %j, and says so on its page and in its mail', async (asked, given) => {
  const shop = await openShop(server);
  const email = uniqueEmail();

  const { body } = await shop.owner.post(`${shop.path}/staff`, { email, ...asked }).expect(201);
  await server.runRoutines();

  expect(body).toMatchObject({ ...given, isKitchenUnconfirmed: false });
  await server.anonymous
    .get(`/staff/invites/${body.inviteToken}`)
    .expect(200, { restaurantId: shop.id, restaurantName: 'Sample Kitchen', ...given });
  const mail = server.mail.find(({ to }) => to === email)?.body ?? '';
  expect(mail.includes('you see every order')).toBe(given.isKitchen);
  expect(mail.includes('while you carry their order')).toBe(given.isRider);
});

test('an invite to do nothing is refused, and so is taking the kitchen from its owner', async () => {
  const shop = await openShop(server);
  const [owner] = (await shop.owner.get(`${shop.path}/staff`)).body.items;

  const { body } = await shop.owner
    .post(`${shop.path}/staff`, { email: uniqueEmail(), isKitchen: false })
    .expect(400);

  expect(body.errors).toEqual([{ field: 'isKitchen', code: 'no-job' }]);
  await shop.owner.patch(`${shop.path}/staff/${owner.id}`, { isKitchen: false }).expect(400);
});

test('switching Kitchen off closes the board at once, and leaves the rider their deliveries', async () => {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const rider = await shop.hire({ isKitchen: true, isRider: true });
  const carried = await shop.advance(await shop.order(customer), 'accept', 'ready');
  await rider.post(`/orders/${carried.id}/dispatch`).expect(200);
  const board = await listen(server, rider.token(), topics.board(shop.id));

  await shop.owner.patch(`${shop.path}/staff/${rider.staffId}`, { isKitchen: false }).expect(200);
  await shop.order(customer);
  await board.settle();

  expect(board.heard.filter(({ type }) => type === 'order')).toEqual([]);
  expect((await rider.get(`${shop.path}/orders`).expect(403)).body.code).toBe('kitchen-only');
  expect((await rider.get('/me/deliveries')).body.items).toMatchObject([
    { id: carried.id, view: 'carrying' },
  ]);
});

test('switching Rider off never switches Kitchen on', async () => {
  const shop = await openShop(server);
  const rider = await shop.hire({ isRider: true });

  await shop.owner.patch(`${shop.path}/staff/${rider.staffId}`, { isRider: false }).expect(200);

  await rider.get(`${shop.path}/orders`).expect(403);
  await rider.get(`${shop.path}/cash`).expect(200);
});
