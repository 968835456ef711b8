import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

test('a cash order goes from placed to delivered, and its cash is collected', async () => {
  const shop = await openShop(server);
  const [customer, cook, rider] = [
    await newCustomer(server),
    await shop.hire(),
    await shop.hire({ isRider: true }),
  ];
  await shop.addPromotion({ minSpend: 20_000 });

  const placed = await shop.order(customer, { promoCode: ' save10 ', expectedTotal: 27_400 });
  const path = `/orders/${placed.id}`;
  const board = await cook.get(`${shop.path}/orders`).expect(200);
  await cook.post(`${path}/accept`, { prepMinutes: 20 }).expect(200);
  await cook.post(`${path}/ready`).expect(200);
  await cook.post(`${path}/assign`, { riderId: rider.id }).expect(200);
  await rider.post(`${path}/dispatch`).expect(200);
  const delivered = await rider.post(`${path}/deliver`).expect(200);

  expect(placed).toMatchObject({ number: '1', status: 'placed', discount: 2500, total: 27_400 });
  expect(board.body).toEqual({ items: [{ ...placed, view: 'kitchen' }], nextCursor: null });
  expect(delivered.body).toMatchObject({ status: 'delivered', paymentStatus: 'collected' });
  expect((await rider.get(path)).body).toEqual(delivered.body);
  const { body: recorded } = await cook.get(path);
  expect((await customer.get(path)).body).toEqual({ ...recorded, view: 'customer' });
  expect((await cook.get(`${path}/events`)).body.items).toMatchObject([
    { type: 'place', version: 1, actorName: 'Sample Customer' },
    { type: 'accept', version: 2, actorName: 'Sample Cook' },
    { type: 'prepare', version: 3 },
    { type: 'ready', version: 4 },
    { type: 'assign', version: 5 },
    { type: 'dispatch', version: 6, actorName: 'Sample Rider' },
    { type: 'deliver', version: 7 },
  ]);
});

test('an order left unanswered for ten minutes is cancelled, and its customer is told', async () => {
  const shop = await openShop(server);
  const customer = await newCustomer(server);
  const { id } = await shop.order(customer);

  server.clock.advance(590);
  await server.runRoutines();
  const before = await customer.get(`/orders/${id}`);
  server.clock.advance(10);
  await server.runRoutines();
  const after = await customer.get(`/orders/${id}`);

  expect(before.body.status).toBe('placed');
  expect(after.body).toMatchObject({ status: 'cancelled', cancelReason: 'unanswered' });
  expect(server.notices.filter(({ orderId }) => orderId === id)).toMatchObject([
    { userId: shop.owner.id, type: 'order-new' },
    { userId: customer.id, type: 'order-status', status: 'cancelled' },
    { userId: shop.owner.id, type: 'order-cancelled' },
  ]);
});

test('when accept, reject and cancel race, one wins and the others get a conflict', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const { id } = await shop.order(customer);

  const replies = await Promise.all([
    shop.owner.post(`/orders/${id}/accept`, { prepMinutes: 20 }),
    shop.owner.post(`/orders/${id}/reject`, { reason: 'Closed' }),
    customer.post(`/orders/${id}/cancel`),
  ]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await shop.owner.get(`/orders/${id}/events`)).body.items).toHaveLength(2);
});

test('accept checks the deadline itself, before any sweep', async () => {
  const shop = await openShop(server);
  const { id } = await shop.order(await newCustomer(server));

  server.clock.advance(600);

  expect(
    (await shop.owner.post(`/orders/${id}/accept`, { prepMinutes: 20 }).expect(409)).body.code,
  ).toBe('order-expired');
});

test('of two riders who claim an order, one gets it', async () => {
  const shop = await openShop(server);
  const riders = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })];
  const { id } = await shop.advance(await shop.order(await newCustomer(server)), 'accept', 'ready');

  const replies = await Promise.all(
    riders.map((rider) => rider.post(`/orders/${id}/assign`, { riderId: rider.id })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('the board keeps active orders past midnight, drops finished ones, and numbers start again', async () => {
  server.clock.set('2027-01-08T23:50+08:00');
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const active = await shop.advance(await shop.order(customer), 'accept');
  await shop.advance(await shop.order(customer), 'reject');

  server.clock.set('2027-01-09T00:01+08:00');
  const today = await shop.order(customer);
  const first = await shop.owner.get(`${shop.path}/orders?limit=1`).expect(200);
  const second = await shop.owner
    .get(`${shop.path}/orders?limit=1&cursor=${first.body.nextCursor}`)
    .expect(200);

  expect(first.body.items).toMatchObject([{ id: today.id, number: '1' }]);
  expect(second.body).toMatchObject({ items: [{ id: active.id }], nextCursor: null });
});

test('only the assigned rider shares a position, only while out, and it is deleted after', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const rider = await shop.hire({ isRider: true });
  const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
  const [path, fix] = [`/orders/${order.id}/location`, { lat: 14.64, lng: 121.1 }];
  await shop.owner.post(`/orders/${order.id}/assign`, { riderId: rider.id }).expect(200);

  await rider.post(path, fix).expect(409);
  await shop.advance(order, 'dispatch');
  await shop.owner.post(path, fix).expect(403);
  await rider.post(path, fix).expect(200);
  expect((await customer.get(path)).body.location).toMatchObject(fix);
  await shop.advance(order, 'deliver');

  await rider.post(path, fix).expect(409);
  expect((await customer.get(path)).body.location).toBeNull();
});

test('a notifier that fails does not fail the order, and is tried again', async () => {
  const shop = await openShop(server);
  await server.runRoutines();
  jest.spyOn(server.services.notifier, 'send').mockRejectedValueOnce(new Error('Push is down'));

  const { id } = await shop.order(await newCustomer(server));
  await server.runRoutines();
  const whileDown = server.notices.filter(({ orderId }) => orderId === id);
  server.clock.advance(3);
  await server.runRoutines();

  expect(whileDown).toEqual([]);
  expect(server.notices.filter(({ orderId }) => orderId === id)).toHaveLength(1);
});
