import { sql } from 'kysely';
import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

test("the download has all of a person's orders, and nothing secret or of anyone else", async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const rider = await shop.hire({ isRider: true });
  const { id } = await shop.advance(await shop.order(customer), 'accept', 'ready');
  await rider.post(`/orders/${id}/dispatch`).expect(200);
  await customer.put(`/favourites/${shop.id}`).expect(204);
  await sql`
    insert into orders
    select (jsonb_populate_record(o, jsonb_build_object('id', gen_random_uuid()))).*
    from orders o, generate_series(2, 450) where o.id = ${id}`.execute(server.services.db);

  const [own, riders] = [
    await customer.get('/me/data').expect(200),
    await rider.get('/me/data').expect(200),
  ];

  expect(own.body).toMatchObject({
    account: { email: customer.email },
    addresses: [{ line: '12 Sampaguita Street' }],
    favourites: [{ name: 'Sample Kitchen' }],
    deliveries: [],
  });
  expect(new Set(own.body.orders.map((order: { id: string }) => order.id)).size).toBe(450);
  expect(own.text).not.toMatch(/argon2|sessionId|token/i);
  expect([riders.body.deliveries.length, riders.text.includes('Sampaguita')]).toEqual([450, false]);
});
