import { randomUUID } from 'node:crypto';
import { openWithRiders } from '../../../test/cash-scene';
import { PAYMENT_SETTINGS } from '../../../test/online-order';
import { PASSWORD } from '../../../test/people';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: '' });

/** Ana has left with an order that was on offer, with no signal, and the kitchen has picked Ben. */
async function givenToAnother(changes?: object) {
  const scene = await openWithRiders(server);
  const { shop, riders, cook, current } = scene;
  const [ana, ben] = riders;
  const order = await cook(1, changes);
  await shop.owner.post(`${order.path}/assign`, { riderId: ben.id }).expect(200);

  async function answer(word: string, seen?: object) {
    const [{ at }] = (await current(order)).roadReports;
    return shop.owner.post(`${order.path}/answerReport`, { reportedAt: at, answer: word, seen });
  }
  const held = async () =>
    (await scene.holders()).map(({ userId, amount }: { userId: string; amount: number }) => [
      userId === ana.id ? 'ana' : 'ben',
      amount,
    ]);
  const report = (body?: object) => ana.post(`${order.path}/deliver`, body);
  return { ...scene, ana, ben, order, answer, held, report };
}

test('it changes no status, is recorded once with its cash, and goes before the kitchen', async () => {
  const { shop, ana, ben, order, current, held, report, read } = await givenToAnother();
  const key = randomUUID();

  for (const sent of [key, key, randomUUID()])
    expect((await report().set('idempotency-key', sent)).body).toMatchObject({ isReported: true });
  await server.runRoutines();

  expect(await current(order)).toMatchObject({
    status: 'ready',
    riderId: ben.id,
    balance: 29_900,
    roadReports: [{ riderId: ana.id, cash: 29_900 }],
  });
  expect([await held(), (await read('ledger')).totals.cashIn]).toEqual([[['ana', 29_900]], 29_900]);
  expect(server.notices).toContainEqual(
    expect.objectContaining({ userId: shop.owner.id, type: 'delivery-reported' }),
  );
  expect((await ben.get(order.path)).body.roadReports).toMatchObject([
    { riderId: null, riderName: '' },
  ]);
});

test('confirming it delivers the order in that rider’s name, at the price that they collected', async () => {
  const { ana, order, answer, report, held } = await givenToAnother({
    idPortions: [{ lineIndex: 0, qty: 1 }],
    idCard: { type: 'senior', name: 'Sample Senior', number: '12-345', consent: true },
  });
  await report({ cash: 29_900 });

  const { body } = await answer('delivered');

  expect(order.total).toBeLessThan(29_900);
  expect(body).toMatchObject({ status: 'delivered', riderId: ana.id, total: 29_900, balance: 0 });
  expect([body.idDiscount.check, await held()]).toEqual(['missing', [['ana', 29_900]]]);
});

test.each([
  ['delivered', [['ana', 29_900]], 0],
  ['not-delivered', [['ben', 29_900]], 0],
  [
    'delivered-too',
    [
      ['ana', 29_900],
      ['ben', 29_900],
    ],
    -29_900,
  ],
])(
  'once another rider has delivered, %s leaves the cash with those who took it',
  async (word, holders, balance) => {
    const { ben, order, answer, report, held } = await givenToAnother();
    await report();
    await ben.post(`${order.path}/dispatch`).expect(200);
    await ben.post(`${order.path}/deliver`).expect(200);

    expect((await answer(word, { hasEnded: false })).body.code).toBe('order-changed');
    const { body } = await answer(word);

    expect([(await held()).sort(), body.balance, body.roadReports]).toEqual([holders, balance, []]);
  },
);

test.each(['switched off', 'removed'])(
  'it is kept from a rider who was %s on the way',
  async (how) => {
    const {
      shop,
      riders: [rider],
      sendOut,
      current,
      holders,
    } = await openWithRiders(server);
    const order = await sendOut(rider);
    const member = `${shop.path}/staff/${rider.staffId}`;
    await (how === 'removed'
      ? shop.owner.delete(member)
      : shop.owner.patch(member, { isRider: false }));

    expect((await rider.post(`${order.path}/deliver`)).body).toMatchObject({
      status: 404,
      isReported: true,
    });

    expect((await current(order)).roadReports).toMatchObject([{ riderId: rider.id }]);
    expect(await holders()).toMatchObject([{ userId: rider.id, amount: 29_900 }]);
  },
);

test('it is kept when the steps before it were refused, and the order is theirs to take again', async () => {
  const {
    shop,
    riders: [rider],
    cook,
    sendOut,
    holders,
  } = await openWithRiders(server);
  const neverStarted = await cook();
  const neverChecked = await sendOut(rider, 1, {
    idPortions: [{ lineIndex: 0, qty: 1 }],
    idCard: { type: 'senior', name: 'Sample Senior', number: '12-345', consent: true },
  });

  for (const { path } of [neverStarted, neverChecked]) {
    const tap = async (body?: object) =>
      (await rider.post(`${path}/deliver`, body)).body.isReported;
    expect(await tap()).toBeUndefined();
    expect(await tap({ cash: 29_900, seen: { riderId: rider.id } })).toBe(true);
  }

  expect(await holders(shop.owner)).toMatchObject([{ amount: 59_800 }]);
});

test('it is kept from a cook who took it with no signal, and has since had Rider switched off', async () => {
  const { shop, riders, deliver, holders } = await openWithRiders(server);
  const cook = await shop.hire({ isRider: true, isKitchen: true });
  const { path } = await deliver(riders[0]);
  await shop.owner.patch(`${shop.path}/staff/${cook.staffId}`, { isRider: false }).expect(200);

  const { body } = await cook.post(`${path}/deliver`, { cash: 29_900, seen: { riderId: cook.id } });

  expect([body.isReported, await holders(cook)]).toMatchObject([true, [{ amount: 29_900 }]]);
});

test('a repeat adds nothing, even after the order has been given to that rider and taken away', async () => {
  const { shop, ana, ben, order, report, held } = await givenToAnother();
  await report();
  for (const { id } of [ana, ben])
    await shop.owner.post(`${order.path}/assign`, { riderId: id }).expect(200);

  expect([(await report()).body.isReported, await held()]).toEqual([true, [['ana', 29_900]]]);
});

test('it is not taken from someone who never had the order, nor when the kitchen tapped for them', async () => {
  const {
    shop,
    customer,
    riders: [ana, ben],
    sendOut,
    holders,
  } = await openWithRiders(server);
  const picked = await shop.advance(await shop.order(customer), 'accept');
  await shop.owner.post(`/orders/${picked.id}/assign`, { riderId: ben.id }).expect(200);
  await shop.advance(picked, 'ready', 'dispatch');
  const tapped = await sendOut(ana);
  await shop.advance(tapped, 'deliver');

  const replies = [
    await ana.post(`/orders/${picked.id}/deliver`),
    await customer.post(`/orders/${picked.id}/deliver`),
    await ana.post(`${tapped.path}/deliver`),
    await shop.owner.post(`${tapped.path}/deliver`),
  ];

  expect(replies.map(({ body }) => [body.status, body.isReported])).toEqual(
    [403, 403, 409, 409].map((status) => [status, undefined]),
  );
  expect(await holders()).toMatchObject([{ userId: ana.id, amount: 29_900 }]);
});

test('the kitchen cannot put a cancelled order’s cash on someone who does not work there', async () => {
  const { shop, customer, order, holders } = await givenToAnother();
  await shop.advance(order, 'cancel');

  const { body } = await shop.owner.post(`${order.path}/deliver`, {
    seen: { riderId: customer.id },
  });

  expect([body.status, body.isReported, await holders()]).toEqual([409, undefined, []]);
});

test("a prepaid order that was cancelled and eaten is no longer a refund due, but the owner's decision", async () => {
  const { shop, ana, order, answer, report, read, current } = await givenToAnother({
    paymentMethod: 'online',
  });
  await shop.advance(order, 'cancel');
  await report();
  server.clock.advance(2 * 24 * 3_600);
  expect((await read('orders')).items).toMatchObject([{ id: order.id }]);

  await ana.delete('/me', { password: PASSWORD }).expect(204);
  expect((await current(order)).roadReports).toMatchObject([{ riderId: null, riderName: '' }]);
  const { body } = await answer('delivered');

  expect(body).toMatchObject({ status: 'cancelled', refundDecision: 'undecided', balance: 0 });
  expect([(await read('claims')).items, (await read('orders')).items]).toEqual([[], []]);
});
