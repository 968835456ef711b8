import { newCustomer } from '../../test/people';
import { outcomeOf, setUpRace } from '../../test/race';
import { openShop } from '../../test/shop';

const { first, second, atFirst, atSecond, overlap, stampede, timeOut, stepsOf } = setUpRace();

async function placeOrder(...commands: string[]) {
  const [shop, customer] = [await openShop(first), await newCustomer(first)];
  const promotion = await shop.addPromotion({ maxUses: 5 });
  const order = await shop.advance(
    await shop.order(customer, { promoCode: promotion.code }),
    ...commands,
  );
  const path = `/orders/${order.id}`;
  return { shop, customer, order, path, current: async () => (await customer.get(path)).body };
}

test.each([
  ['accept', 'cancel', 'expire'],
  ['accept', 'expire', 'cancel'],
  ['cancel', 'accept', 'expire'],
  ['cancel', 'expire', 'accept'],
  ['expire', 'accept', 'cancel'],
  ['expire', 'cancel', 'accept'],
] as const)('%s wins over %s and %s that come before it has committed', async (...names) => {
  const { shop, customer, order, path } = await placeOrder();
  const moves = {
    accept: atFirst(shop.owner, `${path}/accept`, { prepMinutes: 20 }),
    cancel: atSecond(customer, `${path}/cancel`),
    expire: timeOut(order.expiresAt),
  };
  const [winner] = names;

  const replies = await overlap(...names.map((name) => moves[name]));

  expect(replies.map(outcomeOf)).toEqual(
    names.map((name) => (name === 'expire' ? undefined : name === winner ? 200 : 'order-conflict')),
  );
  expect(await stepsOf(order)).toEqual(['place', winner]);
  const promotions = await shop.owner.get(`${shop.path}/promotions`);
  expect(promotions.body.items[0].usedCount).toBe(winner === 'accept' ? 1 : 0);
});

test('two sweeps cancel an overdue order once', async () => {
  const { order } = await placeOrder();

  await overlap(timeOut(order.expiresAt), timeOut(order.expiresAt));

  expect(await stepsOf(order)).toEqual(['place', 'expire']);
});

test.each([
  ['assign', 'assign', 'rider-taken'],
  ['assign', 'dispatch', 'forbidden'],
  ['dispatch', 'assign', 'rider-taken'],
  ['dispatch', 'dispatch', 'order-conflict'],
])(
  'a rider who claims with %s keeps the order from one who tries %s',
  async (won, lost, refusal) => {
    const { shop, path, current } = await placeOrder('accept', 'ready');
    const [quick, slow] = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })];

    const replies = await overlap(
      atFirst(quick, `${path}/${won}`, { riderId: quick.id }),
      atSecond(slow, `${path}/${lost}`, { riderId: slow.id }),
    );

    expect(replies.map(outcomeOf)).toEqual([200, refusal]);
    expect((await current()).riderId).toBe(quick.id);
  },
);

test('one command sent thirty times at once is carried out once, and all get its reply', async () => {
  const { shop, order, path } = await placeOrder('accept');
  const key = crypto.randomUUID();

  const replies = await stampede(
    Array.from({ length: 30 }, (_, index) =>
      (index % 2 ? atFirst : atSecond)(shop.owner, `${path}/delay`, { minutes: 5 }, key),
    ),
  );

  expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
  expect(replies[0]?.body.delayMinutes).toBe(5);
  expect(await stepsOf(order)).toEqual(['place', 'accept', 'delay']);
});

test('a step is never dated before the one that it follows, whichever clock stamps it', async () => {
  const { shop, path } = await placeOrder('accept');
  second.clock.advance(-5);

  const { body } = await atSecond(shop.owner, `${path}/ready`)();

  expect(Date.parse(body.timeline.ready)).toBeGreaterThanOrEqual(
    Date.parse(body.timeline.accepted),
  );
});
