import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { HOME, newCustomer, PASSWORD, signUp } from '../../test/people';
import { uploadPhoto } from '../../test/photo';
import type { Shop } from '../../test/shop';
import { setUpServer } from '../../test/test-server';
import { newReference, openPayableShop, WALLET } from '../../test/transfer-order';
import { issueResetToken } from '../features/people';

const server = setUpServer();
const proof = { password: PASSWORD };
type Person = Awaited<ReturnType<typeof signUp>>;

/** Each `table.column` in which any of these occurs, in any case. */
async function columnsHolding(...details: string[]) {
  const { db } = server.services;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<{ field: string }>`
      select distinct field from ${sql.table(name)} t, jsonb_each_text(to_jsonb(t)) as cell (field, held)
      where held ~* ${details.join('|')}`.execute(db);
    holding.push(...rows.map(({ field }) => `${name}.${field}`));
  }
  return holding.sort();
}

/** As the app sends it: with a key, under which the reply is stored. */
const send = async (person: Person, path: string, input: object = {}) =>
  (
    await person
      .post(path, input)
      .set('idempotency-key', randomUUID())
      .expect(path === '/orders' ? 201 : 200)
  ).body;

async function give({ owner }: Shop, { id }: { id: string }, commands: string, input: object = {}) {
  for (const command of commands.split(' '))
    await send(owner, `/orders/${id}/${command}`, { prepMinutes: 5, ...input });
}

async function leaveTraces(person: Person) {
  await person.put('/me/device', { token: person.email, platform: 'ios' }).expect(204);
  await person.post('/auth/code', { email: person.email }).expect(200);
  await issueResetToken(server.services.db, person.email, server.clock.now());
}

const salesOf = async ({ owner, path }: Shop) => {
  const { voids, lostOrders, ...figures } = (
    await owner.get(`${path}/report?from=2020-01-01`).expect(200)
  ).body;
  // The restaurant's own reasons go with the person, and every amount stays.
  return {
    ...figures,
    lostOrders: lostOrders.map(({ reasons, ...sums }: { reasons: [] }) => sums),
  };
};

test('a customer, with their ID, their wallet and what the restaurant wrote of them', async () => {
  const shop = await openPayableShop(server);
  const person = await signUp(server, { name: 'Zenaida Quiambao', phone: '0999 888 7766' });
  const address = {
    ...HOME,
    label: 'Zenaida',
    line: '7 Kalachuchi Lane',
    notes: 'Quiambao',
    lat: 14.654321,
  };
  const customer = { ...person, addressId: (await person.post('/addresses', address)).body.id };
  const words = { reason: 'Zenaida was out', money: 'kept', isShown: true };
  const place = (paymentMethod = 'cod') =>
    send(
      person,
      '/orders',
      shop.cart(customer, {
        paymentMethod,
        note: 'Call 9998887766',
        lines: [{ itemId: shop.item.id, qty: 1, note: 'For Zenaida' }],
        idPortions: [{ lineIndex: 0, qty: 1 }],
        idCard: {
          type: 'senior',
          name: 'Zenaida R. Quiambao',
          number: 'OSCA-445566',
          consent: true,
        },
      }),
    );

  const rated = await place();
  await give(shop, rated, 'accept ready dispatch checkId deliver', words);
  await send(person, `/orders/${rated.id}/rate`, { stars: 5, comment: 'From Zenaida' });
  await give(shop, await place(), 'accept ready dispatch checkId deliver void', words);
  await give(shop, await place(), 'reject', words);
  await give(shop, await place(), 'accept cancel', words);
  const unpaid = await place('online');
  await send(person, `/orders/${unpaid.id}/claim`, { reference: newReference() });
  await send(person, `/orders/${unpaid.id}/cancel`);
  const wallet = {
    provider: 'GCash',
    accountName: 'Zenaida Quiambao',
    accountNumber: '09998887766',
  };
  await person.put(`/orders/${unpaid.id}/refund-account`, wallet).expect(200);
  await person.put(`/favourites/${shop.id}`).expect(204);
  await shop.owner.put(`${shop.path}/blocks`, { orderId: rated.id }).expect(204);
  await shop.owner.post(`${shop.path}/staff`, { email: person.email }).expect(201);
  await leaveTraces(person);
  const details = [
    'zenaida',
    'quiambao',
    '9998887766',
    'kalachuchi',
    '14\\.654321',
    'OSCA-445566',
    person.email,
  ];
  const sales = await salesOf(shop);
  expect(await columnsHolding(...details)).toEqual(
    expect.arrayContaining(['orders.id_discount', 'claims.refund_account', 'outbox.payload']),
  );

  await person.delete('/me', { ...proof, despiteRefund: true }).expect(204);

  expect(await columnsHolding(...details)).toEqual(['claims.refund_account']);
  const [claim] = (await shop.owner.get(`${shop.path}/claims`)).body.items;
  await shop.owner.put(`${shop.path}/claims/${claim.id}/no-money`).expect(200);
  expect(await columnsHolding(...details)).toEqual([]);
  expect(await salesOf(shop)).toEqual(sales);
});

test("a rider, even from an order that was passed on; the others' repeats still work", async () => {
  const [shop, customer] = [await openPayableShop(server), await newCustomer(server)];
  const rider = await shop.hire({ isRider: true });
  await rider.patch('/me', { name: 'Bonifacio Dimaculangan', phone: '0999 777 5544' }).expect(200);
  const words = { riderId: rider.id, reason: 'Bonifacio had a puncture' };
  const checkOut = () =>
    customer.post('/orders', shop.cart(customer)).set('idempotency-key', 'once');

  const carried = (await checkOut()).body;
  await give(shop, carried, 'accept assign ready dispatch', words);
  await rider.post(`/orders/${carried.id}/location`, { lat: 14.612345, lng: 121.1 }).expect(200);
  await send(rider, `/orders/${carried.id}/deliver`);
  await give(shop, await shop.order(customer), 'accept assign ready dispatch fail', words);
  const passedOn = await shop.order(customer);
  await give(shop, passedOn, 'accept assign', words);
  await give(shop, passedOn, 'assign', { riderId: shop.owner.id });
  const handover = {
    holderId: rider.id,
    expected: 29_900,
    received: 29_000,
    note: 'Bonifacio owes 9',
  };
  await shop.owner.post(`${shop.path}/handovers`, handover).expect(201);
  await leaveTraces(rider);
  const details = ['bonifacio', 'dimaculangan', '9997775544', '14\\.612345', rider.email];
  const sales = await salesOf(shop);
  expect(await columnsHolding(...details)).toContain('orders.rider_name');

  await rider.delete('/me', proof).expect(204);

  expect(await columnsHolding(...details)).toEqual([]);
  expect(await salesOf(shop)).toEqual(sales);
  expect((await checkOut()).body.id).toBe(carried.id);
});

test('an owner, with the home that they cooked in and the QR code of their wallet', async () => {
  const home = { phone: '0999 666 3322', addressLine: '9 Waling-Waling Road', lat: 14.643219 };
  const [shop, customer] = [await openPayableShop(server, home), await newCustomer(server)];
  const { owner } = shop;
  await owner.patch('/me', { name: 'Perpetua Magbanua', phone: home.phone }).expect(200);
  const qrUrl = await uploadPhoto(server, owner, 'black');
  const accounts = [
    { ...WALLET, accountName: 'Perpetua Magbanua', accountNumber: '09996663322', qrUrl },
  ];
  const saved = await owner.post(`${shop.path}/payment-accounts`, { accounts, ...proof });

  const order = await send(customer, '/orders', shop.cart(customer, { paymentMethod: 'online' }));
  const claim = { reference: newReference(), accountId: saved.body.accounts[0].id };
  const claimId = (await send(customer, `/orders/${order.id}/claim`, claim)).claim.id;
  await give(shop, order, 'confirmClaim accept assign ready dispatch deliver', {
    claimId,
    riderId: owner.id,
  });
  await leaveTraces(owner);
  const details = [
    'perpetua',
    'magbanua',
    '9996663322',
    'waling-waling',
    '14\\.643219',
    owner.email,
  ];
  expect(await columnsHolding(...details)).toContain('claims.account');

  await owner.delete('/me', proof).expect(204);

  expect(await columnsHolding(...details)).toEqual([]);
  await server.anonymous.get(qrUrl).expect(404);
  expect((await customer.get(`/orders/${order.id}`)).body.total).toBe(29_900);
});
