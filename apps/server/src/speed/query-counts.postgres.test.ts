import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Test } from 'supertest';
import { HOME, newCustomer } from '../../test/people';
import { openShop } from '../../test/shop';
import { setUpServer } from '../../test/test-server';

const server = setUpServer({ MAX_WAITING_ORDERS: '100' });

/** `begin` and `commit` count. What the relay, the listener and a new connection send belongs to no request. */
async function countStatements(request: Test) {
  const query = jest.spyOn(pg.Client.prototype, 'query');
  await request.set('idempotency-key', randomUUID()).expect(({ ok }) => expect(ok).toBe(true));
  const own = query.mock.calls.filter(([text]) => !/pg_notify|^listen|^set /.test(text));
  query.mockRestore();
  return own.length;
}

test.each([1, 12])(
  'requests take a fixed number of statements, with %i of everything',
  async (size) => {
    const customer = await newCustomer(server);
    const shop = await openShop(server);
    const { code: promoCode } = await shop.addPromotion();
    const lines = [];
    for (let count = 0; count < size; count += 1) {
      await (await openShop(server)).addPromotion();
      lines.push({
        itemId: (await shop.addItem({ name: `Dish ${count}` })).id,
        qty: 1,
        choiceIds: [],
      });
      await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch', 'deliver');
    }
    const cart = shop.cart(customer, { lines, promoCode });
    const order = await shop.order(customer);
    const search = () => customer.get('/restaurants').query({ ...HOME, q: 'adobo' });
    // Each menu is read once after it changes.
    await search().expect(200);

    const requests = {
      home: () => customer.get('/restaurants').query(HOME),
      search,
      menu: () => customer.get(`${shop.path}/menu`),
      quote: () => customer.post('/quotes', cart),
      checkout: () => customer.post('/orders', cart),
      board: () => shop.owner.get(`${shop.path}/orders`),
      accept: () => shop.owner.post(`/orders/${order.id}/accept`, { prepMinutes: 20 }),
      history: () => customer.get('/orders'),
      report: () => shop.owner.get(`${shop.path}/report`),
      closing: () => shop.owner.get(`${shop.path}/closing`),
      ledger: () => shop.owner.get(`${shop.path}/ledger`),
    };
    const counts: Record<string, number> = {};
    for (const [name, send] of Object.entries(requests))
      counts[name] = await countStatements(send());

    expect(counts).toEqual({
      home: 2,
      search: 2,
      menu: 2,
      quote: 5,
      checkout: 14,
      board: 2,
      accept: 8,
      history: 2,
      report: 15,
      closing: 11,
      ledger: 5,
    });
  },
);
