import { PAYMENT_PROVIDERS } from '@food-delivery/domain';
import { PAYMENT_SETTINGS, reportPayment } from '../../../../test/online-order';
import { newCustomer } from '../../../../test/people';
import type { Shop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';
import { newReference, openPayableShop } from '../../../../test/transfer-order';

describe.each(PAYMENT_PROVIDERS)('with %s payments', (provider) => {
  const server = setUpServer({ ...PAYMENT_SETTINGS, PAYMENTS: provider });
  let shop: Shop;
  beforeAll(async () => {
    shop = await openPayableShop(server);
  });

  /** Owners refund by hand what a provider refunds by itself. */
  async function sendRefunds(hasArrived: (claim: { id: string }) => boolean = () => true) {
    await server.runRoutines();
    for (const claim of (await shop.owner.get(`${shop.path}/claims`)).body.items) {
      const path = `${shop.path}/claims/${claim.id}/${hasArrived(claim) ? 'refund' : 'no-money'}`;
      await shop.owner.put(path, { refundReference: newReference() }).expect(200);
    }
  }

  async function placeOrder() {
    const customer = await newCustomer(server);
    const { body: order } = await customer
      .post('/orders', shop.cart(customer, { paymentMethod: 'online' }))
      .expect(201);
    const path = `/orders/${order.id}`;

    /** The customer's part. It returns the attempt's id, and the provider's or the staff's report on it. */
    async function attempt() {
      if (provider === 'transfer') {
        await customer.post(`${path}/claim`, { reference: newReference() });
        const claimId: string = (await customer.get(`${path}/transfer`)).body.claims.at(-1).id;
        return {
          id: claimId,
          report: (isPaid: boolean) =>
            shop.owner.post(`${path}/${isPaid ? 'confirmClaim' : 'refuseClaim'}`, { claimId }),
        };
      }
      const { ok, body } = await customer.post(`${path}/pay`);
      const invoice = ok ? body : order.invoice;
      return {
        id: invoice.external_id as string,
        report: (isPaid: boolean) => reportPayment(server, invoice, isPaid ? 'PAID' : 'EXPIRED'),
      };
    }

    const current = async () => (await customer.get(path).expect(200)).body;
    const isNew = async () =>
      (await shop.owner.get(`${shop.path}/orders`)).body.items.some(
        ({ id, submittedAt }: typeof order) => id === order.id && submittedAt,
      );
    return { customer, order, path, attempt, current, isNew };
  }

  test('an order is New only once it is paid, and then has its own ten minutes', async () => {
    const { order, attempt, current, isNew } = await placeOrder();
    server.clock.advance(540);
    const { report } = await attempt();
    expect([order.paymentProvider, await isNew()]).toEqual([provider, false]);

    await report(true).expect(200);
    server.clock.advance(540);
    await server.runRoutines();

    expect([await isNew(), await current()]).toMatchObject([
      true,
      { status: 'placed', paymentStatus: 'paid' },
    ]);
    await shop.advance(order, 'accept');
  });

  test('after a failure the customer can try again, or pay cash', async () => {
    const [retrier, switcher] = [await placeOrder(), await placeOrder()];
    for (const { attempt, current } of [retrier, switcher]) {
      await (await attempt()).report(false).expect(200);
      expect(await current()).toMatchObject({ paymentStatus: 'pending', lastPaymentFailed: true });
    }

    await (await retrier.attempt()).report(true).expect(200);
    await switcher.customer.post(`${switcher.path}/switchToCash`).expect(200);

    expect([await retrier.isNew(), await switcher.isNew()]).toEqual([true, true]);
    for (const { order } of [retrier, switcher]) await shop.advance(order, 'accept');
  });

  test('a paid order that is rejected is due a refund, and refunded once the money has gone back', async () => {
    const { order, attempt, current } = await placeOrder();
    await (await attempt()).report(true).expect(200);

    expect(await shop.advance(order, 'reject')).toMatchObject({
      paymentStatus: 'paid',
      refundStatus: 'due',
    });
    await sendRefunds();
    expect(await current()).toMatchObject({ paymentStatus: 'refunded', refundStatus: 'done' });
  });

  test('money for a cancelled order revives nothing, and goes back', async () => {
    const { customer, path, attempt, current, isNew } = await placeOrder();
    await customer.post(`${path}/cancel`).expect(200);

    await (await attempt()).report(true);
    await sendRefunds();

    expect([await isNew(), await current()]).toMatchObject([
      false,
      { status: 'cancelled', paymentStatus: 'refunded' },
    ]);
  });
});
