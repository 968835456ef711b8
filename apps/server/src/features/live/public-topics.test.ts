import { topics, withChange } from '@food-delivery/contract';
import { everyDay } from '@food-delivery/domain';
import { newCustomer } from '../../../test/people';
import { openShop, type Shop } from '../../../test/shop';
import { listen } from '../../../test/socket';
import { setUpServer } from '../../../test/test-server';
import { touchFromOutside } from '../../infra/live/outside-changes';

const server = setUpServer();

const menuOf = async ({ path }: Shop) => (await server.anonymous.get(`${path}/menu`)).body;
const watch = ({ id }: Shop) => listen(server, undefined, topics.restaurant(id));

test('a signed-out menu is sent a sold-out dish itself, and only a hint of anything else', async () => {
  const shop = await openShop(server);
  const topic = topics.restaurant(shop.id);
  const before = await menuOf(shop);
  const guest = await watch(shop);

  await shop.owner.put(`${shop.path}/items/${shop.item.id}/availability`, { available: false });
  await shop.addPromotion({ code: 'SECRET', listed: false });
  await guest.next('storefront');

  expect(guest.heard.slice(2)).toEqual([
    {
      type: 'stock',
      topic,
      from: before.menuVersion,
      to: (await menuOf(shop)).menuVersion,
      itemId: shop.item.id,
      available: false,
      soldOutUntil: null,
      spreadMs: 3,
    },
    { type: 'storefront', topic, spreadMs: 3 },
  ]);
});

test('a pause and busy mode are sent themselves, and bring a copy of the menu to what the server has', async () => {
  const shop = await openShop(server);
  let menu = await menuOf(shop);
  const [guest, home] = [await watch(shop), await listen(server, undefined, topics.town())];

  for (const { count, path, body } of [
    { count: 1, path: 'busy', body: { extraMinutes: 15, forMinutes: 50 } },
    { count: 2, path: 'pause', body: { isPaused: true, minutes: 30 } },
  ]) {
    await shop.owner.put(`${shop.path}/${path}`, body).expect(200);
    menu = withChange(menu, await guest.next('rush', count));
    expect(menu).toEqual(await menuOf(shop));
  }

  expect(guest.heard.map(({ type }) => type)).not.toContain('storefront');
  await home.next('storefront');
  expect(home.heard).toContainEqual(expect.objectContaining({ restaurantId: shop.id }));
});

test('a listener learns how large the crowd is, and how long the topic has been quiet', async () => {
  const shop = await openShop(server);
  await Promise.all([watch(shop), watch(shop)]);
  const changedAt = performance.now();
  await shop.addItem({ name: 'Sisig' });

  const subscribed = await (await watch(shop)).next('subscribed');

  expect(subscribed).toMatchObject({ spreadMs: 9 });
  expect(subscribed).toHaveProperty('quietMs');
  expect((subscribed as { quietMs: number }).quietMs).toBeLessThan(performance.now() - changedAt);
});

test('a burst of changes reaches a crowd as a few messages, the last of which says to refetch', async () => {
  const shop = await openShop(server);
  const guest = await watch(shop);
  const stock = { type: 'stock', itemId: '', available: true, soldOutUntil: null } as const;

  for (let step = 0; step < 12; step += 1)
    server.services.live.publish(topics.restaurant(shop.id), {
      ...stock,
      from: String(step),
      to: String(step + 1),
    });
  await guest.next('subscribed', 2);

  expect(guest.heard.slice(2)).toMatchObject([{ to: '1' }, { type: 'subscribed', quietMs: 0 }]);
});

test('the last use of a code, its return, and an operator’s decision all reach the storefront', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  await shop.addPromotion({ maxUses: 1 });
  const guest = await watch(shop);
  const hints = async (count: number) => (await guest.next('storefront', count))?.type;

  const order = await shop.order(customer, { promoCode: 'SAVE10' });
  expect(await hints(1)).toBe('storefront');
  await shop.advance(order, 'reject');
  expect(await hints(2)).toBe('storefront');
  await touchFromOutside(server.services.db, { restaurantId: shop.id, touches: ['storefront'] });
  await server.runRoutines();
  expect(await hints(3)).toBe('storefront');
});

test('a reply says when the clock will next change it', async () => {
  const at = (time: string) => new Date(`2030-03-04T${time}:00+08:00`).toISOString();
  const minuteOf = (time: string) => time.slice(0, 16);
  server.clock.set(at('09:00'));
  const shop = await openShop(server, { hours: everyDay([{ open: '10:00', close: '22:00' }]) });
  const { owner, path } = shop;
  async function expectNext(time: string) {
    const { body } = await server.anonymous.get('/restaurants?lat=14.64&lng=121.1');
    const listed = body.items.find(({ id }: Shop) => id === shop.id);
    for (const { changesAt } of [listed, await menuOf(shop)])
      expect(minuteOf(changesAt)).toBe(minuteOf(at(time)));
  }

  await expectNext('10:00');
  await owner.put(`${path}/busy`, { extraMinutes: 10, forMinutes: 50 }).expect(200);
  await expectNext('09:50');
  await owner.put(`${path}/pause`, { isPaused: true, minutes: 40 }).expect(200);
  await expectNext('09:40');
  await shop.addPromotion({ startsAt: at('09:05'), endsAt: at('09:30') });
  await expectNext('09:05');
  expect((await menuOf(shop)).restaurant.deals).toEqual([]);
  server.clock.set(at('09:06'));
  await expectNext('09:30');
  await owner
    .put(`${path}/items/${shop.item.id}/availability`, { available: false, untilNextOpening: true })
    .expect(200);
  server.clock.set(at('12:00'));
  await expectNext('22:00');
});

test('a kitchen that never closes is told when its day ends, and its menu when a dish is back', async () => {
  server.clock.set('2030-03-04T23:00:00+08:00');
  const shop = await openShop(server);
  const soldOut = { available: false, untilNextOpening: true };
  await shop.owner.put(`${shop.path}/items/${shop.item.id}/availability`, soldOut).expect(200);

  const { body: kitchen } = await shop.owner.get(`${shop.path}/kitchen`);

  expect(kitchen.changesAt).toBe('2030-03-05T00:00:00.000+08:00');
  expect((await menuOf(shop)).changesAt).toBe('2030-03-04T16:00:00.000Z');
});
