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
  expect(board.body).toEqual({ items: [placed], nextCursor: null });
  expect(delivered.body).toMatchObject({ status: 'delivered', paymentStatus: 'collected' });
  expect((await customer.get(path)).body).toEqual(delivered.body);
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
  ]);
});
