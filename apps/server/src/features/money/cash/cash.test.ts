import { randomUUID } from 'node:crypto';
import { MONEY_OUTCOMES, sumOf } from '@food-delivery/domain';
import fc from 'fast-check';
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

test('whatever happens, cash collected is cash held, handed over, returned or short', async () => {
  const step = fc.record({
    act: fc.constantFrom(
      'deliver',
      'deliver',
      'deliverLate',
      'fail',
      'handOver',
      'correct',
      'correct',
    ),
    who: fc.constantFrom(0, 1),
    qty: fc.integer({ min: 1, max: 4 }),
    share: fc.constantFrom(0, 0.4, 0.9, 1),
    pick: fc.nat(),
    money: fc.constantFrom(...MONEY_OUTCOMES),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 24 }), async (steps) => {
      const { shop, riders, sendOut, deliver, handOver, holders, cash } = await openWithRiders();
      // The same night on paper, kept with none of the code under test.
      const slips: {
        path: string;
        total: number;
        who: number;
        isStray: boolean;
        money?: string;
        handover?: { received: number };
      }[] = [];
      const sum = (chosen: typeof slips) => sumOf(chosen.map(({ total }) => total));
      const taken = () => slips.filter(({ money }) => money !== 'never-taken');
      const held = () => taken().filter(({ handover, money }) => !handover && money !== 'returned');

      for (const { act, who, qty, share, pick, money } of steps) {
        const rider = riders[who];
        const open = slips.filter((slip) => !slip.money);
        const slip = open[pick % open.length];
        const own = held().filter((each) => each.who === who);

        if (act === 'deliver') slips.push({ ...(await deliver(rider, qty)), who, isStray: false });
        if (act === 'fail') await shop.advance(await sendOut(rider, qty), 'fail');
        if (act === 'deliverLate') {
          const order = await sendOut(rider, qty);
          await shop.advance(order, 'cancel');
          await rider.post(`${order.path}/deliver`).expect(409);
          slips.push({ ...order, who, isStray: true });
        }
        if (act === 'handOver' && own.length > 0) {
          const handover = { received: Math.round(sum(own) * share) };
          await handOver(rider, sum(own), handover.received).expect(201);
          for (const each of own) each.handover = handover;
        }
        if (act === 'correct' && slip) {
          await shop.owner
            .post(`${slip.path}/${slip.isStray ? 'settleCash' : 'void'}`, {
              reason: 'Mistake',
              money,
            })
            .expect(200);
          slip.money = money;
        }

        const shortOf = (handover?: { received: number }) =>
          handover
            ? Math.max(
                0,
                sum(taken().filter((each) => each.handover === handover)) - handover.received,
              )
            : 0;
        const figures = await cash();
        expect(figures).toMatchObject({
          collected: sum(taken()),
          held: sum(held()),
          returned: sum(slips.filter((each) => each.money === 'returned')),
          shortfall: sumOf([...new Set(slips.map(({ handover }) => handover))].map(shortOf)),
        });
        expect(sumOf([figures.held, figures.handedOver, figures.returned, figures.shortfall])).toBe(
          figures.collected,
        );
        expect(sumOf((await holders()).map(({ amount }: { amount: number }) => amount))).toBe(
          figures.held,
        );
      }
    }),
    { seed: 4, numRuns: 5, endOnFailure: true },
  );
});
