import { randomUUID } from 'node:crypto';
import { startExpoStandIn } from '../../../test/expo-stand-in';
import { newCustomer, PASSWORD, type signUp } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

let expo: Awaited<ReturnType<typeof startExpoStandIn>>;
beforeAll(async () => {
  expo = await startExpoStandIn();
});
afterAll(() => expo.stop());
beforeEach(() => Object.assign(expo.state, { status: 200, batches: [] }));

const server = setUpServer({
  PUSH: 'expo',
  EXPO_ACCESS_TOKEN: 'the-expo-token',
  LOG_LEVEL: 'silent',
});

const newToken = () => `ExponentPushToken[${randomUUID()}]`;
const pushedTo = (token: string) => expo.state.batches.flat().filter(({ to }) => to === token);

async function register(person: Awaited<ReturnType<typeof signUp>>, fields = {}) {
  const device = { token: newToken(), platform: 'android', ...fields };
  await person.put('/me/device', device).expect(204);
  return device.token;
}

async function scene() {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  async function order() {
    const placed = await shop.order(customer);
    await server.runRoutines();
    return placed;
  }
  return { shop, customer, order, token: await register(shop.owner) };
}

test("a new order rings on its own channel, and its customer is told in their phone's language", async () => {
  const { shop, customer, order, token } = await scene();
  const customerToken = await register(customer, { language: 'fil' });

  const { id: orderId } = await shop.advance(await order(), 'accept');
  await server.runRoutines();

  expect(pushedTo(token)).toMatchObject([
    {
      title: 'New order',
      priority: 'high',
      channelId: 'order-new',
      sound: 'new_order.wav',
      data: { kind: 'order-new', orderId },
    },
  ]);
  expect(pushedTo(customerToken)).toMatchObject([
    { title: 'Ang order mo: Tinanggap', channelId: 'order-status', sound: 'default' },
  ]);
  expect(expo.state.authorization).toBe('Bearer the-expo-token');
});

test('more than a hundred phones go in chunks, and a token that is not one is left out', async () => {
  const { shop, order } = await scene();
  const { db, clock } = server.services;
  const session = {
    userId: shop.owner.id,
    createdAt: clock.now(),
    expiresAt: new Date('2099-01-01'),
  };
  const sessions = await db
    .insertInto('sessions')
    .values(Array(120).fill(session))
    .returning('id')
    .execute();
  const devices = sessions.map(({ id }, index) => ({
    sessionId: id,
    userId: shop.owner.id,
    token: index ? newToken() : 'junk',
    platform: 'ios',
    language: 'en' as const,
  }));
  await db.insertInto('deviceTokens').values(devices).execute();

  await order();

  expect(expo.state.batches.map(({ length }) => length)).toEqual([100, 20]);
});

test.each(['ticketErrors', 'receiptErrors'] as const)(
  'a token that is dead in its %s is not used again',
  async (where) => {
    const { shop, order, token } = await scene();
    expo.state[where][token] = 'DeviceNotRegistered';
    await shop.advance(await order(), 'accept');

    server.clock.advance(900);
    await server.runRoutines();
    await order();

    expect(pushedTo(token)).toHaveLength(1);
  },
);

test('while Expo is down a push is tried again, but not once it is too late to matter', async () => {
  const [soon, late] = [await scene(), await scene()];
  expo.state.status = 503;
  await late.shop.advance(await late.order(), 'accept');
  server.clock.advance(601);
  await soon.order();

  expo.state.status = 200;
  server.clock.advance(5);
  await server.runRoutines();

  expect([pushedTo(soon.token).length, pushedTo(late.token).length]).toEqual([1, 0]);
});

test('a phone that staff have left, or that a customer now uses, hears of no new order', async () => {
  const { shop, customer, order, token } = await scene();
  const cook = await shop.hire();
  const cookToken = await register(cook);
  await server.anonymous
    .post('/auth/signOut')
    .send({ refreshToken: cook.refreshToken })
    .expect(204);
  await register(customer, { token });

  await order();

  expect([pushedTo(cookToken), pushedTo(token)]).toEqual([[], []]);
});

test('deleting an account leaves none of its tokens waiting for a receipt', async () => {
  const { shop, customer, order } = await scene();
  const token = await register(customer);
  await shop.advance(await order(), 'reject');
  await server.runRoutines();
  const waiting = async () =>
    JSON.stringify(await server.services.db.selectFrom('outbox').select('payload').execute());
  expect(await waiting()).toContain(token);

  await customer.delete('/me', { password: PASSWORD }).expect(204);

  expect(await waiting()).not.toContain(token);
});
