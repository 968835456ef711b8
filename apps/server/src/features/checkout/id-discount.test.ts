import { PAYMENT_SETTINGS, reportPayment } from '../../../test/online-order';
import { newCustomer, PASSWORD } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer(PAYMENT_SETTINGS);
const idCard = { type: 'senior', name: '=Lola Basyang', number: '007-123', consent: true };
const CLAIM = { idCard, idPortions: [{ lineIndex: 0, qty: 1 }] };

async function scene() {
  const [shop, customer] = [
    await openShop(server, { isVatRegistered: true }),
    await newCustomer(server),
  ];
  await shop.owner.patch(`${shop.path}/items/${shop.item.id}`, { price: 28_000 }).expect(200);
  const report = async () => (await shop.owner.get(`${shop.path}/report`)).body;
  return { shop, customer, report };
}

test('the better of the two discounts is given: an unused code is not consumed, an unused ID not kept', async () => {
  const { shop, customer } = await scene();
  await shop.addPromotion({ maxUses: 1 });
  await shop.addPromotion({ code: 'SAVE30', value: 30 });

  const withId = await shop.advance(
    await shop.order(customer, { ...CLAIM, promoCode: 'SAVE10' }),
    'accept',
  );
  const withCode = await shop.order(customer, { ...CLAIM, promoCode: 'SAVE30' });

  expect(withId).toMatchObject({
    total: 24_900,
    discount: 8_000,
    promoId: null,
    promoCode: '',
    idDiscount: { vatRemoved: 3_000, amountOff: 5_000, check: 'pending' },
  });
  expect(withCode).toMatchObject({ total: 24_500, idDiscount: null });
  expect((await shop.order(customer, { promoCode: 'SAVE10' })).discount).toBe(2_800);
});

test.each([
  [{ idCard: undefined }, 'idCard', 'required'],
  [{ idCard: { ...idCard, consent: false } }, 'idCard.consent', 'consent-required'],
  [{ idPortions: [{ lineIndex: 0, qty: 2 }] }, 'idPortions.0.qty', 'too-large'],
  [{ idPortions: [{ lineIndex: 1, qty: 1 }] }, 'idPortions.0.lineIndex', 'unknown'],
  [{ idPortions: [...CLAIM.idPortions, ...CLAIM.idPortions] }, 'idPortions.1.lineIndex', 'taken'],
])('a claim with %j is refused', async (change, field, code) => {
  const { shop, customer } = await scene();
  const { body } = await customer
    .post('/orders', shop.cart(customer, { ...CLAIM, ...change }))
    .expect(400);
  expect(body.errors).toMatchObject([{ field, code }]);
});

test('it is not offered outside the Philippines', async () => {
  const { shop, customer } = await scene();
  jest.replaceProperty(server.services.installation, 'country', 'TH');
  const { body } = await customer.post('/orders', shop.cart(customer, CLAIM));
  jest.restoreAllMocks();
  expect(body.errors).toEqual([{ field: 'idPortions', code: 'invalid' }]);
});

test('the food is not handed over until the ID is asked for; the log has it, until its customer leaves', async () => {
  const { shop, customer, report } = await scene();
  const order = await shop.advance(
    await shop.order(customer, CLAIM),
    'accept',
    'ready',
    'dispatch',
  );
  const path = `/orders/${order.id}`;
  const csv = async (name: string) =>
    (await shop.owner.get(`${shop.path}/${name}.csv`).expect(200)).text;

  expect((await shop.owner.post(`${path}/deliver`)).body.code).toBe('id-unchecked');
  await customer.post(`${path}/checkId`, { isShown: true }).expect(403);
  await shop.owner.post(`${path}/checkId`, { isShown: false }).expect(200);
  await shop.owner.post(`${path}/checkId`, { isShown: true }).expect(200);
  await shop.advance(order, 'deliver');

  expect(await report()).toMatchObject({
    grossSales: 24_900,
    discounts: 8_000,
    idDiscounts: { orderCount: 1, vatRemoved: 3_000, amountOff: 5_000 },
  });
  expect(await csv('id-discounts')).toContain(
    ",Senior citizen,'=Lola Basyang,No. 007-123,Yes,1 × Adobo,280.00,30.00,50.00,249.00",
  );
  expect(await csv('report')).not.toMatch(/Basyang|007-123/);

  await customer.delete('/me', { password: PASSWORD }).expect(204);
  expect(await csv('id-discounts')).toContain(
    ',Senior citizen,,,Yes,1 × Adobo,280.00,30.00,50.00,249.00',
  );
});

test('with no ID, a prepaid order is at full price again and the difference is cash at the door', async () => {
  const { shop, customer, report } = await scene();
  const rider = await shop.hire({ isRider: true });
  const { body: order } = await customer
    .post('/orders', shop.cart(customer, { ...CLAIM, paymentMethod: 'online' }))
    .expect(201);
  const path = `/orders/${order.id}`;
  await reportPayment(server, order.invoice, 'PAID').expect(200);
  await shop.advance(order, 'accept', 'ready');
  await rider.post(`${path}/dispatch`).expect(200);

  const { body } = await rider.post(`${path}/checkId`, { isShown: false }).expect(200);
  await rider.post(`${path}/deliver`).expect(200);

  expect(body).toMatchObject({
    total: 32_900,
    discount: 0,
    paidOnline: 24_900,
    idDiscount: { check: 'missing' },
  });
  expect((await shop.owner.get(`${path}/events`)).body.items).toContainEqual(
    expect.objectContaining({ type: 'checkId', actorName: 'Sample Rider' }),
  );
  expect(await report()).toMatchObject({
    grossSales: 32_900,
    testSales: 24_900,
    idDiscounts: { orderCount: 0, amountOff: 0 },
    cash: { held: 8_000 },
    byPaymentMethod: [
      { paymentMethod: 'cod', sales: 8_000 },
      { paymentMethod: 'online', sales: 24_900 },
    ],
  });
});
