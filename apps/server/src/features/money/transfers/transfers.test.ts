import sharp from 'sharp';
import { PAYMENT_SETTINGS, reportPayment } from '../../../../test/online-order';
import { newCustomer, PASSWORD } from '../../../../test/people';
import { openShop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';
import {
  approve,
  openPayableShop,
  placeTransferOrder,
  WALLET,
} from '../../../../test/transfer-order';

const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: '' });
const REFUND_TO = {
  provider: 'Maya',
  accountName: 'Luisa Refundee',
  accountNumber: '0998 765 4321',
};

async function letTimePass(seconds: number) {
  server.clock.advance(seconds);
  await server.runRoutines();
}

describe('ways to be paid', () => {
  test('transfers are offered only with both an account and the approval', async () => {
    const [shop, customer] = [await openShop(server), await newCustomer(server)];
    const setAccounts = (accounts: object[]) =>
      shop.owner
        .post(`${shop.path}/payment-accounts`, { accounts, password: PASSWORD })
        .expect(200);
    const offer = async () => [
      (await customer.get(shop.path)).body.onlinePayment,
      (await customer.post('/orders', shop.cart(customer, { paymentMethod: 'online' }))).status,
    ];

    expect((await setAccounts([WALLET])).body.isApproved).toBe(false);
    expect(await offer()).toEqual([null, 422]);
    await approve(server, shop);
    expect(await offer()).toEqual(['transfer', 201]);
    await setAccounts([]);
    expect(await offer()).toEqual([null, 422]);
  });

  test('changing them takes the password or a code, and mails the owner', async () => {
    const shop = await openShop(server);
    const change = (proof: object) =>
      shop.owner.post(`${shop.path}/payment-accounts`, { accounts: [WALLET], ...proof });
    const mail = () =>
      server.mail.filter(({ to }) => to === shop.owner.email).map(({ body }) => body);

    for (const proof of [{}, { password: 'wrong' }, { code: '000000' }])
      await change(proof).expect(400);
    await server.anonymous.post('/auth/code').send({ email: shop.owner.email }).expect(200);
    await server.runRoutines();
    await change({ code: /\d{6}/.exec(mail()[0] ?? '')?.[0] }).expect(200);
    await server.runRoutines();

    expect(mail()).toEqual([
      expect.any(String),
      expect.stringContaining('GCash, Sample Owner, 0917 123 4567'),
    ]);
  });

  test('only the customer of an unpaid order sees them, and can save the QR code as a PNG', async () => {
    const shop = await openPayableShop(server);
    const picture = await sharp({
      create: { width: 300, height: 600, channels: 3, background: 'black' },
    })
      .jpeg()
      .toBuffer();
    const { body: photo } = await shop.owner
      .post('/photos')
      .attach('file', picture, 'qr.jpg')
      .expect(201);
    await shop.owner
      .post(`${shop.path}/payment-accounts`, {
        accounts: [{ ...WALLET, qrUrl: photo.url }],
        password: PASSWORD,
      })
      .expect(200);
    const { customer, path } = await placeTransferOrder(server, shop);

    const { body } = await customer.get(`${path}/transfer`).expect(200);
    const qr = await customer.get(`${path}/transfer/${body.accounts[0].id}/qr`).expect(200);

    expect(body).toMatchObject({ amount: 29_900, accounts: [WALLET] });
    expect(await sharp(Buffer.from(qr.body.base64, 'base64')).metadata()).toMatchObject({
      format: 'png',
      width: 300,
      height: 600,
    });
    expect((await server.anonymous.get(`${shop.path}/menu`)).text).not.toContain('0917 123');
    await customer.post(`${path}/cancel`).expect(200);
    expect((await customer.get(`${path}/transfer`)).body.accounts).toEqual([]);
  });
});

describe('a claim', () => {
  test('is on the board and rings, but cannot be accepted, nor confirmed by its customer or the webhook', async () => {
    const { shop, customer, order, path, claim } = await placeTransferOrder(server);
    const invoice = (await customer.post(`${path}/pay`).expect(200)).body;
    const { body } = await claim('Ref. No. 1234 567').expect(200);
    await server.runRoutines();

    expect((await shop.owner.get(`${shop.path}/orders`)).body.items).toMatchObject([
      { submittedAt: null, claim: { reference: '1234567', isRepeated: false } },
    ]);
    expect(server.notices.filter(({ orderId }) => orderId === order.id)).toMatchObject([
      { userId: shop.owner.id, type: 'payment-claimed' },
    ]);
    await shop.owner.post(`${path}/accept`, { prepMinutes: 5 }).expect(409);
    await customer.post(`${path}/confirmClaim`, { claimId: body.claim.id }).expect(403);
    await reportPayment(server, invoice, 'PAID').expect(403);
  });

  test("gives staff ten minutes of their own, in place of the order's", async () => {
    const { shop, path, claim, current, toSettle } = await placeTransferOrder(server);
    await letTimePass(590);
    const claimId = (await claim().expect(200)).body.claim.id;
    await letTimePass(590);
    expect((await current()).status).toBe('placed');

    server.clock.advance(10);
    expect((await shop.owner.post(`${path}/confirmClaim`, { claimId })).body.code).toBe(
      'order-expired',
    );
    await server.runRoutines();

    expect(await current()).toMatchObject({
      cancelReason: 'unconfirmed',
      refundStatus: 'due',
      claim: null,
    });
    expect(await toSettle()).toMatchObject([{ status: 'unanswered' }]);
  });

  test('is flagged when its reference was used before at that restaurant, and at no other', async () => {
    const first = await placeTransferOrder(server);
    const [second, elsewhere] = [
      await placeTransferOrder(server, first.shop),
      await placeTransferOrder(server),
    ];

    await Promise.all([
      first.claim('5555 1234'),
      second.claim('55551234'),
      elsewhere.claim('55551234'),
    ]);

    const flags = [first, second, elsewhere].map(({ isFlagged }) => isFlagged());
    expect(await Promise.all(flags)).toEqual([true, true, false]);
  });

  test('that was not received can be corrected; an answer to the mistyped number does not touch it', async () => {
    const { shop, path, claim, answer, toSettle } = await placeTransferOrder(server);
    const claimId = (await claim('1111').expect(200)).body.claim.id;
    expect(await answer('refuseClaim')).toMatchObject({
      status: 'placed',
      lastPaymentFailed: true,
      refundStatus: null,
    });
    expect((await shop.owner.get(`${shop.path}/orders`)).body.items).toEqual([]);

    await claim('1112').expect(200);
    await shop.owner
      .post(`${path}/refuseClaim`, { claimId, seen: { reference: '1111' } })
      .expect(409);

    expect(await answer('confirmClaim')).toMatchObject({
      paymentStatus: 'paid',
      paidOnline: 29_900,
    });
    expect(await toSettle()).toEqual([]);
  });

  test('that is tried again is still one claim, so one transfer cannot be kept and refunded', async () => {
    const { claim, answer, toSettle, isFlagged } = await placeTransferOrder(server);
    await claim('1111').expect(200);
    await answer('refuseClaim');
    await claim('1111').expect(200);
    expect(await isFlagged()).toBe(false);
    await answer('confirmClaim');
    await claim('1111').expect(200);

    expect(await toSettle()).toEqual([]);
  });

  test('can be made only five times, and never for a cash order', async () => {
    const { shop, customer, claim, answer } = await placeTransferOrder(server);
    for (let tries = 0; tries < 5; tries += 1) {
      await claim('1111').expect(200);
      await answer('refuseClaim');
    }

    expect((await claim('1111')).body.code).toBe('too-many-claims');
    await customer
      .post(`/orders/${(await shop.order(customer)).id}/claim`, { reference: '1111' })
      .expect(409);
  });
});

describe('payments to settle', () => {
  type Scene = Awaited<ReturnType<typeof placeTransferOrder>>;

  test.each<[string, (scene: Scene) => Promise<unknown>]>([
    ['late', ({ claim }) => letTimePass(600).then(() => claim().expect(200))],
    [
      'overtaken',
      ({ claim, customer, path }) =>
        claim().then(() => customer.post(`${path}/cancel`).expect(200)),
    ],
    [
      'overtaken',
      ({ claim, customer, path }) =>
        claim().then(() => customer.post(`${path}/switchToCash`).expect(200)),
    ],
    [
      'refund-due',
      ({ claim, answer, shop, order }) =>
        claim()
          .then(() => answer('confirmClaim'))
          .then(() => shop.advance(order, 'reject')),
    ],
  ])('a claim that is %s stays until the owner records its refund', async (status, play) => {
    const scene = await placeTransferOrder(server);
    const { shop, customer, path, current, toSettle } = scene;
    await play(scene);
    await customer.put(`${path}/refund-account`, REFUND_TO).expect(200);
    await server.runRoutines();
    const [claim] = await toSettle();
    expect(claim).toMatchObject({
      status,
      amount: 29_900,
      refundAccount: REFUND_TO,
      order: { refundStatus: 'due' },
    });

    const refund = (refundReference: string) =>
      shop.owner.put(`${shop.path}/claims/${claim.id}/refund`, { refundReference });
    const stale = { refundReference: '9999', seen: { refundAccount: null } };
    const { body } = await shop.owner
      .put(`${shop.path}/claims/${claim.id}/refund`, stale)
      .expect(409);
    expect(body.current).toEqual({ refundAccount: REFUND_TO });
    await refund('9999').expect(200);
    await refund('9999').expect(200);
    await refund('8888').expect(409);

    expect([await toSettle(), (await current()).refundStatus]).toEqual([[], 'done']);
    expect((await customer.get(`${path}/transfer`)).body.claims).toMatchObject([
      { status: 'refunded', refundReference: '9999' },
    ]);
  });

  test("no money arrived: nothing is due, and another restaurant's owner has no say", async () => {
    const { shop, customer, path, claim, current, toSettle } = await placeTransferOrder(server);
    const other = await openShop(server);
    const claimId = (await claim().expect(200)).body.claim.id;
    await shop.owner.put(`${shop.path}/claims/${claimId}/no-money`).expect(409);
    await customer.post(`${path}/cancel`).expect(200);

    await other.owner.put(`${other.path}/claims/${claimId}/no-money`).expect(404);
    await shop.owner.put(`${shop.path}/claims/${claimId}/no-money`).expect(200);

    expect([await toSettle(), await current()]).toMatchObject([
      [],
      { refundStatus: null, paymentStatus: 'failed' },
    ]);
  });

  test('hold up the deletion of the owner; a customer is warned, and their account details go once the refund is sent', async () => {
    const { shop, customer, path, claim, answer, toSettle } = await placeTransferOrder(server);
    await claim().expect(200);
    await answer('refuseClaim');
    await customer.post(`${path}/cancel`).expect(200);
    expect((await shop.owner.delete('/me', { password: PASSWORD })).body.code).toBe('refunds-owed');

    await claim().expect(200);
    await customer.put(`${path}/refund-account`, REFUND_TO).expect(200);
    expect((await customer.delete('/me', { password: PASSWORD })).body.code).toBe(
      'refund-on-its-way',
    );
    await customer.delete('/me', { password: PASSWORD, despiteRefund: true }).expect(204);

    const [{ id, refundAccount }] = await toSettle();
    const { body } = await shop.owner
      .put(`${shop.path}/claims/${id}/refund`, { refundReference: '9999' })
      .expect(200);
    expect([refundAccount, body.refundAccount]).toEqual([REFUND_TO, null]);
  });
});
