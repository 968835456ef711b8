import { PAYMENT_SETTINGS, placeOnlineOrder } from '../../../test/online-order';
import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer(PAYMENT_SETTINGS);
const noticesOf = (orderId: string, type: string) =>
  server.notices
    .filter((notice) => notice.orderId === orderId && notice.type === type)
    .map(({ userId }) => userId);

test('a delay moves the promise, counts from now once that has passed, and tells the customer', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const accepted = await shop.advance(await shop.order(customer), 'accept');
  const delay = async () =>
    (await shop.owner.post(`/orders/${accepted.id}/delay`, { minutes: 10 }).expect(200)).body;

  expect(Date.parse((await delay()).readyBy) - Date.parse(accepted.readyBy ?? '')).toBe(600_000);
  server.clock.advance(3_600);
  const late = await delay();
  expect([Date.parse(late.readyBy) - Date.parse(late.updatedAt), late.delayMinutes]).toEqual([
    600_000, 20,
  ]);

  await server.runRoutines();
  expect(noticesOf(accepted.id, 'order-delayed')).toEqual([customer.id, customer.id]);
});

test('staff cancel an accepted order with a reason: it is refunded, and the others are told', async () => {
  const { shop, customer, order, path, report, current } = await placeOnlineOrder(server);
  const cook = await shop.hire();
  await report('PAID');
  await cook.post(`${path}/cancel`, { reason: 'No gas' }).expect(409);
  await shop.advance(order, 'accept');

  await customer.post(`${path}/cancel`, { reason: 'No gas' }).expect(409);
  await cook.post(`${path}/cancel`).expect(400);
  await cook.post(`${path}/cancel`, { reason: 'No gas' }).expect(200);
  await server.runRoutines();

  expect(await current()).toMatchObject({
    status: 'cancelled',
    cancelReason: 'restaurant',
    cancelNote: 'No gas',
    paymentStatus: 'refunded',
  });
  expect(noticesOf(order.id, 'order-cancelled')).toEqual([shop.owner.id]);
});

test("a code's last use comes back when the kitchen cancels", async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  await shop.addPromotion({ maxUses: 1 });
  await shop.advance(await shop.order(customer, { promoCode: 'SAVE10' }), 'accept', 'cancel');

  expect((await shop.order(customer, { promoCode: 'SAVE10' })).discount).toBe(2_500);
});

test('a rider hears of an order that someone gives them, and not of one that they take', async () => {
  const shop = await openShop(server);
  const [first, second] = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })];
  const { id } = await shop.advance(await shop.order(await newCustomer(server)), 'accept', 'ready');
  await first.post(`/orders/${id}/dispatch`).expect(200);
  await shop.owner.post(`/orders/${id}/assign`, { riderId: second.id }).expect(200);
  await server.runRoutines();

  expect(noticesOf(id, 'delivery-assigned')).toEqual([second.id]);
  expect(noticesOf(id, 'delivery-withdrawn')).toEqual([first.id]);
  await first.post(`/orders/${id}/fail`, { reason: 'Flat tyre' }).expect(403);
});

test('change is for cash, and for at least the total', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];

  expect(
    (await customer.post('/orders', shop.cart(customer, { changeFor: 20_000 }))).body.errors,
  ).toEqual([{ field: 'changeFor', code: 'below-total' }]);
  expect((await shop.order(customer, { changeFor: 50_000 })).changeFor).toBe(50_000);
  expect(
    (await shop.order(customer, { changeFor: 50_000, paymentMethod: 'online' })).changeFor,
  ).toBeNull();
});

describe('a failed delivery', () => {
  test('is no sale, leaves no cash, and ends the tracking', async () => {
    const [shop, customer] = [await openShop(server), await newCustomer(server)];
    const rider = await shop.hire({ isRider: true });
    const path = `/orders/${(await shop.advance(await shop.order(customer), 'accept', 'ready')).id}`;
    await rider.post(`${path}/dispatch`).expect(200);
    await rider.post(`${path}/location`, { lat: 14.6, lng: 121.1 }).expect(200);

    const { body } = await rider.post(`${path}/fail`, { reason: 'Nobody answered' }).expect(200);

    expect(body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'failed-delivery',
      paymentStatus: 'pending',
      refundDecision: null,
    });
    expect((await customer.get(`${path}/location`)).body.location).toBeNull();
    expect((await shop.owner.get(`${shop.path}/report`)).body).toMatchObject({
      orderCount: 0,
      cash: { collected: 0 },
    });
  });

  test.each([
    [true, 'refunded'],
    [false, 'paid'],
  ])(
    'that was prepaid waits for the owner; refunding it is %p',
    async (isRefunded, paymentStatus) => {
      const { shop, order, path, report, current } = await placeOnlineOrder(server);
      const waiting = async () =>
        (await shop.owner.get(`${shop.path}/order-search?needs=decision`)).body.items;
      await report('PAID');
      await shop.advance(order, 'accept', 'ready', 'dispatch', 'fail');
      await server.runRoutines();
      expect(await waiting()).toMatchObject([
        { id: order.id, paymentStatus: 'paid', refundStatus: null },
      ]);

      await (await shop.hire()).post(`${path}/decideRefund`, { isRefunded }).expect(403);
      await shop.owner.post(`${path}/decideRefund`, { isRefunded }).expect(200);
      await shop.owner.post(`${path}/decideRefund`, { isRefunded: !isRefunded }).expect(409);
      await server.runRoutines();

      expect([(await current()).paymentStatus, await waiting()]).toEqual([paymentStatus, []]);
    },
  );
});

describe('voiding', () => {
  test('of 100, 200 and 300, voiding the 200 leaves two orders and 400, and lists it apart', async () => {
    const [shop, customer] = [
      await openShop(server, { deliveryFee: 0 }),
      await newCustomer(server),
    ];
    const { id: itemId } = await shop.addItem({ price: 10_000 });
    const ids = [];
    for (const qty of [1, 2, 3]) {
      const order = await shop.order(customer, { lines: [{ itemId, qty }] });
      ids.push((await shop.advance(order, 'accept', 'ready', 'dispatch', 'deliver')).id);
    }
    const [path, input] = [
      `/orders/${ids[1]}/void`,
      { reason: 'Wrong house', money: 'never-taken' },
    ];

    await (await shop.hire()).post(path, input).expect(403);
    expect((await shop.owner.post(path, input).expect(200)).body.status).toBe('delivered');
    await shop.owner.post(path, input).expect(409);
    await customer.post(`/orders/${ids[1]}/rate`, { stars: 5 }).expect(409);
    await customer.post(`/orders/${ids[0]}/rate`, { stars: 5 }).expect(200);

    expect((await shop.owner.get(`${shop.path}/report`)).body).toMatchObject({
      orderCount: 2,
      grossSales: 40_000,
      topItems: [{ qty: 4 }],
      missingReceiptCount: 2,
      voidTotal: 20_000,
      voids: [{ id: ids[1], voidReason: 'Wrong house', moneyOutcome: 'never-taken' }],
    });
    const [sales, voids] = (await shop.owner.get(`${shop.path}/report.csv`)).text.split(
      'Voided orders',
    );
    expect([sales?.includes('200.00'), voids?.includes(',2,200.00,Never taken')]).toEqual([
      false,
      true,
    ]);
  });

  test('a payment made online was taken, and "returned" refunds it', async () => {
    const { shop, order, path, report, current } = await placeOnlineOrder(server);
    await report('PAID');
    await shop.advance(order, 'accept', 'ready', 'dispatch', 'deliver');

    await shop.owner
      .post(`${path}/void`, { reason: 'Wrong house', money: 'never-taken' })
      .expect(409);
    await shop.owner.post(`${path}/void`, { reason: 'Wrong house', money: 'returned' }).expect(200);
    await server.runRoutines();

    expect(await current()).toMatchObject({ status: 'delivered', paymentStatus: 'refunded' });
  });
});

test('past orders are found by number, customer, phone, local date, status and receipt', async () => {
  server.clock.set('2027-01-08T15:30Z');
  const [shop, pena, other] = [
    await openShop(server),
    await newCustomer(server),
    await newCustomer(server),
  ];
  await pena.patch('/me', { name: 'Ma. Luisa D’Peña', phone: '0998 765 4321' }).expect(200);
  const friday = await shop.advance(
    await shop.order(pena),
    'accept',
    'ready',
    'dispatch',
    'deliver',
  );
  server.clock.set('2027-01-08T16:30Z');
  const rejected = await shop.advance(await shop.order(other), 'reject');
  const receipted = await shop.advance(
    await shop.order(other),
    'accept',
    'ready',
    'dispatch',
    'deliver',
  );
  await shop.owner
    .post(`/orders/${receipted.id}/receipt`, { receiptIssued: true, receiptNumber: '0012a' })
    .expect(200);
  await shop.order(other, { paymentMethod: 'online' });
  server.clock.set('2027-03-01T00:00Z');
  const cook = await shop.hire();

  for (const [query, orders] of [
    [{}, [receipted, rejected, friday]],
    [{ q: '#1' }, [rejected, friday]],
    [{ q: "d'PENA luisa" }, [friday]],
    [{ q: '0998 765' }, [friday]],
    [{ q: '%' }, []],
    [{ from: '2027-01-09' }, [receipted, rejected]],
    [{ to: '2027-01-08' }, [friday]],
    [{ status: 'rejected' }, [rejected]],
    [{ receiptNumber: '12A' }, [receipted]],
    [{ needs: 'receipt' }, [friday]],
    [{ limit: 1, cursor: receipted.id }, [rejected]],
  ] as const) {
    const { body } = await cook.get(`${shop.path}/order-search`).query(query).expect(200);
    expect([query, body.items]).toMatchObject([query, orders.map(({ id }) => ({ id }))]);
  }
});
