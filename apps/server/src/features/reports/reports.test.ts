import { sql } from 'kysely';
import Papa from 'papaparse';
import { PAYMENT_SETTINGS, reportPayment } from '../../../test/online-order';
import { type Customer, newCustomer } from '../../../test/people';
import { openShop, type Shop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer(PAYMENT_SETTINGS);
const TO_THE_DOOR = ['accept', 'ready', 'dispatch', 'deliver'];

async function sell(shop: Shop, customer: Customer, changes: object = {}) {
  return shop.advance(await shop.order(customer, changes), ...TO_THE_DOOR);
}

const reportOf = async (shop: Shop, from: string, to = from) =>
  (await shop.owner.get(`${shop.path}/report?from=${from}&to=${to}`).expect(200)).body;

async function csvOf(shop: Shop, day: string) {
  const { text } = await shop.owner
    .get(`${shop.path}/report.csv?from=${day}&to=${day}`)
    .expect(200);
  return { text, rows: Papa.parse<string[]>(text.trimEnd(), { delimiter: ',' }).data };
}

test('only delivered orders count, and every figure adds up to the gross', async () => {
  server.clock.set('2027-01-08T04:00:00Z');
  const shop = await openShop(server);
  const customer = await newCustomer(server);
  const rice = await shop.addItem({ name: 'Rice', price: 2500 });
  await shop.addPromotion();

  const first = await sell(shop, customer, { promoCode: 'SAVE10' });
  await shop.owner.post(`/orders/${first.id}/receipt`, { receiptIssued: true }).expect(200);
  const second = await sell(shop, customer, { lines: [{ itemId: rice.id, qty: 5 }] });
  server.clock.advance(3600);
  const online = await customer.post('/orders', shop.cart(customer, { paymentMethod: 'online' }));
  await reportPayment(server, online.body.invoice, 'PAID').expect(200);
  await shop.advance(online.body, ...TO_THE_DOOR);
  await shop.advance(await shop.order(customer), 'reject');
  await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch');
  await sell(await openShop(server), customer);
  const report = await reportOf(shop, '2027-01-08');

  expect(report).toMatchObject({
    orderCount: 3,
    grossSales: 74_700,
    averageOrderValue: 24_900,
    foodSales: 62_500,
    deliveryFees: 14_700,
    discounts: 2500,
    topItems: [
      { itemId: rice.id, name: 'Rice', qty: 5, sales: 12_500 },
      { itemId: shop.item.id, name: 'Adobo', qty: 2, sales: 50_000 },
    ],
    byPaymentMethod: [
      { paymentMethod: 'cod', orderCount: 2, sales: 44_800 },
      { paymentMethod: 'online', orderCount: 1, sales: 29_900 },
    ],
    missingReceiptCount: 2,
    missingReceipts: [{ id: online.body.id }, { id: second.id }],
  });
  expect(report.salesByHour).toHaveLength(24);
  expect(report.salesByHour.slice(12, 14)).toEqual([
    { hour: 12, orderCount: 2, sales: 44_800 },
    { hour: 13, orderCount: 1, sales: 29_900 },
  ]);
});

test('an order counts on the local day and hour in which it was placed', async () => {
  server.clock.set('2027-01-08T16:30:00Z');
  const shop = await openShop(server);
  await sell(shop, await newCustomer(server));

  const ninth = await reportOf(shop, '2027-01-09');
  const undated = await shop.owner.get(`${shop.path}/report`).expect(200);

  expect((await reportOf(shop, '2027-01-08')).orderCount).toBe(0);
  expect(ninth.salesByHour[0]).toEqual({ hour: 0, orderCount: 1, sales: 29_900 });
  expect(undated.body).toEqual({ ...ninth, today: '2027-01-09' });
  expect((await reportOf(shop, '2027-01-10', '2027-01-12')).previous.grossSales).toBe(29_900);
  expect((await reportOf(shop, '2027-01-11')).previous.grossSales).toBe(0);
  expect((await csvOf(shop, '2027-01-09')).rows.at(-1)?.slice(0, 2)).toEqual([
    '2027-01-09',
    '00:30',
  ]);
});

test('a day on which the clocks go back has all of its 25 hours', async () => {
  const shop = await openShop(server, { timezone: 'America/New_York' });
  const customer = await newCustomer(server);
  for (const time of [
    '2027-11-07T03:59Z',
    '2027-11-07T04:00Z',
    '2027-11-08T04:59Z',
    '2027-11-08T05:00Z',
  ]) {
    server.clock.set(time);
    await sell(shop, customer);
  }

  const { orderCount, salesByHour } = await reportOf(shop, '2027-11-07');

  expect([orderCount, salesByHour[0].orderCount, salesByHour[23].orderCount]).toEqual([2, 1, 1]);
});

test('a dish that was renamed and then deleted stays one row among the top items', async () => {
  server.clock.set('2027-01-08T04:00:00Z');
  const shop = await openShop(server);
  const customer = await newCustomer(server);
  const dish = `${shop.path}/items/${shop.item.id}`;

  await sell(shop, customer);
  await shop.owner.patch(dish, { name: 'Pork Adobo', price: 30_000 }).expect(200);
  await sell(shop, customer);
  await shop.owner.delete(dish).expect(204);

  expect((await reportOf(shop, '2027-01-08')).topItems).toMatchObject([
    { name: 'Pork Adobo', qty: 2, sales: 55_000 },
  ]);
});

test('the CSV is an order record with no customer details and no cell that can run', async () => {
  server.clock.set('2027-01-08T04:00:00Z');
  const shop = await openShop(server, { name: '=HYPERLINK("x")' });
  const dish = await shop.addItem({ name: 'Piña, "big";=1+1', price: 9200 });
  const customer = await newCustomer(server);
  const order = await sell(shop, customer, {
    lines: [{ itemId: dish.id, qty: 2, note: 'For Lola' }],
  });
  await shop.owner.post(`/orders/${order.id}/receipt`, {
    receiptIssued: true,
    receiptNumber: '000123',
  });

  const { text, rows } = await csvOf(shop, '2027-01-08');

  expect(text.startsWith('\ufeffOrder record\r\n')).toBe(true);
  expect(rows[1]).toEqual(['\'=HYPERLINK("x")']);
  expect(rows.at(-1)?.slice(2)).toEqual([
    ...['1', '2 × Piña, "big";\'=1+1', '184.00', '49.00', '0.00', '233.00'],
    ...['', 'Cash on delivery', 'Yes', 'No. 000123', 'Delivery'],
    ...['0.00', '233.00', '0.00'],
  ]);
  expect(text).not.toMatch(/Sample Customer|917|Sampaguita|Lola/);
});

test('a CSV longer than one batch has every order once, even those placed in the same instant', async () => {
  server.clock.set('2027-01-08T04:00:00Z');
  const shop = await openShop(server);
  const { id } = await sell(shop, await newCustomer(server));
  await sql`
    insert into orders
    select (jsonb_populate_record(o, jsonb_build_object('id', gen_random_uuid(), 'number', n))).*
    from orders o, generate_series(2, 1000) n where o.id = ${id}`.execute(server.services.db);

  const { rows } = await csvOf(shop, '2027-01-08');
  const numbers = rows.slice(6).map((row) => Number(row[2]));

  expect(numbers.sort((a, b) => a - b)).toEqual(
    Array.from({ length: 1000 }, (_, index) => index + 1),
  );
});

test.each([
  ['from=2027-02-30&to=2027-03-01', { field: 'from', code: 'invalid-date' }],
  ['from=2027-01-02&to=2027-01-01', { field: 'to', code: 'ends-before-start' }],
  ['from=2000-01-01&to=2027-01-01', { field: 'to', code: 'range-too-long' }],
])('the range %s is refused with its cause', async (range, error) => {
  const shop = await openShop(server);

  const { body } = await shop.owner.get(`${shop.path}/report?${range}`).expect(400);

  expect(body.errors).toMatchObject([error]);
});

test.each(['report', 'report.csv'])(
  "%s is refused to staff and to another restaurant's owner",
  async (name) => {
    const shop = await openShop(server);

    for (const person of [await shop.hire(), (await openShop(server)).owner]) {
      expect((await person.get(`${shop.path}/${name}`).expect(403)).body.code).toBe('owner-only');
    }
  },
);
