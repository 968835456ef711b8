import { PAYMENT_SETTINGS } from '../../../../test/online-order';
import { setUpServer } from '../../../../test/test-server';
import { placeTransferOrder } from '../../../../test/transfer-order';

const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: '' });

type Scene = Awaited<ReturnType<typeof placeTransferOrder>>;

const totalsOf = async ({ shop }: Scene) =>
  (await shop.owner.get(`${shop.path}/ledger?from=2020-01-01&to=2029-12-31`)).body.totals;
const moneyOf = async ({ shop, path }: Scene) => (await shop.owner.get(`${path}/money`)).body;

/** The same customer's next order, of 549.00, with a transfer claimed for it. */
async function claimOnNext({ shop, customer }: Scene, reference: string) {
  const lines = [{ itemId: shop.item.id, qty: 2 }];
  const path = `/orders/${(await shop.order(customer, { paymentMethod: 'online', lines })).id}`;
  await customer.post(`${path}/claim`, { reference }).expect(200);
  const { claim } = (await shop.owner.get(path)).body;
  const confirm = (seen?: object) =>
    shop.owner.post(`${path}/confirmClaim`, { claimId: claim.id, seen });
  return { path, claim, confirm };
}

describe('a reference', () => {
  test('can be corrected while it is checked, and a cancelled order then owes it once', async () => {
    const { customer, path, claim, toSettle } = await placeTransferOrder(server);
    await claim('1111').expect(200);
    expect((await claim('1112').expect(200)).body.claim.reference).toBe('1112');
    await customer.post(`${path}/cancel`).expect(200);
    await claim('1113').expect(200);

    expect(await toSettle()).toMatchObject([{ reference: '1113', amount: 29_900 }]);
  });

  test('that is corrected after it was confirmed leaves the ledger its own, which still flags a repeat', async () => {
    const scene = await placeTransferOrder(server);
    const claimId = (await scene.claim('1111')).body.claim.id;
    await scene.answer('confirmClaim');

    await scene.customer
      .post(`${scene.path}/claim`, { reference: '2222', corrects: claimId })
      .expect(200);

    expect(await moneyOf(scene)).toMatchObject({
      movements: [
        { reference: '1111', correctedReference: '2222', account: 'GCash 0917 123 4567' },
      ],
      claims: [{ status: 'received', reference: '2222' }],
    });
    expect((await claimOnNext(scene, '1111')).claim).toMatchObject({
      isRepeated: true,
      carriedFrom: null,
    });
  });

  test('is flagged on both orders by its digits, until one of them is corrected', async () => {
    const first = await placeTransferOrder(server);
    const second = await placeTransferOrder(server, first.shop);
    const flags = async () => [await first.isFlagged(), await second.isFlagged()];

    await first.claim('3000000003').expect(200);
    await second.claim('Ref3000000003').expect(200);
    expect(await flags()).toEqual([true, true]);
    expect((await moneyOf(first)).claims[0].repeats).toMatchObject([{ number: '2' }]);
    expect((await first.customer.get(`${first.path}/money`)).body.claims[0].repeats).toEqual([]);

    await second.claim('3000000004').expect(200);
    expect(await flags()).toEqual([false, false]);
  });

  test('that is reported again after No money arrived goes back before the owner, who is told', async () => {
    const { shop, customer, order, path, claim, toSettle } = await placeTransferOrder(server);
    const claimId = (await claim('1111')).body.claim.id;
    await customer.post(`${path}/cancel`).expect(200);
    await shop.owner.put(`${shop.path}/claims/${claimId}/no-money`).expect(200);

    await claim('1111').expect(200);
    await server.runRoutines();

    expect(await toSettle()).toMatchObject([{ id: claimId, status: 'late' }]);
    expect(server.notices).toContainEqual(
      expect.objectContaining({
        userId: shop.owner.id,
        type: 'transfer-to-settle',
        orderId: order.id,
      }),
    );
  });
});

describe('a different amount', () => {
  test.each([
    [20_000, { balance: 9_900, refundStatus: null }],
    [30_000, { balance: -100, refundStatus: 'due' }],
  ])('of %i leaves a balance, and the same tap can accept the order', async (amount, standing) => {
    const { shop, path, claim } = await placeTransferOrder(server);
    const claimId = (await claim()).body.claim.id;

    const { body } = await shop.owner
      .post(`${path}/confirmClaim`, { claimId, amount, acceptAtMinutes: 20 })
      .expect(200);

    expect(body).toMatchObject({
      ...standing,
      status: 'accepted',
      prepMinutes: 20,
      paidOnline: amount,
    });
    const events = (await shop.owner.get(`${path}/events`)).body.items;
    expect(events.slice(-2)).toMatchObject([
      { type: 'confirmClaim', status: 'placed' },
      { type: 'accept' },
    ]);
  });

  test('is the only way to take back a confirmation, and adds a correction to the ledger', async () => {
    const scene = await placeTransferOrder(server);
    const { shop, order, claim, answer, current } = scene;
    const claimPath = `${shop.path}/claims/${(await claim()).body.claim.id}`;
    await answer('confirmClaim');
    await shop.advance(order, 'reject');

    expect((await shop.owner.put(`${claimPath}/no-money`)).body.code).toBe('transfer-confirmed');
    await shop.owner.put(`${claimPath}/received`, { amount: 0 }).expect(200);

    expect((await moneyOf(scene)).movements).toMatchObject([
      { kind: 'payment' },
      { kind: 'correction' },
    ]);
    expect(await current()).toMatchObject({
      balance: 0,
      refundStatus: null,
      paymentStatus: 'failed',
    });
    expect(await totalsOf(scene)).toMatchObject({ transferIn: 0, refundsDue: 0 });
  });
});

test.each([
  [25_000, 29_900, { writtenOff: 0, balance: 0 }],
  [25_000, 27_000, { writtenOff: 2_900, balance: 0 }],
  [0, 30_000, { writtenOff: 0, balance: -100 }],
])(
  'a transfer put down as %i and found to be %i pays what was written off before any is due back',
  async (first, found, standing) => {
    const { shop, order, path, claim, answer, current } = await placeTransferOrder(server);
    const received = `${shop.path}/claims/${(await claim()).body.claim.id}/received`;
    await answer('confirmClaim');
    await shop.advance(order, 'accept', 'ready', 'dispatch', 'deliver');
    await shop.owner.put(received, { amount: first }).expect(200);
    await shop.owner.post(`${path}/writeOff`).expect(200);

    await shop.owner.put(received, { amount: found }).expect(200);

    expect(await current()).toMatchObject({ ...standing, paidOnline: found });
  },
);

describe("a cancelled order's transfer", () => {
  test.each(['confirmed', 'only claimed'])(
    'that was %s is carried to the next order, and came in once',
    async (how) => {
      const scene = await placeTransferOrder(server);
      await scene.claim('3000000003').expect(200);
      if (how === 'confirmed') await scene.answer('confirmClaim');
      await scene.customer.post(`${scene.path}/cancel`).expect(200);

      const next = await claimOnNext(scene, 'Ref3000000003');
      expect(next.claim).toMatchObject({
        carriedFrom: '1',
        amount: 29_900,
        isRepeated: true,
        repeatCount: 1,
      });
      expect(await scene.toSettle()).toMatchObject([
        { isRepeated: true, repeats: [{ number: '2' }] },
      ]);
      const { body } = await next.confirm().expect(200);

      expect([body.balance, await scene.toSettle()]).toEqual([25_000, []]);
      expect(await scene.current()).toMatchObject({ balance: 0, refundStatus: null });
      expect(await totalsOf(scene)).toMatchObject({
        transferIn: 29_900,
        transferOut: 0,
        refundsDue: 0,
      });
    },
  );

  test('that is corrected after it was carried counts when it first came', async () => {
    const scene = await placeTransferOrder(server);
    const { shop, customer, path } = scene;
    await scene.claim('3333').expect(200);
    await scene.answer('confirmClaim');
    await customer.post(`${path}/cancel`).expect(200);
    server.clock.advance(60);
    const next = await claimOnNext(scene, '3333');
    await next.confirm().expect(200);

    await shop.owner
      .put(`${shop.path}/claims/${next.claim.id}/received`, { amount: 20_000 })
      .expect(200);

    const [payment] = (await moneyOf(scene)).movements;
    expect((await moneyOf({ ...scene, path: next.path })).movements).toMatchObject([
      { kind: 'carry', countsAt: expect.not.stringMatching(payment.at) },
      { kind: 'correction', countsAt: payment.at },
    ]);
  });

  test('is not carried once it has been refunded, even if staff still saw it so', async () => {
    const scene = await placeTransferOrder(server);
    const { shop, customer, path } = scene;
    const claimId = (await scene.claim('4444')).body.claim.id;
    await customer.post(`${path}/cancel`).expect(200);
    const next = await claimOnNext(scene, '4444');

    await shop.owner
      .put(`${shop.path}/claims/${claimId}/refund`, { refundReference: '5555' })
      .expect(200);

    expect((await next.confirm({ carriedFrom: '1' })).body.code).toBe('order-changed');
    expect((await shop.owner.get(next.path)).body.claim).toMatchObject({
      isRepeated: true,
      carriedFrom: null,
    });
  });

  test('is taken from the order where it was found, and is still flagged if a third has it', async () => {
    const scene = await placeTransferOrder(server);
    const { shop, customer, path } = scene;
    await scene.claim('8888').expect(200);
    await customer.post(`${path}/cancel`).expect(200);
    const second = await claimOnNext(scene, '8888');
    await customer.post(`${second.path}/cancel`).expect(200);
    await shop.owner
      .put(`${shop.path}/claims/${second.claim.id}/received`, { amount: 29_900 })
      .expect(200);

    const third = await claimOnNext(scene, '8888');
    await third.confirm().expect(200);

    expect(third.claim).toMatchObject({ carriedFrom: '2', repeatCount: 2 });
    expect(await totalsOf(scene)).toMatchObject({ transferIn: 29_900, refundsDue: 0 });
  });

  test("is not carried to someone else's order", async () => {
    const first = await placeTransferOrder(server);
    const other = await placeTransferOrder(server, first.shop);
    await first.claim('6666').expect(200);
    await first.customer.post(`${first.path}/cancel`).expect(200);

    await other.claim('6666').expect(200);
    expect((await other.shop.owner.get(other.path)).body.claim).toMatchObject({
      isRepeated: true,
      carriedFrom: null,
    });
    await other.answer('confirmClaim');
    expect(await first.toSettle()).toMatchObject([
      { isRepeated: true, repeats: [{ status: 'received' }] },
    ]);
  });
});

test('a refund can be sent in parts, never beyond what is due, and a reference used twice is flagged', async () => {
  const scene = await placeTransferOrder(server);
  const { shop, order, path, claim, answer, current, toSettle } = scene;
  await claim().expect(200);
  await answer('confirmClaim');
  await shop.advance(order, 'reject');
  const refund = (amount: number, seen?: object) =>
    shop.owner.post(`${path}/refund`, { amount, paidFrom: 'account', reference: '7777', seen });

  await refund(10_000, { refundDue: 29_900 }).expect(200);
  await refund(10_000, { refundDue: 29_900 }).expect(409);
  await refund(19_901).expect(400);
  expect(await current()).toMatchObject({
    balance: -19_900,
    paymentStatus: 'paid',
    refundStatus: 'due',
  });
  await refund(19_900).expect(200);

  expect([await current(), await toSettle()]).toMatchObject([{ paymentStatus: 'refunded' }, []]);
  const uses = await shop.owner.get(`${shop.path}/reference-uses?reference=No7777`);
  expect(uses.body.items).toMatchObject([{ isRepeated: true }, { isRepeated: true }]);
});

test.each([
  ['abc', 400],
  ['12', 400],
  ['+63 917-123-4567', 200],
  ['DE89 3704 0044 0532 0130 00', 200],
])('the account number %p gets a %i', async (accountNumber, status) => {
  const { customer, path, claim } = await placeTransferOrder(server);
  await claim().expect(200);
  const account = { provider: 'Bank', accountName: 'Sample Customer', accountNumber };

  expect((await customer.put(`${path}/refund-account`, account)).status).toBe(status);
});
