import { PAYMENT_SETTINGS, placeOnlineOrder } from '../../../../test/online-order';
import { PASSWORD } from '../../../../test/people';
import { setUpServer } from '../../../../test/test-server';
import { newReference, placeTransferOrder, WALLET } from '../../../../test/transfer-order';

describe('with transfers', () => {
  const server = setUpServer();

  test("an overpayment stays due when a failed delivery's money is kept", async () => {
    const { shop, order, path, claim } = await placeTransferOrder(server);
    const claimId = (await claim().expect(200)).body.claim.id;
    await shop.owner.post(`${path}/confirmClaim`, { claimId, amount: 30_000 }).expect(200);
    await shop.advance(order, 'accept', 'ready', 'dispatch', 'fail');

    await shop.owner.post(`${path}/decideRefund`, { isRefunded: false }).expect(200);

    const { body } = await shop.owner.get(`${path}/money`).expect(200);
    expect(body).toMatchObject({ kept: 29_900, refundDue: 100 });
  });

  test('a carried transfer stays in its wallet, whichever the customer names the second time', async () => {
    const { shop, customer, order, path, answer } = await placeTransferOrder(server);
    const accounts = [WALLET, { ...WALLET, provider: 'Maya' }];
    const { body: ways } = await shop.owner
      .post(`${shop.path}/payment-accounts`, { accounts, password: PASSWORD })
      .expect(200);
    const reference = newReference();
    const claim = (at: string, wallet: number) =>
      customer.post(`${at}/claim`, { reference, accountId: ways.accounts[wallet].id }).expect(200);
    await claim(path, 0);
    await answer('confirmClaim');
    await shop.advance(order, 'reject');

    const next = `/orders/${(await shop.order(customer, { paymentMethod: 'online' })).id}`;
    const claimId = (await claim(next, 1)).body.claim.id;
    await shop.owner.post(`${next}/confirmClaim`, { claimId }).expect(200);

    const { body } = await shop.owner.get(`${next}/money`).expect(200);
    const inFirstWallet = [{ account: expect.stringContaining('GCash') }];
    expect(body).toMatchObject({ movements: inFirstWallet, claims: inFirstWallet });
  });
});

describe('with a provider', () => {
  const server = setUpServer(PAYMENT_SETTINGS);

  test('a refund on an order that the restaurant never saw is not for its owner to settle', async () => {
    const { shop, customer, path, report } = await placeOnlineOrder(server);
    await customer.post(`${path}/cancel`, {}).expect(200);

    await report('PAID');

    expect((await shop.owner.get(`${shop.path}/settle`).expect(200)).body.items).toEqual([]);
    const { body } = await shop.owner.get(`${shop.path}/closing`).expect(200);
    expect(body).toMatchObject({ toSettleCount: 0, refundsDue: { amount: 29_900 } });
  });
});
