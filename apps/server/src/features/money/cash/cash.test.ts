import { randomUUID } from 'node:crypto';
import { openWithRiders } from '../../../../test/cash-scene';
import { PASSWORD } from '../../../../test/people';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer();

beforeEach(() => server.clock.set('2027-01-08T04:00Z'));

test('the owner sees what each rider holds, and a short hand-over is recorded once', async () => {
  const {
    shop,
    riders: [ana, ben],
    deliver,
    handOver,
    holders,
  } = await openWithRiders(server);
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
  const { shop, customer, holders, cash } = await openWithRiders(server);
  await shop.advance(await shop.order(customer), 'accept', 'ready', 'dispatch', 'deliver');

  expect([await holders(), (await cash()).handedOver]).toEqual([[], 29_900]);
});

test('a Delivered that comes after a cancellation is refused, and its cash is on record once', async () => {
  const {
    shop,
    riders: [rider],
    sendOut,
    holders,
  } = await openWithRiders(server);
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
  await shop.owner
    .post(`${order.path}/settleCash`, { money: 'returned', returnedBy: 'collector' })
    .expect(200);
  expect(await holders()).toEqual([]);
});

test('voiding an order whose cash was never taken clears the shortfall that it caused', async () => {
  const {
    shop,
    riders: [rider],
    deliver,
    handOver,
    cash,
  } = await openWithRiders(server);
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
    returnedFromTill: 0,
    shortfall: 0,
    forgiven: 0,
  });
  expect((await shop.owner.get(`${shop.path}/handovers`)).body.items).toMatchObject([
    { received: 54_900, shortfall: 0 },
  ]);
});

test('a rider who holds cash cannot delete their account until it is handed over', async () => {
  const {
    shop,
    riders: [rider],
    deliver,
    handOver,
  } = await openWithRiders(server);
  await deliver(rider);

  expect((await rider.delete('/me', { password: PASSWORD })).body.code).toBe('cash-held');
  await handOver(rider, 29_900, 29_900).expect(201);
  await rider.delete('/me', { password: PASSWORD }).expect(204);
  expect((await shop.owner.get(`${shop.path}/handovers`)).body.items).toMatchObject([
    { holderName: null, received: 29_900 },
  ]);
});

test.each([
  ['till', { held: 29_900, returned: 29_900, returnedFromTill: 29_900 }, 0],
  ['collector', { held: 0, returned: 29_900, returnedFromTill: 0 }, 0],
  ['nobody-yet', { held: 29_900, returned: 0 }, -29_900],
  [undefined, { held: 29_900, returned: 0 }, -29_900],
])(
  'cash that is returned by %s leaves the rider with what they really hold',
  async (returnedBy, figures, balance) => {
    const { shop, riders, deliver, cash } = await openWithRiders(server);
    const { path } = await deliver(riders[0]);

    const { body } = await shop.owner
      .post(`${path}/void`, { reason: 'Cold', money: 'returned', returnedBy })
      .expect(200);

    expect([await cash(), body.balance]).toMatchObject([{ ...figures, handedOver: 0 }, balance]);
  },
);

test('a rider who handed over cash that was never taken is owed it, until the till pays it back', async () => {
  const {
    shop,
    riders: [rider],
    deliver,
    handOver,
    holders,
    cash,
  } = await openWithRiders(server);
  const { path } = await deliver(rider);
  await handOver(rider, 29_900, 29_900).expect(201);

  await shop.owner
    .post(`${path}/void`, { reason: 'Wrong order', money: 'never-taken' })
    .expect(200);

  expect(await cash()).toMatchObject({ collected: 0, handedOver: 29_900, held: -29_900 });
  expect(await holders(rider)).toMatchObject([{ amount: -29_900 }]);
  await handOver(rider, -29_900, 0).expect(400);
  await handOver(rider, -29_900, -29_900).expect(201);
  expect([await holders(), await cash()]).toMatchObject([[], { handedOver: 0, held: 0 }]);
});

test('a shortfall is corrected, repaid in part and forgiven, and only its own rider sees it', async () => {
  const {
    shop,
    riders: [ana, ben],
    deliver,
    handOver,
    read,
    cash,
  } = await openWithRiders(server);
  await deliver(ana);
  await deliver(ana, 2);
  const path = `${shop.path}/handovers/${(await handOver(ana, 84_800, 8_000).expect(201)).body.id}`;
  const recount = (received: number, seen?: object) =>
    shop.owner.put(`${path}/received`, { received, seen });
  const settle = (outcome: string, amount: number, owed?: number) =>
    shop.owner.post(`${path}/shortfall`, { outcome, amount, owed });

  await recount(90_000).expect(400);
  await recount(84_000).expect(200);
  await recount(80_000, { received: 8_000 }).expect(409);
  await recount(80_000, { received: 84_000 }).expect(200);
  await settle('repaid', 4_801).expect(400);
  await settle('repaid', 3_000, 4_800).expect(200);
  await settle('repaid', 1_000, 4_800).expect(409);
  expect((await read('shortfalls', ana)).items).toMatchObject([{ received: 80_000, owed: 1_800 }]);
  expect((await read('shortfalls', ben)).items).toEqual([]);
  const { body } = await settle('forgiven', 1_800).expect(200);

  expect(body).toMatchObject({ shortfall: 4_800, repaid: 3_000, forgiven: 1_800, owed: 0 });
  expect(await cash()).toMatchObject({ handedOver: 83_000, shortfall: 0, forgiven: 1_800 });
  server.clock.advance(8 * 24 * 3_600);
  expect((await read('shortfalls', ana)).items).toEqual([]);
});
