import { newCustomer, PASSWORD } from '../../test/people';
import { openShop } from '../../test/shop';
import { setUpServer } from '../../test/test-server';

const server = setUpServer();

async function scene() {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const checkOut = (changes = {}) =>
    customer.post('/orders', shop.cart(customer, changes)).set('Idempotency-Key', 'checkout');
  return { shop, customer, checkOut, placed: (await checkOut().expect(201)).body };
}

test('a repeat answers with the order as it is now, and does nothing again', async () => {
  const { shop, customer, checkOut, placed } = await scene();
  const delay = () =>
    shop.owner.post(`/orders/${placed.id}/delay`, { minutes: 5 }).set('Idempotency-Key', 'delay');
  await shop.advance(placed, 'accept');
  await delay().expect(200);
  await shop.advance(placed, 'ready');

  const now = { id: placed.id, status: 'ready', delayMinutes: 5 };
  expect((await checkOut().expect(201)).body).toMatchObject({ ...now, view: 'customer' });
  expect((await delay().expect(200)).body).toMatchObject({ ...now, view: 'owner' });
  expect((await customer.get('/orders')).body.items).toHaveLength(1);
});

test('a field that the server does not know does not make a repeat another request, but a known one does', async () => {
  const { checkOut, placed } = await scene();

  expect((await checkOut({ colour: 'red' }).expect(201)).body.id).toBe(placed.id);
  expect((await checkOut({ note: 'Extra rice' }).expect(422)).body.code).toBe(
    'idempotency-key-reused',
  );
});

test("a cook's key shows nothing once they have left, and nobody's once its customer has", async () => {
  const { shop, customer, placed } = await scene();
  const cook = await shop.hire();
  const reject = () =>
    cook.post(`/orders/${placed.id}/reject`, { reason: 'Closed' }).set('Idempotency-Key', 'reject');
  await reject().expect(200);

  await customer.delete('/me', { password: PASSWORD }).expect(204);
  expect((await reject().expect(200)).body).toMatchObject({ status: 'rejected', customerName: '' });

  await shop.owner.delete(`${shop.path}/staff/${cook.staffId}`).expect(204);
  await reject().expect(404);
});
