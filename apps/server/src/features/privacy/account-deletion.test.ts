import { sql } from 'kysely';
import { PAYMENT_SETTINGS, placeOnlineOrder } from '../../../test/online-order';
import { HOME, newCustomer, PASSWORD, signUp } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer(PAYMENT_SETTINGS);
const proof = { password: PASSWORD };

async function tablesHolding(pattern: string) {
  const { db } = server.services;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} t where t::text ~* ${pattern}`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test("nothing of a person is left in any table, and the restaurant's report is unchanged", async () => {
  const shop = await openShop(server);
  const person = await signUp(server, { name: 'Zenaida Quiambao', phone: '0999 888 7766' });
  const address = {
    label: 'Home',
    line: '7 Quiambao Lane',
    notes: 'Ask for Zenaida',
    ...HOME,
    lat: 14.654321,
  };
  const customer = { ...person, addressId: (await person.post('/addresses', address)).body.id };
  const lines = [{ itemId: shop.item.id, qty: 1, note: 'For Zenaida' }];
  const placed = await customer
    .post('/orders', shop.cart(customer, { lines, note: 'Zenaida' }))
    .set('idempotency-key', 'k');
  await shop.owner
    .post(`/orders/${placed.body.id}/accept`, { prepMinutes: 5 })
    .set('idempotency-key', 'k')
    .expect(200);
  await shop.advance(placed.body, 'ready', 'dispatch', 'deliver');
  await shop.owner.post(`${shop.path}/staff`, { email: person.email }).expect(201);
  await person.post('/auth/code', { email: person.email }).expect(200);
  const report = async () =>
    (await shop.owner.get(`${shop.path}/report?from=2020-01-01`).expect(200)).body;
  const before = await report();
  const details = `zenaida|quiambao|9998887766|14\\.654321|${person.email}`;
  expect(await tablesHolding(details)).toHaveLength(6);

  await person.delete('/me', { password: 'wrong' }).expect(400);
  await person.delete('/me', proof).expect(204);

  expect(await tablesHolding(details)).toEqual([]);
  expect(await report()).toEqual({ ...before, orderCount: 1 });
  await person.get('/me').expect(401);
});

test('a customer, a rider and an owner all wait for an order in progress', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const rider = await shop.hire({ isRider: true });
  const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
  await rider.post(`/orders/${order.id}/dispatch`).expect(200);

  for (const person of [customer, rider, shop.owner]) {
    expect((await person.delete('/me', proof).expect(409)).body.code).toBe('orders-active');
  }
  await rider.post(`/orders/${order.id}/deliver`).expect(200);
  await shop.owner
    .post(`${shop.path}/handovers`, {
      holderId: rider.id,
      expected: order.total,
      received: order.total,
    })
    .expect(201);
  await rider.delete('/me', proof).expect(204);

  expect((await customer.get(`/orders/${order.id}`)).body).toMatchObject({
    riderId: null,
    riderName: '',
  });
});

test('an owner waits for a refund that they owe, and a customer is told of one first', async () => {
  const { shop, customer, order, report } = await placeOnlineOrder(server);
  await report('PAID');
  await shop.advance(order, 'reject');

  expect((await shop.owner.delete('/me', proof).expect(409)).body.code).toBe('refunds-owed');
  expect((await customer.delete('/me', proof).expect(409)).body.code).toBe('refund-on-its-way');
  await customer.delete('/me', { ...proof, despiteRefund: true }).expect(204);
  await server.runRoutines();
  await shop.owner.delete('/me', proof).expect(204);
});

test("an owner's deletion unlists the restaurant, ends its staff's access and removes its phone", async () => {
  const shop = await openShop(server, { phone: '0999 111 2233', addressLine: '4 Owners Home' });
  await shop.advance(await shop.order(await newCustomer(server)), 'reject');
  const cook = await shop.hire();

  await shop.owner.delete('/me', proof).expect(204);

  await server.anonymous.get(`${shop.path}/menu`).expect(404);
  expect(await tablesHolding('9991112233|Owners Home')).toEqual([]);
  expect((await cook.get('/me')).body).toMatchObject({ role: 'customer', memberships: [] });
});
