import { randomUUID } from 'node:crypto';
import { newCustomer, PASSWORD } from '../../../../test/people';
import { openShop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();

async function openWithRiders() {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const riders = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })] as const;
  type Rider = (typeof riders)[number];

  async function sendOut(rider: Rider, qty = 1) {
    const placed = await shop.order(customer, { lines: [{ itemId: shop.item.id, qty }] });
    const order = await shop.advance(placed, 'accept', 'ready');
    await rider.post(`/orders/${order.id}/dispatch`).expect(200);
    return { ...order, path: `/orders/${order.id}` };
  }
  async function deliver(rider: Rider, qty = 1) {
    const order = await sendOut(rider, qty);
    await rider.post(`${order.path}/deliver`).expect(200);
    return order;
  }
  const handOver = ({ id: holderId }: Rider, expected: number, received: number) =>
    shop.owner.post(`${shop.path}/handovers`, { holderId, expected, received });
  const holders = async (as = shop.owner) =>
    (await as.get(`${shop.path}/cash`).expect(200)).body.items;
  const cash = async () =>
    (await shop.owner.get(`${shop.path}/report?from=2020-01-01&to=2029-12-31`)).body.cash;

  return { shop, customer, riders, sendOut, deliver, handOver, holders, cash };
}

beforeEach(() => server.clock.set('2027-01-08T04:00Z'));

test('the owner sees what each rider holds, and a short hand-over is recorded once', async () => {
  const {
    shop,
    riders: [ana, ben],
    deliver,
    handOver,
    holders,
  } = await openWithRiders();
  await deliver(ana);
  await deliver(ana, 2);
  await deliver(ben);
  expect(await holders()).toHaveLength(2);
  expect(await holders(ana)).toMatchObject([
    { userId: ana.id, amount: 84_800, orders: [{ number: '2', amount: 54_900 }, { number: '1' }] },
  ]);

  await handOver(ana, 84_800, 90_000).expect(400);
  expect((await handOver(ana, 29_900, 29_900)).body.code).toBe('cash-changed');
  const replies = await Promise.all([handOver(ana, 84_800, 80_000), handOver(ana, 84_800, 80_000)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await shop.owner.get(`${shop.path}/handovers`)).body.items).toMatchObject([
    { orderCount: 2, received: 80_000, shortfall: 4_800 },
  ]);
  expect(await holders()).toMatchObject([{ userId: ben.id }]);
});

test('what the owner collects needs no hand-over', async () => {
  const { shop, customer, holders, cash } = await openWithRiders();
  await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch', 'deliver');

  expect([await holders(), (await cash()).handedOver]).toEqual([[], 29_900]);
});

test('a Delivered that comes after a cancellation is refused, and its cash is on record once', async () => {
  const {
    shop,
    riders: [rider],
    sendOut,
    holders,
  } = await openWithRiders();
  const order = await sendOut(rider);
  await shop.advance(order, 'cancel');
  const key = randomUUID();

  for (const sent of [key, key, randomUUID()])
    await rider.post(`${order.path}/deliver`).set('idempotency-key', sent).expect(409);

  expect(await holders()).toMatchObject([
    { userId: rider.id, amount: 29_900, orders: [{ isStray: true }] },
  ]);
  expect(
    (await shop.owner.get(`${shop.path}/order-search?needs=decision`)).body.items,
  ).toMatchObject([{ status: 'cancelled' }]);
  await rider.post(`${order.path}/settleCash`, { money: 'returned' }).expect(403);
  await shop.owner.post(`${order.path}/settleCash`, { money: 'returned' }).expect(200);
  expect(await holders()).toEqual([]);
});

test('voiding an order whose cash was never taken clears the shortfall that it caused', async () => {
  const {
    shop,
    riders: [rider],
    deliver,
    handOver,
    cash,
  } = await openWithRiders();
  const wrong = await deliver(rider);
  await deliver(rider, 2);
  await handOver(rider, 84_800, 54_900).expect(201);

  await shop.owner
    .post(`${wrong.path}/void`, { reason: 'Tapped by mistake', money: 'never-taken' })
    .expect(200);

  expect(await cash()).toEqual({
    collected: 54_900,
    held: 0,
    handedOver: 54_900,
    returned: 0,
    shortfall: 0,
  });
});

test('a rider who holds cash cannot delete their account until it is handed over', async () => {
  const {
    shop,
    riders: [rider],
    deliver,
    handOver,
  } = await openWithRiders();
  await deliver(rider);

  expect((await rider.delete('/me', { password: PASSWORD })).body.code).toBe('cash-held');
  await handOver(rider, 29_900, 29_900).expect(201);
  await rider.delete('/me', { password: PASSWORD }).expect(204);
  expect((await shop.owner.get(`${shop.path}/handovers`)).body.items).toMatchObject([
    { holderName: null, received: 29_900 },
  ]);
});
