import { PAYMENT_SETTINGS, placeOnlineOrder, reportPayment } from '../../../../test/online-order';
import { newCustomer } from '../../../../test/people';
import { openShop } from '../../../../test/shop';
import { setUpServer } from '../../../../test/test-server';
import type { PaymentProvider } from '../../../infra/payment-provider';

const server = setUpServer({ ...PAYMENT_SETTINGS, LOG_LEVEL: 'silent' });

const spyOnProvider = <Method extends 'createInvoice' | 'refund'>(method: Method) =>
  jest.spyOn(server.services.payments as Required<PaymentProvider>, method);

afterEach(async () => {
  jest.restoreAllMocks();
  await server.runRoutines();
});

describe('paying', () => {
  test('an order reaches the board, and alerts the kitchen, only once it is paid', async () => {
    const { shop, order, path, report, current, board } = await placeOnlineOrder(server);
    const alerts = () => server.notices.filter(({ orderId }) => orderId === order.id);

    await server.runRoutines();
    expect([await board(), alerts()]).toEqual([[], []]);
    await shop.owner.post(`${path}/accept`, { prepMinutes: 20 }).expect(404);
    await report('PAID');
    await server.runRoutines();

    expect(await current()).toMatchObject({ status: 'placed', paymentStatus: 'paid' });
    expect(await board()).toMatchObject([{ id: order.id }]);
    expect(alerts()).toMatchObject([{ userId: shop.owner.id, type: 'order-new' }]);
  });

  test("the restaurant's ten minutes start at payment", async () => {
    const { report, current } = await placeOnlineOrder(server);

    server.clock.advance(540);
    await report('PAID');
    server.clock.advance(540);
    await server.runRoutines();
    const waiting = await current();
    server.clock.advance(60);
    await server.runRoutines();

    expect(waiting.status).toBe('placed');
    expect(await current()).toMatchObject({
      cancelReason: 'unanswered',
      paymentStatus: 'refunded',
    });
  });

  test('an order left unpaid for ten minutes is cancelled, unseen by the restaurant', async () => {
    const { current, board } = await placeOnlineOrder(server);

    server.clock.advance(600);
    await server.runRoutines();

    expect(await current()).toMatchObject({ status: 'cancelled', cancelReason: 'unpaid' });
    expect(await board()).toEqual([]);
  });

  test('after a failed attempt the order stays pending, and a retry is a new attempt', async () => {
    const { customer, path, invoice, report, current } = await placeOnlineOrder(server);

    const unchanged = await customer.post(`${path}/pay`).expect(200);
    await report('EXPIRED');
    const failed = await current();
    const retry = await customer.post(`${path}/pay`).expect(200);
    await reportPayment(server, retry.body, 'PAID').expect(200);

    expect(unchanged.body).toEqual(invoice);
    expect(failed).toMatchObject({
      status: 'placed',
      paymentStatus: 'pending',
      lastPaymentFailed: true,
    });
    expect(retry.body.external_id).not.toBe(invoice.external_id);
    expect(await current()).toMatchObject({ paymentStatus: 'paid', lastPaymentFailed: false });
    await customer.post(`${path}/pay`).expect(409);
  });

  test('an online order with nothing to pay goes straight to the board', async () => {
    const shop = await openShop(server, { deliveryFee: 0 });
    const customer = await newCustomer(server);
    await shop.addPromotion({ value: 100 });

    const cart = shop.cart(customer, { paymentMethod: 'online', promoCode: 'SAVE10' });
    const { body } = await customer.post('/orders', cart).expect(201);

    expect(body).toMatchObject({ total: 0, paymentStatus: 'paid', invoice: null });
    expect((await shop.owner.get(`${shop.path}/orders`)).body.items).toHaveLength(1);
  });

  test('a checkout that is repeated gives the same order, and the same invoice until it is paid', async () => {
    const shop = await openShop(server);
    const customer = await newCustomer(server);
    const cart = shop.cart(customer, { paymentMethod: 'online' });
    const checkout = () => customer.post('/orders', cart).set('idempotency-key', 'k').expect(201);

    const [first, ...atOnce] = await Promise.all([checkout(), checkout(), checkout()]);
    await reportPayment(server, first.body.invoice, 'PAID').expect(200);

    for (const { body } of atOnce) expect(body).toEqual(first.body);
    const paid = { id: first.body.id, paymentStatus: 'paid', invoice: null };
    expect((await checkout()).body).toMatchObject(paid);
  });

  test('a held last use survives a failed payment and the switch to cash, until the cancel', async () => {
    const shop = await openShop(server);
    const [holder, other] = [await newCustomer(server), await newCustomer(server)];
    await shop.addPromotion({ maxUses: 1 });
    const cart = shop.cart(holder, { paymentMethod: 'online', promoCode: 'SAVE10' });
    const otherTries = () => other.post('/orders', shop.cart(other, { promoCode: 'SAVE10' }));

    const { body: order } = await holder.post('/orders', cart).expect(201);
    await reportPayment(server, order.invoice, 'EXPIRED').expect(200);
    expect((await otherTries()).body.code).toBe('promo-used-up');
    const switched = await holder.post(`/orders/${order.id}/switchToCash`).expect(200);
    await holder.post(`/orders/${order.id}/cancel`).expect(200);

    expect(switched.body).toMatchObject({ paymentMethod: 'cod', discount: 2500, total: 27_400 });
    await otherTries().expect(201);
  });
});

describe('refunds', () => {
  test('a paid order that is rejected is due a refund until the money has gone back', async () => {
    const { shop, order, invoice, report, current } = await placeOnlineOrder(server);
    const refund = spyOnProvider('refund').mockRejectedValueOnce(new Error('Provider is down'));
    await report('PAID');

    await shop.advance(order, 'reject');
    await server.runRoutines();
    const due = await current();
    server.clock.advance(5);
    await server.runRoutines();

    expect(due).toMatchObject({ paymentStatus: 'paid', refundStatus: 'due' });
    expect(await current()).toMatchObject({ paymentStatus: 'refunded', refundStatus: 'done' });
    expect(refund.mock.calls).toEqual([[invoice.id], [invoice.id]]);
  });

  test('money that arrives after a cancel is refunded once, and revives nothing', async () => {
    const { customer, path, report, current, board } = await placeOnlineOrder(server);
    const refund = spyOnProvider('refund');

    await customer.post(`${path}/cancel`).expect(200);
    await Promise.all([report('PAID'), report('PAID')]);
    await server.runRoutines();
    await report('PAID');
    await server.runRoutines();

    expect(await current()).toMatchObject({ status: 'cancelled', paymentStatus: 'refunded' });
    expect(refund).toHaveBeenCalledTimes(1);
    expect(await board()).toEqual([]);
  });

  test('a second payment for a paid order is refunded, and the order stays paid', async () => {
    const { customer, path, invoice, report, current } = await placeOnlineOrder(server);
    const refund = spyOnProvider('refund');
    await report('EXPIRED');
    await reportPayment(server, (await customer.post(`${path}/pay`)).body, 'PAID').expect(200);

    await report('PAID');
    await server.runRoutines();

    expect(await current()).toMatchObject({
      status: 'placed',
      paymentStatus: 'paid',
      refundStatus: 'done',
    });
    expect(refund.mock.calls).toEqual([[invoice.id]]);
  });

  test.each([
    ['EXPIRED', null],
    ['PAID', 'done'],
  ])(
    '%s after a switch to cash leaves the order delivered and collected',
    async (status, refundStatus) => {
      const { shop, customer, order, path, report, current } = await placeOnlineOrder(server);
      await customer.post(`${path}/switchToCash`).expect(200);
      await shop.advance(order, 'accept', 'ready', 'dispatch', 'deliver');

      await report(status);
      await server.runRoutines();

      expect(await current()).toMatchObject({
        status: 'delivered',
        paymentStatus: 'collected',
        refundStatus,
      });
    },
  );

  test('EXPIRED after PAID changes nothing', async () => {
    const { report, current } = await placeOnlineOrder(server);
    await report('PAID');
    const paid = await current();

    await report('EXPIRED');

    expect(await current()).toEqual(paid);
  });
});

describe('a provider in trouble', () => {
  test('when it fails, the order stands and a later try gets an invoice', async () => {
    spyOnProvider('createInvoice').mockRejectedValue(new Error('Provider is down'));
    const { customer, order, path } = await placeOnlineOrder(server);

    const refused = await customer.post(`${path}/pay`).expect(502);
    jest.restoreAllMocks();

    expect(order).toMatchObject({ status: 'placed', paymentStatus: 'pending', invoice: null });
    expect(refused.body.code).toBe('payment-provider-unavailable');
    expect((await customer.post(`${path}/pay`).expect(200)).body.invoice_url).toContain('/pay/');
  });

  test('when it hangs, checkout still answers and the customer can pay cash', async () => {
    spyOnProvider('createInvoice').mockReturnValue(new Promise(() => undefined));
    const { customer, order, path, board } = await placeOnlineOrder(server);

    await customer.post(`${path}/switchToCash`).expect(200);

    expect(order.invoice).toBeNull();
    expect(await board()).toMatchObject([{ id: order.id, paymentMethod: 'cod' }]);
  });
});

describe('the webhook', () => {
  test.each([{}, { 'x-callback-token': 'another-token' }])(
    'refuses the headers %j',
    async (headers) => {
      const { invoice, current } = await placeOnlineOrder(server);

      const event = { external_id: invoice.external_id, status: 'PAID' };
      await server.anonymous.post('/payments/webhook').set(headers).send(event).expect(401);

      expect((await current()).paymentStatus).toBe('pending');
    },
  );

  test('knows an attempt only by its external id, and only two statuses', async () => {
    const { order, invoice } = await placeOnlineOrder(server);

    await reportPayment(server, { ...invoice, external_id: order.id }, 'PAID').expect(404);
    const { body } = await reportPayment(server, invoice, 'SETTLED').expect(400);

    expect(body.errors).toMatchObject([{ field: 'status', code: 'invalid' }]);
  });
});

describe('the test pay page', () => {
  test('says that it is a test, keeps text as text, and holds no token', async () => {
    const { invoice } = await placeOnlineOrder(server, { name: '<b>Tita\'s</b> & "Co"' });

    const { text } = await server.anonymous.get(new URL(invoice.invoice_url).pathname).expect(200);

    expect(text).toContain('This is a test. It moves no money.');
    expect(text).toContain('₱299.00');
    expect(text).toContain('&lt;b&gt;Tita&#39;s&lt;/b&gt; &amp; &quot;Co&quot;');
    expect(text).not.toMatch(/invoice|receipt|the-webhook-token/i);
  });

  test('settles the payment and leads back to the order, in a browser or in the phone app', async () => {
    const { order, invoice, current } = await placeOnlineOrder(server);
    const page = new URL(invoice.invoice_url).pathname;

    const paid = await server.anonymous
      .post(page)
      .type('form')
      .send({ status: 'PAID' })
      .expect(303);
    const onPhone = await server.anonymous.get(`${page}?from=phone`).expect(200);

    expect(paid.headers.location).toBe(`/app/orders/${order.id}`);
    expect((await current()).paymentStatus).toBe('paid');
    expect(onPhone.text).toContain(`href="fooddelivery://app/orders/${order.id}"`);
    expect(onPhone.text).not.toContain('<form');
  });
});
