import { everyDay } from '@food-delivery/domain';
import { PAYMENT_SETTINGS } from '../../../../test/online-order';
import { HOME, newCustomer } from '../../../../test/people';
import { openShop, type Shop } from '../../../../test/shop';
import { listen } from '../../../../test/socket';
import { setUpServer } from '../../../../test/test-server';

const server = setUpServer(PAYMENT_SETTINGS);
const EVENINGS = { hours: everyDay([{ open: '18:00', close: '02:00' }]) };
const manila = (time: string) => `2027-01-${time}:00.000+08:00`;

const storefront = async (shop: Shop) => (await server.anonymous.get(shop.path).expect(200)).body;
const kitchen = async (shop: Shop) =>
  (await shop.owner.get(`${shop.path}/kitchen`).expect(200)).body;

describe('pausing', () => {
  test.each([
    [{ minutes: 30 }, '08T20:29', '08T20:31'],
    [{ untilNextOpening: true }, '09T01:00', '09T18:00'],
  ])('a pause of %j ends by itself', async (length, during, after) => {
    server.clock.set(manila('08T20:00'));
    const [shop, customer] = [await openShop(server, EVENINGS), await newCustomer(server)];
    await (await shop.hire()).put(`${shop.path}/pause`, { isPaused: true, ...length }).expect(200);

    server.clock.set(manila(during));
    expect((await customer.post('/orders', shop.cart(customer))).body.code).toBe(
      'restaurant-paused',
    );
    server.clock.set(manila(after));
    await shop.order(customer);
  });

  test('a pause with no end lasts, and every board hears of it', async () => {
    const shop = await openShop(server);
    const board = await listen(server, shop.owner.token(), `order:${shop.id}`);
    await shop.owner.put(`${shop.path}/pause`, { isPaused: true, minutes: 30 }).expect(200);
    await shop.owner.patch(shop.path, { isPaused: true }).expect(200);

    server.clock.advance(7 * 86_400);
    expect(await storefront(shop)).toMatchObject({ isPaused: true, opensAt: null });
    expect(await board.next('kitchen')).toBeDefined();
  });
});

test('busy mode lengthens the estimate for a while', async () => {
  const shop = await openShop(server);
  async function eta() {
    const { body } = await server.anonymous.get('/restaurants').query({ ...HOME, limit: 200 });
    return body.items.find(({ id }: { id: string }) => id === shop.id).etaMinutes;
  }
  const usual: number = await eta();

  await shop.owner.put(`${shop.path}/busy`, { extraMinutes: 20, forMinutes: 60 }).expect(200);
  expect(await eta()).toBe(usual + 20);
  server.clock.advance(3_600);
  expect(await eta()).toBe(usual);
});

describe('missed orders', () => {
  async function timeOut() {
    server.clock.advance(601);
    await server.runRoutines();
  }

  test("two customers' in a row pause the restaurant for 30 minutes, and the owner hears why", async () => {
    const shop = await openShop(server);
    await shop.order(await newCustomer(server));
    await timeOut();
    expect((await storefront(shop)).isOpen).toBe(true);

    await shop.order(await newCustomer(server));
    await timeOut();

    expect(await kitchen(shop)).toMatchObject({ isPaused: true, autoPausedAt: expect.any(String) });
    expect(server.notices).toContainEqual(
      expect.objectContaining({ userId: shop.owner.id, type: 'auto-paused' }),
    );
    expect(server.mail.find(({ to }) => to === shop.owner.email)?.body).toContain(
      'Nobody answered orders 1 and 2',
    );
    server.clock.advance(1_800);
    expect((await storefront(shop)).isOpen).toBe(true);
  });

  test('one customer alone, unpaid orders, or an answer in between pause nothing', async () => {
    const [shop, prankster] = [await openShop(server), await newCustomer(server)];
    await shop.order(prankster);
    await shop.order(prankster);
    await shop.order(await newCustomer(server), { paymentMethod: 'online' });
    await timeOut();
    await shop.advance(await shop.order(await newCustomer(server)), 'reject');
    await shop.order(await newCustomer(server));
    await timeOut();

    expect(await kitchen(shop)).toMatchObject({ isPaused: false, autoPausedAt: null });
  });
});

describe('selling out', () => {
  const optionGroups = [
    { name: 'Egg', required: true, choices: [{ name: 'Sunny' }, { name: 'Salted' }] },
  ];

  test('a dish sold out on Friday at 20:00 is still off at 01:00, and back when Saturday opens', async () => {
    server.clock.set(manila('08T20:00'));
    const [shop, customer] = [await openShop(server, EVENINGS), await newCustomer(server)];
    const path = `${shop.path}/items/${shop.item.id}/availability`;
    const { body } = await (
      await shop.hire()
    )
      .put(path, { available: false, untilNextOpening: true })
      .expect(200);
    expect(body).toMatchObject({ available: false, soldOutUntil: manila('09T18:00') });

    server.clock.set(manila('09T01:00'));
    expect((await customer.post('/orders', shop.cart(customer))).body.code).toBe(
      'item-unavailable',
    );
    server.clock.set(manila('09T18:00'));
    await shop.order(customer);
  });

  test('one choice is refused alone, outlasts an edit of its dish, and the last takes the dish with it', async () => {
    const [shop, customer] = [await openShop(server), await newCustomer(server)];
    const item = await shop.addItem({ optionGroups });
    const [sunny, salted] = item.optionGroups.flatMap(({ choices }) => choices.map(({ id }) => id));
    const path = `${shop.path}/items/${item.id}`;
    const mark = (choiceId: unknown, available: boolean) =>
      shop.owner.put(`${path}/availability`, { available, choiceId });
    const refusal = async (choiceId: unknown) =>
      (
        await customer.post(
          '/quotes',
          shop.cart(customer, { lines: [{ itemId: item.id, qty: 1, choiceIds: [choiceId] }] }),
        )
      ).body.problems[0]?.code;

    await mark(salted, false).expect(200);
    await shop.owner.patch(path, { price: 100, optionGroups }).expect(200);
    server.clock.advance(7 * 86_400);
    expect([await refusal(salted), await refusal(sunny)]).toEqual([
      'choice-unavailable',
      undefined,
    ]);

    await mark(sunny, false).expect(200);
    expect(await refusal(sunny)).toBe('item-unavailable');
    await mark(salted, true).expect(200);
    expect(await refusal(salted)).toBeUndefined();
    await mark(shop.item.id, false).expect(400);
  });
});

test('a holiday closes the restaurant, which says when it is back', async () => {
  server.clock.set(manila('08T20:00'));
  const shop = await openShop(server);
  const change = (to: string) =>
    shop.owner.patch(shop.path, { specialHours: [{ from: '2027-01-08', to }] });

  expect((await change('2027-01-07')).body.errors).toEqual([
    { field: 'specialHours.0.to', code: 'ends-before-start' },
  ]);
  expect((await change('2027-01-10')).body).toMatchObject({
    isOpen: false,
    opensAt: manila('11T00:00'),
  });
});

test('over the cap, cash is refused at checkout and as a switch, and paying online is not', async () => {
  const [shop, customer] = [
    await openShop(server, { maxCashOrder: 29_899 }),
    await newCustomer(server),
  ];

  const { body } = await customer.post('/orders', shop.cart(customer)).expect(422);
  expect(body.problems).toEqual([{ code: 'over-cash-limit', maximum: 29_899 }]);
  const online = await shop.order(customer, { paymentMethod: 'online' });
  expect((await customer.post(`/orders/${online.id}/switchToCash`)).body.code).toBe(
    'over-cash-limit',
  );

  await shop.owner.patch(shop.path, { maxCashOrder: 29_900 }).expect(200);
  await shop.order(customer);
});

test('a blocked customer cannot order from that restaurant, and from no other is kept', async () => {
  const [shop, other, customer] = [
    await openShop(server),
    await openShop(server),
    await newCustomer(server),
  ];
  const { id: orderId } = await shop.order(customer);
  await other.owner.put(`${other.path}/blocks`, { orderId }).expect(400);
  await shop.owner.put(`${shop.path}/blocks`, { orderId }).expect(204);

  expect((await customer.post('/orders', shop.cart(customer))).body.code).toBe('customer-blocked');
  await other.order(customer);
  expect((await shop.owner.get(`${shop.path}/blocks`)).body.items).toMatchObject([
    { customerId: customer.id, name: 'Sample Customer' },
  ]);

  await shop.owner.delete(`${shop.path}/blocks/${customer.id}`).expect(204);
  await shop.order(customer);
});
