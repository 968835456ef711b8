import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

async function scene(...steps: string[]) {
  const [shop, customer] = await Promise.all([openShop(server), newCustomer(server)]);
  const order = await shop.advance(await shop.order(customer), ...steps);
  const give = (command: string, body: object) =>
    shop.owner.post(`/orders/${order.id}/${command}`, body);
  return { shop, order, give };
}

test('a choice of rider, or a cancellation for want of one, is refused once a rider has left', async () => {
  const { shop, order, give } = await scene('accept', 'ready');
  const [ana, ben] = [await shop.hire({ isRider: true }), await shop.hire({ isRider: true })];
  await ana.post(`/orders/${order.id}/dispatch`).expect(200);

  for (const seen of [{ riderId: null }, { riderId: ana.id, hasLeft: false }]) {
    const refused = [
      await give('assign', { riderId: ben.id, seen }).expect(409),
      await give('cancel', { reason: 'No rider', seen }).expect(409),
    ];
    expect(refused.map(({ body }) => body.code)).toEqual(['order-changed', 'order-changed']);
  }
  await give('assign', { riderId: ben.id, seen: { riderId: ana.id, hasLeft: true } }).expect(200);
  await give('cancel', { reason: 'Said by a program that does not say what it saw' }).expect(200);
});

test('a rider who took an order offline is not refused because the kitchen picked them too', async () => {
  const { shop, order, give } = await scene('accept', 'ready');
  const ana = await shop.hire({ isRider: true });
  const choice = { riderId: ana.id, seen: { riderId: null, hasLeft: false } };
  await give('assign', choice).expect(200);

  await ana.post(`/orders/${order.id}/assign`, choice).expect(200);
});

test('two devices that each add ten minutes to the same promise add ten in all', async () => {
  const { give } = await scene('accept');
  const delay = (delayMinutes: number) => give('delay', { minutes: 10, seen: { delayMinutes } });

  await delay(0).expect(200);
  await delay(0).expect(409);

  expect((await delay(10).expect(200)).body.delayMinutes).toBe(20);
});

test.each([
  ['from the tap', 60, 21],
  ["never from before the order, whatever the phone's clock said", -3_600, 20],
  ['never from a time to come', 3_600, 25],
])('an Accept that arrives five minutes on counts %s', async (_name, tappedAfter, minutes) => {
  const { order, give } = await scene();
  const placed = Date.parse(order.placedAt);
  server.clock.set(new Date(placed + 300_000).toISOString());
  const seen = { at: new Date(placed + tappedAfter * 1000).toISOString() };

  const { body } = await give('accept', { prepMinutes: 20, seen }).expect(200);

  expect(Math.round((Date.parse(body.readyBy) - placed) / 60_000)).toBe(minutes);
});
