import { newCustomer } from '../../test/people';
import { outcomeOf, setUpRace } from '../../test/race';
import { openShop } from '../../test/shop';

const { first, atFirst, atSecond, overlap, stepsOf } = setUpRace();

const TOTAL = 29_900;
const NO_CASH = {
  collected: 0,
  held: 0,
  handedOver: 0,
  returned: 0,
  returnedFromTill: 0,
  shortfall: 0,
  forgiven: 0,
};

async function setScene() {
  const [shop, customer] = [await openShop(first), await newCustomer(first)];
  const rider = await shop.hire({ isRider: true });

  async function sendOut() {
    const order = await shop.advance(await shop.order(customer), 'accept', 'ready');
    const path = `/orders/${order.id}`;
    await rider.post(`${path}/dispatch`).expect(200);
    return {
      order,
      deliver: atFirst(rider, `${path}/deliver`),
      callOff: atSecond(shop.owner, `${path}/cancel`, { reason: 'Wrong address' }),
      voidIt: atFirst(shop.owner, `${path}/void`, {
        reason: 'Not delivered',
        money: 'never-taken',
      }),
    };
  }

  async function collect() {
    const delivery = await sendOut();
    await delivery.deliver();
    return delivery;
  }

  return {
    sendOut,
    collect,
    handOver: (expected: number, received = expected) =>
      atSecond(shop.owner, `${shop.path}/handovers`, { holderId: rider.id, expected, received }),
    // Wider than today, which may end during the test.
    cash: async () =>
      (await shop.owner.get(`${shop.path}/report?from=${dateIn(-2)}&to=${dateIn(2)}`).expect(200))
        .body.cash,
  };
}

const dateIn = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

test.each([
  ['deliver', 'callOff', ['deliver']],
  ['callOff', 'deliver', ['callOff', 'noteStrayCash']],
] as const)(
  '%s wins over %s, and the rider holds the cash either way',
  async (earlier, later, steps) => {
    const { sendOut, cash } = await setScene();
    const delivery = await sendOut();

    const replies = await overlap(delivery[earlier], delivery[later]);
    await delivery.deliver();

    expect(replies.map(outcomeOf)).toEqual([200, 'order-conflict']);
    expect((await stepsOf(delivery.order)).slice(5)).toEqual(steps);
    expect(await cash()).toEqual({ ...NO_CASH, collected: TOTAL, held: TOTAL });
  },
);

test.each(['before', 'after'])(
  'a delivery that starts just %s a hand-over stays with the rider',
  async (when) => {
    const { sendOut, collect, handOver, cash } = await setScene();
    await collect();
    const moves = [(await sendOut()).deliver, handOver(TOTAL)];

    const replies = await overlap(...(when === 'before' ? moves : moves.reverse()));

    expect(replies.map(outcomeOf).sort()).toEqual([200, 201]);
    expect(await cash()).toEqual({
      ...NO_CASH,
      collected: 2 * TOTAL,
      held: TOTAL,
      handedOver: TOTAL,
    });
  },
);

test('a hand-over that overlaps a void is refused, since the amount has changed', async () => {
  const { collect, handOver, cash } = await setScene();
  const [{ voidIt }] = [await collect(), await collect()];

  const replies = await overlap(voidIt, handOver(2 * TOTAL, TOTAL));

  expect(replies.map(outcomeOf)).toEqual([200, 'cash-changed']);
  expect(await cash()).toEqual({ ...NO_CASH, collected: TOTAL, held: TOTAL });
});

test('a void that overlaps a short hand-over clears the shortfall', async () => {
  const { collect, handOver, cash } = await setScene();
  const [{ voidIt }] = [await collect(), await collect()];

  const replies = await overlap(handOver(2 * TOTAL, TOTAL), voidIt);

  expect(replies.map(outcomeOf)).toEqual([201, 200]);
  expect(await cash()).toEqual({ ...NO_CASH, collected: TOTAL, handedOver: TOTAL });
});

test('two voids at once each take their part off one shortfall', async () => {
  const { collect, handOver, cash } = await setScene();
  const [one, other] = [await collect(), await collect(), await collect(), await collect()];
  await handOver(4 * TOTAL, 2 * TOTAL)();

  const replies = await overlap(one.voidIt, other.voidIt);

  expect(replies.map(outcomeOf)).toEqual([200, 200]);
  expect(await cash()).toEqual({ ...NO_CASH, collected: 2 * TOTAL, handedOver: 2 * TOTAL });
});

test('of two hand-overs of the same cash, one is recorded', async () => {
  const { collect, handOver, cash } = await setScene();
  await collect();

  const replies = await overlap(handOver(TOTAL), handOver(TOTAL));

  expect(replies.map(outcomeOf)).toEqual([201, 'cash-changed']);
  expect(await cash()).toEqual({ ...NO_CASH, collected: TOTAL, handedOver: TOTAL });
});

test("a delayed copy of a hand-over does not take the rider's next cash of the same amount", async () => {
  const { collect, handOver, cash } = await setScene();
  await collect();
  const request = handOver(TOTAL);
  const { body } = await request();
  await collect();

  expect((await request()).body).toEqual(body);
  expect(await cash()).toEqual({
    ...NO_CASH,
    collected: 2 * TOTAL,
    held: TOTAL,
    handedOver: TOTAL,
  });
});
