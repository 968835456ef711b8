import { newCustomer } from '../../../test/people';
import { openShop } from '../../../test/shop';
import { listen } from '../../../test/socket';
import { setUpServer } from '../../../test/test-server';

const server = setUpServer();

test('the kitchen and the customer each hear of an order on their own topic', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const board = await listen(server, shop.owner.token(), `order:${shop.id}`);
  const phone = await listen(server, customer.token(), `user:${customer.id}`);

  const { id: orderId } = await shop.advance(await shop.order(customer), 'accept');

  expect(await board.next('order')).toMatchObject({ orderId, status: 'placed', version: 1 });
  expect(await phone.next('order', 2)).toMatchObject({ orderId, status: 'accepted', version: 2 });
});

test('nobody can listen to what is not theirs', async () => {
  const [shop, customer, stranger] = [
    await openShop(server),
    await newCustomer(server),
    await newCustomer(server),
  ];
  const order = await shop.order(customer);
  const topics = [
    `order:${shop.id}`,
    `user:${customer.id}`,
    `rider:${order.id}`,
    `rights:${customer.id}`,
    'resync',
  ];

  const { heard } = await listen(server, stranger.token(), ...topics);
  const forged = await listen(server, 'not-a-token', `order:${shop.id}`);

  expect(heard.slice(1, -1)).toMatchObject(topics.map((topic) => ({ type: 'error', topic })));
  expect(await forged.closed).toBe(1008);
});

test('removing a rider cuts their feed and their rights at once, and frees their deliveries', async () => {
  const [shop, customer] = [await openShop(server), await newCustomer(server)];
  const rider = await shop.hire({ isRider: true });
  const { id } = await shop.advance(await shop.order(customer), 'accept', 'ready');
  await rider.post(`/orders/${id}/dispatch`).expect(200);
  const feed = await listen(server, rider.token(), `order:${shop.id}`);

  await shop.owner.delete(`${shop.path}/staff/${rider.staffId}`).expect(204);
  const later = await shop.order(customer);
  await feed.next('resync');

  expect(JSON.stringify(feed.heard)).not.toContain(later.id);
  await rider.get(`${shop.path}/orders`).expect(403);
  expect((await customer.get(`/orders/${id}`)).body).toMatchObject({
    status: 'out',
    riderId: null,
  });
});

test('junk gets an error and an empty message is ignored; the line stays up', async () => {
  const feed = await listen(server, (await newCustomer(server)).token());

  for (const junk of ['{', '[]', 'null', '{"type":"shout"}', Buffer.alloc(0)])
    feed.socket.send(junk);
  await feed.settle();

  expect(feed.heard.filter(({ type }) => type === 'error')).toHaveLength(4);
  expect(feed.heard.at(-1)?.type).toBe('pong');
});
